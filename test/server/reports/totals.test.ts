import fc from 'fast-check';
import {deleteContact} from '@domain/contacts/commands';
import * as deals from '@domain/deals/commands';
import * as inbox from '@domain/inbox/commands';
import {newId} from '@domain/kernel/newId';
import {Refusal} from '@domain/kernel/Refusal';
import {rebuildTotals} from '@domain/reports/commands';
import {changeTicket, createTicket} from '@domain/tickets/commands';
import {hours} from '@domain/time/durations';
import {updateWorkspace} from '@domain/workspace/commands';
import {automatic} from '@server/core/store/Unit';
import {totalsDrift} from '@server/features/reports/keepTotals';
import {rosa} from '@test/support/customers';
import {testShop} from '@test/support/testBackend';

const driftOf = async ({backend, business}) =>
  (await totalsDrift(await backend.server.database.open(business.workspaceId, automatic('system'))))
    .corrections;

/** Each acts on whichever record `pick` finds, and may well be refused. */
const actions = {
  write: ({whatsapp}, n) => whatsapp.write(rosa, String(1 + (n % 7))),
  reply: async ({run, pick}) =>
    run(inbox.sendReply, {
      conversationId: await pick('conversations'),
      messageId: newId(),
      text: 'Yes',
    }),
  close: async ({run, pick}) =>
    run(inbox.closeConversation, {conversationId: await pick('conversations')}),
  reopen: async ({run, pick}) =>
    run(inbox.reopenConversation, {conversationId: await pick('conversations')}),
  saveDeal: async ({run, pick}, n) =>
    run(deals.saveDeal, {
      dealId: n % 2 ? await pick('deals') : undefined,
      contactId: await pick('contacts'),
      value: `${n}.35`,
    }),
  moveDeal: async ({run, pick}) =>
    run(deals.moveDeal, {dealId: await pick('deals'), stageId: await pick('stages')}),
  endDeal: async ({run, pick}, n) =>
    run([deals.winDeal, deals.winDeal, deals.loseDeal, deals.reopenDeal, deals.deleteDeal][n % 5], {
      dealId: await pick('deals'),
      reason: 'Price',
    }),
  openTicket: async ({run, pick}) =>
    run(createTicket, {contactId: await pick('contacts'), subject: 'Late'}),
  changeTicket: async ({run, pick}, n) =>
    run(changeTicket, {ticketId: await pick('tickets'), status: n % 3 ? 'resolved' : 'open'}),
  forget: async ({run, pick}, n) =>
    n % 3 || run(deleteContact, {contactId: await pick('contacts')}),
  wait: ({backend}, n) => backend.passTime(hours(n)),
};

async function play(shop, steps) {
  const {business} = shop;
  for (const [name, n] of steps) {
    const pick = collection =>
      business.list(collection).then(rows => rows[n % rows.length]?.id ?? 'none');
    await actions[name]({...shop, pick, run: business.run.bind(business)}, n).catch(
      error => error instanceof Refusal || Promise.reject(error),
    );
  }
}

const opening = [
  ['write', 6],
  ['reply', 0],
  ['saveDeal', 40],
  ['endDeal', 0],
  ['openTicket', 0],
];

test('after any series of changes, the totals equal a recount', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(40)), {
    minLength: 25,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(steps, async series => {
      const shop = await testShop();
      await play(shop, [...opening, ...series]);
      expect((await shop.business.list('totals')).length).toBeGreaterThan(0);
      expect(await driftOf(shop)).toEqual([]);
    }),
    {numRuns: 5, endOnFailure: true},
  );
});

test('damaged totals are rebuilt on request, and again for a new time zone', async () => {
  const shop = await testShop();
  const {backend, business} = shop;
  backend.clock.set('2027-04-01T02:00Z');
  await play(shop, opening);
  await business.write(({store}) =>
    store.totals.overwrite({id: '2027-03-0', days: {'05': {'||||||': {replies: 9}}}}),
  );
  expect(await driftOf(shop)).not.toEqual([]);
  await business.run(rebuildTotals, {});
  await backend.settle();
  expect(await driftOf(shop)).toEqual([]);

  await business.run(updateWorkspace, {
    ...(await business.get('workspaces', business.workspaceId)),
    timeZone: 'Europe/Madrid',
  });
  expect(await driftOf(shop)).not.toEqual([]);
  await backend.settle();
  expect(await driftOf(shop)).toEqual([]);
});
