import {defineCollection} from '../kernel/defineCollection';
import type {Instant} from '../kernel/fields';

/** Who made a change when no member did. These stand in an audit entry's `uid`. */
export const automaticActors = ['system', 'assistant', 'customer'] as const;
export type AutomaticActor = (typeof automaticActors)[number];

export type AuditedValues = Record<string, unknown>;

export interface AuditEntry {
  id: string;
  uid: string;
  action: 'create' | 'update' | 'delete';
  /** The collection's name. */
  entity: string;
  entityId: string;
  label: string;
  /** Only the fields that changed. */
  before: AuditedValues | null;
  after: AuditedValues | null;
  /** Fields that changed but whose values stay out of the log. */
  withheld: string[];
  at: Instant;
}

export const auditCollections = {
  auditEntries: defineCollection<AuditEntry>({
    readers: ['admin.audit'],
    audit: false,
    indexes: [
      ['uid', '-at'],
      ['entity', '-at'],
    ],
    unindexed: ['before', 'after', 'label', 'withheld'],
  }),
};
