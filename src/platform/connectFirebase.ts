import {initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import type {Deployment} from '@core/runtime/deployment';

export function connectFirebase(
  {firebase, region}: Pick<Deployment, 'firebase' | 'region'>,
  persistence: Persistence,
) {
  const app = initializeApp(firebase);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
  };
}
