import {z} from 'zod';
import type {AppleGrant} from '@domain/account/commands';
import type {Settings} from '@server/settings';
import {requestJson} from '../http/requestJson';

const tokenAnswer = z.object({refresh_token: z.string()});

/** Trades a fresh authorization code for a token, and revokes that, which ends the whole grant. */
export function createAppleRevoker(settings: Settings) {
  const {APPLE_TEAM_ID: teamId, APPLE_KEY_ID: kid, APPLE_PRIVATE_KEY: privateKey} = settings;

  async function revoke({authorizationCode, client}: AppleGrant): Promise<boolean> {
    const clientId = client === 'app' ? settings.APPLE_BUNDLE_ID : settings.APPLE_SERVICE_ID;
    if (!teamId || !kid || !privateKey || !clientId) {
      return false;
    }
    const {importPKCS8, SignJWT} = await import('jose');
    const clientSecret = await new SignJWT({
      iss: teamId,
      sub: clientId,
      aud: 'https://appleid.apple.com',
    })
      .setProtectedHeader({alg: 'ES256', kid})
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'));
    const post = (path: string, fields: Record<string, string>) =>
      requestJson(`${settings.APPLE_URL}/auth/${path}`, {
        method: 'POST',
        body: new URLSearchParams({client_id: clientId, client_secret: clientSecret, ...fields}),
      });

    const exchanged = await post('token', {
      code: authorizationCode,
      grant_type: 'authorization_code',
    });
    const token =
      exchanged.kind === 'answered' && tokenAnswer.safeParse(exchanged.body).data?.refresh_token;
    const revoked = token ? await post('revoke', {token, token_type_hint: 'refresh_token'}) : null;
    return revoked?.kind === 'answered' && revoked.status === 200;
  }

  // The account is deleted either way, and the person is told to revoke it by hand.
  return (grant: AppleGrant) => revoke(grant).catch(() => false);
}
