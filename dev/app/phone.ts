/** The entry of debug phone builds. It expects `npm run dev` on its usual ports, on loopback. */
import {phoneDevice} from '@platform/phone/phoneDevice';
import {phonePersistence, registerPhoneApp} from '@platform/phone/registerPhoneApp';
import config from '../../firebase.dev.json';
import {hostsOf, usualPorts} from '../addresses';
import {connectEmulators, emulatedIdentity} from './connectEmulators';
import {localPush} from './localPush';

const publicUrl = `http://127.0.0.1:${usualPorts.public}`;
const firebase = connectEmulators(hostsOf(config), phonePersistence);

registerPhoneApp({
  ...firebase,
  push: localPush(firebase.firestore),
  publicUrl,
  device: phoneDevice(publicUrl, emulatedIdentity),
});
