import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import type {Device} from '../device/Device';
import type {PushGateway} from '../device/PushGateway';

/** What an entry point hands to the app. */
export interface AppDependencies {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The HTTP function's address, without a trailing slash. */
  publicUrl: string;
  device: Device;
  push?: PushGateway;
}
