import {GoogleAuthProvider} from 'firebase/auth';
import type {Device, ProviderGrant} from '@core/device/Device';
import type {Deployment} from '@core/runtime/deployment';
import {newId} from '@domain/kernel/newId';
import {Refusal} from '@domain/kernel/Refusal';
import {appleGrant} from '../appleGrant';

const googleScript = 'https://accounts.google.com/gsi/client';
const appleScript =
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';

/** The parts of the two scripts' globals that are used here. */
declare const google: {
  accounts: {
    oauth2: {
      initTokenClient(config: {
        client_id: string;
        scope: string;
        callback(response: {access_token?: string}): void;
        error_callback(error: {type: string}): void;
      }): {requestAccessToken(): void};
    };
  };
};
declare const AppleID: {
  auth: {
    init(config: {
      clientId: string;
      scope: string;
      redirectURI: string;
      nonce: string;
      usePopup: true;
    }): void;
    signIn(): Promise<{
      authorization: {id_token: string; code: string};
      user?: {name?: {firstName: string; lastName: string}};
    }>;
  };
};

const loadedScripts = new Set<string>();

/** Only on demand, so that the portal contacts neither company unless asked to. */
async function loadScript(src: string) {
  if (!loadedScripts.has(src)) {
    await new Promise((onload, reject) =>
      document.head.append(
        Object.assign(document.createElement('script'), {
          src,
          onload,
          onerror: () => reject(new Refusal('offline')),
        }),
      ),
    );
    loadedScripts.add(src);
  }
}

async function askGoogle({google: {webClientId}}: Deployment): Promise<ProviderGrant | null> {
  await loadScript(googleScript);
  return new Promise((resolve, reject) =>
    google.accounts.oauth2
      .initTokenClient({
        client_id: webClientId,
        scope: 'openid email profile',
        callback: ({access_token: token}) =>
          resolve(token ? {credential: GoogleAuthProvider.credential(null, token)} : null),
        error_callback: ({type}) =>
          type === 'popup_closed' ? resolve(null) : reject(new Refusal('popup-blocked')),
      })
      .requestAccessToken(),
  );
}

async function sha256(text: string) {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

async function askApple({apple, publicUrl}: Deployment): Promise<ProviderGrant | null> {
  await loadScript(appleScript);
  const rawNonce = newId();
  AppleID.auth.init({
    clientId: apple.serviceId,
    scope: 'name email',
    redirectURI: `${publicUrl}/sign-in`,
    nonce: await sha256(rawNonce),
    usePopup: true,
  });
  try {
    const {authorization, user} = await AppleID.auth.signIn();
    return appleGrant({
      idToken: authorization.id_token,
      rawNonce,
      authorizationCode: authorization.code,
      client: 'web',
      nameParts: [user?.name?.firstName, user?.name?.lastName],
    });
  } catch (failure) {
    const {error}: {error?: string} = Object(failure);
    if (error === 'popup_closed_by_user' || error === 'user_cancelled_authorize') {
      return null;
    }
    throw error === 'popup_blocked_by_browser' ? new Refusal('popup-blocked') : failure;
  }
}

export const browserIdentity =
  (deployment: Deployment): Device['askForGrant'] =>
  provider =>
    provider === 'google' ? askGoogle(deployment) : askApple(deployment);
