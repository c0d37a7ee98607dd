import {z} from 'zod';
import {isLocalDate, isLocalDateTime, isTimeZone} from './zonedTime';

export const timeZone = z.string().min(1).max(64).refine(isTimeZone, 'invalid-value');
export const localDate = z.string().min(1).refine(isLocalDate, 'invalid-date');
export const localDateTime = z.string().min(1).refine(isLocalDateTime, 'invalid-date');
