import {useEffect, useState} from 'react';
import type {Playback} from '@core/device/Media';
import {useDevice} from '@core/runtime/Runtime';
import {useAction} from '@shared/hooks';

/** Plays one audio file, and stops it when its player leaves the screen. */
export function usePlayback(url: string | undefined) {
  const {play} = useDevice();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const [isPaused, setIsPaused] = useState(false);
  const [progress, setProgress] = useState({position: 0, length: 0});
  useEffect(() => () => playback?.stop(), [playback]);

  const start = useAction(
    (from: string) =>
      play(from, {
        onProgress: (position, length) => setProgress({position, length}),
        onEnd() {
          setPlayback(null);
          setIsPaused(false);
          setProgress(({length}) => ({position: 0, length}));
        },
      }),
    {onDone: setPlayback},
  );

  function toggle() {
    if (playback) {
      playback[isPaused ? 'resume' : 'pause']();
      setIsPaused(!isPaused);
    } else if (url) {
      void start.run(url);
    }
  }

  return {...progress, isPlaying: playback !== null && !isPaused, isStarting: start.isBusy, toggle};
}
