import {WriteBatch, type Firestore} from 'firebase-admin/firestore';
import {retryOnConflict} from '@server/core/store/conflicts';

/** Runs the work, puts back every document that it changed, and gives their paths with its result. */
export async function undone<Result>(firestore: Firestore, work: () => Promise<Result>) {
  const {readTime} = await firestore.doc('workspaces/none').get();
  // A transaction writes through a batch too.
  const spies = ['create', 'set', 'update', 'delete'].map(method =>
    jest.spyOn(WriteBatch.prototype, method),
  );
  const result = await work();
  const refs = spies.flatMap(spy => spy.mock.calls.map(([ref]) => ref));
  spies.forEach(spy => spy.mockRestore());
  if (refs.length > 0) {
    const earlier = await firestore.runTransaction(transaction => transaction.getAll(...refs), {
      readOnly: true,
      readTime,
    });
    await retryOnConflict('undoing', () => {
      const batch = firestore.batch();
      earlier.forEach(found =>
        found.exists ? batch.set(found.ref, found.data()) : batch.delete(found.ref),
      );
      return batch.commit();
    });
  }
  return {result, written: refs.map(({path}): string => path)};
}
