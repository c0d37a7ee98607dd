import type {Conversation} from '@domain/inbox/conversation';
import {previewOf, type Message} from '@domain/inbox/message';
import {placeInThread} from '@domain/inbox/placeInThread';
import {afterRevision, type Revision} from '@domain/inbox/revisions';
import type {Said} from '@server/core/channels/ChannelEvent';
import {enqueue} from '@server/core/jobs/defineJob';
import {envelopeOf} from '@server/core/messaging/conversations';
import {stableId} from '@server/core/store/stableId';
import type {Unit} from '@server/core/store/Unit';
import {takeMedia} from '../media/copyMedia';
import {lookUpPostJob} from './lookUps';

export const messageIdOf = (channelId: string, providerId: string) =>
  stableId(channelId, providerId);

/** What came by webhook is named after the provider's id; what we sent has to be looked for. */
export const findMessage = async ({store}: Unit, channelId: string, providerId: string) =>
  (await store.messages.get(messageIdOf(channelId, providerId))) ??
  store.messages.first({where: {channelId, providerId}});

/** Stores a message that a webhook brought, and leaves whatever is slow about it to jobs. */
export async function storeSaid(
  unit: Unit,
  conversation: Conversation,
  {providerId, content, quotes, at}: Said,
  authorship: Pick<Message, 'direction' | 'author' | 'status' | 'claimedBy'>,
): Promise<Message> {
  const {channelId} = conversation;
  const quoted = quotes ? await findMessage(unit, channelId, quotes) : null;
  const message = unit.store.messages.create({
    ...content,
    ...envelopeOf(conversation),
    ...authorship,
    id: messageIdOf(channelId, providerId),
    authorUid: null,
    providerId,
    quotedId: quoted?.id,
    createdAt: placeInThread(conversation, Math.min(at, unit.now)),
  });
  await takeMedia(unit, message);
  if (content.about?.kind === 'post') {
    enqueue(unit, lookUpPostJob, {messageId: message.id});
  }
  return message;
}

export async function reviseMessage({store}: Unit, message: Message, revision: Revision) {
  const revised = store.messages.update(message, afterRevision(message, revision));
  const conversation = await store.conversations.get(message.conversationId);
  if (conversation?.lastMessageAt === message.createdAt) {
    store.conversations.update(conversation, {preview: previewOf(revised)});
  }
}
