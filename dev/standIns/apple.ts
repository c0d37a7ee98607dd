import {generateKeyPairSync} from 'node:crypto';
import {Router} from 'express';
import {decodeJwt, decodeProtectedHeader} from 'jose';

export const appleSettings = {
  APPLE_TEAM_ID: 'LOCALTEAM1',
  APPLE_KEY_ID: 'LOCALKEY01',
  APPLE_SERVICE_ID: 'app.hilanda.web',
  APPLE_PRIVATE_KEY: String(
    generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    }),
  ),
};

/** Apple's token and revoke endpoints. It checks the client secret's claims but not its signature. */
export function appleStandIn(): Router {
  const revoked: string[] = [];
  return Router()
    .get('/revoked', (_request, response) => response.json(revoked))
    .use(({body}, response, next) => {
      const {iss, sub, aud} = decodeJwt(body.client_secret);
      const isClient =
        decodeProtectedHeader(body.client_secret).alg === 'ES256' &&
        iss === appleSettings.APPLE_TEAM_ID &&
        sub === body.client_id &&
        aud === 'https://appleid.apple.com';
      return isClient ? next() : response.status(400).json({error: 'invalid_client'});
    })
    .post('/auth/token', ({body}, response) =>
      response.json({refresh_token: `token-for-${body.code}`}),
    )
    .post('/auth/revoke', ({body}, response) => {
      revoked.push(body.token);
      response.end();
    });
}
