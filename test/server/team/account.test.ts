import {inflateRawSync} from 'node:zlib';
import {uploadFile} from '@dev/backend/uploadFile';
import {newWhatsappCredentials, WhatsappLine} from '@dev/customers/WhatsappLine';
import {deleteAccount} from '@domain/account/commands';
import {renameSelf, inviteMember} from '@domain/team/commands';
import {days, minutes} from '@domain/time/durations';
import {exportWorkspace} from '@domain/workspace/commands';
import {rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

const leave = (person, more = {}, token = {}) =>
  person.run(
    deleteAccount,
    {workspaceId: person.workspaceId, workspaceName: 'Test Shop', ...more},
    token,
  );
const hasSignIn = (backend, {uid}) =>
  backend.services.auth.getUser(uid).then(
    () => true,
    () => false,
  );

/** Every document in the database, as its path and its contents. */
async function dump(parent): Promise<string[]> {
  const references = (
    await Promise.all(
      (await parent.listCollections()).map(collection => collection.listDocuments()),
    )
  ).flat();
  return (
    await Promise.all(
      references.map(async reference => [
        `${reference.path} ${JSON.stringify((await reference.get()).data())}`,
        ...(reference.parent.id === 'workspaces' ? await dump(reference) : []),
      ]),
    )
  ).flat();
}

test('deleting needs the name and a recent sign-in', async () => {
  const {backend, business} = await testShop();
  expect((await refusalOf(leave(business, {workspaceName: 'Test'}))).code).toBe(
    'workspace-name-differs',
  );
  expect((await refusalOf(leave(business, {}, {signedInAt: Date.now() - minutes(6)}))).code).toBe(
    'sign-in-again',
  );
  expect(await leave(business, {workspaceId: null})).toMatchObject({isAccountDeleted: false});
  expect(await hasSignIn(backend, business)).toBe(true);
});

test("the owner's deletion shuts everyone out at once, and frees the number", async () => {
  const {backend, business, whatsapp} = await testShop();
  const agent = await business.addMember(await backend.createPerson(), 'agent');
  await leave(business);
  expect([await hasSignIn(backend, business), await hasSignIn(backend, agent)]).toEqual([
    false,
    true,
  ]);
  expect((await refusalOf(agent.run(renameSelf, {displayName: 'Still here'}))).code).toBe(
    'forbidden',
  );
  expect((await refusalOf(leave(business))).code).toBe('signed-out');
  await whatsapp.post(whatsapp.messageFrom(rosa, 'Hello'));
  expect(await business.list('messages')).toEqual([]);
  await WhatsappLine.connect(
    backend,
    await backend.createBusiness(),
    newWhatsappCredentials(whatsapp.channel.externalId),
  );
});

test('after 30 days no document of the workspace is left, and a neighbour is untouched', async () => {
  const {backend, business, whatsapp} = await testShop();
  const neighbour = await backend.createBusiness();
  await whatsapp.write(rosa, 'Hello');
  await business.run(inviteMember, {email: 'nora@example.com', roleId: 'agent'});
  await uploadFile(business, {
    purpose: 'contactImport',
    name: 'a.csv',
    mimeType: 'text/csv',
    content: 'a,b',
  });
  await leave(business);
  const mentioning = async ({workspaceId}) =>
    (await dump(backend.services.firestore)).filter(line => line.includes(workspaceId));

  await backend.passTime(days(29));
  const neighbourBefore = await mentioning(neighbour);
  expect((await mentioning(business)).length).toBeGreaterThan(10);
  await backend.passTime(days(2));
  expect(await mentioning(business)).toEqual([]);
  expect(await mentioning(neighbour)).toEqual(neighbourBefore);
});

test('an agent leaves one workspace, and loses their sign-in with the last', async () => {
  const {backend, business} = await testShop();
  const person = await backend.createPerson();
  const [here, there] = [
    await business.addMember(person, 'agent'),
    await (await backend.createBusiness()).addMember(person, 'agent'),
  ];
  await leave(here);
  expect(await hasSignIn(backend, person)).toBe(true);
  await leave(there);
  expect(await hasSignIn(backend, person)).toBe(false);
  expect(await business.list('members')).toMatchObject([{uid: business.uid, status: 'active'}]);
});

test.each([
  [false, ['token-for-fresh']],
  [true, []],
])("Apple's grant is revoked, or else reported (Apple down: %s)", async (isDown, revoked) => {
  const {backend, business} = await testShop();
  await backend.services.auth.updateUser(business.uid, {
    providerToLink: {providerId: 'apple.com', uid: 'apple-user'},
  });
  await backend.standIns.inject({path: '/apple/auth', status: 503, times: Number(isDown)});
  expect(await leave(business, {apple: {authorizationCode: 'fresh', client: 'app'}})).toEqual({
    isAccountDeleted: true,
    hasAppleGrantLeft: isDown,
  });
  expect(await backend.standIns.call('GET', '/apple/revoked')).toEqual(revoked);
});

test("the owner's export holds the records and no secrets", async () => {
  const {backend, business, whatsapp} = await testShop();
  await whatsapp.write(rosa, 'Words worth keeping');
  const admin = await business.addMember(await backend.createPerson(), 'admin');
  expect((await refusalOf(admin.run(exportWorkspace, {}))).code).toBe('forbidden');

  const zip = Buffer.from(
    await (await fetch((await business.run(exportWorkspace, {})).url)).arrayBuffer(),
  );
  // An entry's compressed bytes follow its name, which follows two zero bytes.
  const entry = '\0\0messages.jsonl';
  expect(
    JSON.parse(String(inflateRawSync(zip.subarray(zip.indexOf(entry) + entry.length)))),
  ).toMatchObject({text: 'Words worth keeping'});
  expect(zip.includes('secrets.jsonl')).toBe(false);
});
