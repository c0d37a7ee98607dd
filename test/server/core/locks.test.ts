import {setTimeout as sleep} from 'node:timers/promises';
import {Refusal} from '@domain/kernel/Refusal';
import {seconds} from '@domain/time/durations';
import {automatic} from '@server/core/store/Unit';
import {refusalOf, testBackend} from '@test/support/testBackend';

test('a read that outlives its refused transaction leaves no lock', async () => {
  const backend = await testBackend();
  const business = await backend.createBusiness();
  const scope = await backend.server.database.open(business.workspaceId, automatic('system'));
  let readLate;
  await refusalOf(
    scope.transact(async ({store}) => {
      await store.roles.get('admin');
      readLate = () => store.roles.get('agent');
      throw new Refusal('not-found');
    }),
  );
  await readLate();

  const renaming = business.write(async ({store: {roles}}) =>
    roles.update(await roles.require('agent'), {name: 'Seller'}),
  );
  const first = await Promise.race([renaming, sleep(seconds(20), 'held up', {ref: false})]);
  expect(first).toBe(await renaming);
});
