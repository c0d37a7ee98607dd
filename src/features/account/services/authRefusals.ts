import {FirebaseError} from 'firebase/app';
import {Refusal} from '@domain/kernel/Refusal';

const wrongCredentials = {code: 'wrong-credentials'};

const refusals: Record<string, {code: string; field?: string}> = {
  'auth/network-request-failed': {code: 'offline'},
  'auth/too-many-requests': {code: 'too-many-attempts'},
  // One answer for all of these, so that the form does not reveal who has an account.
  'auth/invalid-credential': wrongCredentials,
  'auth/user-not-found': wrongCredentials,
  'auth/wrong-password': wrongCredentials,
  'auth/user-mismatch': {code: 'another-account'},
  'auth/user-disabled': {code: 'account-disabled'},
  'auth/invalid-email': {code: 'invalid-email', field: 'email'},
  'auth/email-already-in-use': {code: 'email-taken', field: 'email'},
  'auth/account-exists-with-different-credential': {code: 'email-taken'},
  'auth/weak-password': {code: 'weak-password', field: 'password'},
  'auth/password-does-not-meet-requirements': {code: 'weak-password', field: 'password'},
};

/** For `catch`: turns what Firebase Authentication throws into a refusal that forms can show. */
export function throwAsRefusal(error: unknown): never {
  const known = error instanceof FirebaseError ? refusals[error.code] : undefined;
  throw known ? new Refusal(known.code, {field: known.field}) : error;
}
