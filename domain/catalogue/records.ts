import {stockStateOf, type StockState} from '../inventory/stock';
import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import type {Decimal} from '../money/decimal';
import {fold, searchKeysOf} from '../search/searchKeys';
import {skuKeyOf} from './skus';

export const productKinds = ['goods', 'service'] as const;

export interface ProductOption {
  name: string;
  values: string[];
}

export interface Product {
  id: string;
  name: string;
  description: string;
  category: string;
  /** A service carries no stock. */
  kind: (typeof productKinds)[number];
  /** File ids; the first is the cover. */
  photos: string[];
  basePrice: Decimal;
  active: boolean;
  options: ProductOption[];
  /** A variant is low once this many, or fewer, are available. */
  lowStockAt: number | null;
  /** Copies from its variants, so that the catalogue lists and searches without reading them. */
  skus: string[];
  priceRange: {least: Decimal; most: Decimal};
  createdAt: Instant;
  /** When a file last changed it. */
  importedAt?: Instant;
  sortName: string;
  searchKeys: string[];
}

/** What is sold and counted. A product without options has exactly one. */
export interface Variant {
  id: string;
  productId: string;
  sku: string;
  attrs: Record<string, string>;
  price: Decimal;
  position: number;
  /** Taken off its product, and kept because records refer to it. */
  isRetired: boolean;
  hasHistory: boolean;
  /** With its option values, such as "Polo · Black / M". This and the next four follow the product. */
  name: string;
  photo: string | null;
  active: boolean;
  isStocked: boolean;
  lowStockAt: number | null;
  /** Over all warehouses. Held units are among those on hand. */
  onHand: number;
  held: number;
  /** Set while customers may be waiting for it, with the new units that none of them has heard of. */
  isAwaited?: boolean;
  unitsToAnnounce?: number;
  /** Null for a variant that the inventory does not list. */
  stockState: StockState | null;
  skuKey: string;
  sortName: string;
  searchKeys: string[];
}

export const catalogueCollections = {
  products: defineCollection<Product, 'sortName' | 'searchKeys'>({
    readers: ['catalogue.view'],
    audit: {
      label: product => product.name,
      bookkeeping: ['skus', 'priceRange', 'createdAt', 'importedAt', 'sortName', 'searchKeys'],
      withheld: ['description', 'photos', 'options'],
    },
    derive: ({name, category, skus}) => ({
      sortName: fold(name),
      searchKeys: searchKeysOf({texts: [name, category], codes: skus}),
    }),
    indexes: [
      ['active', 'sortName'],
      ['[]searchKeys', 'sortName'],
    ],
    unindexed: ['description', 'photos', 'options', 'skus', 'priceRange', 'createdAt'],
  }),
  variants: defineCollection<Variant, 'stockState' | 'skuKey' | 'sortName' | 'searchKeys'>({
    readers: ['catalogue.view', 'inventory.view', 'deals.edit', 'quotes.edit'],
    audit: {
      label: variant => variant.name,
      bookkeeping: [
        'productId',
        'position',
        'hasHistory',
        'name',
        'photo',
        'active',
        'isStocked',
        'lowStockAt',
        'onHand',
        'held',
        'isAwaited',
        'unitsToAnnounce',
        'stockState',
        'skuKey',
        'sortName',
        'searchKeys',
      ],
      withheld: ['attrs'],
    },
    derive: variant => ({
      stockState: stockStateOf(variant),
      skuKey: skuKeyOf(variant.sku),
      sortName: fold(variant.name),
      searchKeys: searchKeysOf({texts: [variant.name], codes: [variant.sku]}),
    }),
    indexes: [
      ['productId', 'isRetired', 'position'],
      ['active', 'sortName'],
      ['stockState', 'sortName'],
      ['[]searchKeys', 'sortName'],
    ],
    unindexed: ['attrs'],
  }),
};
