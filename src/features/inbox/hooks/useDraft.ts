import {useDispatch} from 'react-redux';
import {useMembership} from '@core/session/Membership';
import {unsent, useClientState} from '@core/state/slices';
import {newId} from '@domain/kernel/newId';

const {draftChanged, replyQueued} = unsent.actions;

/** What is typed in a conversation's composer. It outlives the screen and the app. */
export function useDraft(conversationId: string) {
  const dispatch = useDispatch();
  const {uid, workspaceId} = useMembership().member;
  const text = useClientState(state => state.unsent.drafts[conversationId]?.text ?? '');
  const setText = (typed: string) =>
    dispatch(draftChanged({uid, workspaceId, conversationId, text: typed}));
  return {
    text,
    setText,
    insertText: (more: string) => setText(text.trim() ? `${text.trimEnd()}\n${more}` : more),
    /** Moves the draft to the reply queue, which sends it when it can. */
    send: (options: {isPrivateReply?: boolean}) =>
      dispatch(
        replyQueued({
          uid,
          workspaceId,
          queuedAt: Date.now(),
          input: {...options, conversationId, messageId: newId(), text: text.trim()},
        }),
      ),
  };
}
