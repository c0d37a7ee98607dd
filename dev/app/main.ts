/** The portal's dev entry. The launcher serves `addresses.json`. */
import {browserLocalPersistence} from 'firebase/auth';
import {browserDevice} from '@platform/web/browserDevice';
import {mountPortal} from '../../web/mountPortal';
import type {Addresses} from '../addresses';
import {connectEmulators, emulatedIdentity} from './connectEmulators';

void fetch('/addresses.json')
  .then(response => response.json())
  .then((addresses: Addresses) =>
    mountPortal({
      ...connectEmulators(addresses, browserLocalPersistence),
      publicUrl: addresses.publicUrl,
      device: browserDevice(emulatedIdentity),
    }),
  );
