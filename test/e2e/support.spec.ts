import {addWebchat} from '@dev/customers/ChatVisitor';
import {saveArticle} from '@domain/knowledge/commands';
import {changeTicket, createTicket} from '@domain/tickets/commands';
import {minutes} from '@domain/time/durations';
import {hugo, rosa} from '@test/support/customers';
import {expect, test} from './support/fixtures';

test.describe('support', {tag: '@support'}, () => {
  test('an urgent ticket from a conversation shows as breached 61 minutes later', async ({
    app,
    page,
    backend,
    business,
    whatsapp,
  }) => {
    await whatsapp.write(rosa, 'You charged me twice');
    await app.signIn(business);
    await app.row('Rosa Quispe').click();
    await app.act('New ticket');
    await app.fill({Subject: 'Charged twice', 'Note (optional)': 'Ask the bank'});
    await app.choose('Urgent');
    await app.press('Create ticket');
    await app.sees('59 min left');
    await app.sees('Ask the bank');
    await app.press('Back');
    await expect(app.row('Ticket #1')).toContainText('Charged twice');

    await page.goto('/tickets');
    await app.sees('Due soon');
    await page.clock.setSystemTime(Date.now() + minutes(61));
    await app.sees('Breached');
    await expect(app.row('Charged twice')).toContainText('1 min overdue');
    const [ticket] = await business.list('tickets');
    expect(ticket.breached).toBe(false);

    backend.clock.advance(minutes(61));
    await business.run(changeTicket, {ticketId: ticket.id, status: 'resolved'});
    await app.row('SLA missed').click();
    await app.sees('Deadline missed');
    await app.sees('Status: Resolved');
  });

  test('an incident groups tickets, updates their customers and resolves them together', async ({
    app,
    business,
    whatsapp,
  }) => {
    for (const [customer, subject] of [
      [rosa, 'Gift is late'],
      [hugo, 'Tracking is stuck'],
    ]) {
      await whatsapp.write(customer, 'Where is my parcel?');
      await business.run(createTicket, {
        contactId: (await whatsapp.conversationWith(customer)).contactId,
        subject,
      });
    }
    await app.signIn(business, '/tickets');
    await app.row('Gift is late').click();
    await app.row('Incident').click();
    await app.fill({'New incident': 'Courier delay'});
    await app.press('Create incident');
    await app.press('Open the incident');
    await app.press('Add a ticket');
    await app.fill({Search: 'track'});
    await app.choose('Tracking is stuck');
    await app.sees('No matches');
    await app.press('Close');
    await app.sees('2 tickets');

    await app.press('Send an update');
    await app.fill({Message: 'It arrives tomorrow'});
    await app.press('Send to all customers');
    await app.sees('Sent to 2 of 2 customers');
    await expect
      .poll(() => whatsapp.received())
      .toMatchObject([{text: 'It arrives tomorrow'}, {text: 'It arrives tomorrow'}]);
    await app.press('Resolve all');
    await app.press('Resolve');
    await expect(app.row('SLA met')).toHaveCount(2);
  });

  test('an article written in the app is found by a signed-out visitor without JavaScript', async ({
    app,
    browser,
    business,
  }) => {
    await app.signIn(business, '/knowledge');
    await app.press('New article');
    await app.fill({
      Title: 'Returns',
      Text: '## Thirty days\n\nWe **refund** anything unworn.',
      'Category (optional)': 'Orders',
    });
    await app.choose('Preview');
    await expect(app.control('heading', 'Thirty days')).toBeVisible();
    await app.press('Save');
    await app.sees(/^Updated/);
    await app.press('Back');

    const visitor = await browser.newPage({javaScriptEnabled: false});
    await visitor.goto(await app.text(/\/help\//).textContent());
    await expect(visitor.getByText('There are no articles here yet.')).toBeVisible();

    await app.row('Returns').click();
    await app.press('Edit');
    await app.choose('Public');
    await app.press('Save');
    await app.sees('Public link');

    await visitor.getByRole('searchbox').fill('can I get refunded?');
    await visitor.getByRole('button', {name: 'Search'}).click();
    await visitor.getByRole('link', {name: 'Returns'}).click();
    await expect(visitor.getByRole('article')).toContainText('We refund anything unworn.');
    await visitor.close();
  });

  test("an agent sends a public article's link, and its page offers the chat", async ({
    app,
    page,
    stack,
    business,
    whatsapp,
  }) => {
    await addWebchat(business);
    await business.run(saveArticle, {
      title: 'Delivery',
      body: 'We ship abroad in ten days.',
      visibility: 'public',
    });
    await business.run(saveArticle, {title: 'Courier rates', body: 'Shipping costs us little.'});
    await whatsapp.write(rosa, 'Do you ship to Chile?');
    await app.signIn(business);
    await app.row('Rosa Quispe').click();
    await app.press('Add to reply');
    await app.press('Help article');
    await app.fill({'Ask a question': 'shipping to Chile'});
    await expect(app.front.getByRole('radio')).toHaveText([/^Delivery/]);
    await app.choose('Delivery');
    await app.press('Send');
    await app.sees('Sent');

    const [{text}] = await whatsapp.received(rosa);
    await page.goto(text.split('\n')[1]);
    await expect(page.getByRole('button', {name: 'Chat with us'})).toBeVisible();
    const loaded = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(({name}) => name),
    );
    expect(loaded.filter(url => !url.startsWith(stack.addresses.publicUrl))).toEqual([]);
  });
});
