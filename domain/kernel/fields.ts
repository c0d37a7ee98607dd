import {z} from 'zod';

/** Epoch milliseconds. */
export type Instant = number;

export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

const lastInstant = Date.UTC(2200, 0, 1);

/** Safe as a Firestore document id: no slash, and not one of the reserved `__names__`. */
export const recordId = z
  .string()
  .min(1)
  .max(160)
  .regex(/^[A-Za-z0-9][\w-]*$/);
export const instant = z.number().int().min(0).max(lastInstant);
export const language = z.enum(languages);
export const requiredText = (limit: number) => z.string().trim().min(1).max(limit);
export const optionalText = (limit: number) => z.string().trim().max(limit).default('');
export const shortName = requiredText(120);
export const emailAddress = requiredText(254).toLowerCase().pipe(z.email());
export const wholeNumber = (least: number, most: number) =>
  z.number().min(least).max(most).refine(Number.isInteger, 'not-whole');
