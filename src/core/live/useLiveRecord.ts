import {
  collectionPath,
  isSharedCollection,
  type CollectionName,
  type RowOf,
} from '@domain/collections';
import {recordId} from '@domain/kernel/fields';
import {useRuntime} from '../runtime/Runtime';
import {useMembership} from '../session/Membership';
import type {LiveStatus} from './LiveSource';
import {useSource} from './useSource';

export interface LiveRecord<Row> {
  status: LiveStatus;
  /** Null while it is not ready, and when there is no such record. */
  record: Row | null;
  isCached: boolean;
  retry(): void;
}

/** One live record from the open workspace. Without an id it reads nothing. */
export function useLiveRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): LiveRecord<RowOf<Name>> {
  const {live} = useRuntime();
  const {member, workspace} = useMembership();
  // An id may come from a link that someone typed.
  const source =
    id && recordId.safeParse(id).success
      ? live.record(member.uid, collectionPath(name, workspace.id), id, {
          canQuery: isSharedCollection(name),
        })
      : null;
  const {status, rows, isCached, retry} = useSource<RowOf<Name>>(source);
  return {status, record: rows[0] ?? null, isCached, retry};
}
