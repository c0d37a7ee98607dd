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

/** A Meta app has one address for all its accounts, so a disconnected one's must keep answering. */
export const keepAppSecret = async ({appSecret}: {appSecret: string}) => ({appSecret});
