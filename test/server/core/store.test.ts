import {startIsolatedBackend} from '@dev/backend/startIsolatedBackend';
import {blankContact} from '@domain/contacts/records';
import {assignConversation, markConversationRead} from '@domain/inbox/commands';
import {rosa} from '@test/support/customers';
import {missingIndexes} from '@test/support/missingIndexes';
import {testShop} from '@test/support/testBackend';

test('changes are audited without message text, and bookkeeping is not', async () => {
  const {business, whatsapp} = await testShop();
  await whatsapp.write(rosa, 'My card ends in 4242');
  const {id: conversationId} = await whatsapp.conversationWith(rosa);
  await business.run(markConversationRead, {conversationId});
  await business.run(assignConversation, {conversationId, assigneeUid: business.uid});

  const entries = await business.list('auditEntries', {orderBy: 'at'});
  expect(entries.filter(({entity}) => entity === 'conversations')).toMatchObject([
    {uid: 'customer', action: 'create', label: 'Rosa Quispe'},
    {
      uid: business.uid,
      action: 'update',
      before: {assigneeUid: null},
      after: {assigneeUid: business.uid},
    },
  ]);
  expect(entries.find(({entity}) => entity === 'messages').withheld).toEqual(['text']);
  expect(JSON.stringify(entries)).not.toContain('card ends');
});

test('work that throws leaves neither its records nor their audit entries', async () => {
  const {business} = await testShop();
  const failing = business.write(({store, now}) => {
    store.contacts.create(blankContact('manual', now));
    throw new Error('halfway');
  });
  await expect(failing).rejects.toThrow('halfway');
  expect(await business.list('contacts')).toEqual([]);
  expect(await business.list('auditEntries', {where: {entity: 'contacts'}})).toEqual([]);
});

test('simultaneous batches on one record lose no update', async () => {
  const {business} = await testShop();
  const {id} = await business.write(({store, now}) =>
    store.contacts.create(blankContact('manual', now)),
  );
  const addTag = tag =>
    business.write(async ({store}) => {
      const contact = await store.contacts.require(id);
      store.contacts.update(contact, {tags: [...contact.tags, tag]});
    });
  await Promise.all(Array.from({length: 12}, (_, index) => addTag(`tag ${index}`)));
  expect((await business.get('contacts', id)).tags).toHaveLength(12);
});

test('a query that needs an undeclared index is found out', async () => {
  const {backend, stop} = await startIsolatedBackend();
  const business = await backend.createBusiness();
  await business.list('members', {where: {email: 'a@example.com'}, orderBy: '-joinedAt'});
  await stop();
  expect(await missingIndexes(backend.projectId)).toEqual(['members: [email, -joinedAt]']);
});
