/** Telegram's Bot API. A good token is the bot's id, a colon, and anything that starts with `AA`. */
import {Router} from 'express';
import {z} from 'zod';
import type {Deliveries, Shown} from './Deliveries';
import {limited} from './limited';
import {serveMedia} from './media';

export const botError = (code: number, description: string, parameters?: object) => ({
  ok: false,
  error_code: code,
  description,
  parameters,
});

const button = z.object({
  text: z.string(),
  callback_data: z.string().refine(data => Buffer.byteLength(data) <= 64),
});
const addressed = z.object({
  chat_id: z.coerce.string(),
  reply_markup: z.object({inline_keyboard: z.array(z.array(button))}).optional(),
});
const caption = z.string().max(1024).default('');

const contents: Record<string, z.ZodType<Shown>> = {
  sendMessage: z.object({text: limited(4096)}),
  sendPhoto: z
    .object({photo: z.url(), caption})
    .transform((call): Shown => ({text: call.caption, files: [{kind: 'image', url: call.photo}]})),
  sendDocument: z.object({document: z.url(), caption}).transform((call): Shown => ({
    text: call.caption,
    files: [{kind: 'document', url: call.document}],
  })),
};

export function telegramStandIn(deliveries: Deliveries) {
  let lastMessageId = 0;

  function resultOf(botId: string, method: string, body: Record<string, unknown>) {
    const [shown, address] = [
      contents[method]?.safeParse(body).data,
      addressed.safeParse(body).data,
    ];
    if (shown && address) {
      const choices =
        address.reply_markup?.inline_keyboard
          .flat()
          .map(each => ({id: each.callback_data, label: each.text})) ?? [];
      deliveries.add({
        ...shown,
        choices,
        accountId: botId,
        to: address.chat_id,
        providerId: `${address.chat_id}:${++lastMessageId}`,
        request: body,
      });
      return {message_id: lastMessageId};
    }
    return {
      getMe: {
        id: Number(botId),
        is_bot: true,
        first_name: 'Casa Alpaca',
        username: 'casa_alpaca_bot',
      },
      getFile: {file_path: body.file_id},
      setWebhook: /^[\w-]{1,256}$/.test(String(body.secret_token)),
      deleteWebhook: true,
    }[method];
  }

  return Router()
    .get('/file/:bot/:name', serveMedia)
    .post('/:bot/:method', ({params, body}, response) => {
      const botId = /^bot(\d+):AA/.exec(params.bot)?.[1];
      if (!botId) {
        return response.status(401).json(botError(401, 'Unauthorized'));
      }
      const result = resultOf(botId, params.method, body);
      return result
        ? response.json({ok: true, result})
        : response.status(400).json(botError(400, 'Bad Request'));
    });
}
