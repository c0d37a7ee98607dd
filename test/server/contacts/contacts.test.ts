import {
  deleteContact,
  deleteCustomField,
  findDuplicates,
  keepApart,
  mergeContacts,
  openConversation,
  saveContact,
  saveCustomField,
} from '@domain/contacts/commands';
import {countMatches, deleteSegment, saveSegment} from '@domain/segments/commands';
import {addContact} from '@test/support/addContact';
import {hugo, rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

/** Rosa has written more messages than one slice holds. */
async function shopWithLongChat() {
  const shop = await testShop();
  await shop.whatsapp.write(rosa, 'Hello');
  const [message] = await shop.business.list('messages');
  await shop.business.write(({store}) =>
    Array.from({length: 130}, () => store.messages.create({...message, id: undefined})),
  );
  return {...shop, contactId: message.contactId};
}

test('a phone or email that another contact has is refused beside its field', async () => {
  const {business} = await testShop();
  await business.run(saveContact, {
    names: 'Marina',
    phones: ['+55 41 98765-0123'],
    emails: ['M@example.com'],
  });
  expect(await refusalOf(business.run(saveContact, {phones: ['', '+554187650123']}))).toEqual({
    code: 'contact-exists',
    field: 'phones.1',
    values: {name: 'Marina'},
  });
  expect(await refusalOf(business.run(saveContact, {emails: ['m@example.com']}))).toMatchObject({
    field: 'emails.0',
  });
  expect((await refusalOf(business.run(saveContact, {phones: ['123']}))).code).toBe(
    'invalid-phone',
  );
  expect((await refusalOf(business.run(saveContact, {company: 'Nobody'}))).code).toBe(
    'contact-blank',
  );
});

test('a new name and a corrected number reach the conversation', async () => {
  const {backend, business, whatsapp} = await testShop();
  const {contactId} = await business.run(saveContact, {names: 'Ana', phones: ['987000201']});
  const {conversationId} = await business.run(openConversation, {
    contactId,
    channelId: whatsapp.channel.id,
  });
  await business.run(saveContact, {contactId, names: 'Ana Ruiz', phones: ['987000202']});
  await backend.settle();
  expect(await business.get('conversations', conversationId)).toMatchObject({
    contactName: 'Ana Ruiz',
    recipient: {phone: '+51987000202'},
  });
});

test('merging keeps every identity, record and opt-out, and later messages follow', async () => {
  const {backend, business, whatsapp, contactId: mergedId} = await shopWithLongChat();
  await whatsapp.write(rosa, 'STOP');
  const kept = await addContact(business, {
    names: 'rosa.quispe',
    handles: {instagram: '77'},
    optOuts: ['email'],
  });
  expect(await business.run(findDuplicates, {})).toEqual([
    {shared: 'name', contactIds: expect.arrayContaining([kept.id, mergedId])},
  ]);

  await business.run(mergeContacts, {keptId: kept.id, mergedId, prefersMerged: true});
  await whatsapp.write(rosa, 'Still me');
  await backend.settle();
  expect(await business.list('contacts')).toMatchObject([
    {
      id: kept.id,
      names: 'Rosa Quispe',
      phones: ['+51987000101'],
      handles: {instagram: '77', whatsapp: 'PE.51987000101'},
      optOuts: ['whatsapp', 'email'],
    },
  ]);
  expect(await business.list('conversations')).toMatchObject([{contactId: kept.id}]);
  expect(await business.list('messages', {where: {contactId: kept.id}})).toHaveLength(133);
});

test('namesakes who are kept apart are not suggested again', async () => {
  const {business} = await testShop();
  const [first, second] = [await addContact(business), await addContact(business)];
  await business.run(keepApart, {contactId: first.id, otherId: second.id});
  expect(await business.run(findDuplicates, {})).toEqual([]);
});

test("deleting takes all of the contact's records and nobody else's", async () => {
  const {backend, business, whatsapp, contactId} = await shopWithLongChat();
  await whatsapp.write(hugo, 'Hi');
  await business.run(deleteContact, {contactId});
  await backend.settle();
  expect(await business.list('contacts')).toMatchObject([{names: hugo.name}]);
  expect(await business.list('conversations')).toMatchObject([{contactName: hugo.name}]);
  expect(await business.list('messages')).toMatchObject([{text: 'Hi'}]);
});

describe('before the deletion job has run', () => {
  async function startDeletion() {
    const shop = await testShop();
    await shop.whatsapp.write(rosa, 'Hello');
    const [{id: contactId}] = await shop.business.list('contacts');
    await shop.business.run(deleteContact, {contactId});
    return {...shop, contactId};
  }

  test('the contact and its conversation are no longer listed', async () => {
    const {business} = await startDeletion();
    expect(await business.list('contacts', {orderBy: 'sortName'})).toEqual([]);
    expect(await business.list('conversations')).toEqual([]);
  });

  test('a new message from the customer creates a contact that survives the job', async () => {
    const {backend, business, whatsapp} = await startDeletion();
    await whatsapp.write(rosa, 'Hello again');
    await backend.settle();
    expect(await business.list('contacts')).toMatchObject([{names: rosa.name}]);
    expect(await business.list('messages')).toMatchObject([{text: 'Hello again'}]);
  });

  test('a merge into the contact is refused', async () => {
    const {business, contactId} = await startDeletion();
    const {id: mergedId} = await addContact(business);
    const refusal = await refusalOf(business.run(mergeContacts, {keptId: contactId, mergedId}));
    expect(refusal.code).toBe('not-found');
  });
});

test('the audit log attributes a deletion to the member who requested it', async () => {
  const {backend, business} = await testShop();
  const {id: contactId} = await addContact(business);
  await business.run(deleteContact, {contactId});
  await backend.settle();
  const entries = await business.list('auditEntries', {where: {entity: 'contacts'}});
  expect(entries.filter(({action}) => action !== 'create')).toMatchObject([
    {action: 'delete', uid: business.uid},
  ]);
});

test('a field that is recreated right after its deletion inherits no values', async () => {
  const {backend, business} = await testShop();
  const {fieldId} = await business.run(saveCustomField, {name: 'Last order', type: 'text'});
  const {id} = await addContact(business, {customFields: {[fieldId]: 'in May'}});
  await business.run(deleteCustomField, {fieldId});
  await business.run(saveCustomField, {name: 'Last order', type: 'date'});
  await backend.settle();
  expect((await business.get('contacts', id)).customFields).toEqual({});
});

test('a segment follows its rules and its contacts, and guards the field that it uses', async () => {
  const {backend, business} = await testShop();
  const {fieldId} = await business.run(saveCustomField, {name: 'City', type: 'text'});
  const ana = await business.run(saveContact, {names: 'Ana', customFields: {city: 'Lima'}});
  const luis = await business.run(saveContact, {names: 'Luis', customFields: {city: 'Cusco'}});
  const rules = [{field: 'custom.city', op: 'eq', value: 'lima'}];
  expect(await business.run(countMatches, {rules})).toEqual({
    count: 1,
    total: 2,
    isEstimate: false,
  });

  const {segmentId} = await business.run(saveSegment, {name: 'Lima', rules});
  const members = async () =>
    (
      await business.list('contacts', {
        where: {segmentIds: {contains: segmentId}},
        orderBy: 'sortName',
      })
    ).map(({names}) => names);
  await backend.settle();
  expect(await members()).toEqual(['Ana']);
  await business.run(saveContact, {...luis, names: 'Luis', customFields: {city: 'LIMA'}});
  await business.run(saveContact, {...ana, names: 'Ana', customFields: {city: ''}});
  expect(await members()).toEqual(['Luis']);

  expect((await refusalOf(business.run(deleteCustomField, {fieldId}))).code).toBe(
    'field-in-segment',
  );
  await business.run(deleteSegment, {segmentId});
  await business.run(deleteCustomField, {fieldId});
  await backend.settle();
  const {customFields, segmentIds} = await business.get('contacts', luis.contactId);
  expect([customFields, segmentIds]).toEqual([{}, []]);
});
