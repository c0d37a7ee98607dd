import type {Contact} from '@domain/contacts/records';
import type {Segment} from '@domain/segments/records';
import {meetsRules} from '@domain/segments/rules';
import {pagesOf} from '@server/core/store/reading';
import type {Scope} from '@server/core/store/Unit';

/** A segment's contacts by name, a page at a time. Without a segment, everyone. */
export async function* membersOf(
  scope: Scope,
  segment: Segment | null,
  pageSize?: number,
): AsyncGenerator<Contact[]> {
  // Until a segment has settled, its contacts do not all say that they are in it.
  const where = segment?.isSettled ? {segmentIds: {contains: segment.id}} : {};
  for await (const contacts of pagesOf(scope, 'contacts', {where, orderBy: 'sortName'}, pageSize)) {
    yield contacts.filter(contact =>
      meetsRules(contact, segment?.rules ?? [], scope.workspace.timeZone),
    );
  }
}
