import {z} from 'zod';

/** Text that is not empty, of at most this many characters. */
export const limited = (most: number) =>
  z
    .string()
    .min(1)
    .refine(text => [...text].length <= most);
