export const mostUnits = 9_999_999;

export const stockStates = ['in', 'low', 'out'] as const;
export type StockState = (typeof stockStates)[number];

interface Totals {
  onHand: number;
  held: number;
}

export const availableOf = ({onHand, held}: Totals) => onHand - held;

/** In one warehouse. */
export const availableAt = (level: {qty: number; held: number} | null | undefined) =>
  level ? level.qty - level.held : 0;

export const levelId = (variantId: string, warehouseId: string) => `${variantId}_${warehouseId}`;

/** An archived variant stays in the inventory until its last unit has gone. */
export function stockStateOf(
  variant: Totals & {isStocked: boolean; active: boolean; lowStockAt: number | null},
): StockState | null {
  if (!variant.isStocked || (!variant.active && variant.onHand === 0)) {
    return null;
  }
  const available = availableOf(variant);
  if (available === 0) {
    return 'out';
  }
  return available <= (variant.lowStockAt ?? 0) ? 'low' : 'in';
}
