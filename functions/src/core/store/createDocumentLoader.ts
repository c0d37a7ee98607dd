import DataLoader from 'dataloader';
import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';

export type DocumentLoader = DataLoader<string, DocumentSnapshot>;

/** Batches the non-transactional reads of one tick, from all units, into one request. It caches nothing. */
export const createDocumentLoader = (firestore: Firestore): DocumentLoader =>
  new DataLoader(paths => firestore.getAll(...paths.map(path => firestore.doc(path))), {
    cache: false,
  });
