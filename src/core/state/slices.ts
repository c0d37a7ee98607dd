import {combineSlices, createSlice, type PayloadAction, type Store} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import type {sendReply} from '@domain/inbox/commands';
import type {InputOf} from '@domain/kernel/defineCommand';
import type {Instant} from '@domain/kernel/fields';
import type {RefusalDetails} from '@domain/kernel/Refusal';

/** Whose unsent words these are. They are dropped when that person loses that workspace. */
export interface Authorship {
  uid: string;
  workspaceId: string;
}

export interface QueuedReply extends Authorship {
  input: InputOf<typeof sendReply>;
  queuedAt: Instant;
  state: 'waiting' | 'accepted' | 'refused';
  refusal?: RefusalDetails;
}

export interface Draft extends Authorship {
  text: string;
}

export interface Unsent {
  /** By message id. */
  replies: Record<string, QueuedReply>;
  /** By conversation id. */
  drafts: Record<string, Draft>;
}

const nothingUnsent: Unsent = {replies: {}, drafts: {}};

export const unsent = createSlice({
  name: 'unsent',
  initialState: nothingUnsent,
  reducers: {
    draftChanged(
      {drafts},
      {payload: {conversationId, ...draft}}: PayloadAction<Draft & {conversationId: string}>,
    ) {
      if (draft.text) {
        drafts[conversationId] = draft;
      } else {
        delete drafts[conversationId];
      }
    },
    replyQueued({replies, drafts}, {payload}: PayloadAction<Omit<QueuedReply, 'state'>>) {
      // Strictly rising, because this alone orders the queue after a restart.
      const queuedAt = Math.max(
        payload.queuedAt,
        ...Object.values(replies).map(reply => reply.queuedAt + 1),
      );
      replies[payload.input.messageId] = {...payload, queuedAt, state: 'waiting'};
      delete drafts[payload.input.conversationId];
    },
    replyMoved(
      {replies},
      {
        payload: {messageId, state, refusal},
      }: PayloadAction<{messageId: string} & Pick<QueuedReply, 'state' | 'refusal'>>,
    ) {
      const reply = replies[messageId];
      if (reply) {
        replies[messageId] = {...reply, state, refusal};
      }
    },
    replyDropped({replies}, {payload: messageId}: PayloadAction<string>) {
      delete replies[messageId];
    },
    accessNarrowed(
      state,
      {payload: {uid, workspaceIds}}: PayloadAction<{uid: string | null; workspaceIds: string[]}>,
    ) {
      for (const kept of [state.replies, state.drafts]) {
        for (const [id, item] of Object.entries<Authorship>(kept)) {
          if (item.uid !== uid || !workspaceIds.includes(item.workspaceId)) {
            delete kept[id];
          }
        }
      }
    },
  },
});

export const connection = createSlice({
  name: 'connection',
  initialState: {isOnline: true},
  reducers: {
    changed(state, {payload: isOnline}: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
  },
});

const noSelectedWorkspaceIds: Record<string, string> = {};

/**
 * The selected workspace id by uid. It is stored on the device, not in the profile, so that
 * switching workspace on one device does not unmount a form that is open on another.
 */
export const selectedWorkspaceIds = createSlice({
  name: 'selectedWorkspaceIds',
  initialState: noSelectedWorkspaceIds,
  reducers: {
    workspaceSelected(state, {payload}: PayloadAction<{uid: string; workspaceId: string}>) {
      state[payload.uid] = payload.workspaceId;
    },
  },
  extraReducers: builder =>
    builder.addCase(unsent.actions.accessNarrowed, (state, {payload}) =>
      payload.uid === null ? noSelectedWorkspaceIds : state,
    ),
});

export const rootReducer = combineSlices(unsent, connection, selectedWorkspaceIds);

export type ClientState = ReturnType<typeof rootReducer>;
export type ClientStore = Store<ClientState>;

export const useClientState = useSelector.withTypes<ClientState>();

export const useIsOnline = () => useClientState(state => state.connection.isOnline);

export const inQueueOrder = (replies: Unsent['replies']) =>
  Object.values(replies).sort((a, b) => a.queuedAt - b.queuedAt);
