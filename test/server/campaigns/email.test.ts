import {dkimVerify} from 'mailauth/lib/dkim/verify';
import {publishRecords, publishTxt} from '@dev/providers/actAsProviders';
import {standInResolver} from '@dev/standIns/dns';
import {
  checkEmailDomain,
  launchCampaign,
  sendTest,
  setEmailDomain,
} from '@domain/campaigns/commands';
import {emailDomainId} from '@domain/campaigns/emailDomain';
import {mergeContacts} from '@domain/contacts/commands';
import {hours} from '@domain/time/durations';
import {addContact} from '@test/support/addContact';
import {draftCampaign, people} from '@test/support/campaigns';
import {testShop} from '@test/support/testBackend';

test('mail is signed and from the domain only while its records are published', async () => {
  const shop = await testShop();
  const {backend, business} = shop;
  const domain = () => business.get('emailDomains', emailDomainId);
  const ofCampaign = await draftCampaign(shop, 'email', people(1));
  const [{id: contactId}] = await business.list('contacts');
  await business.run(setEmailDomain, {email: 'Hola@Shop.example'});

  await publishRecords(backend, await domain());
  await publishTxt(backend, (await domain()).records[1].name, ['v=DKIM1; p=another']);
  await business.run(checkEmailDomain, {});
  expect(await domain()).toMatchObject({
    status: 'failed',
    records: [{state: 'found'}, {state: 'different'}, {state: 'found'}],
  });
  await business.run(sendTest, {...ofCampaign, contactId});
  await backend.settle();
  const [unsigned] = await backend.standIns.mailTo(business.email);
  expect(unsigned.from).toContain('hello@hilanda.test');
  expect(unsigned.raw).not.toContain('DKIM-Signature');

  await publishRecords(backend, await domain());
  await business.run(checkEmailDomain, {});
  await business.run(launchCampaign, ofCampaign);
  await backend.settle();
  const [signed] = await backend.standIns.mailTo('person0@example.com');
  const {results} = await dkimVerify(signed.raw, {resolver: standInResolver(backend.standIns.url)});
  expect(signed.from).toContain('hola@shop.example');
  expect(results).toMatchObject([{signingDomain: 'shop.example', status: {result: 'pass'}}]);
  expect(results[0].signingHeaders.keys).toMatch(/List-Unsubscribe-Post/i);

  await publishRecords(backend, await domain(), false);
  await backend.passTime(hours(13));
  expect((await domain()).status).toBe('failed');
  expect(await business.list('notifications', {where: {kind: 'emailDomainFailed'}})).toHaveLength(
    1,
  );
});

test('a name adds no header or markup, and one click unsubscribes even after a merge', async () => {
  const shop = await testShop();
  const {backend, business} = shop;
  await business.run(
    launchCampaign,
    await draftCampaign(shop, 'email', [
      {names: 'Ana <b>\r\nBcc: spy@example.com', emails: ['ana@example.com']},
    ]),
  );
  await backend.settle();
  const [mail] = await backend.standIns.mailTo('ana@example.com');
  expect(mail.raw).not.toMatch(/^Bcc:/m);
  expect(mail.html).not.toContain('<b>');

  const [{id: mergedId}] = await business.list('contacts');
  const {id: keptId} = await addContact(business);
  await business.run(mergeContacts, {keptId, mergedId});
  const [, url] = /^List-Unsubscribe: <(.+)>/m.exec(mail.raw)!;
  await fetch(url);
  expect((await fetch(`${url.slice(0, -8)}AAAAAAAA`, {method: 'POST'})).status).toBe(404);
  expect((await business.get('contacts', keptId)).optOuts).toEqual([]);
  await fetch(url, {method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click')});
  expect((await business.get('contacts', keptId)).optOuts).toEqual(['email']);
});

test('an unknown address is remembered, and one that is put off is tried again before it fails', async () => {
  const shop = await testShop();
  const {backend, business} = shop;
  const ofCampaign = await draftCampaign(
    shop,
    'email',
    ['unknown', 'greylisted', 'ana'].map(names => ({names, emails: [`${names}@example.com`]})),
  );
  await business.run(launchCampaign, ofCampaign);
  for (let round = 0; round < 5; round++) {
    await backend.passTime(hours(2));
  }
  expect(await business.list('campaignRecipients', {orderBy: 'contactName'})).toMatchObject([
    {status: 'sent', attempts: 1},
    {reason: 'mail-rejected', attempts: 5},
    {reason: 'address-unknown', attempts: 1},
  ]);
  expect(await business.list('contacts', {where: {names: 'unknown'}})).toMatchObject([
    {bouncedEmails: ['unknown@example.com']},
  ]);
});

test("a campaign leaves part of the day's mail for reminders", async () => {
  const shop = await testShop({settings: {MAIL_DAILY_CAP: '4'}});
  const ofCampaign = await draftCampaign(shop, 'email', people(5));
  await shop.business.run(launchCampaign, ofCampaign);
  await shop.backend.settle();
  expect(await shop.business.get('campaigns', ofCampaign.campaignId)).toMatchObject({
    isHeld: true,
    sent: 3,
  });
});
