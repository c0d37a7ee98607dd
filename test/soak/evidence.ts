import type {Backend} from '@dev/backend/Backend';
import {collectionNames, definitionOf, type CollectionName, type RowOf} from '@domain/collections';
import {automatic} from '@server/core/store/Unit';
import {getTotalsDrift} from '@test/support/getTotalsDrift';
import {missingIndexes} from '@test/support/missingIndexes';
import type {Shop} from './openShop';
import type {Soak} from './runSoak';

export type Evidence = Awaited<ReturnType<typeof evidenceOf>>;

/** Everything that reached a customer: at a provider, in a chat window or in a mailbox. */
async function arrivalsFrom({standIns}: Backend, {lines, customersByChannel, mailboxes}: Shop) {
  const lists = await Promise.all([
    ...lines.map(async line =>
      // An answer to a comment is addressed to the comment, whose id ends in its author's.
      (await line.received()).map(({to, text}) => ({
        to: `${to.split(/[+_]/).at(-1)} on ${line.channel.type}`,
        text,
      })),
    ),
    ...[...customersByChannel.values()]
      .flat()
      .map(async ({name, visitor}) =>
        ((await visitor?.lines()) ?? [])
          .filter(({isMine}) => !isMine)
          .map(({text}) => ({to: name, text})),
      ),
    ...mailboxes.map(async to => (await standIns.mailTo(to)).map(({text}) => ({to, text}))),
  ]);
  return lists.flat();
}

/** One shop after the run: what it was told, what it has stored, and what its customers got. */
export async function evidenceOf(soak: Soak) {
  const {backend, shop} = soak;
  const {business, acknowledged} = shop;
  const names = collectionNames.filter(name => !definitionOf(name).global);
  const scope = await backend.server.database.open(business.workspaceId, automatic('system'));
  const [lists, arrivals, corrections, lackingIndexes] = await Promise.all([
    Promise.all(names.map(async name => [name, await business.list(name)])),
    arrivalsFrom(backend, shop),
    getTotalsDrift(scope!),
    missingIndexes(backend.projectId),
  ]);
  const stored: {[Name in CollectionName]: RowOf<Name>[]} = Object.fromEntries(lists);
  return {...soak, acknowledged, stored, arrivals, corrections, lackingIndexes};
}
