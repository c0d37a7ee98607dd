/** Facebook pages and Instagram accounts. The digits in a token are the id of its account. */
import {Router, type Request} from 'express';
import {z} from 'zod';
import type {Network} from '@domain/channels/channelTypes';
import {newId} from '@domain/kernel/newId';
import type {Deliveries, Shown} from '../Deliveries';
import {limited} from '../limited';
import {originOf} from '../media';
import {graphError} from './graphError';

export const standInPost = 'New this week: hand-dyed scarves in five colours.';

/** Answers to an account's comments are listed apart from its direct messages. */
export const commentsAccount = (accountId: string) => `${accountId}-comments`;

const accountOf = (request: Request) => /\d+/.exec(request.get('Authorization') ?? '')?.[0] ?? '1';

const textLimits = {
  facebook: limited(2000),
  instagram: limited(1000).refine(text => Buffer.byteLength(text) <= 1000),
};

const directMessage = (network: Network) =>
  z.object({
    recipient: z.object({id: z.string().optional(), comment_id: z.string().optional()}),
    message: z.union([
      z
        .object({
          text: textLimits[network],
          attachment: z.never().optional(),
          quick_replies: z
            .array(z.object({title: limited(20), payload: z.string()}))
            .max(13)
            .default([]),
        })
        .transform(({text, quick_replies: replies}): Shown => ({
          text,
          choices: replies.map(({title, payload}) => ({id: payload, label: title})),
        })),
      z
        .object({
          text: z.never().optional(),
          attachment: z.object({
            type: z.enum(['image', 'file']),
            payload: z.object({url: z.url()}),
          }),
        })
        .transform(({attachment: {type, payload}}): Shown => ({
          files: [{kind: type === 'file' ? 'document' : type, url: payload.url}],
        })),
    ]),
  });

export function accountsStandIn(
  network: Network,
  deliveries: Deliveries,
  names: ReadonlyMap<string, string>,
) {
  const direct = directMessage(network);
  const subscriptions = new Map<string, string[]>();
  const answeredPrivately = new Set<string>();
  return Router()
    .get('/me', (request, response) =>
      response.json({
        id: accountOf(request),
        user_id: accountOf(request),
        name: 'Casa Alpaca',
        username: 'casaalpaca',
        category: 'Shop',
      }),
    )
    .post('/:accountId/subscribed_apps', (request, response) => {
      subscriptions.set(accountOf(request), request.body.subscribed_fields?.split(',') ?? []);
      response.json({success: true});
    })
    .get('/me/subscribed_apps', (request, response) =>
      response.json({data: [{subscribed_fields: subscriptions.get(accountOf(request))}]}),
    )
    .get('/:id', (request, response) => {
      const link = `${originOf(request)}/cdn/post.jpg`;
      response.json(
        String(request.query.fields).includes('permalink')
          ? {message: standInPost, caption: standInPost, permalink: link, permalink_url: link}
          : {name: names.get(request.params.id) ?? `Customer ${request.params.id.slice(-4)}`},
      );
    })
    .post('/:accountId/messages', ({params: {accountId}, body}, response) => {
      const {data} = direct.safeParse(body);
      const commentId = data?.recipient.comment_id;
      const to = commentId ?? data?.recipient.id;
      if (!data || !to) {
        return response.status(400).json(graphError(100, 'Invalid parameter'));
      }
      if (answeredPrivately.has(to)) {
        return response.status(400).json(graphError(10900, 'Activity already replied to'));
      }
      if (commentId) {
        answeredPrivately.add(commentId);
      }
      const providerId = `m_${newId()}`;
      deliveries.add({
        ...data.message,
        accountId: commentId ? commentsAccount(accountId) : accountId,
        to,
        providerId,
        request: body,
      });
      return response.json({recipient_id: to, message_id: providerId});
    })
    .post(`/:commentId/${network === 'facebook' ? 'comments' : 'replies'}`, (request, response) => {
      const {message: text = '', attachment_url: url} = request.body;
      const providerId = newId();
      deliveries.add({
        text,
        files: url ? [{kind: 'image', url}] : [],
        accountId: commentsAccount(accountOf(request)),
        to: request.params.commentId,
        providerId,
        request: request.body,
      });
      response.json({id: providerId});
    });
}
