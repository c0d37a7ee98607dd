import {useEffect, useRef, useState} from 'react';
import type {LocalFile, Recording} from '@core/device/Media';
import {useDevice} from '@core/runtime/Runtime';
import type {Instant} from '@domain/kernel/fields';
import {useAction} from '@shared/hooks';

/** One recording at a time. It stops by itself after `limit`, and frees the microphone on leaving. */
export function useRecorder(limit: number) {
  const {startRecording} = useDevice();
  const [startedAt, setStartedAt] = useState<Instant | null>(null);
  const [recorded, setRecorded] = useState<LocalFile | null>(null);
  const running = useRef<{recording: Recording; timer: ReturnType<typeof setTimeout>}>(null);
  const isMounted = useRef(true);

  async function release() {
    const {recording, timer} = running.current ?? {};
    running.current = null;
    clearTimeout(timer);
    return (await recording?.stop()) ?? null;
  }

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      release().catch(console.warn);
    };
  }, []);

  const stop = useAction(async () => {
    setStartedAt(null);
    setRecorded(await release());
  });

  const start = useAction(async () => {
    running.current = {recording: await startRecording(), timer: setTimeout(stop.run, limit)};
    setRecorded(null);
    setStartedAt(Date.now());
    // The sheet may have been closed while the permission prompt was up.
    if (!isMounted.current) {
      await release();
    }
  });

  return {
    startedAt,
    recorded,
    isBusy: start.isBusy || stop.isBusy,
    start: start.run,
    stop: stop.run,
  };
}
