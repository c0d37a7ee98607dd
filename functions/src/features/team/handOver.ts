import {isPlanned} from '@domain/agenda/appointment';
import type {CollectionName, RowOf} from '@domain/collections';
import type {Query} from '@domain/kernel/query';
import {Refusal} from '@domain/kernel/Refusal';
import type {Permission} from '@domain/team/permissions';
import {toLocalDateTime} from '@domain/time/zonedTime';
import {defineJob} from '@server/core/jobs/defineJob';
import {pagesOf} from '@server/core/store/reading';
import type {Scope} from '@server/core/store/Unit';
import {loadMembership} from '@server/core/team/loadMembership';
import {notify} from '@server/core/team/notify';
import {rebook} from '../agenda/booking';

const sliceSize = 100;

/** Changes records until none matches, so the patch must take each one out of the query. */
async function reassign<Name extends CollectionName>(
  {batch}: Scope,
  name: Name,
  query: Query<RowOf<Name>>,
  patch: Partial<Omit<RowOf<Name>, 'id'>>,
) {
  let moved: unknown[];
  do {
    moved = await batch(async ({store}) =>
      (await store[name].find({...query, limit: sliceSize})).map(row =>
        store[name].update(row, patch),
      ),
    );
  } while (moved.length === sliceSize);
}

/** One that clashes with the heir's own stays where it is, and the heir is told. */
async function moveAppointments(scope: Scope, uid: string, heirUid: string) {
  for await (const coming of pagesOf(scope, 'appointments', {
    where: {agentUid: uid, start: {gt: scope.services.clock()}},
    orderBy: 'start',
  })) {
    for (const {id} of coming.filter(isPlanned)) {
      await scope.transact(async unit => {
        const appointment = await unit.store.appointments.require(id);
        try {
          await rebook(unit, appointment, {
            agentUid: heirUid,
            start: toLocalDateTime(appointment.start, unit.workspace.timeZone),
            despiteWarning: true,
          });
        } catch (error) {
          if (!(error instanceof Refusal)) {
            throw error;
          }
          notify(unit, heirUid, {
            topic: 'appointments',
            kind: 'appointmentNotHandedOver',
            values: {name: appointment.contactName},
            link: `/appointments/${id}`,
          });
        }
      });
    }
  }
}

export const handOverJob = defineJob<{uid: string; heirUid: string}>({
  kind: 'team.handOver',
  async run(scope, {uid, heirUid}) {
    const membership = await scope.batch(({store}) => loadMembership(store, heirUid));
    // Records that the chosen member's role cannot work on go to the owner.
    const getAssigneeUid = (permission: Permission) =>
      membership?.permissions.includes(permission) ? heirUid : scope.workspace.ownerId;

    await reassign(
      scope,
      'conversations',
      {where: {assigneeUid: uid, status: 'open'}, orderBy: '-lastMessageAt'},
      {assigneeUid: getAssigneeUid('inbox.reply')},
    );
    await reassign(
      scope,
      'deals',
      {where: {ownerUid: uid, status: 'open'}},
      {ownerUid: getAssigneeUid('deals.edit')},
    );
    await reassign(
      scope,
      'tickets',
      {where: {assigneeUid: uid, resolvedAt: null}},
      {assigneeUid: getAssigneeUid('tickets.edit')},
    );
    await moveAppointments(scope, uid, getAssigneeUid('agenda.book'));
  },
});
