import {Person} from '@dev/backend/Person';
import {newWhatsappCredentials} from '@dev/customers/WhatsappLine';
import {connectWhatsapp} from '@domain/channels/commands';
import {collectionNames} from '@domain/collections';
import {closeConversation, reopenConversation, sendReply} from '@domain/inbox/commands';
import {allPermissions} from '@domain/team/permissions';
import {createWorkspace} from '@domain/workspace/commands';
import {rosa} from '@test/support/customers';
import {refusalOf, testBackend, testShop} from '@test/support/testBackend';

test('every command is forbidden without its permission, to a disabled member and to a stranger', async () => {
  const {backend, business} = await testShop();
  const stranger = new Person(backend.server, await backend.createBusiness(), business.workspaceId);
  const disabled = await business.addMember(await backend.createPerson(), 'admin');
  await business.write(async ({store}) =>
    store.members.update(await store.members.require(disabled.uid), {status: 'disabled'}),
  );
  const lacking = new Map();
  for (const permission of allPermissions) {
    lacking.set(
      permission,
      await business.addMember(
        await backend.createPerson(),
        allPermissions.filter(other => other !== permission),
      ),
    );
  }

  const commands = backend.server.commands.filter(({permission}) => permission !== 'signed-in');
  expect(commands.length).toBeGreaterThan(0);
  for (const command of commands) {
    for (const person of [stranger, disabled, lacking.get(command.permission)].filter(Boolean)) {
      expect([command.name, (await refusalOf(person.run(command, {}))).code]).toEqual([
        command.name,
        'forbidden',
      ]);
    }
  }
});

test('no two commands share a name, and none runs signed out', async () => {
  const {server} = await testBackend();
  const names = server.commands.map(({name}) => name);
  expect(new Set(names).size).toBe(names.length);
  for (const name of names) {
    expect((await refusalOf(server.runCommand(null, {name, requestId: 'r', input: {}}))).code).toBe(
      'signed-out',
    );
  }
});

test('a repeated request changes nothing, even after later changes', async () => {
  const {business, whatsapp} = await testShop();
  await whatsapp.write(rosa, 'Hello');
  const {id: conversationId} = await whatsapp.conversationWith(rosa);
  await business.run(closeConversation, {conversationId}, {requestId: 'once'});
  await business.run(reopenConversation, {conversationId});
  await business.run(closeConversation, {conversationId}, {requestId: 'once'});
  expect((await whatsapp.conversationWith(rosa)).status).toBe('open');
});

test('bad input is refused with its field and limit', async () => {
  const {business} = await testShop();
  const input = {conversationId: 'c', messageId: 'm', text: 'x'.repeat(4097)};
  expect(await refusalOf(business.run(sendReply, input))).toEqual({
    code: 'too-long',
    field: 'text',
    values: {limit: 4096},
  });
  expect((await refusalOf(business.run(sendReply, {...input, conversationId: '../x'}))).field).toBe(
    'conversationId',
  );
});

test('an account creates one workspace, stamped with its format and three roles', async () => {
  const backend = await testBackend();
  const person = await backend.createPerson();
  const details = {
    name: 'Shop',
    ownerName: 'Ana',
    currency: 'EUR',
    timeZone: 'Europe/Madrid',
    country: 'ES',
    language: 'en',
  };
  const {workspaceId} = await person.run(createWorkspace, details, {requestId: 'first'});
  expect(await person.run(createWorkspace, details, {requestId: 'first'})).toEqual({workspaceId});
  expect((await refusalOf(person.run(createWorkspace, details))).code).toBe('already-an-owner');

  const {workspaces, roles} = backend.server.database.peek(workspaceId);
  expect(await workspaces.find()).toMatchObject([{formatVersion: 1, ownerId: person.uid}]);
  expect((await roles.find()).map(({name}) => name)).toEqual(['Admin', 'Agent', 'Inventory']);
});

test('an outside account belongs to one workspace', async () => {
  const {backend, whatsapp} = await testShop();
  const rival = await backend.createBusiness();
  expect(
    (
      await refusalOf(
        rival.run(connectWhatsapp, newWhatsappCredentials(whatsapp.channel.externalId)),
      )
    ).code,
  ).toBe('account-in-use');
});

test('credentials are nowhere in clear text', async () => {
  const {business} = await testShop();
  const {accessToken, appSecret} = newWhatsappCredentials();
  const everything = JSON.stringify(
    await Promise.all(collectionNames.map(name => business.list(name))),
  );
  expect(everything).toContain('sealed');
  expect(everything).not.toMatch(new RegExp(`${accessToken}|${appSecret}`));
});
