import {z} from 'zod';
import {emailAddress, shortName} from '../kernel/fields';

const longestPassword = 256;

export const passwordReset = z.object({email: emailAddress});
export const passwordSignIn = passwordReset.extend({
  password: z.string().min(1).max(longestPassword),
});
export const newAccount = z.object({
  name: shortName,
  email: emailAddress,
  password: z.string().min(8).max(longestPassword),
});
