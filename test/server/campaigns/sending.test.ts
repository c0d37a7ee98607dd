import {postToMeta} from '@dev/providers/actAsProviders';
import {graphError} from '@dev/standIns/meta/graphError';
import {
  cancelCampaign,
  countAudience,
  launchCampaign,
  pauseCampaign,
  resumeCampaign,
} from '@domain/campaigns/commands';
import {mergeContacts} from '@domain/contacts/commands';
import {deleteTemplate, saveTemplate} from '@domain/templates/commands';
import {hours, minutes} from '@domain/time/durations';
import {takeTurnNow} from '@server/features/campaigns/lifecycle';
import {draftCampaign, offer, people} from '@test/support/campaigns';
import {failCommits} from '@test/support/failCommits';
import {loggedErrors, refusalOf, testShop} from '@test/support/testBackend';

const customerAt = ({to}) => ({name: 'Someone', id: to.slice(1)});
const setTier = ({backend, whatsapp}, tier) =>
  postToMeta(backend, `${whatsapp.channel.externalId}/tier`, {tier});

async function launched(shop, ...details) {
  const ofCampaign = await draftCampaign(shop, ...details);
  await shop.business.run(launchCampaign, ofCampaign);
  return {ofCampaign, campaign: () => shop.business.get('campaigns', ofCampaign.campaignId)};
}

test('receipts and replies make the statistics, and one bad recipient fails alone', async () => {
  const shop = await testShop();
  const {backend, business, whatsapp} = shop;
  await backend.standIns.inject({
    path: '/messages',
    status: 400,
    body: graphError(131026, 'Undeliverable'),
  });
  const {campaign} = await launched(shop, 'whatsapp', [
    ...people(4),
    ...people(1),
    {names: 'No Phone'},
    {phones: ['+51987000999'], optOuts: ['whatsapp']},
  ]);
  expect(await business.run(countAudience, await campaign())).toMatchObject({
    recipients: 4,
    leftOut: {'no-address': 1, 'opted-out': 1, duplicate: 1},
  });
  await backend.settle();

  const [first, second] = await whatsapp.received();
  for (const [delivery, status] of [
    [first, 'read'],
    [first, 'delivered'],
    [first, 'read'],
    [second, 'delivered'],
  ]) {
    await whatsapp.post(whatsapp.statusOf(delivery, status));
  }
  await whatsapp.write(customerAt(first), 'Tell me more');
  await whatsapp.write(customerAt(first), 'Hello?');
  await backend.settle();
  expect(await campaign()).toMatchObject({
    status: 'sent',
    total: 7,
    sent: 3,
    failed: 1,
    skipped: 3,
    delivered: 2,
    opened: 1,
    replied: 1,
  });
  expect(await business.list('conversations', {where: {status: 'open'}})).toHaveLength(1);
});

test.each(['whatsapp', 'email'])(
  'on %s, two workers and an interruption reach nobody twice and account for everyone',
  async channel => {
    const shop = await testShop();
    const {backend, business, whatsapp} = shop;
    const members = people(24);
    const {campaign} = await launched(shop, channel, members);
    await backend.server.jobs.runDueJobs(backend.clock.now());
    const listed = await campaign();
    await business.write(unit => takeTurnNow(unit, listed));
    failCommits(backend, {writingTo: 'campaignRecipients', after: 20, times: 8});
    for (let round = 0; round < 4; round++) {
      await backend.passTime(minutes(11));
    }
    loggedErrors.splice(0);

    const reached =
      channel === 'email'
        ? (await Promise.all(members.map(({emails}) => backend.standIns.mailTo(emails[0]))))
            .flat()
            .map(({to}) => to[0])
        : (await whatsapp.received()).map(({to}) => to);
    const {status, total, sent, failed} = await campaign();
    const failures = await business.list('campaignRecipients', {where: {status: 'failed'}});
    expect(new Set(reached).size).toBe(reached.length);
    expect({status, total, accounted: sent + failed}).toEqual({
      status: 'sent',
      total: 24,
      accounted: 24,
    });
    expect(reached).toHaveLength(24);
    expect(failures.map(({reason}) => reason)).toEqual(Array(failed).fill('outcome-unknown'));
  },
);

test('the daily tier holds the rest, and opt-outs and merges in the meantime count', async () => {
  const shop = await testShop();
  const {backend, business, whatsapp} = shop;
  await setTier(shop, 'TIER_5');
  const {campaign} = await launched(shop, 'whatsapp', people(8));
  await backend.settle();
  const held = await campaign();
  expect(held).toMatchObject({status: 'sending', isHeld: true, sent: 4});
  expect(held.estimatedFinishAt).toBeGreaterThan(backend.clock.now() + hours(23));

  const contactsWho = async status =>
    Promise.all(
      (await business.list('campaignRecipients', {where: {status}})).map(({contactId}) =>
        business.get('contacts', contactId),
      ),
    );
  const [[reached], [stops, declines, twin]] = [
    await contactsWho('sent'),
    await contactsWho('waiting'),
  ];
  await whatsapp.write(customerAt({to: stops.phones[0]}), 'Baja');
  await whatsapp.post(
    whatsapp.change(
      {
        user_preferences: [
          {wa_id: declines.phones[0].slice(1), category: 'marketing_messages', value: 'stop'},
        ],
      },
      'user_preferences',
    ),
  );
  await business.run(mergeContacts, {keptId: twin.id, mergedId: reached.id});

  await backend.passTime(hours(23));
  expect(await whatsapp.received()).toHaveLength(4);
  await backend.passTime(hours(3));
  expect(await whatsapp.received()).toHaveLength(5);
  expect(await campaign()).toMatchObject({status: 'sent', sent: 5, skipped: 3});
});

test('a restricted account pauses the campaign and tells the admin, and resuming loses nobody', async () => {
  const shop = await testShop();
  const {backend, business, whatsapp} = shop;
  await backend.standIns.inject({
    path: '/messages',
    times: 99,
    status: 400,
    body: graphError(131048, 'Spam rate limit hit'),
  });
  const {campaign, ofCampaign} = await launched(shop, 'whatsapp', people(3));
  await backend.settle();
  expect(await campaign()).toMatchObject({status: 'paused', pauseReason: 'account-restricted'});
  expect(await business.list('notifications', {where: {kind: 'campaignPaused'}})).toMatchObject([
    {uid: business.uid},
  ]);

  await backend.standIns.clearFaults();
  await business.run(resumeCampaign, ofCampaign);
  await backend.settle();
  expect(await whatsapp.received()).toHaveLength(3);
  expect(await campaign()).toMatchObject({status: 'sent', sent: 3, failed: 0});
});

test('a paused campaign sends nothing more, and cancelling accounts for the rest', async () => {
  const shop = await testShop();
  await setTier(shop, 'TIER_2');
  const {campaign, ofCampaign} = await launched(shop, 'whatsapp', people(3));
  await shop.backend.settle();
  await shop.business.run(pauseCampaign, ofCampaign);
  await shop.backend.passTime(hours(26));
  await shop.business.run(cancelCampaign, ofCampaign);
  await shop.backend.settle();
  expect(await shop.whatsapp.received()).toHaveLength(1);
  expect(await campaign()).toMatchObject({status: 'cancelled', total: 3, sent: 1, skipped: 2});
});

test("a scheduled campaign keeps its template and starts at the workspace's time", async () => {
  const shop = await testShop();
  shop.backend.clock.set('2030-03-01T14:00Z');
  const {campaign} = await launched(shop, 'whatsapp', people(1), {sendAt: '2030-03-01T10:00'});
  expect((await refusalOf(shop.business.run(deleteTemplate, await campaign()))).code).toBe(
    'used-by-campaign',
  );
  await shop.backend.passTime(minutes(58));
  expect((await campaign()).status).toBe('scheduled');
  await shop.backend.passTime(minutes(3));
  expect((await campaign()).status).toBe('sent');
});

test('an empty audience or an unapproved template cannot be launched', async () => {
  const shop = await testShop();
  const ofCampaign = await draftCampaign(shop, 'whatsapp', [{names: 'No Phone'}]);
  expect((await refusalOf(shop.business.run(launchCampaign, ofCampaign))).code).toBe(
    'audience-empty',
  );
  const {templateId} = await shop.business.get('campaigns', ofCampaign.campaignId);
  await shop.business.run(saveTemplate, {
    ...offer,
    templateId,
    channel: 'whatsapp',
    body: 'New words',
  });
  expect((await refusalOf(shop.business.run(launchCampaign, ofCampaign))).code).toBe(
    'template-not-approved',
  );
});

test('a campaign with a null segmentId goes to all contacts', async () => {
  const shop = await testShop();
  const [member, nonMember] = people(2);
  const {campaign} = await launched(shop, 'whatsapp', [member, {...nonMember, tags: []}], {
    segmentId: null,
  });
  await shop.backend.settle();
  expect(await campaign()).toMatchObject({status: 'sent', sent: 2});
});

test('a recipient that is requeued after the cancellation is skipped', async () => {
  const shop = await testShop();
  const {backend, business} = shop;
  const {ofCampaign} = await launched(shop, 'email', people(1));
  jest.spyOn(backend.services.mailer, 'send').mockImplementationOnce(async () => {
    await business.run(cancelCampaign, ofCampaign);
    await backend.settle();
    return {result: 'busy', reason: 'SMTP 421'};
  });
  await backend.settle();
  expect(await business.list('campaignRecipients')).toMatchObject([
    {status: 'skipped', reason: 'cancelled'},
  ]);
});
