/** Keeps each contact's `segmentIds` true, as contacts and segments change. */
import isEqual from 'fast-deep-equal';
import type {Contact} from '@domain/contacts/records';
import type {Instant} from '@domain/kernel/fields';
import {meetsRules} from '@domain/segments/rules';
import {enqueue} from '@server/core/jobs/defineJob';
import {oncePerUnit} from '@server/core/store/reading';
import {react, type Unit} from '@server/core/store/Unit';
import {contactSweep} from '../contacts/contactSweep';

/** In `workspace.uses` from the workspace's first segment on. */
export const segmentsInUse = 'segments';

const readSegments = oncePerUnit(({store}) => store.segments.find());

const hasSegments = ({workspace}: Unit) => workspace.uses.includes(segmentsInUse);

/** Starts the query that a write to a contact needs, in parallel with the handler's own reads. */
export async function prefetchSegments(unit: Unit): Promise<void> {
  if (hasSegments(unit)) {
    await readSegments(unit);
  }
}

async function updateSegmentIds(unit: Unit, contact: Contact) {
  const segmentIds = (await readSegments(unit))
    .filter(({rules}) => meetsRules(contact, rules, unit.workspace.timeZone))
    .map(({id}) => id);
  if (!isEqual(segmentIds, contact.segmentIds)) {
    unit.store.contacts.update(contact, {segmentIds});
  }
}

/** Without `changedAt` it is for a segment that was deleted. A later change has its own sweep. */
export const settleSegmentJob = contactSweep<{id: string; changedAt?: Instant}>({
  kind: 'segments.settle',
  isWanted: async ({store}, {id, changedAt}) =>
    (await store.segments.get(id))?.changedAt === changedAt,
  visit: updateSegmentIds,
  async finish({store}, {id}) {
    const segment = await store.segments.get(id);
    if (segment) {
      store.segments.update(segment, {isSettled: true});
    }
  },
});

export const membershipReactions = [
  react('contacts', async ({after}, unit) => {
    if (after && !after.isDeleting && hasSegments(unit)) {
      await updateSegmentIds(unit, after);
    }
  }),

  react('segments', ({before, after}, unit) => {
    const id = (after ?? before)?.id;
    if (id && before?.changedAt !== after?.changedAt) {
      enqueue(unit, settleSegmentJob, {subject: {id, changedAt: after?.changedAt}});
    }
  }),

  // An import may have written contacts behind the sweep of a segment that changed meanwhile.
  react('imports', async ({before, after}, {store}) => {
    if (before?.status === 'running' && after && after.status !== 'running') {
      for (const segment of await store.segments.find({
        where: {changedAt: {gte: after.createdAt}},
      })) {
        store.segments.update(segment, {changedAt: segment.changedAt + 1, isSettled: false});
      }
    }
  }),
];
