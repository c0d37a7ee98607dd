import {z} from 'zod';
import type {FileLink} from '../files/records';
import {defineImport} from '../imports/defineImport';
import {mostUnits} from '../inventory/stock';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, requiredText, wholeNumber} from '../kernel/fields';
import {money} from '../money/fields';
import {fold} from '../search/searchKeys';
import {productKinds} from './records';
import {longestSku, skuKeyOf} from './skus';
import {combinationKey} from './variantGrid';

export const mostPhotos = 8;
export const mostOptions = 3;
export const mostVariants = 100;
export const longestName = 255;
export const longestCategory = 120;
export const longestOption = 80;
export const longestDescription = 5000;
export const mostProductsInPdf = 1000;

export const optionText = requiredText(longestOption);

const variantDetails = z.object({
  /** Left out for a new variant. */
  variantId: recordId.optional(),
  /** One for each of the product's options, in their order. */
  values: z.array(optionText).max(mostOptions).default([]),
  /** Made from the name when empty. */
  sku: optionalText(longestSku),
  /** The base price when empty. */
  price: z
    .string()
    .trim()
    .optional()
    .transform(text => text || undefined)
    .pipe(money.optional()),
});

/** The place of the first key that an earlier one equals, or -1. Empty keys never clash. */
const firstRepeat = (keys: string[]) =>
  keys.findIndex((key, index) => key && keys.indexOf(key) < index);

export const productDetails = z
  .object({
    /** Left out for a new product. */
    productId: recordId.optional(),
    name: requiredText(longestName),
    description: optionalText(longestDescription),
    category: optionalText(longestCategory),
    kind: z.enum(productKinds).default('goods'),
    photos: z.array(recordId).max(mostPhotos).default([]),
    basePrice: money,
    lowStockAt: wholeNumber(0, mostUnits).nullable().default(null),
    optionNames: z
      .array(optionText.refine(name => !name.startsWith('__'), 'invalid-value'))
      .max(mostOptions)
      .default([]),
    variants: z.array(variantDetails).min(1).max(mostVariants).prefault([{}]),
  })
  .superRefine(({optionNames, variants}, context) => {
    const refuse = (message: string, ...path: (string | number)[]) =>
      context.addIssue({code: 'custom', message, path});
    const repeatedSku = firstRepeat(variants.map(({sku}) => skuKeyOf(sku)));
    if (repeatedSku >= 0) {
      refuse('sku-repeated', 'variants', repeatedSku, 'sku');
    }
    if (firstRepeat(optionNames.map(fold)) >= 0) {
      refuse('option-repeated', 'optionNames');
    }
    if (variants.some(({values}) => values.length !== optionNames.length)) {
      refuse('options-mismatch', 'variants');
    }
    if (firstRepeat(variants.map(({values}) => combinationKey(values))) >= 0) {
      refuse('variant-repeated', 'variants');
    }
  });

export type ProductDetails = z.output<typeof productDetails>;

export const saveProduct = defineCommand({
  name: 'catalogue.saveProduct',
  permission: 'catalogue.edit',
  input: productDetails,
  result: returns<{productId: string; variantIds: string[]}>(),
});

export const setProductActive = defineCommand({
  name: 'catalogue.setActive',
  permission: 'catalogue.edit',
  input: z.object({productId: recordId, active: z.boolean()}),
});

/** A product that stock movements or deals refer to is archived instead. */
export const deleteProduct = defineCommand({
  name: 'catalogue.deleteProduct',
  permission: 'catalogue.edit',
  input: z.object({productId: recordId}),
  result: returns<{outcome: 'deleted' | 'archived'}>(),
});

export const productImport = defineImport({
  name: 'products',
  permission: 'catalogue.edit',
  filePurpose: 'productImport',
});

export const exportProducts = defineCommand({
  name: 'products.export',
  permission: 'catalogue.edit',
  input: z.object({}),
  result: returns<FileLink>(),
});

/** Without ids, every active product. */
const selection = z.object({
  productIds: z.array(recordId).min(1).max(mostProductsInPdf).optional(),
});

export const makeCataloguePdf = defineCommand({
  name: 'catalogue.makePdf',
  permission: 'catalogue.view',
  input: selection,
  result: returns<FileLink>(),
});

export const sendCataloguePdf = defineCommand({
  name: 'catalogue.sendPdf',
  permission: 'inbox.reply',
  input: selection.extend({conversationId: recordId}),
});

export const sendProductCard = defineCommand({
  name: 'catalogue.sendCard',
  permission: 'inbox.reply',
  input: z.object({conversationId: recordId, productId: recordId}),
});
