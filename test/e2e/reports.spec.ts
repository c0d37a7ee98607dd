import {loseDeal, saveDeal, winDeal} from '@domain/deals/commands';
import {closeConversation, sendReply} from '@domain/inbox/commands';
import {changeTicket, createTicket} from '@domain/tickets/commands';
import {days, minutes} from '@domain/time/durations';
import {hugo, rosa} from '@test/support/customers';
import {expect, test} from './support/fixtures';

/** Two customers wait 4 and 10 minutes and rate 5 and 2. Of three deals, 300.50 and 99.50 are won. */
async function trade({backend, business, whatsapp}) {
  for (const [customer, waited, rating] of [
    [rosa, 4, '5, lovely'],
    [hugo, 10, '2'],
  ]) {
    backend.clock.advance(-minutes(waited));
    await whatsapp.write(customer, 'Hello');
    backend.clock.reset();
    const {id: conversationId} = await whatsapp.conversationWith(customer);
    await business.run(sendReply, {conversationId, messageId: customer.id, text: 'Hello'});
    await business.run(closeConversation, {conversationId});
    await whatsapp.write(customer, rating);
  }
  const {contactId} = await whatsapp.conversationWith(rosa);
  const close = async (command, value) =>
    business.run(command, {...(await business.run(saveDeal, {contactId, value})), reason: 'Price'});
  await close(winDeal, '300.50');
  await close(winDeal, '99.50');
  await close(loseDeal, '70');
  await business.run(changeTicket, {
    ...(await business.run(createTicket, {contactId, subject: 'Late'})),
    status: 'resolved',
  });
  await business.write(({store, now}) => {
    store.campaigns.create({
      name: 'Winter',
      channel: 'whatsapp',
      status: 'sent',
      startedAt: now,
      sent: 40,
      delivered: 30,
      opened: 20,
      replied: 2,
    });
    store.campaigns.create({
      name: 'Letter',
      channel: 'email',
      status: 'sent',
      startedAt: now,
      sent: 60,
      delivered: 0,
      opened: 0,
      replied: 0,
    });
  });
  backend.clock.advance(-days(45));
  await close(winDeal, '200');
  backend.clock.reset();
}

const expected = {
  Productivity: {
    Replies: '2',
    'Conversations closed': '2',
    'Tickets resolved': '1',
    'Deals won': '2',
  },
  Conversion: {Revenue: /400\.00.*Up 100%/, 'Win rate': '66.7%', 'Quotes accepted': 'No data'},
  'Response times': {'First response': '7 min', 'SLA met': '100%'},
  Satisfaction: {'Average rating': '3.5', 'Response rate': '100%'},
  Campaigns: {'Messages sent': '100', Delivered: '75%', Opened: '50%', Replied: '5%'},
};

test.describe('reports', {tag: '@reports'}, () => {
  test.beforeEach(({backend, business, whatsapp}) => trade({backend, business, whatsapp}));

  test('each dashboard shows the true figures, and exports them', async ({app, page, business}) => {
    await app.signIn(business, '/reports');
    const chart = app.control('img', /^Chart of Replies/);
    await chart.click({position: {x: (await chart.boundingBox())!.width - 10, y: 80}});
    await app.sees(/\d{4}: 2$/);

    for (const [dashboard, figures] of Object.entries(expected)) {
      await app.choose(dashboard);
      for (const [title, value] of Object.entries(figures)) {
        await expect(app.control('group', title)).toContainText(value);
      }
    }
    await app.choose('Satisfaction');
    await app.sees('lovely');
    const [download] = await Promise.all([page.waitForEvent('download'), app.act('Export as CSV')]);
    expect(download.suggestedFilename()).toMatch(/^satisfaction-.*\.csv$/);
  });

  test('another dashboard opens at its top', async ({app, business}) => {
    await app.signIn(business, '/reports');
    await app.control('heading', 'Appointments done by agent').scrollIntoViewIfNeeded();
    await app.choose('Conversion');
    await expect(app.control('group', 'Revenue')).toBeInViewport();
  });

  test('questions get the same figures with their dates, or an honest no', async ({
    app,
    business,
  }) => {
    async function ask(question) {
      await expect(app.field('What do you want to know?')).toHaveValue('');
      await app.fill({'What do you want to know?': question});
      await app.press('Ask');
      return app.control('article', question);
    }
    await app.signIn(business, '/reports/ask');
    await app.press('How happy are our customers?');
    await app.sees('3.5');
    await expect(await ask('Will it rain?')).toContainText('I know revenue');
    await expect(await ask('How many tickets did we resolve?')).toContainText(
      /– \d+ \w+ \d{4}Tickets resolved1/,
    );
    await expect(await ask('And last week?')).toContainText(/Tickets resolved(No data|1)/);

    await (
      await ask('How much did we sell?')
    )
      .getByRole('button', {name: 'Open the report'})
      .click();
    await expect(app.control('group', 'Revenue')).toContainText('400.00');
  });
});
