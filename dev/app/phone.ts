/** The entry of debug phone builds. It expects `npm run dev` on its usual ports, on loopback. */
import {phoneDevice} from '@platform/phone/phoneDevice';
import {phonePersistence, registerPhoneApp} from '@platform/phone/registerPhoneApp';
import config from '../../firebase.dev.json';
import {hostsOf, usualPorts} from '../addresses';
import {connectEmulators, emulatedIdentity} from './connectEmulators';

const publicUrl = `http://127.0.0.1:${usualPorts.public}`;

registerPhoneApp({
  ...connectEmulators(hostsOf(config), phonePersistence),
  publicUrl,
  device: phoneDevice(publicUrl, emulatedIdentity),
});
