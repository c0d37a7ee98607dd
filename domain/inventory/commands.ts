import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {optionalText, recordId, shortName, wholeNumber} from '../kernel/fields';
import {localDateTime} from '../time/fields';
import {reasonsByType} from './records';
import {mostUnits} from './stock';

export const saveWarehouse = defineCommand({
  name: 'inventory.saveWarehouse',
  permission: 'inventory.warehouses',
  input: z.object({warehouseId: recordId.optional(), name: shortName}),
  result: returns<{warehouseId: string}>(),
});

export const deleteWarehouse = defineCommand({
  name: 'inventory.deleteWarehouse',
  permission: 'inventory.warehouses',
  input: z.object({warehouseId: recordId}),
});

const note = optionalText(300);
const side = recordId.nullable().default(null);

/** Stock comes in when there is no source, goes out when there is no destination, and else is transferred. */
export const moveStock = defineCommand({
  name: 'inventory.move',
  permission: 'inventory.move',
  input: z
    .object({
      variantId: recordId,
      fromWh: side,
      toWh: side,
      qty: wholeNumber(1, mostUnits),
      reason: z.enum(Object.values(reasonsByType).flat()).default('other'),
      note,
    })
    .refine(({fromWh, toWh}) => fromWh !== toWh, {message: 'same-warehouse', path: ['toWh']}),
});

/** Corrects a level to what was counted, with a movement for the difference. */
export const countStock = defineCommand({
  name: 'inventory.count',
  permission: 'inventory.move',
  input: z.object({
    variantId: recordId,
    warehouseId: recordId,
    qty: wholeNumber(0, mostUnits),
    note,
  }),
  result: returns<{difference: number}>(),
});

export const placeHold = defineCommand({
  name: 'inventory.placeHold',
  permission: 'inventory.hold',
  /** Without a warehouse, the units are held wherever they are. */
  input: z.object({
    contactId: recordId,
    variantId: recordId,
    warehouseId: side,
    qty: wholeNumber(1, mostUnits),
    until: localDateTime,
  }),
  result: returns<{holdId: string}>(),
});

export const releaseHold = defineCommand({
  name: 'inventory.releaseHold',
  permission: 'inventory.hold',
  input: z.object({holdId: recordId}),
});
