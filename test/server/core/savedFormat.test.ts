/** `saved/format-1.json` is a workspace as the first release stored it. Never make it again. */
import {Business} from '@dev/backend/Business';
import {WhatsappLine} from '@dev/customers/WhatsappLine';
import {collectionNames, definitionOf} from '@domain/collections';
import {moveDeal} from '@domain/deals/commands';
import {sendReply} from '@domain/inbox/commands';
import {days} from '@domain/time/durations';
import {exportWorkspace} from '@domain/workspace/commands';
import documents from '@test/saved/format-1.json';
import {rosa} from '@test/support/customers';
import {testBackend} from '@test/support/testBackend';

async function restore() {
  const backend = await testBackend();
  const {firestore} = backend.services;
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documents)) {
    batch.set(firestore.doc(path), {
      ...data,
      bytes: data.bytes && Buffer.from(data.bytes, 'base64'),
    });
  }
  await batch.commit();
  const {id, ownerId, formatVersion} = (await backend.server.database.peek().workspaces.first({}))!;
  expect(formatVersion).toBe(1);
  backend.clock.set('2027-01-08T02:00Z');
  return {backend, business: new Business(backend.server, {uid: ownerId, name: '', email: ''}, id)};
}

test('every saved record belongs to a collection, and its derived fields still hold', async () => {
  const {business} = await restore();
  let found = 0;
  for (const name of collectionNames) {
    for (const row of await business.list(name)) {
      expect(row).toMatchObject(definitionOf(name).derive?.(row) ?? {});
      found += 1;
    }
  }
  expect(found).toBe(Object.keys(documents).length);
});

test('the saved workspace carries on: its customers, secrets, files and timers all work', async () => {
  const {backend, business} = await restore();
  const [channel] = await business.list('channels', {where: {type: 'whatsapp'}});
  const whatsapp = new WhatsappLine(backend, business.workspaceId, channel);
  const {id: conversationId} = await whatsapp.conversationWith(rosa);
  await whatsapp.write(rosa, 'Me again');
  expect(await whatsapp.conversationWith(rosa)).toMatchObject({
    id: conversationId,
    preview: {text: 'Me again'},
  });
  await business.run(sendReply, {conversationId, messageId: 'later', text: 'Welcome back'});
  expect(await whatsapp.received(rosa)).toHaveLength(1);

  const [[deal], stages] = [
    await business.list('deals', {where: {status: 'open'}}),
    await business.list('stages'),
  ];
  await business.run(moveDeal, {
    dealId: deal.id,
    stageId: stages.find(({id}) => id !== deal.stageId).id,
  });
  await business.run(exportWorkspace, {});
  await backend.passTime(days(10));
  expect(await business.list('failedJobs')).toEqual([]);
});
