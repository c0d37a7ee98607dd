import {projectId} from '@dev/addresses';
import {newId} from '@domain/kernel/newId';
import {expect, test} from './support/fixtures';

async function emailedLink({addresses}, email, requestType) {
  const {oobCodes} = await (
    await fetch(`http://${addresses.auth}/emulator/v1/projects/${projectId}/oobCodes`)
  ).json();
  return oobCodes.find(code => code.email === email && code.requestType === requestType)?.oobLink;
}

test.describe('signing in', {tag: '@inbox'}, () => {
  test('a new account creates a workspace and is asked to connect a channel', async ({
    app,
    page,
    stack,
  }) => {
    const email = `${newId().toLowerCase()}@hilanda.test`;
    await page.goto('/');
    await app.press('New here? Create an account');
    await app.fill({'Your name': 'Nora Beltrán', Email: email, Password: 'short'});
    await app.press('Create account');
    await app.sees('Use at least 8 characters.');
    await app.fill({Password: 'long enough now'});
    await app.press('Create account');

    for (const prefilled of ['Country: Peru', 'Currency: PEN', 'Time zone: America/Lima']) {
      await expect(app.button(prefilled)).toBeVisible();
    }
    await app.fill({'Business name': 'Test Shop'});
    await app.press('Create workspace');
    await expect(app.button('Connect a channel')).toBeVisible();

    await page.reload();
    await app.openTab('More');
    await app.sees('Nora Beltrán');
    await fetch(await emailedLink(stack, email, 'VERIFY_EMAIL'));
    await app.press('I opened it');
    await expect(app.text('Verify your email')).toHaveCount(0);
  });

  test('a refusal stays on the form, and no connection says so', async ({
    app,
    page,
    context,
    business,
  }) => {
    await page.goto('/');
    await app.fill({Email: business.email, Password: 'not the password'});
    await app.press('Sign in');
    await app.sees('That email and password do not match.');

    await context.setOffline(true);
    await app.press('Sign in');
    await app.sees(/You're offline/);
    await expect(app.field('Email')).toHaveValue(business.email);
  });

  test('a forgotten password is replaced through the emailed link', async ({
    app,
    page,
    stack,
    business,
  }) => {
    await page.goto('/');
    await app.press('Forgot your password?');
    await app.fill({Email: business.email});
    await app.press('Send the link');
    await app.press('Back to sign in');

    const link = await emailedLink(stack, business.email, 'PASSWORD_RESET');
    await fetch(`${link}&newPassword=a-new-password`);
    await app.fill({Email: business.email, Password: 'a-new-password'});
    await app.press('Sign in');
    await app.sees('Your inbox is ready');
  });

  for (const provider of ['Google', 'Apple']) {
    test(`a first sign-in with ${provider} leads to creating a workspace`, async ({app, page}) => {
      await page.goto('/');
      await app.press(`Continue with ${provider}`);
      await app.sees('Create your workspace');
    });
  }
});
