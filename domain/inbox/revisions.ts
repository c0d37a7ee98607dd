import type {Instant} from '../kernel/fields';
import type {Message, Place} from './message';

/** Something done to a message after it was sent. An empty emoji takes a reaction back. */
export type Revision = {at: Instant} & (
  | {action: 'edit'; text: string; place?: Place}
  | {action: 'unsend'}
  | {action: 'react'; emoji: string}
);

const erased = {
  text: '',
  attachments: undefined,
  place: undefined,
  contactCards: undefined,
  order: undefined,
  about: undefined,
  quotedId: undefined,
  unsupported: undefined,
  reaction: undefined,
  editedAt: undefined,
} satisfies Partial<Message>;

/** Revisions come twice and out of order. The latest of each kind stands, and an unsend is final. */
export function afterRevision(
  {deletedAt, editedAt = 0, reaction, place}: Message,
  revision: Revision,
): Partial<Message> {
  const {at} = revision;
  if (deletedAt) {
    return {};
  }
  switch (revision.action) {
    case 'unsend':
      return {...erased, deletedAt: at};
    case 'edit':
      return at > editedAt
        ? {text: revision.text, place: revision.place ?? place, editedAt: at}
        : {};
    case 'react': {
      // Within one tick of a provider's clock, a removal can only have come second.
      const isLater = !reaction || at > reaction.at || (at === reaction.at && !revision.emoji);
      return isLater ? {reaction: {emoji: revision.emoji, at}} : {};
    }
  }
}
