import type {Device} from '@core/device/Device';
import {locateWith} from '../locateWith';
import {FormScroll, KeyboardFrame, Skeleton} from './components';
import {browserMedia} from './media';

const networkEvents = ['online', 'offline'] as const;

export const browserDevice = (askForGrant: Device['askForGrant']): Device => ({
  ...browserMedia,
  kind: 'portal',
  locate: () => locateWith(navigator.geolocation),
  region: () => ({
    language: navigator.language,
    country: /-([A-Z]{2})\b/.exec(navigator.language)?.[1],
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  }),
  onNetworkChange(listener) {
    networkEvents.forEach(event => window.addEventListener(event, listener));
    return () => networkEvents.forEach(event => window.removeEventListener(event, listener));
  },
  askForGrant,
  guardDrags(isDragging) {
    const hold = (event: TouchEvent) => isDragging() && event.preventDefault();
    document.addEventListener('touchmove', hold, {passive: false});
    return () => document.removeEventListener('touchmove', hold);
  },
  copyText: text => navigator.clipboard.writeText(text),
  Skeleton,
  KeyboardFrame,
  FormScroll,
});
