import {unique} from '../kernel/lists';
import {filledIn} from './details';
import type {Contact} from './records';

/** The fields of the contact that replaces both. `preferred` wins where only one value fits. */
export function mergeFields(preferred: Contact, other: Contact): Partial<Contact> {
  const both = [preferred, other];
  const {leadScore, leadReasons} = other.leadScore > preferred.leadScore ? other : preferred;
  const {source, createdAt} = other.createdAt < preferred.createdAt ? other : preferred;
  const {isApproximate} = preferred.lat === null ? other : preferred;
  return {
    ...filledIn(preferred, other),
    leadScore,
    leadReasons,
    source,
    createdAt,
    isApproximate,
    qualification: other.qualification
      ? {...other.qualification, ...preferred.qualification}
      : preferred.qualification,
    bouncedEmails: unique(both.flatMap(({bouncedEmails = []}) => bouncedEmails)),
    distinctFrom: unique(both.flatMap(({distinctFrom = []}) => distinctFrom)),
  };
}
