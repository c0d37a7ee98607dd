import isEqual from 'fast-deep-equal';
import type {CollectionDefinition, StoredRecord} from '../kernel/defineCollection';
import {unique} from '../kernel/lists';
import type {AuditedValues, AuditEntry} from './records';

type AuditPolicy = CollectionDefinition<StoredRecord, string>['audit'];
type Description = Pick<
  AuditEntry,
  'action' | 'entityId' | 'label' | 'before' | 'after' | 'withheld'
>;

const isBlank = (value: unknown) =>
  value === undefined ||
  value === null ||
  value === '' ||
  (typeof value === 'object' && Object.keys(value).length === 0);

const differ = (a: unknown, b: unknown) => !isEqual(a, b) && !(isBlank(a) && isBlank(b));

/** What the audit log says of one change, or null when only bookkeeping changed. */
export function describeChange(
  policy: AuditPolicy,
  before: StoredRecord | null,
  after: StoredRecord | null,
): Description | null {
  const record = after ?? before;
  if (!policy || !record) {
    return null;
  }
  const from: AuditedValues = {...before};
  const to: AuditedValues = {...after};
  const changed = unique([...Object.keys(to), ...Object.keys(from)]).filter(
    field =>
      field !== 'id' && !policy.bookkeeping?.includes(field) && differ(from[field], to[field]),
  );
  if (before && after && changed.length === 0) {
    return null;
  }
  const withheld = changed.filter(field => policy.withheld?.includes(field));
  const shown = (values: AuditedValues) =>
    Object.fromEntries(
      changed
        .filter(field => !withheld.includes(field))
        .map(field => [field, values[field] ?? null]),
    );
  return {
    action: before ? (after ? 'update' : 'delete') : 'create',
    entityId: record.id,
    label: policy.label(record),
    before: before && shown(from),
    after: after && shown(to),
    withheld,
  };
}
