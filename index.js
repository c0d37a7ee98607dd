// The phone app's release entry. Debug builds start from dev/app/phone.ts instead.
import {readDeployment} from '@core/runtime/deployment';
import {connectFirebase} from '@platform/connectFirebase';
import {phoneIdentity} from '@platform/phone/identity';
import {phoneDevice} from '@platform/phone/phoneDevice';
import {phonePersistence, registerPhoneApp} from '@platform/phone/registerPhoneApp';
import settings from './deployment.json';

const deployment = readDeployment(settings);
const {publicUrl} = deployment;

registerPhoneApp({
  ...connectFirebase(deployment, phonePersistence),
  publicUrl,
  device: phoneDevice(publicUrl, phoneIdentity(deployment)),
});
