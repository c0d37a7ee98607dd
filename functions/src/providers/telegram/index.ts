import {z} from 'zod';
import type {TelegramCredentials} from '@domain/channels/commands';
import type {ChannelProvider} from '@server/core/channels/ChannelProvider';
import {isSameSecret} from '@server/core/secrets/Vault';
import {download} from '../http/download';
import type {BotApi} from './BotApi';
import {answerTo, readUpdate, updateKinds} from './readUpdate';
import {send} from './send';

export const createTelegram = (api: BotApi): ChannelProvider<TelegramCredentials> => ({
  isAuthentic: ({header}, _credentials, {verifyToken}) =>
    isSameSecret(header('X-Telegram-Bot-Api-Secret-Token') ?? '', verifyToken),
  readEvents: (body, channel) => readUpdate(body, channel.id),
  answerTo,
  send: (outgoing, {accessToken}) => send(api, outgoing, accessToken),

  async identify({accessToken: token}) {
    const bot = await api.callOrRefuse({
      token,
      method: 'getMe',
      expect: z.object({id: z.number(), first_name: z.string(), username: z.string()}),
    });
    return {externalId: String(bot.id), name: bot.first_name, address: `@${bot.username}`};
  },

  async subscribe({accessToken: token}, {url, verifyToken}) {
    await api.callOrRefuse({
      token,
      method: 'setWebhook',
      body: {url, secret_token: verifyToken, allowed_updates: updateKinds},
      expect: z.unknown(),
    });
  },

  async release({accessToken: token}) {
    // A revoked token cannot do this, and must not keep an admin from disconnecting.
    await api.call({token, method: 'deleteWebhook', expect: z.unknown()});
    return {};
  },

  async download(fileId, {accessToken: token}) {
    const answer = await api.call({
      token,
      method: 'getFile',
      body: {file_id: fileId},
      expect: z.object({file_path: z.string()}),
    });
    if (answer.kind !== 'ok') {
      throw new Error('Telegram gave no address for the file');
    }
    return download(api.fileUrl(token, answer.data.file_path));
  },
});
