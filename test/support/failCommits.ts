/** Makes commits that write to a collection fail, as if their worker had died just before. */
export function failCommits({services: {firestore}}, {writingTo, after = 0, times = 1}) {
  const newBatch = firestore.batch.bind(firestore);
  let seen = 0;
  jest.spyOn(firestore, 'batch').mockImplementation(() => {
    const batch = newBatch();
    const writes = ['create', 'update'].map(method => jest.spyOn(batch, method));
    const commit = batch.commit.bind(batch);
    batch.commit = () => {
      const isAimedAt = writes.some(({mock}) =>
        mock.calls.some(([ref]) => ref.parent.id === writingTo),
      );
      return isAimedAt && ++seen > after && seen <= after + times
        ? Promise.reject(new Error('Interrupted'))
        : commit();
    };
    return batch;
  });
}
