import {useEffect, useState} from 'react';
import type {Instant} from '@domain/kernel/fields';
import {seconds} from '@domain/time/durations';

/** The time, refreshed on an interval, for whatever changes with nothing but the clock. */
export function useNow(interval = seconds(20)): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return now;
}
