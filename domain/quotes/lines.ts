import {z} from 'zod';
import {optionalText, recordId, wholeNumber} from '../kernel/fields';
import {unique} from '../kernel/lists';
import type {Decimal} from '../money/decimal';
import {money, percentage} from '../money/fields';

export const mostLines = 200;
export const mostPerLine = 99_999;
export const longestLineName = 520;

export interface QuoteLine {
  /** Null for a line of free text. */
  variantId: string | null;
  name: string;
  sku: string;
  qty: number;
  unitPrice: Decimal;
  discountPct: Decimal;
}

/** The distinct variant ids, skipping free-text lines. */
export const getVariantIds = (lines: readonly Pick<QuoteLine, 'variantId'>[]) =>
  unique(lines.flatMap(({variantId}) => variantId ?? []));

const lineDetails = z
  .object({
    variantId: recordId.nullable().default(null),
    /** The variant's name when empty. */
    name: optionalText(longestLineName),
    qty: wholeNumber(1, mostPerLine),
    unitPrice: money,
    discountPct: z
      .string()
      .trim()
      .optional()
      .transform(text => text || '0')
      .pipe(percentage),
  })
  .refine(({variantId, name}) => variantId ?? name, {message: 'required', path: ['name']});

export const lineList = z.array(lineDetails).max(mostLines);

export type TypedLine = z.input<typeof lineDetails>;

const lineFigures = z.object({
  qty: lineDetails.shape.qty,
  unitPrice: money,
  discountPct: lineDetails.shape.discountPct,
});

/** The figures of a line that is being typed, once they can be read. */
export const figuresOf = (line: unknown) => lineFigures.safeParse(line).data;
