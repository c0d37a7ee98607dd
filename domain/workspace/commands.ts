import {isSupportedCountry} from 'libphonenumber-js';
import {z} from 'zod';
import type {FileLink} from '../files/records';
import {defineCommand, returns} from '../kernel/defineCommand';
import {language, recordId, shortName} from '../kernel/fields';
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

const permission = 'admin.workspace';

export const updateWorkspace = defineCommand({
  name: 'workspace.update',
  permission,
  input: workspaceDetails,
});

export const setLogo = defineCommand({
  name: 'workspace.setLogo',
  permission,
  input: z.object({fileId: recordId.nullable()}),
});

/** For the owner only. */
export const exportWorkspace = defineCommand({
  name: 'workspace.export',
  permission,
  input: z.object({}),
  result: returns<FileLink>(),
});

const aboutJob = z.object({jobId: recordId});
export const retryFailedJob = defineCommand({
  name: 'workspace.retryFailedJob',
  permission,
  input: aboutJob,
});
export const dismissFailedJob = defineCommand({
  name: 'workspace.dismissFailedJob',
  permission,
  input: aboutJob,
});
