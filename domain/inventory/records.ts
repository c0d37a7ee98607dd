import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';
import {isPresent, unique} from '../kernel/lists';
import type {Hold} from './holds';

export const mostWarehouses = 30;

export interface Warehouse {
  id: string;
  name: string;
  createdAt: Instant;
}

export interface StockLevel {
  id: string;
  variantId: string;
  productId: string;
  warehouseId: string;
  /** On hand, which is always the sum of the movements. */
  qty: number;
  /** The part of `qty` that is set aside for customers. */
  held: number;
}

export const movementTypes = ['in', 'out', 'transfer'] as const;
export type MovementType = (typeof movementTypes)[number];

/** What a person can give as the reason; the first is the usual one. */
export const reasonsByType = {
  in: ['purchase', 'production', 'return', 'other'],
  out: ['sale', 'damage', 'ownUse', 'other'],
  transfer: ['restock', 'customerOrder', 'other'],
} as const;

export interface StockMovement {
  id: string;
  variantId: string;
  /** The variant's name at the time. */
  name: string;
  fromWh: string | null;
  toWh: string | null;
  qty: number;
  type: MovementType;
  reason: (typeof reasonsByType)[MovementType][number] | 'count' | 'opening' | 'dealReopened';
  note: string;
  dealId: string | null;
  uid: string;
  at: Instant;
  warehouseIds: string[];
}

export const inventoryCollections = {
  warehouses: defineCollection<Warehouse>({
    readers: 'members',
    audit: {label: warehouse => warehouse.name, bookkeeping: ['createdAt']},
  }),
  stockLevels: defineCollection<StockLevel>({
    readers: ['catalogue.view', 'inventory.view'],
    audit: false,
    indexes: [['warehouseId', 'qty']],
  }),
  stockMovements: defineCollection<StockMovement, 'type' | 'warehouseIds'>({
    readers: ['inventory.view'],
    audit: {
      label: movement => movement.name,
      bookkeeping: ['variantId', 'name', 'fromWh', 'toWh', 'dealId', 'uid', 'at', 'warehouseIds'],
    },
    derive: ({fromWh, toWh}) => ({
      type: fromWh ? (toWh ? 'transfer' : 'out') : 'in',
      warehouseIds: [fromWh, toWh].filter(isPresent),
    }),
    // Firestore joins these to serve any combination of the history's filters.
    indexes: [
      ['variantId', '-at'],
      ['type', '-at'],
      ['[]warehouseIds', '-at'],
    ],
    unindexed: ['name', 'note'],
  }),
  holds: defineCollection<Hold, 'variantIds'>({
    readers: ['inventory.view'],
    ofContact: {copiesName: true},
    audit: {
      label: hold => hold.contactName,
      bookkeeping: ['contactName', 'dealId', 'placedByUid', 'createdAt', 'variantIds'],
      withheld: ['lots'],
    },
    derive: ({lots}) => ({variantIds: unique(lots.map(({variantId}) => variantId))}),
    indexes: [
      ['status', 'until'],
      ['contactId', 'status', 'until'],
      ['dealId', 'status', 'until'],
      ['[]variantIds', 'until'],
      ['contactId', '-createdAt'],
    ],
    unindexed: ['lots'],
  }),
};
