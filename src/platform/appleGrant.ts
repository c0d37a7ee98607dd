import {OAuthProvider} from 'firebase/auth';
import type {ProviderGrant} from '@core/device/Device';

interface AppleAnswer {
  idToken: string | null | undefined;
  /** The value whose SHA-256 went to Apple. */
  rawNonce: string | undefined;
  authorizationCode: string | null;
  client: 'app' | 'web';
  nameParts: (string | null | undefined)[];
}

export function appleGrant({
  idToken,
  rawNonce,
  authorizationCode,
  client,
  nameParts,
}: AppleAnswer): ProviderGrant {
  if (!idToken) {
    throw new Error('Apple returned no identity token');
  }
  return {
    credential: new OAuthProvider('apple.com').credential({idToken, rawNonce}),
    name: nameParts.filter(Boolean).join(' '),
    apple: authorizationCode ? {authorizationCode, client} : undefined,
  };
}
