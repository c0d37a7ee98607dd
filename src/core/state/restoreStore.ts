import {configureStore} from '@reduxjs/toolkit';
import {Shelf, type StoredItems} from './Shelf';
import {rootReducer, type ClientStore, type Draft, type QueuedReply} from './slices';

const replyShelf = new Shelf<QueuedReply>('replies');
const draftShelf = new Shelf<Draft>('drafts');

function saveChanges<Value>(
  shelf: Shelf<Value>,
  before: Record<string, Value>,
  after: Record<string, Value>,
) {
  Object.entries(after)
    .filter(([id, value]) => before[id] !== value)
    .forEach(([id, value]) => shelf.put(id, value));
  Object.keys(before)
    .filter(id => !(id in after))
    .forEach(id => shelf.remove(id));
}

/** The Redux store as the last run left it. Each change is saved at once, to survive a force quit. */
export function restoreStore(stored: StoredItems): ClientStore {
  let saved = {
    replies: Object.fromEntries(replyShelf.entriesIn(stored)),
    drafts: Object.fromEntries(draftShelf.entriesIn(stored)),
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {unsent: saved},
    devTools: false,
  });
  store.subscribe(() => {
    const {unsent} = store.getState();
    saveChanges(replyShelf, saved.replies, unsent.replies);
    saveChanges(draftShelf, saved.drafts, unsent.drafts);
    saved = unsent;
  });
  return store;
}
