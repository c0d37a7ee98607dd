import {configureStore} from '@reduxjs/toolkit';
import {PrefixedStorage, type StoredItems} from './PrefixedStorage';
import {rootReducer, type ClientStore, type Draft, type QueuedReply} from './slices';

const replyStorage = new PrefixedStorage<QueuedReply>('replies');
const draftStorage = new PrefixedStorage<Draft>('drafts');
const selectedWorkspaceStorage = new PrefixedStorage<string>('selectedWorkspaceIds');

function saveChanges<Value>(
  storage: PrefixedStorage<Value>,
  before: Record<string, Value>,
  after: Record<string, Value>,
) {
  Object.entries(after)
    .filter(([id, value]) => before[id] !== value)
    .forEach(([id, value]) => storage.put(id, value));
  Object.keys(before)
    .filter(id => !(id in after))
    .forEach(id => storage.remove(id));
}

/** Rehydrates the Redux store from `stored`, and persists each change at once to survive a force quit. */
export function restoreStore(stored: StoredItems): ClientStore {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      unsent: {
        replies: Object.fromEntries(replyStorage.getEntries(stored)),
        drafts: Object.fromEntries(draftStorage.getEntries(stored)),
      },
      selectedWorkspaceIds: Object.fromEntries(selectedWorkspaceStorage.getEntries(stored)),
    },
    devTools: false,
  });
  let savedState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    saveChanges(replyStorage, savedState.unsent.replies, state.unsent.replies);
    saveChanges(draftStorage, savedState.unsent.drafts, state.unsent.drafts);
    saveChanges(
      selectedWorkspaceStorage,
      savedState.selectedWorkspaceIds,
      state.selectedWorkspaceIds,
    );
    savedState = state;
  });
  return store;
}
