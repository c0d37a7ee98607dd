import {Refusal} from '@domain/kernel/Refusal';
import {minutes, seconds} from '@domain/time/durations';

/** The phone's library copies the browser's interface. */
interface Geolocator {
  getCurrentPosition(
    onFound: (position: {coords: {latitude: number; longitude: number}}) => void,
    onError: (error: {code: number}) => void,
    options: {timeout: number; maximumAge: number},
  ): void;
}

const permissionDenied = 1;

export const locateWith = (geolocator: Geolocator) =>
  new Promise<{lat: number; lng: number}>((resolve, reject) =>
    geolocator.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code}) =>
        reject(
          code === permissionDenied
            ? new Refusal('permission-denied')
            : new Refusal('location-unknown'),
        ),
      {timeout: seconds(15), maximumAge: minutes(5)},
    ),
  );
