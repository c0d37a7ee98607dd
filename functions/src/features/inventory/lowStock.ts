import type {Variant} from '@domain/catalogue/records';
import {availableOf} from '@domain/inventory/stock';
import {defineJob, enqueue} from '@server/core/jobs/defineJob';
import {react} from '@server/core/store/Unit';
import {notifyAllWho} from '@server/core/team/notify';

const isAtOrBelow = (variant: Variant, threshold: number | null) =>
  threshold !== null && availableOf(variant) <= threshold;

/** A job, so that stock transactions neither read nor lock the members and roles. */
export const notifyLowStockJob = defineJob<{variantId: string}>({
  kind: 'inventory.notifyLowStock',
  run: (scope, {variantId}) =>
    scope.batch(async unit => {
      const variant = await unit.store.variants.get(variantId);
      if (variant && isAtOrBelow(variant, variant.lowStockAt)) {
        await notifyAllWho(unit, 'inventory.move', {
          topic: 'stock',
          kind: 'lowStock',
          values: {name: variant.name, left: availableOf(variant)},
          link: `/inventory/items/${variantId}`,
        });
      }
    }),
});

export const detectLowStock = react('variants', ({before, after}, unit) => {
  if (
    before &&
    after?.active &&
    !isAtOrBelow(before, after.lowStockAt) &&
    isAtOrBelow(after, after.lowStockAt)
  ) {
    enqueue(unit, notifyLowStockJob, {variantId: after.id});
  }
});
