import type {ComponentType, ReactElement} from 'react';
import type {Guarded} from '@core/features/AppFeature';
import type {CollectionName, RowOf} from '@domain/collections';
import type {FieldOf, StoredRecord} from '@domain/kernel/defineCollection';
import type {Permission} from '@domain/team/permissions';

export interface TimelineSource extends Guarded {
  collection: CollectionName;
  timeField: string;
  pageSize: number;
  render(record: StoredRecord): ReactElement;
}

declare module '@core/features/AppFeature' {
  interface Slots {
    /** A kind of record that joins each customer's timeline. */
    timeline: TimelineSource;
  }
}

interface SourceOptions<Row> {
  permission: Permission;
  /** The collection needs an index on `contactId` and this field, descending. */
  timeField: FieldOf<Row>;
  Entry: ComponentType<{record: Row}>;
  pageSize?: number;
}

export const timelineSource = <Name extends CollectionName>(
  collection: Name,
  {Entry, pageSize = 4, ...options}: SourceOptions<RowOf<Name>>,
): TimelineSource => ({
  ...options,
  collection,
  pageSize,
  render: record => <Entry record={record as RowOf<Name>} />,
});
