import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {Refusal} from '@domain/kernel/Refusal';

const permissions = {
  microphone: Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO,
  // A search radius starts at a kilometre, so an approximate position is enough.
  location:
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
      : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
};

export async function requirePermission(name: keyof typeof permissions): Promise<void> {
  if ((await request(permissions[name])) !== RESULTS.GRANTED) {
    throw new Refusal('permission-denied');
  }
}
