import {deleteContact, mergeContacts} from '@domain/contacts/commands';
import {createContact, findContact} from '@server/features/inbox/receiving/contactOfSender';
import {addContact} from '@test/support/addContact';
import {rosa} from '@test/support/customers';
import {testShop} from '@test/support/testBackend';

const phone = `+${rosa.id}`;
const handle = `PE.${rosa.id}`;

test('a sender matches a manually created contact by phone', async () => {
  const {business, whatsapp} = await testShop();
  const contact = await addContact(business, {phones: [phone]});

  await whatsapp.write(rosa, 'Hello');

  expect(await business.list('contacts')).toMatchObject([{id: contact.id}]);
});

test('a sender matches by handle after the phone is removed from the contact', async () => {
  const {business, whatsapp} = await testShop();
  const contact = await addContact(business, {phones: [phone], handles: {whatsapp: handle}});
  await business.write(({store}) => store.contacts.update(contact, {phones: []}));

  await whatsapp.write(rosa, 'Hello');

  expect(await business.list('contacts')).toMatchObject([{id: contact.id}]);
});

test('a sender matches the remaining contact after a duplicate is deleted', async () => {
  const {backend, business, whatsapp} = await testShop();
  const remaining = await addContact(business, {phones: [phone]});
  const duplicate = await addContact(business, {phones: [phone]});
  await business.run(deleteContact, {contactId: duplicate.id});
  await backend.settle();

  await whatsapp.write(rosa, 'Hello');

  expect(await business.list('contacts')).toMatchObject([{id: remaining.id}]);
});

test('a sender matches the contact that theirs was merged into', async () => {
  const {business, whatsapp} = await testShop();
  await whatsapp.write(rosa, 'Hello');
  const [merged] = await business.list('contacts');
  const kept = await addContact(business);
  await business.run(mergeContacts, {keptId: kept.id, mergedId: merged.id});

  await whatsapp.write(rosa, 'Hello again');

  expect(await business.list('contacts')).toMatchObject([{id: kept.id}]);
});

test.each([
  ['a phone', {phone}],
  ['a handle', {handle}],
])('concurrent creations that share only %s give one contact', async (_, partialSender) => {
  const {business} = await testShop();
  let concurrentCommit;

  await business.write(async unit => {
    const existing = await findContact(unit, 'whatsapp', {phone, handle});
    // Commits once, between this unit's first read and its commit.
    concurrentCommit ??= business.write(other => createContact(other, 'whatsapp', partialSender));
    await concurrentCommit;
    return existing ?? createContact(unit, 'whatsapp', {phone, handle});
  });

  expect(await business.list('contacts')).toHaveLength(1);
});
