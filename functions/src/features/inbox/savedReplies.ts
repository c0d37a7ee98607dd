import * as commands from '@domain/inbox/savedReplies';
import {handle} from '@server/core/commands/handle';

export const saveSavedReply = handle(
  commands.saveSavedReply,
  async ({store: {savedReplies}}, {replyId, ...reply}) => {
    savedReplies.put(replyId ? await savedReplies.require(replyId) : null, reply);
  },
);

export const deleteSavedReply = handle(
  commands.deleteSavedReply,
  async ({store: {savedReplies}}, {replyId}) => {
    savedReplies.remove(await savedReplies.require(replyId));
  },
);
