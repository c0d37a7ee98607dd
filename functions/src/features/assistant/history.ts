import {linesRemembered} from '@domain/assistant/commands';
import type {Message} from '@domain/inbox/message';
import type {Where} from '@domain/kernel/query';
import type {Unit} from '@server/core/store/Unit';

/** Oldest first. */
export const latestMessages = async (
  {store}: Unit,
  where: Where<Message>,
  limit = linesRemembered,
) => (await store.messages.find({where, orderBy: '-createdAt', limit})).reverse();
