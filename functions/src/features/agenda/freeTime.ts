import {takesItsSlot} from '@domain/agenda/appointment';
import {freeSlots, usualShifts, type Period} from '@domain/agenda/availability';
import type {Instant} from '@domain/kernel/fields';
import {days, minutes} from '@domain/time/durations';
import type {Unit} from '@server/core/store/Unit';

/** An agent's hours, and everything that takes their time within a period. */
export async function commitmentsOf(
  {store}: Unit,
  agentUid: string,
  period: Period,
  movingId?: string,
) {
  const overlapping = {where: {agentUid, end: {gt: period.start}, start: {lt: period.end}}};
  const [hours, booked, timeOff, calendarBlocks] = await Promise.all([
    store.workingHours.get(agentUid),
    store.appointments.find(overlapping),
    store.timeOff.find(overlapping),
    store.calendarBlocks.find(overlapping),
  ]);
  return {
    shifts: hours?.shifts ?? usualShifts,
    appointments: booked.filter(each => each.id !== movingId && takesItsSlot(each)),
    absences: [...timeOff, ...calendarBlocks],
  };
}

interface SlotRequest {
  agentUid: string;
  durationMin: number;
  from: Instant;
  count: number;
  movingId?: string;
}

/** Each step reads further ahead, so that the usual case of a free slot soon reads little. */
const searchSteps = [days(2), days(12), days(46)];

/** An agent's next free starts, looking 60 days ahead at most. */
export async function nextFreeSlots(
  unit: Unit,
  {agentUid, durationMin, from, count, movingId}: SlotRequest,
): Promise<Instant[]> {
  const found: Instant[] = [];
  let start = Math.max(from, unit.now);
  for (const step of searchSteps) {
    const within = {start, end: start + step};
    const {shifts, appointments, absences} = await commitmentsOf(
      unit,
      agentUid,
      {start, end: within.end + minutes(durationMin)},
      movingId,
    );
    found.push(
      ...freeSlots({
        shifts,
        busy: [...appointments, ...absences],
        within,
        durationMin,
        zone: unit.workspace.timeZone,
      }),
    );
    if (found.length >= count) {
      break;
    }
    start = within.end;
  }
  return found.slice(0, count);
}
