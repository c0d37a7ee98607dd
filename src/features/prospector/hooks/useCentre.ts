import {useState} from 'react';
import {useDevice} from '@core/runtime/Runtime';
import type {Point} from '@domain/prospects/records';
import {useAction} from '@shared/hooks';

export interface Centre {
  point: Point;
  /** Set when the point is a city's centre and not the device's own place. */
  city?: string;
}

/** Where to search from. When the device does not say, the user is asked to type a place. */
export function useCentre() {
  const device = useDevice();
  const [centre, setCentre] = useState<Centre>();
  const [asking, setAsking] = useState<'by-choice' | 'for-want-of-location' | null>(null);
  const locating = useAction(() =>
    device.locate().then(
      point => setCentre({point}),
      () => setAsking('for-want-of-location'),
    ),
  );
  return {centre, setCentre, asking, setAsking, locating};
}
