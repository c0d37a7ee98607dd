import {z} from 'zod';
import {isLocalDate, isLocalDateTime, isTimeZone} from './zonedTime';

export const timeZone = z.string().min(1).max(64).refine(isTimeZone, 'invalid-value');

/** From 1900 to 2199, so that the days around it can be worked out too. */
const dated = z
  .string()
  .min(1)
  .refine(text => /^(19|20|21)/.test(text), 'invalid-date');
export const localDate = dated.refine(isLocalDate, 'invalid-date');
/** A form holds `2027-03-14T` while its date is selected and its time is not. */
export const localDateTime = dated
  .refine(text => !text.endsWith('T'), 'time-required')
  .refine(isLocalDateTime, 'invalid-date');
