/** A worker is one command, webhook or job. Once it has died, it commits nothing more. */
import {AsyncLocalStorage} from 'node:async_hooks';
import type {Backend} from '@dev/backend/Backend';
import type {Dice} from './Dice';

export const deathNotice = 'The worker died';

export function killWorkers({server: {database}, services: {firestore}}: Backend, dice: Dice) {
  const deaths = {beforeCommit: 0, afterCommit: 0, betweenSendAndCommit: 0};
  const usualFate = dice.deck({lives: 58, beforeCommit: 1, afterCommit: 1});
  const fateAfterSend = dice.deck({lives: 11, betweenSendAndCommit: 1});
  const currentWorker = new AsyncLocalStorage<{isDead: boolean}>();
  const real = {
    scope: database.scope,
    batch: firestore.batch,
    runTransaction: firestore.runTransaction,
  };

  function die(when): never {
    deaths[when] += 1;
    currentWorker.getStore()!.isDead = true;
    throw new Error(deathNotice);
  }

  function mortalScope(workspace, actor, worker = {isDead: false}) {
    const scope = real.scope.call(database, workspace, actor);
    const whileAlive = commit => work =>
      worker.isDead
        ? Promise.reject(new Error(deathNotice))
        : currentWorker.run(worker, commit, work);
    return Object.assign(scope, {
      batch: whileAlive(scope.batch),
      transact: whileAlive(scope.transact),
      as: other => mortalScope(workspace, other, worker),
    });
  }

  function mortalBatch() {
    const batch = real.batch.call(firestore);
    const {update, commit} = batch;
    let recordsSend = false;
    return Object.assign(batch, {
      update(ref, patch, precondition) {
        recordsSend ||= patch.status === 'sent';
        return update.call(batch, ref, patch, precondition);
      },
      async commit() {
        const fate = recordsSend ? fateAfterSend() : usualFate();
        if (fate === 'afterCommit') {
          await commit.call(batch);
        }
        return fate === 'lives' ? commit.call(batch) : die(fate);
      },
    });
  }

  async function mortalTransaction(work, options) {
    const fate = usualFate();
    const unless = when => result => (fate === when ? die(when) : result);
    return real.runTransaction
      .call(firestore, transaction => work(transaction).then(unless('beforeCommit')), options)
      .then(unless('afterCommit'));
  }

  database.scope = mortalScope;
  Object.assign(firestore, {batch: mortalBatch, runTransaction: mortalTransaction});
  return {
    deaths,
    stop() {
      const {scope, ...ofFirestore} = real;
      database.scope = scope;
      Object.assign(firestore, ofFirestore);
    },
  };
}
