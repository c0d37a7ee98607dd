import type {Auth} from 'firebase/auth';
import {sendReply} from '@domain/inbox/commands';
import {seconds} from '@domain/time/durations';
import {refusalOf, type CommandClient} from '../commands/commandClient';
import {inQueueOrder, unsent, type ClientStore, type QueuedReply} from './slices';

const {replyMoved, replyDropped} = unsent.actions;

/** An accepted reply stays in the queue a while, to be shown until the listener catches up. */
const handOverTime = seconds(30);

/** Sends waiting replies one at a time, in order, whenever there is a connection. */
export function sendQueuedReplies(
  store: ClientStore,
  auth: Pick<Auth, 'currentUser'>,
  callCommand: CommandClient,
): () => void {
  let isSending = false;

  async function send({workspaceId, input}: QueuedReply) {
    const {messageId} = input;
    try {
      await callCommand(sendReply, input, {workspaceId, requestId: messageId});
      store.dispatch(replyMoved({messageId, state: 'accepted'}));
      setTimeout(() => store.dispatch(replyDropped(messageId)), handOverTime);
    } catch (error) {
      const refusal = refusalOf(error);
      if (refusal.code !== 'offline') {
        store.dispatch(replyMoved({messageId, state: 'refused', refusal}));
      }
    }
  }

  async function sendNext() {
    const state = store.getState();
    const next = inQueueOrder(state.unsent.replies).find(
      reply => reply.state === 'waiting' && reply.uid === auth.currentUser?.uid,
    );
    if (next && state.connection.isOnline && !isSending) {
      isSending = true;
      await send(next);
      isSending = false;
      await sendNext();
    }
  }

  inQueueOrder(store.getState().unsent.replies)
    .filter(reply => reply.state === 'accepted')
    .forEach(reply => store.dispatch(replyDropped(reply.input.messageId)));
  void sendNext();
  return store.subscribe(sendNext);
}
