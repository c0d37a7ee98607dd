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
import {recountJobs, recountPageSize} from '@server/features/reports/recountTotals';
import {rosa} from '@test/support/customers';
import {failCommits} from '@test/support/failCommits';
import {getTotalsDrift} from '@test/support/getTotalsDrift';
import {testShop} from '@test/support/testBackend';

const openScope = ({backend, business}) =>
  backend.server.database.open(business.workspaceId, automatic('system'));

const getDrift = async shop => getTotalsDrift(await openScope(shop));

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
      expect(await getDrift(shop)).toEqual([]);
    }),
    {numRuns: 5, endOnFailure: true},
  );
});

describe('recount', () => {
  /** Creates activity on 31 March in Lima, which is 1 April in Madrid. */
  async function createShop() {
    const shop = await testShop();
    shop.backend.clock.set('2027-04-01T02:00Z');
    await play(shop, opening);
    await shop.backend.settle();
    return shop;
  }

  const corruptMarchDay = ({business}, day) =>
    business.write(({store}) =>
      store.totals.increment('2027-03-0', {days: {[day]: {'||||||': {replies: 9}}}}),
    );

  /** Starts a recount and runs its jobs until the queued job matches `predicate`, which it returns. */
  async function recountUntil({backend, business}, predicate) {
    await business.run(rebuildTotals, {});
    while (await backend.server.jobs.runDueJobs(backend.clock.now())) {
      const job = (await business.list('jobs')).find(predicate);
      if (job) {
        return job;
      }
    }
    throw new Error('No job of the recount matched the predicate');
  }

  const isCounting = collection => job => job.payload.collection === collection;

  async function setTimeZone({business}, timeZone) {
    const workspace = await business.get('workspaces', business.workspaceId);
    await business.run(updateWorkspace, {...workspace, timeZone});
  }

  test('corrects corrupt totals and deletes its state', async () => {
    const shop = await createShop();
    await corruptMarchDay(shop, '05');
    expect(await getDrift(shop)).not.toEqual([]);
    await shop.business.run(rebuildTotals, {});
    await shop.backend.settle();
    expect(await getDrift(shop)).toEqual([]);
    expect(await shop.business.list('recounts')).toEqual([]);
    expect(await shop.business.list('recountedTotals')).toEqual([]);
  });

  test('resumes at the page whose commit failed', async () => {
    const shop = await createShop();
    const {backend, business} = shop;
    const [reply] = await business.list('messages', {where: {author: 'agent'}});
    // Written past the store, so that the totals do not include them.
    const {firestore} = backend.services;
    const batch = firestore.batch();
    for (let index = 0; index < recountPageSize + 5; index++) {
      batch.set(firestore.doc(`workspaces/${business.workspaceId}/messages/copy${index}`), reply);
    }
    await batch.commit();

    const {id} = await recountUntil(shop, job => job.payload.afterId);
    failCommits(backend, {writingTo: 'recounts'});
    await backend.settle();
    expect(await business.list('jobs')).toMatchObject([{id, attempts: 1}]);
    await backend.passTime(hours(1));
    expect(await getDrift(shop)).toEqual([]);
  });

  test('counts a page once when its job runs twice', async () => {
    const shop = await createShop();
    const {kind, payload} = await recountUntil(shop, isCounting('messages'));
    const {run} = recountJobs.find(job => job.kind === kind);
    const scope = await openScope(shop);
    await Promise.all([run(scope, payload), run(scope, payload)]);
    await shop.backend.settle();
    expect(await shop.business.list('recounts')).toEqual([]);
    expect(await getDrift(shop)).toEqual([]);
  });

  test('keeps a change made to a collection that it has already counted', async () => {
    const shop = await createShop();
    await corruptMarchDay(shop, '05');
    await recountUntil(shop, isCounting('deals'));
    await play(shop, [['reply', 0]]);
    await shop.backend.settle();
    expect(await getDrift(shop)).toEqual([]);
  });

  test('corrects a date that changed during one pass in the next pass', async () => {
    const shop = await createShop();
    await corruptMarchDay(shop, '31');
    await recountUntil(shop, isCounting('deals'));
    await play(shop, [['reply', 0]]);
    await shop.backend.settle();
    expect(await getDrift(shop)).not.toEqual([]);
    await shop.backend.passTime(hours(1));
    expect(await getDrift(shop)).toEqual([]);
  });

  test('restarts when the time zone changes', async () => {
    const shop = await createShop();
    await recountUntil(shop, isCounting('deals'));
    await setTimeZone(shop, 'Europe/Madrid');
    expect(await getDrift(shop)).not.toEqual([]);
    await shop.backend.settle();
    expect(await getDrift(shop)).toEqual([]);
  });
});
