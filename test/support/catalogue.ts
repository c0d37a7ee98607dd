import {execFileSync} from 'node:child_process';
import {type Business} from '@dev/backend/Business';
import {saveProduct} from '@domain/catalogue/commands';
import {moveStock} from '@domain/inventory/commands';

/** A product with one variant, and its stock in the first warehouse. */
export async function addProduct(
  business: Business,
  {name = 'Scarf', price = '100', sku = '', stock = 0, ...details} = {},
) {
  const {
    productId,
    variantIds: [variantId],
  } = await business.run(saveProduct, {name, basePrice: price, variants: [{sku}], ...details});
  const [{id: warehouseId}] = await business.list('warehouses', {orderBy: 'createdAt'});
  if (stock > 0) {
    await business.run(moveStock, {variantId, toWh: warehouseId, qty: stock});
  }
  return {productId, variantId, warehouseId};
}

export const polo = {
  name: 'Pima polo',
  basePrice: '119',
  optionNames: ['Colour', 'Size'],
  variants: [
    {values: ['Black', 'M'], sku: 'PO-B-M'},
    {values: ['Black', 'L'], sku: 'PO-B-L', price: '129'},
    {values: ['White', 'M'], sku: 'PO-W-M'},
  ],
};

export async function pdfTextAt(url: string): Promise<string> {
  const input = Buffer.from(await (await fetch(url)).arrayBuffer());
  return execFileSync(process.execPath, [`${__dirname}/printPdfText.mjs`], {
    input,
    encoding: 'utf8',
  }).replace(/[ \u00a0]+/g, ' ');
}
