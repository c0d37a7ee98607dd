import {assignConversation} from '@domain/inbox/commands';
import * as team from '@domain/team/commands';
import {days} from '@domain/time/durations';
import {rosa} from '@test/support/customers';
import {refusalOf, testShop} from '@test/support/testBackend';

const email = 'nora@example.com';
const codeOf = async work => (await refusalOf(work)).code;

async function inviting() {
  const shop = await testShop();
  const {backend, business} = shop;
  await business.run(team.inviteMember, {email, roleId: 'agent'});
  return {
    ...shop,
    inviteId: (await business.list('invites'))[0].id,
    async latestCode() {
      await backend.settle();
      return /\w{5}-\w{5}/.exec((await backend.standIns.mailTo(email)).at(-1).text)[0];
    },
    join: async (code, person?) =>
      (person ?? (await backend.createPerson())).run(team.joinWorkspace, {
        code,
        displayName: 'Nora',
      }),
  };
}

describe('invites', () => {
  test('a code is stored only hashed, may be typed loosely, and works once', async () => {
    const {business, latestCode, join} = await inviting();
    const code = await latestCode();
    const stored = await Promise.all(
      ['invites', 'inviteCodes', 'outgoingMail', 'auditEntries'].map(name => business.list(name)),
    );
    expect(JSON.stringify(stored)).not.toContain(code.slice(0, 5));
    await join(code.toLowerCase().replace('-', ' '));
    expect(await business.list('members', {where: {roleId: 'agent'}})).toMatchObject([
      {displayName: 'Nora', status: 'active'},
    ]);
    expect(await codeOf(join(code))).toBe('invite-not-valid');
  });

  test('expired, replaced and revoked codes all get the same answer', async () => {
    const {backend, business, inviteId, latestCode, join} = await inviting();
    const first = await latestCode();
    backend.clock.advance(days(8));
    expect(await codeOf(join(first))).toBe('invite-not-valid');
    await business.run(team.resendInvite, {inviteId});
    expect(await codeOf(join(first))).toBe('invite-not-valid');
    await business.run(team.revokeInvite, {inviteId});
    expect(await codeOf(join(await latestCode()))).toBe('invite-not-valid');
  });

  test('after five wrong codes even the right one has to wait', async () => {
    const {backend, latestCode, join} = await inviting();
    backend.clock.set(Math.ceil(Date.now() / days(1)) * days(1));
    const guesser = await backend.createPerson();
    for (let attempt = 0; attempt < 5; attempt++) {
      await refusalOf(join('AAAAA-AAAAA', guesser));
    }
    expect(await codeOf(join(await latestCode(), guesser))).toBe('too-many-attempts');
  });
});

test('nobody grants what they lack, and the owner cannot be locked out', async () => {
  const {backend, business} = await testShop();
  const manager = await business.addMember(await backend.createPerson(), [
    'admin.members',
    'admin.roles',
  ]);
  const admin = await business.addMember(await backend.createPerson(), 'admin');
  const junior = await business.addMember(await backend.createPerson(), []);
  expect(
    await codeOf(manager.run(team.saveRole, {name: 'Mine', permissions: ['admin.audit']})),
  ).toBe('beyond-own-permissions');
  expect(await codeOf(manager.run(team.inviteMember, {email, roleId: 'admin'}))).toBe(
    'beyond-own-permissions',
  );
  expect(await codeOf(manager.run(team.changeRole, {uid: junior.uid, roleId: 'agent'}))).toBe(
    'beyond-own-permissions',
  );
  expect(
    await codeOf(manager.run(team.setMemberStatus, {uid: admin.uid, status: 'disabled'})),
  ).toBe('beyond-own-permissions');
  expect(await codeOf(admin.run(team.changeRole, {uid: business.uid, roleId: 'agent'}))).toBe(
    'owner-protected',
  );
  expect(
    await codeOf(admin.run(team.saveRole, {roleId: 'admin', name: 'Admin', permissions: []})),
  ).toBe('admin-role-fixed');
  expect(await codeOf(admin.run(team.transferOwnership, {uid: admin.uid}))).toBe('forbidden');
});

test('a changed role applies to the next command, and one in use cannot be deleted', async () => {
  const {backend, business} = await testShop();
  const {roleId} = await business.run(team.saveRole, {
    name: 'Triage',
    permissions: ['inbox.assign'],
  });
  expect((await business.get('roles', roleId)).permissions).toEqual(['inbox.view', 'inbox.assign']);
  const agent = await business.addMember(await backend.createPerson(), roleId);
  const assign = () =>
    codeOf(agent.run(assignConversation, {conversationId: 'none', assigneeUid: null}));
  expect(await assign()).toBe('not-found');
  await business.run(team.saveRole, {roleId, name: 'Triage', permissions: ['inbox.view']});
  expect(await assign()).toBe('forbidden');
  expect(await codeOf(business.run(team.deleteRole, {roleId}))).toBe('role-in-use');
});

test('removing a member hands over their open work', async () => {
  const {backend, business, whatsapp} = await testShop();
  const {uid} = await business.addMember(await backend.createPerson(), 'agent');
  await whatsapp.write(rosa, 'Hello');
  await business.run(assignConversation, {
    conversationId: (await whatsapp.conversationWith(rosa)).id,
    assigneeUid: uid,
  });
  await business.run(team.removeMember, {uid, heirUid: business.uid});
  await backend.settle();
  expect((await whatsapp.conversationWith(rosa)).assigneeUid).toBe(business.uid);
  expect(await business.list('members')).toHaveLength(1);
});

test('ownership passes only to someone who owns no other workspace', async () => {
  const {backend, business} = await testShop();
  const otherOwner = await business.addMember(await backend.createBusiness(), 'agent');
  const agent = await business.addMember(await backend.createPerson(), 'agent');
  expect(await codeOf(business.run(team.transferOwnership, {uid: otherOwner.uid}))).toBe(
    'already-an-owner',
  );
  await business.run(team.transferOwnership, {uid: agent.uid});
  await agent.run(team.changeRole, {uid: business.uid, roleId: 'agent'});
  expect((await business.get('workspaces', business.workspaceId)).ownerId).toBe(agent.uid);
});

test('conversations handed over to a member without inbox.reply go to the owner', async () => {
  const {backend, business, whatsapp} = await testShop();
  const agent = await business.addMember(await backend.createPerson(), 'agent');
  const inventoryMember = await business.addMember(await backend.createPerson(), 'inventory');
  await whatsapp.write(rosa, 'Hello');
  const {id: conversationId} = await whatsapp.conversationWith(rosa);
  await business.run(assignConversation, {conversationId, assigneeUid: agent.uid});

  await business.run(team.handOverWork, {uid: agent.uid, heirUid: inventoryMember.uid});
  await backend.settle();

  expect((await whatsapp.conversationWith(rosa)).assigneeUid).toBe(business.uid);
});
