import * as commands from '@domain/catalogue/commands';
import * as inventory from '@domain/inventory/commands';
import {endWait, waitForStock} from '@domain/selling/commands';
import {onTuesday} from '../selling';
import {tourImport} from './imports';
import type {Tour} from './Tour';

async function stock(tour: Tour, variantId: string, contactId: string) {
  const {business} = tour.sample;
  const [{id: main}] = await business.list('warehouses', {orderBy: 'createdAt'});
  await tour.run(endWait, await tour.run(waitForStock, {contactId, variantId, qty: 1}));
  await business.run(waitForStock, {contactId, variantId});
  const {warehouseId} = await tour.run(inventory.saveWarehouse, {name: 'Fair stand'});
  await tour.run(inventory.countStock, {variantId, warehouseId, qty: 5, note: 'First count'});
  await tour.runJobs();
  await tour.run(inventory.moveStock, {
    variantId,
    fromWh: warehouseId,
    toWh: main,
    qty: 5,
    reason: 'restock',
    note: 'After the fair',
  });
  await tour.run(inventory.deleteWarehouse, {warehouseId});

  const hold = {contactId, variantId, warehouseId: null, qty: 3, until: onTuesday('19:00')};
  await tour.run(inventory.releaseHold, await tour.run(inventory.placeHold, hold));
  await business.run(inventory.placeHold, hold);
  await tour.runJobs();
  await tour.runTimer('inventory.expireHold');
}

export async function tourCatalogue(tour: Tour) {
  const {conversationId, contactId} = await tour.chat();
  const {productId, variantIds} = await tour.run(commands.saveProduct, {
    name: 'Ribbed vest',
    description: 'Knitted in Puno.',
    category: 'Clothing',
    basePrice: '189',
    lowStockAt: 2,
    photos: [await tour.uploadPhoto('productPhoto')],
    optionNames: ['Size'],
    variants: [
      {values: ['M'], sku: 'RV-M'},
      {values: ['L'], sku: '', price: '199'},
    ],
  });
  await stock(tour, variantIds[0], contactId);
  await tour.run(commands.sendProductCard, {conversationId, productId});
  await tour.run(commands.sendCataloguePdf, {conversationId, productIds: [productId]});
  await tour.run(commands.makeCataloguePdf, {});
  await tourImport(
    tour,
    commands.productImport,
    'Name,SKU,Price,Stock\nLeg warmers,LW-1,49.90,8\nHeadband,HB-1,free,',
  );
  await tour.run(commands.exportProducts, {});
  await tour.run(commands.setProductActive, {productId, active: false});
  await tour.run(commands.deleteProduct, {productId});
}
