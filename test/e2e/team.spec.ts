import {samplePassword} from '@dev/sample/logins';
import {newId} from '@domain/kernel/newId';
import {inviteMember, saveRole, setMemberStatus} from '@domain/team/commands';
import {rosa} from '@test/support/customers';
import {expect, test} from './support/fixtures';

test.describe('running the business', {tag: '@team'}, () => {
  test('an invite is followed from the mail to the inbox', async ({
    app,
    page,
    backend,
    business,
    whatsapp,
  }) => {
    const email = `${newId().toLowerCase()}@hilanda.test`;
    await whatsapp.write(rosa, 'Hello');
    await app.signIn(business, '/admin/team');
    await app.press('Invite someone');
    await app.fill({Email: email});
    await app.press('Send invite');
    await app.sees(email);
    await page.goto('/settings');
    await app.press('Sign out');
    await expect(app.button('Sign in')).toBeVisible();

    await expect.poll(() => backend.standIns.mailTo(email)).toHaveLength(1);
    await page.goto(/http\S+/.exec((await backend.standIns.mailTo(email))[0].text)![0]);
    await app.press('New here? Create an account');
    await app.fill({'Your name': 'Nora Beltrán', Email: email, Password: samplePassword});
    await app.press('Create account');
    await app.press('Join');
    await expect(app.row('Rosa Quispe')).toBeVisible();
  });

  test('after the owner deletes the account, no sign-in reaches the workspace', async ({
    app,
    page,
    backend,
    business,
  }) => {
    const agent = await business.addMember(await backend.createPerson(), 'agent');
    await app.signIn(business, '/settings');
    await app.press('Delete account');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.press('Export all data'),
    ]);
    expect(download.suggestedFilename()).toBe('hilanda-export.zip');

    await app.fill({'Workspace name': 'Another shop', 'Your password': samplePassword});
    await app.press('Delete my account');
    await app.sees('This is not the name of the workspace.');
    await app.fill({'Workspace name': 'Test Shop'});
    await app.press('Delete my account');
    await expect(app.button('Sign in')).toBeVisible();

    await app.fill({Email: business.email, Password: samplePassword});
    await app.press('Sign in');
    await app.sees('That email and password do not match.');
    await app.signIn(agent);
    await app.sees('Create your workspace');
  });

  test('the selected workspace persists across a restart', async ({
    app,
    page,
    backend,
    business,
  }) => {
    const member = await backend.createBusiness({name: 'Own Shop'});
    await business.addMember(member, 'agent');
    await app.signIn(member, '/settings');
    await app.press('Test Shop');
    await app.sees(/once an admin connects a channel/);

    await page.goto('/more');
    await app.sees('Agent · Test Shop');
  });

  test('a role change applies to the open app', async ({app, backend, business}) => {
    await app.signIn(await business.addMember(await backend.createPerson(), 'agent'));
    await expect(app.control('tab', 'Agenda')).toBeVisible();

    await business.run(saveRole, {roleId: 'agent', name: 'Agent', permissions: ['inbox.view']});
    await expect(app.control('tab', 'Agenda')).toHaveCount(0);
  });

  test('a disabled member loses the open workspace', async ({app, backend, business}) => {
    const member = await business.addMember(await backend.createPerson(), 'agent');
    await app.signIn(member);
    await app.sees(/once an admin connects a channel/);

    await business.run(setMemberStatus, {uid: member.uid, status: 'disabled'});
    await app.sees('Create your workspace');
  });

  test('an edited role shows in the audit log, in words', async ({app, page, business}) => {
    await app.signIn(business, '/admin/roles');
    await app.row('Inventory').click();
    await app.fill({Name: 'Stockroom'});
    await app.control('switch', 'Delete deals').click();
    await app.press('Save');
    await expect(app.row('Stockroom')).toBeVisible();

    await page.goto('/admin/audit');
    await app.press('Record');
    await app.fill({Search: 'role'});
    await app.choose('Role');
    await app.press('Person');
    await app.choose(business.name);
    await app.press('Any date');
    await app.choose('Last 7 days');
    await expect(app.row(`Changed by ${business.name}`)).toContainText(
      'Name: Inventory → Stockroom',
    );
    await app.sees(/Added See deals and quotes, Delete deals/);
  });

  test('a webhook shows its secret once, and logs a test delivery', async ({app, business}) => {
    await app.signIn(business, '/admin/webhooks');
    await app.press('Add a webhook');
    await app.fill({Address: 'http://erp.example/in'});
    await app.choose('contact.created');
    await app.press('Save');
    await app.sees('Enter an address that starts with https://.');
    await app.fill({Address: 'https://erp.example/in'});
    await app.press('Save');
    await app.sees(/^whsec_/);
    await app.press('I have saved it');
    await app.row('erp.example/in').click();
    await app.press('Send a test');
    await app.sees('Attempt 1: HTTP 204');
  });

  test('the audit log marks records that the role cannot read', async ({
    app,
    backend,
    business,
    whatsapp,
  }) => {
    const auditor = await business.addMember(await backend.createPerson(), ['admin.audit']);
    await whatsapp.write(rosa, 'Hello');
    await app.signIn(auditor, '/admin/audit');

    await app.row('Conversation: Rosa Quispe').click();

    await expect(app.front).toContainText('(hidden from your role)');
  });

  test('an invite to a role that the member cannot grant has no resend action', async ({
    app,
    backend,
    business,
  }) => {
    const recruiter = await business.addMember(await backend.createPerson(), ['admin.members']);
    await business.run(inviteMember, {email: 'nora@example.com', roleId: 'agent'});
    await app.signIn(recruiter, '/admin/team');

    await app.press('More actions');

    await expect(app.button(/^Revoke/)).toBeVisible();
    await expect(app.button(/^Send/)).toHaveCount(0);
  });

  test('the chosen language outlasts a restart', async ({app, page, business}) => {
    await app.signIn(business, '/settings');
    await app.row('Language').click();
    await app.choose('Español');
    await app.sees('Apariencia');
    await expect
      .poll(async () =>
        (await business.server.database.services.firestore.doc(`users/${business.uid}`).get()).get(
          'language',
        ),
      )
      .toBe('es');
    await page.reload();
    await app.sees('Apariencia');
  });
});
