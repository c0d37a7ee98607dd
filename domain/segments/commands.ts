import {z} from 'zod';
import {defineCommand, returns} from '../kernel/defineCommand';
import {recordId, requiredText} from '../kernel/fields';
import {mostRules} from './records';
import {operators} from './rules';

const mostValues = 100;
const typedText = z.string().trim().max(200);

const rules = z
  .array(
    z.object({
      field: requiredText(200),
      op: z.enum(operators),
      value: z
        .union([typedText, z.array(typedText).max(mostValues)])
        .refine(value => [value].flat().some(Boolean), 'required'),
    }),
  )
  .min(1)
  .max(mostRules);

export const saveSegment = defineCommand({
  name: 'segments.save',
  permission: 'contacts.segments',
  input: z.object({segmentId: recordId.nullish(), name: requiredText(60), rules}),
  result: returns<{segmentId: string}>(),
});

export const deleteSegment = defineCommand({
  name: 'segments.delete',
  permission: 'contacts.segments',
  input: z.object({segmentId: recordId}),
});

/** For rules that are still being edited. In a large workspace it is estimated from a sample. */
export const countMatches = defineCommand({
  name: 'segments.countMatches',
  permission: 'contacts.segments',
  input: z.object({rules}),
  result: returns<{count: number; total: number; isEstimate: boolean}>(),
});

export const countSegment = defineCommand({
  name: 'segments.count',
  permission: 'contacts.view',
  input: z.object({segmentId: recordId}),
  result: returns<{count: number}>(),
});
