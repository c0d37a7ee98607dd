import type {Instant} from '../kernel/fields';
import {groupBy, sum} from '../kernel/lists';
import {levelId} from './stock';

export const longestHoldDays = 90;

/** Some units of one variant in one warehouse. */
export interface Lot {
  variantId: string;
  warehouseId: string;
  qty: number;
}

export interface Hold {
  id: string;
  contactId: string;
  contactName: string;
  /** Set when an accepted quote made it. */
  dealId: string | null;
  lots: (Lot & {name: string})[];
  until: Instant;
  /** `quoted` when the hold of an accepted quote took it over. */
  status: 'active' | 'released' | 'expired' | 'quoted' | 'sold';
  placedByUid: string;
  createdAt: Instant;
  variantIds: string[];
}

export type Need = Omit<Lot, 'warehouseId'>;

/** One need for each variant among the lines. */
export const needsOf = (lines: readonly {variantId: string | null; qty: number}[]): Need[] =>
  [...groupBy(lines, line => line.variantId)].flatMap(([variantId, same]) =>
    variantId ? {variantId, qty: sum(same.map(({qty}) => qty))} : [],
  );

/** Sums the lots that share a variant and a warehouse. */
export const mergeLots = (lots: readonly Lot[]): Lot[] =>
  [...groupBy(lots, lot => levelId(lot.variantId, lot.warehouseId)).values()].map(group => ({
    ...group[0],
    qty: sum(group.map(({qty}) => qty)),
  }));

/** Meets the needs from the lots, in their order, and says what is left of both. */
export function drawFrom<Source extends Lot>(lots: readonly Source[], needs: readonly Need[]) {
  const wanted = new Map(needs.map(({variantId, qty}) => [variantId, qty]));
  const draws = lots.map(lot => {
    const missing = wanted.get(lot.variantId) ?? 0;
    const qty = Math.min(lot.qty, missing);
    wanted.set(lot.variantId, missing - qty);
    return {lot, qty};
  });
  const isSome = ({qty}: Need) => qty > 0;
  return {
    drawn: draws.map(({lot, qty}) => ({...lot, qty})).filter(isSome),
    spare: draws.map(({lot, qty}) => ({...lot, qty: lot.qty - qty})).filter(isSome),
    unmet: [...wanted].map(([variantId, qty]): Need => ({variantId, qty})).filter(isSome),
  };
}
