import {provided} from '../store/provided';
import type {Scope, Work} from '../store/Unit';

class AlreadyDone extends Error {
  constructor(readonly sealedResult: string) {
    super();
  }
}

/**
 * Commits the work with a receipt, and answers a repeat from that. The result is sealed, because
 * some hold a secret that is shown once.
 */
export async function commitOnce<Result>(
  scope: Scope,
  receiptId: string,
  work: Work<Result>,
): Promise<Result> {
  const {vault} = scope.services;
  try {
    return await scope.transact(async unit => {
      const isNew = unit.store.receipts
        .get(receiptId)
        .then(receipt => receipt && Promise.reject(new AlreadyDone(receipt.sealed)));
      const result = await provided(isNew, () => work(unit));
      unit.store.receipts.create({id: receiptId, sealed: vault.seal(result, receiptId)});
      return result;
    });
  } catch (error) {
    if (error instanceof AlreadyDone) {
      return vault.open(error.sealedResult, receiptId) as Result;
    }
    throw error;
  }
}
