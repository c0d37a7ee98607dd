import {createHmac} from 'node:crypto';
import type {WebhookRequest} from '@server/core/channels/ChannelProvider';
import {isSameSecret} from '@server/core/secrets/Vault';

/** Over the exact bytes: Meta escapes non-ASCII text, so JSON written again would not match. */
export function isSignedByMeta(
  {rawBody, header}: WebhookRequest,
  {appSecret}: {appSecret: string},
) {
  const expected = `sha256=${createHmac('sha256', appSecret).update(rawBody).digest('hex')}`;
  return isSameSecret(header('X-Hub-Signature-256') ?? '', expected);
}
