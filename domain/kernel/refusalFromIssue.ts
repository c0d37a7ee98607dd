import type {z} from 'zod';
import {wellFormed} from '../text/wellFormed';
import {Refusal} from './Refusal';

/** Words a failed input rule, the same for form and server. A `refine` names its own code. */
export function refusalFromIssue(issue: z.core.$ZodIssue): Refusal {
  const field = issue.path.join('.');
  switch (issue.code) {
    case 'custom':
      return new Refusal(issue.message, {field, values: issue.params});
    case 'invalid_type':
      return new Refusal('required', {field});
    case 'too_small': {
      const more = {field, values: {limit: Number(issue.minimum)}};
      if (issue.origin === 'number') {
        return new Refusal('too-small', more);
      }
      if (issue.minimum === 1) {
        return new Refusal('required', {field});
      }
      return issue.origin === 'array'
        ? new Refusal('too-few', more)
        : new Refusal('too-short', more);
    }
    case 'too_big': {
      const more = {field, values: {limit: Number(issue.maximum)}};
      if (issue.origin === 'string') {
        return new Refusal('too-long', more);
      }
      return issue.origin === 'array'
        ? new Refusal('too-many', more)
        : new Refusal('too-large', more);
    }
    case 'invalid_format':
      return issue.format === 'email'
        ? new Refusal('invalid-email', {field})
        : new Refusal('invalid-value', {field});
    default:
      return new Refusal('invalid-value', {field});
  }
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return wellFormed(parsed.data);
  }
  const [issue] = parsed.error.issues;
  throw issue ? refusalFromIssue(issue) : new Refusal('invalid-value');
}
