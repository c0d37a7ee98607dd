import {z} from 'zod';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import {readableItems} from '../http/readableItems';
import type {GraphApi} from './GraphApi';
import {readComments} from './readComments';
import {readMessaging} from './readMessaging';
import type {WebhookEntry} from './WebhookEntry';

const anyItems = z.array(z.unknown()).catch([]);
const webhook = z.object({
  object: z.enum(['page', 'instagram']),
  entry: readableItems(
    z.object({
      id: z.string().regex(/^\d{1,32}$/),
      time: z.number().catch(Infinity),
      messaging: anyItems,
      standby: anyItems,
      changes: anyItems,
    }),
  ),
});

/** A Meta app delivers an account's messages and its comments to one address, so both are read. */
export function readAccountEvents(body: unknown, graph: GraphApi): ChannelEvent[] {
  const {object, entry: entries = []} = webhook.safeParse(body).data ?? {};
  const network = object === 'page' ? 'facebook' : 'instagram';
  return entries.flatMap(({id, time, messaging, standby, changes}) => {
    const entry: WebhookEntry = {
      network,
      accountId: id,
      time,
      // Meta forbids keeping a copy of Instagram's media.
      attachmentAt: (kind, url) => ({
        kind,
        fileId: null,
        name: kind === 'document' ? fileNameIn(url) : '',
        mimeType: '',
        ...(network === 'facebook' && graph.servesMediaAt(url) ? {source: url} : {url}),
      }),
    };
    return [...readMessaging([...messaging, ...standby], entry), ...readComments(changes, entry)];
  });
}

const fileNameIn = (url: string) => new URL(url).pathname.split('/').at(-1) ?? '';
