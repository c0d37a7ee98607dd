/** The portal's dev entry. The launcher serves `addresses.json`. */
import {browserLocalPersistence} from 'firebase/auth';
import {browserDevice} from '@platform/web/browserDevice';
import {mountPortal} from '../../web/mountPortal';
import type {Addresses} from '../addresses';
import {connectEmulators, emulatedIdentity} from './connectEmulators';
import {localPush} from './localPush';

void fetch('/addresses.json')
  .then(response => response.json())
  .then((addresses: Addresses) => {
    const firebase = connectEmulators(addresses, browserLocalPersistence);
    mountPortal({
      ...firebase,
      push: localPush(firebase.firestore),
      publicUrl: addresses.publicUrl,
      device: browserDevice(emulatedIdentity),
    });
  });
