import type {Appointment, NoticeKind} from '@domain/agenda/appointment';
import {formatsOf} from '@domain/workspace/formats';
import {react, type Unit} from '@server/core/store/Unit';
import {notify} from '@server/core/team/notify';

export function notifyAgent(
  unit: Unit,
  {id, agentUid, contactName, start}: Appointment,
  kind: NoticeKind | 'reassignment',
): void {
  const {weekdayAndDate, time} = formatsOf(unit.workspace);
  notify(unit, agentUid, {
    topic: 'appointments',
    kind: `appointment.${kind}`,
    values: {name: contactName, when: `${weekdayAndDate(start)}, ${time(start)}`},
    link: `/appointments/${id}`,
  });
}

/** The system actor is excluded: it reassigns a former member's appointments in bulk. */
export const notifyOnReassignment = react('appointments', ({before, after}, unit) => {
  const isReassigned = before && after && before.agentUid !== after.agentUid;
  if (!isReassigned || unit.actor.kind === 'system' || !after.reminders.includes('push')) {
    return;
  }
  notifyAgent(unit, before, 'reassignment');
  // A new revision sends its own confirmation to the new agent.
  if (after.revision === before.revision) {
    notifyAgent(unit, after, 'confirmation');
  }
});
