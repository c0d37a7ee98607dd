import {addWebchat} from '@dev/customers/ChatVisitor';
import {newMetaCredentials} from '@dev/customers/DirectLine';
import {photo, voiceMessage} from '@dev/customers/Line';
import {connectLine, lineFor} from '@dev/customers/lineFor';
import {newBotCredentials} from '@dev/customers/TelegramLine';
import {listen} from '@dev/stack/listen';
import {standInPost} from '@dev/standIns/meta/accounts';
import {standInTranscript} from '@dev/standIns/model';
import {botError} from '@dev/standIns/telegram';
import {megabytes} from '@domain/files/records';
import {hugo, rosa} from '@test/support/customers';
import {App} from './support/App';
import {expect, test} from './support/fixtures';

async function reply(app, text) {
  await app.fill({'Write a reply': text});
  await app.press('Send');
}

async function pickTool(app, label) {
  await app.press('Add to reply');
  await app.press(label);
}

function metaFields(network) {
  const {accessToken, appSecret} = newMetaCredentials(network);
  return {'Access token': accessToken, 'App secret': appSecret};
}

test.describe('channels', {tag: '@channels'}, () => {
  test('an admin connects Instagram, Messenger, Telegram and comments, and answers on each', async ({
    app,
    page,
    backend,
    business,
  }) => {
    test.slow();
    await app.signIn(business);
    for (const [type, about, fields] of [
      ['instagram', 'story replies', metaFields('instagram')],
      ['messenger', 'your Facebook page', metaFields('facebook')],
      ['telegram', 'your bot', {'Bot token': newBotCredentials().accessToken}],
      ['social_comments', 'Instagram posts', metaFields('facebook')],
    ]) {
      await page.goto('/admin/channels/connect');
      await app.row(about).click();
      await app.fill(fields);
      await app.press('Test and connect');
      await app.sees('Connected');
      await app.press('Back');

      const line = lineFor(
        backend,
        business.workspaceId,
        (await business.list('channels', {where: {type}}))[0],
      );
      await line.write(rosa, `A question on ${type}`);
      await app.row(`A question on ${type}`).click();
      await reply(app, `An answer on ${type}`);
      await expect.poll(() => line.received(rosa)).toMatchObject([{text: `An answer on ${type}`}]);
    }
    await app.sees(standInPost);
    await app.choose('Private reply');
    await reply(app, 'Only for you');
    await app.sees(/^Private reply · /);
  });

  test('a restored comment draft cannot be sent until its audience is chosen', async ({
    app,
    backend,
    business,
  }) => {
    const line = await connectLine(backend, business, 'social_comments');
    await line.write(rosa, 'Where is my order?');
    await app.signIn(business);
    await app.row('Where is my order?').click();
    await app.choose('Private reply');
    await app.fill({'Write a reply': 'It is at your door'});

    await app.press('Back');
    await app.row('Where is my order?').click();

    await app.sees('Choose who will read this reply.');
    await expect(app.button('Send')).toBeDisabled();
  });

  test('a read-only member is not offered a download retry', async ({
    app,
    backend,
    business,
    whatsapp,
  }) => {
    const reader = await business.addMember(await backend.createPerson(), ['inbox.view']);
    await whatsapp.write(rosa, 'A photo');
    const [message] = await business.list('messages');
    await business.write(({store}) =>
      store.messages.update(message, {
        attachments: [{...photo, fileId: null, problem: 'download-failed'}],
      }),
    );

    await app.signIn(reader, `/conversations/${message.conversationId}`);

    await app.sees('It could not be downloaded.');
    await expect(app.row('It could not be downloaded.')).toHaveCount(0);
  });

  test('a visitor chats through the widget on another site, and finds it again after a reload', async ({
    app,
    context,
    business,
  }) => {
    await app.signIn(business);
    await app.press('Connect a channel');
    await app.row('Web chat').click();
    await app.fill({Greeting: 'Ask us anything'});
    await app.press('Create chat');
    await expect(app.control('img', 'QR code of the chat page')).toBeVisible();
    const tag = await app.text(/^<script/).textContent();
    await app.press('Back');

    const site = await listen((_request, response) =>
      response.setHeader('Content-Type', 'text/html').end(`<title>Shop</title>${tag}`),
    );
    const visitor = await context.newPage();
    await visitor.goto(site.url);
    await visitor.getByRole('button', {name: 'Chat with us'}).click();
    await visitor.getByLabel('Your name').fill('Daniel Ortiz');
    await visitor.getByLabel('Write a message').fill('Is <b>this</b> in stock?');
    await visitor.getByRole('button', {name: 'Send'}).click();
    await expect(visitor.getByRole('log')).toContainText('Ask us anythingIs <b>this</b> in stock?');

    await app.row('Daniel Ortiz').click();
    await reply(app, 'It is');
    await expect(visitor.getByRole('log')).toContainText('It is');
    await app.sees('Read');

    await visitor.getByRole('button', {name: 'Close chat'}).click();
    await app.press('Close conversation');
    await visitor.reload();
    await visitor.getByRole('button', {name: 'New messages: 1'}).click();
    await expect(visitor.getByRole('log')).toContainText('in stock?');
    await visitor.getByRole('button', {name: 'Excellent'}).click();
    await app.sees('Rated 5 out of 5');
    await site.stop();
  });

  test("the chat's own page keeps what was typed when sending fails", async ({
    page,
    context,
    business,
  }) => {
    await page.goto(await addWebchat(business));
    await page.getByLabel('Write a message').fill('Are you open?');
    await context.setOffline(true);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText('That was not sent');
    await context.setOffline(false);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('log')).toContainText('Are you open?');
    expect(await business.list('messages')).toHaveLength(1);
  });

  test('photos and voice go both ways', async ({app, page, backend, business, whatsapp}) => {
    await whatsapp.sendFile(rosa, photo);
    await whatsapp.sendFile(rosa, voiceMessage);
    await app.signIn(business);
    await app.row('Voice message').click();
    await app.press('Open photo');
    await app.press('Close');
    await app.press('Play');
    await app.sees('0:01');
    expect((await business.list('files')).map(({mimeType}) => mimeType).sort()).toEqual([
      'audio/wav',
      'image/jpeg',
    ]);

    async function choose(buffer) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.press('Choose a photo'),
      ]);
      await chooser.setFiles({name: 'scarf.jpg', mimeType: 'image/jpeg', buffer});
    }
    await pickTool(app, 'Photo');
    await choose(Buffer.alloc(megabytes(5) + 1));
    await app.sees(/larger than the limit of 5 MB/);
    await choose(
      Buffer.from(await (await fetch(`${backend.standIns.url}/cdn/photo.jpg`)).arrayBuffer()),
    );
    await app.fill({'Caption (optional)': 'This one?'});
    await app.press('Send photo');
    await app.sees('Sent');
    const [{text, files}] = await whatsapp.received(rosa);
    expect([text, (await fetch(files[0].url)).headers.get('Content-Type')]).toEqual([
      'This one?',
      'image/jpeg',
    ]);

    await pickTool(app, 'Voice note');
    await app.press('Start recording');
    await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
    await app.press('Stop recording');
    await app.press('Save note');
    await app.sees(standInTranscript);
    expect(await whatsapp.received(rosa)).toHaveLength(1);
  });

  test('an expired token shows a banner, and the channel is reconnected and disconnected', async ({
    app,
    backend,
    business,
  }) => {
    const line = await connectLine(backend, business, 'telegram');
    const {accessToken} = newBotCredentials(line.channel.externalId);
    await backend.standIns.inject({
      path: `${accessToken}/getMe`,
      status: 401,
      body: botError(401, 'Unauthorized'),
    });
    await app.signIn(business, `/admin/channels/${line.channel.id}`);
    await app.press('Test connection');
    await app.sees('Unauthorized');
    await app.press('Back');
    await app.press('Fix it');
    await app.press('Reconnect');
    await app.fill({'Bot token': accessToken});
    await app.press('Test and connect');
    await app.sees('Connected');
    await app.press('Disconnect');
    await app.sees('Disconnect this channel?');
    await app.press('Disconnect');
    await app.sees('Disconnected');
  });

  test('colleagues share saved replies and notes, hear of assignments and see each other typing', async ({
    app,
    browser,
    backend,
    business,
    whatsapp,
  }) => {
    const agent = await business.addMember(
      await backend.createPerson({name: 'Diego Salazar'}),
      'agent',
    );
    const desk = new App(
      await browser.newPage({viewport: {width: 1280, height: 800}, isMobile: false}),
    );
    await whatsapp.write(rosa, 'When do you open?');
    await Promise.all([app.signIn(agent, '/saved-replies'), desk.signIn(business)]);
    await app.press('New saved reply');
    await app.fill({Name: 'Hours', Text: 'At nine, {{first_name}}.'});
    await app.press('Save');
    await app.press('Back');

    await desk.row('Rosa Quispe').click();
    await expect(desk.page).toHaveURL(/inbox\?conversationId=/);
    await desk.sees('+51 987 000 101');
    await pickTool(desk, 'Private note');
    await desk.fill({Note: 'A regular'});
    await desk.press('Save');
    await desk.act('Assign');
    await desk.choose('Diego Salazar');

    await app.sees(/was assigned to you/);
    await expect(app.page.getByRole('tab', {name: /new notification/})).toBeVisible();
    await app.press('Notifications');
    await app.row('was assigned to you').click();
    await app.sees('A regular');
    await pickTool(app, 'Saved reply');
    await app.choose('Hours');
    await expect(app.field('Write a reply')).toHaveValue('At nine, Rosa.');
    await app.fill({'Write a reply': 'At nine, Rosa. See you!'});
    await desk.sees('Diego Salazar is replying…');
    await app.press('Send');
    await expect(desk.text(/is replying/)).toHaveCount(0);
    await desk.page.close();
  });

  test('a snoozed conversation leaves the inbox and is found by search', async ({
    app,
    business,
    whatsapp,
  }) => {
    await whatsapp.write(rosa, 'Ask me tomorrow');
    await whatsapp.write(hugo, 'Hello');
    await app.signIn(business);
    await app.row('Rosa Quispe').click();
    await app.act('Snooze');
    await app.choose('Tomorrow');
    await app.press('Snooze');
    await app.sees(/^Snoozed until/);
    await app.press('Back');
    await expect(app.row('Rosa Quispe')).toHaveCount(0);

    await app.fill({'Search by customer': 'quis'});
    await expect(app.row('Rosa Quispe')).toContainText('09:00');
    await expect(app.row('Hugo Salas')).toHaveCount(0);
  });
});
