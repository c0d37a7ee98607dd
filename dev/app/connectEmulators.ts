import {
  connectAuthEmulator,
  GoogleAuthProvider,
  OAuthProvider,
  type Persistence,
} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {Device} from '@core/device/Device';
import {connectFirebase} from '@platform/connectFirebase';
import {projectId, type Addresses} from '../addresses';

function hostAndPort(address: string): [string, number] {
  const [host = '', port] = address.split(':');
  return [host, Number(port)];
}

export function connectEmulators(
  addresses: Pick<Addresses, 'auth' | 'firestore' | 'functions'>,
  persistence: Persistence,
) {
  const services = connectFirebase(
    {firebase: {projectId, apiKey: 'local', appId: 'local'}, region: 'us-central1'},
    persistence,
  );
  connectAuthEmulator(services.auth, `http://${addresses.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(services.firestore, ...hostAndPort(addresses.firestore));
  connectFunctionsEmulator(services.functions, ...hostAndPort(addresses.functions));
  return services;
}

/** Stands in for Apple's and Google's prompts. The Auth emulator takes plain JSON as a token. */
export const emulatedIdentity: Device['askForGrant'] = async provider => {
  const idToken = JSON.stringify({
    sub: `${provider}-user`,
    email: `${provider}@hilanda.test`,
    email_verified: true,
  });
  return provider === 'google'
    ? {credential: GoogleAuthProvider.credential(idToken), name: 'Gabriela Gómez'}
    : {
        credential: new OAuthProvider('apple.com').credential({idToken}),
        name: 'Andrés Paz',
        apple: {authorizationCode: 'local-code', client: 'web'},
      };
};
