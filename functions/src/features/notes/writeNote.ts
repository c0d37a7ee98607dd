import {longestNote, type Note} from '@domain/inbox/notes';
import type {Unit} from '@server/core/store/Unit';

/** Adds a note to a customer's timeline, signed by whoever acts: a member, the assistant or the system. */
export const writeNote = ({store, actor, now}: Unit, contactId: string, text: string): Note =>
  store.notes.create({
    contactId,
    text: text.slice(0, longestNote),
    fromVoice: false,
    authorUid: actor.kind === 'customer' ? 'system' : actor.uid,
    createdAt: now,
  });
