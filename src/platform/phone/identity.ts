import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {GoogleAuthProvider} from 'firebase/auth';
import {Platform} from 'react-native';
import type {Device, ProviderGrant} from '@core/device/Device';
import type {Deployment} from '@core/runtime/deployment';
import {newId} from '@domain/kernel/newId';
import {appleGrant} from '../appleGrant';

async function askGoogle({google}: Deployment): Promise<ProviderGrant | null> {
  GoogleSignin.configure(google);
  await GoogleSignin.hasPlayServices();
  const {data} = await GoogleSignin.signIn();
  // Firebase keeps the sign-in. Google's own is dropped, so that the next prompt offers a choice.
  await GoogleSignin.signOut();
  return data && {credential: GoogleAuthProvider.credential(data.idToken)};
}

async function askAppleOnIos(): Promise<ProviderGrant> {
  const {identityToken, nonce, authorizationCode, fullName} = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  return appleGrant({
    idToken: identityToken,
    rawNonce: nonce,
    authorizationCode,
    client: 'app',
    nameParts: [fullName?.givenName, fullName?.familyName],
  });
}

/** Android has no native Apple prompt, so the library shows Apple's web one. */
async function askAppleOnAndroid({apple, publicUrl}: Deployment): Promise<ProviderGrant> {
  const rawNonce = newId();
  appleAuthAndroid.configure({
    clientId: apple.serviceId,
    redirectUri: `${publicUrl}/sign-in`,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
    nonce: rawNonce,
    state: newId(),
  });
  const {id_token: idToken, code, user} = await appleAuthAndroid.signIn();
  return appleGrant({
    idToken,
    rawNonce,
    authorizationCode: code,
    client: 'web',
    nameParts: [user?.name?.firstName, user?.name?.lastName],
  });
}

async function askApple(deployment: Deployment): Promise<ProviderGrant | null> {
  const isIos = Platform.OS === 'ios';
  try {
    return await (isIos ? askAppleOnIos() : askAppleOnAndroid(deployment));
  } catch (error) {
    const {code, message}: {code?: string; message?: string} = Object(error);
    if (
      isIos
        ? code === appleAuth.Error.CANCELED
        : message === appleAuthAndroid.Error.SIGNIN_CANCELLED
    ) {
      return null;
    }
    throw error;
  }
}

export const phoneIdentity =
  (deployment: Deployment): Device['askForGrant'] =>
  provider =>
    provider === 'google' ? askGoogle(deployment) : askApple(deployment);
