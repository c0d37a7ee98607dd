import {drawProduct} from '@dev/sample/productPictures';
import {saveWarehouse} from '@domain/inventory/commands';
import {addProduct, pdfTextAt} from '@test/support/catalogue';
import {rosa} from '@test/support/customers';
import {expect, test} from './support/fixtures';

async function pickFile(app, button, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.press(button);
  await (await chooser).setFiles(file);
}

test.describe('the catalogue and the inventory', {tag: '@catalogue'}, () => {
  test('a product with variants and a photo goes into the PDF', async ({app, page, business}) => {
    await app.signIn(business, '/catalogue');
    await app.press('Add a product');
    await pickFile(app, 'Add a photo', {
      name: 'polo.jpg',
      mimeType: 'image/jpeg',
      buffer: await drawProduct('polo', 'navy'),
    });
    await expect(app.button('Photo 1')).toBeVisible();
    await app.fill({Name: 'Pima polo', 'Base price': '1.234,56'});
    await app.press('Add an option');
    await app.fill({Option: 'Size', Values: 'M, XL'});
    await app.press('Done');
    await app.control('group', 'XL').getByLabel('Price').fill('1300');
    await app.press('Save');
    await app.sees('PIMA-POLO-XL');
    await app.sees(/^From PEN.1,234\.56$/);
    await expect(page.getByRole('img', {name: 'Pima polo'}).first()).toBeAttached();

    await app.press('Add stock');
    await app.fill({M: '0'});
    await app.press('Add stock');
    await app.sees('Enter at least one quantity.');
    await app.fill({M: '7', XL: '3'});
    await app.press('Add stock');
    await app.sees('Stock added');
    await app.sees('7 available');
    await app.sees('3 available');

    await app.press('Back');
    await app.press('Catalogue PDF');
    const url = await page.locator('iframe[title$=".pdf"]').getAttribute('src');
    expect(await pdfTextAt(url)).toMatch(/Pima polo.*XL PEN 1,300\.00/s);
    expect(await (await fetch(url)).text()).toContain('/DCTDecode');
    const download = page.waitForEvent('download');
    await app.press('Download');
    expect((await download).suggestedFilename()).toBe('Catalogue Test Shop.pdf');
  });

  test('a transfer of 6 from a stock of 5 is refused, and one of 2 goes through', async ({
    app,
    business,
  }) => {
    await addProduct(business, {stock: 5, sku: 'SC-01'});
    await business.run(saveWarehouse, {name: 'Annex'});
    await app.signIn(business, '/inventory');
    await app.fill({'Search by name or SKU': 'sc01'});
    await app.row('Scarf').click();
    await app.press('Transfer');
    await app.fill({Quantity: '6'});
    await app.press('Transfer');
    await app.sees('Main warehouse has only 5 of Scarf.');
    expect(await business.list('stockLevels')).toMatchObject([{qty: 5}]);

    await app.fill({Quantity: '2'});
    await app.press('Transfer');
    await app.sees('Movement recorded');
    await app.press('Stock history');
    await app.press('Warehouse');
    await app.choose('Annex');
    await app.press('Type');
    await app.choose('Transfer');
    await app.sees('Restock · Main warehouse → Annex');
    await expect(app.text('+5')).toHaveCount(0);
  });

  test('stock is added and transferred for a variant beyond the first page', async ({
    app,
    page,
    business,
  }) => {
    const variants = ['Red', 'Black', 'White'].flatMap(colour =>
      ['XS', 'S', 'M', 'L', 'XL'].map(size => ({values: [colour, size]})),
    );
    const {productId} = await addProduct(business, {optionNames: ['Colour', 'Size'], variants});
    await business.run(saveWarehouse, {name: 'Annex'});
    await app.signIn(business, `/catalogue/products/${productId}`);
    const lastQuantity = app.control('group', 'White').getByLabel('XL');
    await app.press('Add stock');
    await lastQuantity.fill('5');
    await app.press('Add stock');
    await app.sees('Stock added');
    await app.press('Transfer');
    await lastQuantity.fill('2');
    await app.press('Transfer');
    await app.sees('Stock transferred');

    await page.goto('/inventory');
    await app.press('Warehouse');
    await app.choose('Annex');
    await expect(app.row('White / XL')).toContainText('2 here');
  });

  test('an imported product is sent as a card from the composer', async ({
    app,
    page,
    business,
    whatsapp,
  }) => {
    await whatsapp.write(rosa, 'Do you sell mugs?');
    await app.signIn(business, '/catalogue');
    await app.act('Import products');
    await pickFile(app, 'Choose a CSV file', {
      name: 'products.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Producto;Precio;Stock\nClay mug;29,90;8'),
    });
    await app.press('Import 1 record');
    await app.sees('Finished');

    await page.goto(`/conversations/${(await whatsapp.conversationWith(rosa)).id}`);
    await app.press('Add to reply');
    await app.press('Product');
    await app.choose('Clay mug');
    await expect
      .poll(() => whatsapp.received(rosa))
      .toMatchObject([{text: expect.stringMatching(/Clay mug.*29\.90/s)}]);
  });
});
