import {newWhatsappCredentials, WhatsappLine} from '@dev/customers/WhatsappLine';
import {graphError} from '@dev/standIns/meta/graphError';
import {hours} from '@domain/time/durations';
import {hugo, rosa} from '@test/support/customers';
import {expect, test} from './support/fixtures';

const textsOf = async (line, customer) => (await line.received(customer)).map(({text}) => text);

async function reply(app, text) {
  await app.fill({'Write a reply': text});
  await app.press('Send');
}

test.describe('the inbox', {tag: '@inbox'}, () => {
  test('an admin connects WhatsApp, hears from an unknown number and answers', async ({
    app,
    page,
    backend,
    business,
  }) => {
    const {phoneNumberId, businessAccountId, accessToken, appSecret} = newWhatsappCredentials();
    await app.signIn(business);
    await app.press('Connect a channel');
    await app.row('WhatsApp').click();
    await app.fill({
      'Phone number ID': phoneNumberId,
      'Business account ID': businessAccountId,
      'Access token': 'expired',
      'App secret': appSecret,
    });
    await app.press('Test and connect');
    await app.sees(/This token was refused/);
    await app.fill({'Access token': accessToken});
    await app.press('Test and connect');
    await app.sees('Callback URL');
    const [channel] = await business.list('channels');
    const line = new WhatsappLine(backend, business.workspaceId, channel);
    await app.sees(line.webhook.url);

    await page.goto('/inbox');
    await app.sees('All caught up');
    await line.write(rosa, 'Do you have it in terracotta?');
    await expect(app.row('Rosa Quispe')).toContainText('terracotta', {timeout: 5000});
    await expect(app.control('img', '1 unread message')).toBeVisible();
    expect(await business.list('contacts')).toMatchObject([
      {names: 'Rosa Quispe', phones: ['+51987000101']},
    ]);

    await app.row('Rosa Quispe').click();
    await reply(app, 'We do!');
    await app.sees('Sent');
    const [delivery] = await line.received(rosa);
    expect(delivery.text).toBe('We do!');
    await line.post(line.statusOf(delivery, 'delivered'));
    await app.sees('Delivered');
    await line.markRead(delivery);
    await app.sees('Read');
  });

  test('only an admin is offered to connect a channel', async ({app, backend, business}) => {
    await app.signIn(await business.addMember(await backend.createPerson(), 'agent'));
    await app.sees(/once an admin connects a channel/);
    await expect(app.button('Connect a channel')).toHaveCount(0);
  });

  test('closing sends one survey, and closing again sends none', async ({
    app,
    business,
    whatsapp,
  }) => {
    await whatsapp.write(rosa, 'Hello');
    await app.signIn(business);
    await app.row('Rosa Quispe').click();
    await app.press('Close conversation');
    await app.sees(/How was your conversation with Test Shop/);
    await app.press('Reopen conversation');
    await app.press('Close conversation');
    await expect(app.button('Reopen conversation')).toBeEnabled();
    expect(await whatsapp.received(rosa)).toHaveLength(1);

    await whatsapp.write(rosa, '5, very kind');
    await app.sees('Rated 5 out of 5');
    await expect(app.button('Reopen conversation')).toBeVisible();
  });

  test('a reply written offline waits through a restart and arrives once', async ({
    app,
    page,
    context,
    stack,
    business,
    whatsapp,
  }) => {
    await whatsapp.write(rosa, 'Are you open today?');
    await app.signIn(business);
    await app.row('Rosa Quispe').click();
    await expect(page.getByRole('log')).toContainText('Are you open today?');

    await context.setOffline(true);
    await reply(app, 'Until eight');
    await app.sees('Pending');
    await context.setOffline(false);
    await app.sees('Sent');

    // The app's own code still loads, as it does on a phone; every server is out of reach.
    const servers = url => !url.href.startsWith(stack.portalUrl);
    await context.route(servers, route => route.abort());
    await reply(app, 'And tomorrow until six');
    await reply(app, 'See you');
    await page.goto('/inbox');
    await app.sees(/You're offline/);
    await app.row('Rosa Quispe').click();
    await app.sees('Are you open today?');
    await expect(app.text('Pending')).toHaveCount(2);

    await context.unroute(servers);
    await expect(app.text('Sent')).toHaveCount(3);
    expect(await textsOf(whatsapp, rosa)).toEqual([
      'Until eight',
      'And tomorrow until six',
      'See you',
    ]);
  });

  test('a failed reply says why and can be retried', async ({app, backend, business, whatsapp}) => {
    await whatsapp.write(rosa, 'Hello');
    await backend.standIns.inject({
      path: `${whatsapp.channel.externalId}/messages`,
      status: 400,
      body: graphError(131026, 'Undeliverable'),
    });
    await app.signIn(business);
    await app.row('Rosa Quispe').click();
    await reply(app, 'Hello, Rosa');
    await app.sees(/cannot be reached on this channel/);
    await app.press('Retry');
    await app.sees('Sent');
    expect(await textsOf(whatsapp, rosa)).toEqual(['Hello, Rosa']);
  });

  test('filters follow assignment, a draft survives leaving, and a shut window shows', async ({
    app,
    backend,
    business,
    whatsapp,
  }) => {
    await whatsapp.write(rosa, 'Hello');
    backend.clock.advance(-hours(25));
    await whatsapp.write(hugo, 'Written yesterday');
    await app.signIn(business);
    await app.row('Rosa Quispe').click();
    await app.fill({'Write a reply': 'Half a thought'});
    await app.act('Assign');
    await app.choose(business.name);
    await app.sees(`Open · ${business.name}`);
    await app.press('Back');

    await app.choose('Mine');
    await expect(app.row('Hugo Salas')).toHaveCount(0);
    await app.row('Rosa Quispe').click();
    await expect(app.field('Write a reply')).toHaveValue('Half a thought');
    await app.press('Back');

    await app.choose('Unassigned');
    await expect(app.row('Rosa Quispe')).toHaveCount(0);
    await app.row('Hugo Salas').click();
    await app.sees(/reply window has closed/);
    await expect(app.field('Write a reply')).toHaveCount(0);
  });

  test('a long history loads page by page', async ({app, page, business, whatsapp}) => {
    const entry = Array.from(
      {length: 70},
      (_, index) => whatsapp.messageFrom(rosa, `Message ${index + 1}`).entry[0],
    );
    await whatsapp.post({entry});
    await app.signIn(business);
    await app.row('Rosa Quispe').click();
    await app.sees('Message 69');
    await expect(app.text('Message 1')).toHaveCount(0);

    await page.getByRole('log').hover();
    await expect(async () => {
      await page.mouse.wheel(0, -1500);
      await expect(app.text('Message 1')).toBeInViewport({timeout: 300});
    }).toPass({intervals: [100]});
  });

  test('signing out warns of unsent replies and leaves nothing on the device', async ({
    app,
    page,
    context,
    business,
    whatsapp,
  }) => {
    await whatsapp.write(rosa, 'Hello');
    await app.signIn(business);
    await app.row('Rosa Quispe').click();
    await context.setOffline(true);
    await reply(app, 'Never sent');
    await app.press('Back');
    await app.openTab('More');
    await app.press('Sign out');
    await app.sees('A reply has not been sent');
    await app.press('Sign out');
    await expect(app.button('Sign in')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(/Rosa|Never sent/);
  });
});
