import type {Deal} from '@domain/deals/records';
import {Refusal} from '@domain/kernel/Refusal';
import type {Decimal} from '@domain/money/decimal';
import {mostMoney} from '@domain/money/fields';
import {getVariantIds, type QuoteLine} from '@domain/quotes/lines';
import {quoteTotals} from '@domain/quotes/quoteTotals';
import {taxingOf, usualTaxSettings, type TaxSettings} from '@domain/quotes/records';
import type {Unit} from '@server/core/store/Unit';

export const readTaxSettings = async ({store}: Unit) =>
  (await store.taxSettings.get(usualTaxSettings.id)) ?? usualTaxSettings;

type Line = Omit<QuoteLine, 'sku'>;

/** Call early, so that the variants come with a handler's other reads. */
export const variantsOfLines = ({store}: Unit, lines: readonly Line[]) =>
  store.variants.getMany(getVariantIds(lines));

/** Names each line after its variant. An archived one may stay on a deal, but cannot join it. */
export const resolveLines = (
  {store}: Unit,
  lines: readonly Line[],
  earlier: readonly Line[],
): Promise<QuoteLine[]> =>
  Promise.all(
    lines.map(async line => {
      if (!line.variantId) {
        return {...line, sku: ''};
      }
      const variant = await store.variants.require(line.variantId);
      if (!variant.active && !earlier.some(({variantId}) => variantId === variant.id)) {
        throw new Refusal('product-archived', {values: {name: variant.name}});
      }
      store.variants.update(variant, {hasHistory: true});
      return {...line, name: line.name || variant.name, sku: variant.sku};
    }),
  );

export function worthOf(
  priced: Parameters<typeof quoteTotals>[0],
): Pick<Deal, 'value' | 'netValue'> {
  const {total, net} = quoteTotals(priced);
  if (Number(total) > mostMoney) {
    throw new Refusal('total-too-large', {values: {limit: mostMoney}});
  }
  return {value: total, netValue: net};
}

/** A typed value is taken as a price: it holds tax only where the workspace's prices do. */
export function worthOfTyped(
  value: Decimal,
  settings: TaxSettings,
): Pick<Deal, 'value' | 'netValue'> {
  return {
    value,
    netValue: quoteTotals({
      ...taxingOf(settings),
      lines: [{qty: 1, unitPrice: value, discountPct: 0}],
    }).net,
  };
}
