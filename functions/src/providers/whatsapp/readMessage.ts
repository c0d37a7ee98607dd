import {z} from 'zod';
import type {Sender} from '@domain/contacts/matching';
import type {Revision} from '@domain/inbox/revisions';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';
import {
  epochSeconds,
  ifReadable,
  providerId,
  readableItems,
  textOrEmpty,
  webAddress,
} from '../http/readableItems';
import {readContent} from './readContent';

export const phoneDigits = ifReadable(z.string().regex(/^\d{5,15}$/));
export const userId = ifReadable(z.string().min(1).max(160));

export const message = z.looseObject({
  id: providerId,
  timestamp: epochSeconds,
  type: z.string().catch('unknown'),
  from: phoneDigits,
  from_user_id: userId,
  to: phoneDigits,
  to_user_id: userId,
  context: ifReadable(z.object({id: providerId})),
  referral: ifReadable(
    z.object({source_id: textOrEmpty, headline: textOrEmpty, source_url: webAddress}),
  ),
  reaction: ifReadable(z.object({message_id: providerId, emoji: textOrEmpty})),
  edit: ifReadable(
    z.object({
      original_message_id: providerId,
      message: z.looseObject({type: z.string().catch('text')}),
    }),
  ),
  revoke: ifReadable(z.object({original_message_id: providerId})),
  system: ifReadable(z.object({wa_id: phoneDigits, user_id: userId})),
});
type WhatsappMessage = z.infer<typeof message>;

/** Only a card sent in answer to a request for the phone is known to be the sender's own. */
const ownCards = readableItems(
  z.object({
    origin: z.literal('contact_request'),
    phones: readableItems(z.object({wa_id: phoneDigits})),
  }),
);

const silentTypes = new Set(['request_welcome', 'reaction', 'revoke', 'system']);

export const senderOf = (handle: string | undefined, digits: string | undefined): Sender => ({
  handle,
  phone: digits && `+${digits}`,
});

function revisionIn({
  reaction,
  edit,
  revoke,
  timestamp: at,
}: WhatsappMessage): {providerId: string; revision: Revision} | undefined {
  if (reaction) {
    return {
      providerId: reaction.message_id,
      revision: {action: 'react', emoji: reaction.emoji, at},
    };
  }
  if (edit) {
    return {
      providerId: edit.original_message_id,
      revision: {action: 'edit', text: readContent(edit.message).text, at},
    };
  }
  return revoke && {providerId: revoke.original_message_id, revision: {action: 'unsend', at}};
}

export function readMessage(
  kind: 'message' | 'echo',
  item: WhatsappMessage,
  channelId: string,
  customer: Sender,
): ChannelEvent[] {
  const {id, timestamp: at, context, referral, system} = item;
  if (!customer.handle && !customer.phone) {
    return [];
  }
  // `Message.reaction` holds the customer's reaction, which the business's own must not replace.
  if (kind === 'echo' && item.reaction) {
    return [];
  }
  const revised = revisionIn(item);
  if (revised) {
    return [{kind: 'revision', channelId, customer, ...revised}];
  }
  if (system?.user_id || system?.wa_id) {
    return [
      {kind: 'identity', channelId, customer, at, becomes: senderOf(system.user_id, system.wa_id)},
    ];
  }
  if (silentTypes.has(item.type)) {
    return [];
  }
  const phone =
    customer.phone ??
    senderOf(customer.handle, ownCards.parse(item.contacts)[0]?.phones[0]?.wa_id).phone;
  const advert = referral && {
    about: {
      kind: 'link',
      id: referral.source_id,
      text: referral.headline,
      url: referral.source_url,
    } as const,
  };
  return [
    {
      kind,
      channelId,
      customer: {...customer, phone},
      providerId: id,
      at,
      quotes: context?.id,
      content: {...readContent(item), ...advert},
    },
  ];
}
