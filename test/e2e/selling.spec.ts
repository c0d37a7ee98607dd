import {setAppointmentStatus} from '@domain/agenda/commands';
import {moveStock} from '@domain/inventory/commands';
import {addProduct, pdfTextAt, polo} from '@test/support/catalogue';
import {hugo, rosa} from '@test/support/customers';
import {bookOnTuesday, chatWith, lastTo} from '@test/support/selling';
import {expect, test} from './support/fixtures';

test.describe('selling from the chat', {tag: '@selling'}, () => {
  test('a message becomes a sent quote in three taps', async ({app, business, whatsapp}) => {
    await addProduct(business, {...polo, stock: 1});
    await addProduct(business, {name: 'Beanie', sku: 'AB-120', price: '10', stock: 20});
    const {conversationId} = await chatWith(
      whatsapp,
      rosa,
      '2 black polos in M and a dozen AB-120',
    );
    await app.signIn(business, `/conversations/${conversationId}`);
    await app.press('Draft quote');
    await app.sees('Only 1 available');
    await app.press('Generate PDF');
    await app.press('Send in chat');
    await app.sees(/^Sent · PEN.358\.00$/);
    await expect.poll(async () => (await lastTo(whatsapp, rosa))?.text).toContain('Q-0001');
    expect(await pdfTextAt((await business.list('quotes'))[0].pdfUrl)).toMatch(
      /PO-B-M\s2 .*AB-120\s12 /s,
    );
  });

  test('a doubtful line offers alternatives, and a message without products says so', async ({
    app,
    business,
    whatsapp,
  }) => {
    await addProduct(business, polo);
    await chatWith(whatsapp, rosa, '1 black polo');
    const {conversationId} = await chatWith(whatsapp, rosa, 'Thanks!');
    await app.signIn(business, `/conversations/${conversationId}`);
    await app.act('Quote their last message');
    await app.sees('This message does not ask for any products.');
    await app.press('Back');
    await app.press('Draft quote');
    await app.sees('Check the product');
    await app.choose('Pima polo · Black / L');
    await app.sees('PO-B-L');
    await expect(app.field('Unit price')).toHaveValue('129.00');
  });

  test('a line that matched nothing is linked to a product', async ({app, business, whatsapp}) => {
    await addProduct(business, {sku: 'SC-01'});
    const {conversationId} = await chatWith(whatsapp, rosa, '3 mufflers');
    await app.signIn(business, `/conversations/${conversationId}/quote`);
    await app.press('Search the catalogue');
    await app.choose('Scarf');
    await app.sees('SC-01');
    await app.sees(/^PEN.300\.00$/);
  });

  test('an agent holds stock for a customer, and releases it', async ({
    app,
    business,
    whatsapp,
  }) => {
    await addProduct(business, {stock: 3});
    const {conversationId} = await chatWith(whatsapp, rosa, 'Could you keep some for me?');
    await app.signIn(business, `/conversations/${conversationId}`);
    await app.act('Hold stock');
    await app.select('Product', 'Scarf');
    await app.fill({Quantity: '4'});
    await app.press('Hold');
    await app.sees('Only 3 left to hold.');
    await app.fill({Quantity: '2'});
    await app.press('Hold');
    await app.row('2 × Scarf').click();
    for (const figure of ['On hand: 3', 'Held: 2', 'Available: 1']) {
      await expect(app.control('group', figure)).toBeVisible();
    }
    await app.press('Actions for Rosa Quispe');
    await app.press('Release');
    await app.sees('Release this hold?');
    await app.press('Release');
    await expect(app.control('group', 'Available: 3')).toBeVisible();
  });

  test('a customer hears when a sold-out variant is back', async ({
    app,
    page,
    business,
    whatsapp,
  }) => {
    const {variantId, warehouseId} = await addProduct(business);
    const {conversationId} = await chatWith(whatsapp, rosa, 'Is the scarf in stock?');
    await app.signIn(business, `/conversations/${conversationId}`);
    await app.act('Tell when back in stock');
    await app.select('Product', 'Scarf');
    await app.press('Add to the list');
    await app.sees('Waiting for stock');
    await business.run(moveStock, {variantId, toWh: warehouseId, qty: 4});
    await app.sees('Told that it is back in stock');
    await expect
      .poll(async () => (await lastTo(whatsapp, rosa))?.text)
      .toContain('Scarf is back in stock');
    await page.goto('/inventory/demand');
    await expect(app.row('Scarf')).toContainText('1 request');
  });

  test('a cancellation is offered to a waiting customer, who takes it', async ({
    app,
    business,
    whatsapp,
  }) => {
    const early = await bookOnTuesday(business, await chatWith(whatsapp, hugo), '09:00');
    const hers = await chatWith(whatsapp, rosa, 'Anything earlier?');
    const {appointmentId} = await bookOnTuesday(business, hers, '16:00');
    await app.signIn(business, `/appointments/${appointmentId}`);
    await app.control('switch', /^Offer an earlier time/).click();
    await app.sees('Any time');
    await business.run(setAppointmentStatus, {...early, status: 'cancelled'});
    await expect.poll(() => whatsapp.received(rosa)).toHaveLength(1);
    await whatsapp.write(rosa, (await lastTo(whatsapp, rosa)).choices[0]);
    await app.sees('09:00 – 09:30');
    await app.page.goto(`/conversations/${hers.conversationId}`);
    await app.sees('Took an earlier time');
  });
});
