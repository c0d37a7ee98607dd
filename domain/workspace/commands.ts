import {isSupportedCountry} from 'libphonenumber-js';
import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {language, shortName} from '../kernel/fields';
import {timeZone} from '../time/fields';

export const workspaceDetails = z.object({
  name: shortName,
  currency: z
    .string()
    .min(1)
    .regex(/^[A-Z]{3}$/),
  timeZone,
  country: z
    .string()
    .min(1)
    .refine((code): boolean => isSupportedCountry(code), 'invalid-value'),
  language,
});

export const createWorkspace = defineCommand({
  name: 'workspace.create',
  permission: 'signed-in',
  input: workspaceDetails.extend({ownerName: shortName}),
  result: returns<{workspaceId: string}>(),
});
