import {connectLine} from '@dev/customers/lineFor';
import {deleteDeal, winDeal} from '@domain/deals/commands';
import {saveQuote, saveTaxSettings} from '@domain/quotes/commands';
import {callOverHttp} from '@test/support/callOverHttp';
import {addProduct, pdfTextAt} from '@test/support/catalogue';
import {rosa} from '@test/support/customers';
import {addDeal, addSentQuote, consulting} from '@test/support/sales';
import {chatWith} from '@test/support/selling';
import {expect, test} from './support/fixtures';

const cardIn = (app, stage) => app.control('group', stage).getByText('Ana Ruiz');

async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

const stageOf = async (business, dealId) =>
  (await business.get('stages', (await business.get('deals', dealId)).stageId)).name;

test.describe('the pipeline and quotes', {tag: '@sales'}, () => {
  test('a deal is dragged to a stage, which then cannot be deleted', async ({
    app,
    page,
    business,
  }) => {
    const {dealId} = await addDeal(business, {value: '250'});
    await app.signIn(business, '/pipeline');
    const {x, y} = await centreOf(cardIn(app, 'New'));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(330, y + 20, {steps: 12});
    await page.mouse.up();
    await expect(app.control('group', 'Qualified')).toContainText(/1 deal · PEN.250\.00/);
    await expect.poll(() => stageOf(business, dealId)).toBe('Qualified');

    await app.press('Stages');
    await app.press('Edit Qualified');
    await app.press('Delete stage');
    await app.press('Delete');
    await app.sees('This stage still holds deals. Move them first.');
  });

  test('a finger holds a card and carries it past the edge', async ({
    app,
    page,
    context,
    business,
  }) => {
    const {dealId} = await addDeal(business);
    await app.signIn(business, '/pipeline');
    const {x, y} = await centreOf(cardIn(app, 'New'));
    const session = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', {type, touchPoints});
    await touch('touchStart', {x, y});
    await expect(page.getByText('Ana Ruiz')).toHaveCount(2);
    for (const step of [200, 260, 320, 385]) {
      await touch('touchMove', {x: step, y});
    }
    await expect(app.control('heading', 'Negotiating')).toBeInViewport({ratio: 1});
    await touch('touchEnd');
    await expect.poll(() => stageOf(business, dealId)).toBe('Negotiating');
  });

  test('a board of 2,000 deals loads one page for each stage', async ({app, page, business}) => {
    const {id, ...deal} = await business.get(
      'deals',
      (await addDeal(business, {value: '10'})).dealId,
    );
    const stages = await business.list('stages', {orderBy: 'order'});
    await Promise.all(
      stages.map(({id: stageId}) =>
        business.write(({store}) =>
          Array.from({length: stageId === deal.stageId ? 499 : 500}, () =>
            store.deals.create({...deal, stageId}),
          ),
        ),
      ),
    );
    await app.signIn(business, '/pipeline');
    await expect(app.text(/^500 deals · PEN.5,000\.00$/)).toHaveCount(4);
    await expect(app.button('Show more')).toHaveCount(4);
    await expect(page.getByText('Ana Ruiz')).toHaveCount(44);
    await app.button('Show more').first().scrollIntoViewIfNeeded();
    await expect(cardIn(app, 'New')).toHaveCount(22);
  });

  test('a move made offline says so, and the card returns', async ({app, context, business}) => {
    await addDeal(business);
    await app.signIn(business, '/pipeline');
    await app.press('Move to stage: Ana Ruiz');
    await context.setOffline(true);
    await app.choose('Quoted');
    await app.sees(/^You're offline\. Nothing was lost/);
    await expect(cardIn(app, 'New')).toBeVisible();
    await expect(cardIn(app, 'Quoted')).toHaveCount(0);
  });

  test('a quote of 212.40 is sent from a conversation, accepted and won', async ({
    app,
    page,
    context,
    business,
    whatsapp,
  }) => {
    const {variantId} = await addProduct(business, {price: '100', stock: 5});
    await business.run(saveTaxSettings, {legalName: 'Test Shop SAC', defaultRate: '18'});
    await whatsapp.write(rosa, 'Could you quote me?');
    await app.signIn(business, `/conversations/${(await whatsapp.conversationWith(rosa)).id}`);
    await app.act('New deal');
    await app.press('Save');
    await app.press('Create a quote');
    await app.press('Product');
    await app.choose('Scarf');
    await app.fill({Quantity: '100000', 'Discount %': '101'});
    await app.press('Generate PDF');
    await app.sees('Enter 99,999 or less.');
    await app.sees('Enter 100 or less.');
    await app.fill({Quantity: '2', 'Discount %': '10'});
    await app.sees(/^PEN.212\.40$/);

    await context.setOffline(true);
    await app.press('Generate PDF');
    await app.sees(/^You're offline\. Nothing was lost/);
    await context.setOffline(false);
    await app.press('Generate PDF');
    expect(
      await pdfTextAt(await page.locator('iframe[title$=".pdf"]').getAttribute('src')),
    ).toMatch(/Test Shop SAC.*Rosa Quispe.*Total PEN 212\.40/s);
    await app.press('Send in chat');
    await app.sees('Sent');

    await expect.poll(() => whatsapp.received(rosa)).toHaveLength(1);
    const [{text}] = await whatsapp.received(rosa);
    const customer = await context.newPage();
    await customer.goto(text.match(/http\S+/)[0]);
    await customer.getByRole('button', {name: 'Accept quote'}).click();
    await expect(customer.getByRole('status')).toContainText('This quote is accepted');
    await customer.close();

    await app.sees('Accepted');
    await app.press('Won');
    await app.press('Mark as won');
    await expect(app.button('Reopen')).toBeVisible();
    expect(await business.get('variants', variantId)).toMatchObject({onHand: 3, held: 0});
  });

  test('a customer confirms before declining a quote', async ({page, business}) => {
    await page.goto((await addSentQuote(business)).answerUrl);
    await page.getByText('Decline', {exact: true}).click();
    await page.getByRole('button', {name: 'Yes, decline this quote'}).click();
    await expect(page.getByRole('status')).toContainText('This quote was declined');
  });

  test('a quote from a public comment asks where to send it', async ({app, backend, business}) => {
    const comments = await connectLine(backend, business, 'social_comments');
    const {conversationId} = await chatWith(comments, rosa);
    const {quoteId} = await business.run(saveQuote, {for: {conversationId}, lines: [consulting]});
    await app.signIn(business, `/sales/quotes/${quoteId}/pdf`);
    await app.press('Send in chat');
    await app.sees('No conversations');
  });

  test('an agent sees no way to delete a deal, and a direct call gets 403', async ({
    app,
    backend,
    business,
    stack,
  }) => {
    const {dealId} = await addDeal(business);
    const agent = await business.addMember(await backend.createPerson(), 'agent');
    await app.signIn(agent, `/deals/${dealId}`);
    await app.press('More actions');
    await expect(app.button('Edit deal')).toBeVisible();
    await expect(app.button('Delete deal')).toHaveCount(0);
    const call = await callOverHttp(stack.addresses, agent);
    expect((await call(deleteDeal, {dealId})).status).toBe(403);
    expect(await business.list('deals')).toHaveLength(1);
  });

  test('tax settings and a partner lead to a statement', async ({app, page, business}) => {
    await app.signIn(business, '/admin/tax');
    await app.fill({'Default tax rate %': '18'});
    await app.control('switch', /^Prices include tax/).click();
    await app.press('Save');
    await app.sees('Saved');
    await page.goto('/admin/partners');
    await app.press('Add a partner');
    await app.fill({Name: 'Andes Tours', 'Commission %': '10'});
    await app.press('Save');
    await app.row('Andes Tours').click();
    await app.sees('No commissions in this period');
    const [{id: partnerId}] = await business.list('partners');
    await business.run(winDeal, await addDeal(business, {partnerId, value: '118'}));
    await app.sees(/^1 deal won, for PEN.100\.00 before tax$/);
    await app.sees(/^PEN.10\.00$/);
  });
});
