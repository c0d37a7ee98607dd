/** Echoes are outgoing: they open no reply window, reopen nothing and wait for no answer. */
import type {Channel} from '@domain/channels/records';
import type {Conversation} from '@domain/inbox/conversation';
import {afterReport} from '@domain/inbox/deliveryState';
import type {Message} from '@domain/inbox/message';
import type {Instant} from '@domain/kernel/fields';
import type {Where} from '@domain/kernel/query';
import {hours} from '@domain/time/durations';
import type {Echo} from '@server/core/channels/ChannelEvent';
import {afterOutgoing} from '@server/core/messaging/conversations';
import type {Unit} from '@server/core/store/Unit';
import {findContact} from './contactOfSender';
import {storeSaid} from './storedMessages';
import {threadOf} from './threadOf';

const lookBack = {usual: 10, most: 100};
/** From writing a message to its last try, with room to spare. */
const longestDelay = hours(1);

export async function receiveEcho(unit: Unit, channel: Channel, echo: Echo) {
  if (!(await isKnownById(unit, echo))) {
    const known = await findContact(unit, channel.type, echo.customer);
    if (!known || !(await isBeingSent(unit, echo, {contactId: known.id}))) {
      await storeEcho(unit, (await threadOf(unit, channel, known, echo)).latest, echo);
    }
  }
}

/** The account's own answer to a comment joins that comment's conversation. */
export async function receiveOwnComment(unit: Unit, parent: Message, echo: Echo) {
  const conversation = await unit.store.conversations.get(parent.conversationId);
  const isStored =
    (await isKnownById(unit, echo)) ||
    (await isBeingSent(unit, echo, {commentId: echo.comment?.threadId}));
  if (conversation && !isStored) {
    await storeEcho(unit, conversation, echo);
  }
}

async function storeEcho(unit: Unit, conversation: Conversation, echo: Echo) {
  const message = await storeSaid(unit, conversation, echo, {
    direction: 'out',
    author: 'agent',
    status: 'sent',
  });
  unit.store.conversations.update(conversation, afterOutgoing(conversation, message));
}

/** On any channel, because a private answer to a comment comes back as a direct message. */
async function isKnownById(unit: Unit, echo: Echo) {
  const {messages} = unit.store;
  const {messageId, providerId} = echo;
  const known =
    (messageId && (await messages.get(messageId))) || (await messages.first({where: {providerId}}));
  if (known) {
    settleDoubt(unit, known, echo);
  }
  return Boolean(known);
}

const isInDoubt = ({failure}: Message) => failure?.reason === 'outcome-unknown';

function settleDoubt({store}: Unit, message: Message, {messageId, providerId, at}: Echo) {
  // An echo comes within seconds, long before a send that has lost its answer is known to be in doubt.
  const isUnderWay = message.id === messageId && message.status === 'pending';
  if (isUnderWay || isInDoubt(message)) {
    store.messages.update(message, {
      ...afterReport(message, {status: 'sent', at}),
      providerId,
      sendingSince: null,
    });
  }
}

/** The last few, or all since then when the customer has written more than a few. */
async function recentMessages({store}: Unit, where: Where<Message>, since: Instant) {
  const orderBy = '-createdAt';
  const few = await store.messages.find({where, orderBy, limit: lookBack.usual});
  return (few[lookBack.usual - 1]?.createdAt ?? since) > since
    ? store.messages.find({
        where: {...where, createdAt: {gt: since}},
        orderBy,
        limit: lookBack.most,
      })
    : few;
}

/** An echo may beat the answer to our own send, and then only its content shows whose it is. */
async function isBeingSent(unit: Unit, echo: Echo, where: Where<Message>) {
  const {text} = echo.content;
  const recent = await recentMessages(unit, where, echo.at - longestDelay);
  if (
    recent.some(({providerId, earlierPartIds = []}) =>
      [providerId, ...earlierPartIds].includes(echo.providerId),
    )
  ) {
    return true;
  }
  const ours = recent
    .filter(message => message.sendingSince || isInDoubt(message))
    .find(message => (text ? message.text === text : message.attachments));
  if (ours?.text === text) {
    settleDoubt(unit, ours, echo);
  }
  return ours !== undefined;
}
