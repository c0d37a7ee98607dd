/** The portal's production entry. */
import {browserLocalPersistence} from 'firebase/auth';
import {readDeployment} from '@core/runtime/deployment';
import {connectFirebase} from '@platform/connectFirebase';
import {browserDevice} from '@platform/web/browserDevice';
import {browserIdentity} from '@platform/web/identity';
import settings from '../deployment.json';
import {mountPortal} from './mountPortal';

try {
  const deployment = readDeployment(settings);
  mountPortal({
    ...connectFirebase(deployment, browserLocalPersistence),
    publicUrl: deployment.publicUrl,
    device: browserDevice(browserIdentity(deployment)),
  });
} catch (error) {
  // On the page, so that whoever deployed it sees which setting is missing.
  document.body.textContent = String(error);
  throw error;
}
