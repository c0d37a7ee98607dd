/** What each key of a case's `expect` means. */
import type {Channel} from '@domain/channels/records';
import type {Contact} from '@domain/contacts/records';
import type {Conversation} from '@domain/inbox/conversation';
import type {Message} from '@domain/inbox/message';
import {sendObstacle} from '@domain/inbox/sendingRules';
import type {Instant} from '@domain/kernel/fields';
import {addressOf} from '@server/providers/whatsapp/messageBody';

export interface Outcome {
  channel: Channel;
  contacts: Contact[];
  /** Oldest first, as are the messages. */
  conversations: Conversation[];
  messages: Message[];
  newSends: number;
  now: Instant;
}

/** Gives what was found in the shape of what was expected, so that the two compare as equal. */
type Observation = (outcome: Outcome, expected: unknown) => unknown;

const isNamed = ({id, providerId}: Message, name: string) => id === name || providerId === name;
const strings = (expected: unknown) => (Array.isArray(expected) ? expected.map(String) : []);
const inOrderOf = (expected: unknown, found: string[]) =>
  found.toSorted((a, b) => strings(expected).indexOf(a) - strings(expected).indexOf(b));

function byName<Subject>(find: (outcome: Outcome, name: string) => Subject | undefined) {
  return (read: (subject: Subject, outcome: Outcome, expected: unknown) => unknown): Observation =>
    (outcome, expected) =>
      Object.fromEntries(
        Object.entries(expected ?? {}).map(([name, wanted]) => {
          const subject = find(outcome, name);
          return [name, subject ? read(subject, outcome, wanted) : '(not found)'];
        }),
      );
}

const contactNamed = ({contacts}: Outcome, name: string) =>
  contacts.find(({names}) => names === name);
const perContact = byName(contactNamed);
const perConversation = byName((outcome, name) =>
  outcome.conversations.findLast(({contactId}) => contactId === contactNamed(outcome, name)?.id),
);
const perMessage = byName(({messages}, name) => messages.find(message => isNamed(message, name)));

const messagesThatAre =
  (test: (message: Message) => unknown): Observation =>
  ({messages}, expected) =>
    inOrderOf(
      expected,
      messages
        .filter(test)
        .map(
          message =>
            strings(expected).find(name => isNamed(message, name)) ??
            message.providerId ??
            message.id,
        ),
    );

/** What an agent can read in a message's bubble. */
const wordsIn = ({text, place, about, contactCards = [], order = [], attachments = []}: Message) =>
  [
    text,
    place?.name,
    place && (place.address || `${place.lat}, ${place.lng}`),
    about?.text || about?.url,
    ...contactCards.flatMap(({name, phones}) => [name, ...phones]),
    ...order.map(({qty, sku}) => `${qty} × ${sku}`),
    ...attachments.map(({kind, name}) => kind === 'document' && name),
  ]
    .filter(Boolean)
    .join('\n');

export const observations: Record<string, Observation> = {
  contacts: ({contacts}) => contacts.length,
  conversations: ({conversations}) => conversations.length,
  messages: ({messages}) => messages.length,
  inbound: ({messages}) => messages.filter(({direction}) => direction === 'in').length,
  outbound: ({messages}) => messages.filter(({direction}) => direction === 'out').length,
  contactNames: ({contacts}, expected) =>
    inOrderOf(
      expected,
      contacts.map(({names}) => names),
    ),
  phones: perContact(({phones}, _outcome, expected) => inOrderOf(expected, phones)),
  texts: perContact(({id}, {messages}) =>
    messages.filter(({contactId, text}) => contactId === id && text).map(({text}) => text),
  ),
  shows: perMessage((message, _outcome, expected) =>
    strings(expected).map(wanted =>
      wordsIn(message).includes(wanted) ? wanted : wordsIn(message),
    ),
  ),
  edited: messagesThatAre(({editedAt}) => editedAt),
  deleted: messagesThatAre(
    message => message.deletedAt && !wordsIn(message) && !message.attachments && !message.about,
  ),
  attachments: perMessage(({attachments = []}) => attachments.length),
  reactions: perMessage(({reaction}) => (reaction?.emoji ? [reaction.emoji] : [])),
  storyId: perMessage(({about}) => (about?.kind === 'story' ? about.id : null)),
  placeholders: messagesThatAre(({unsupported}) => unsupported),
  status: perMessage(({status}) => status),
  read: messagesThatAre(({readAt}) => readAt),
  errorCode: perMessage(({failure}) => failure?.code),
  unread: perConversation(({unread}) => unread),
  conversationStatus: perConversation(({status}) => status),
  channelStatus: ({channel}) => channel.status,
  canReplyFreely: perConversation(
    (conversation, {channel, now}) => !sendObstacle({conversation, channel, now, purpose: 'reply'}),
  ),
  replyAddress: perConversation(({recipient}) => addressOf(recipient)),
  newSends: ({newSends}) => newSends,
};
