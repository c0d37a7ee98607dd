import {takesItsSlot} from '@domain/agenda/appointment';
import {freeSlots, usualShifts, type Period} from '@domain/agenda/availability';
import type {Instant} from '@domain/kernel/fields';
import {minutes} from '@domain/time/durations';
import {addDays, startOfDay, toLocalDate} from '@domain/time/zonedTime';
import type {Unit} from '@server/core/store/Unit';

/** An agent's hours, and everything that takes their time within a period. */
export async function commitmentsOf(
  {store, workspace}: Unit,
  agentUid: string,
  period: Period,
  movingId?: string,
) {
  const overlapping = {where: {agentUid, end: {gt: period.start}, start: {lt: period.end}}};
  const [hours, booked, timeOff, calendarBlocks] = await Promise.all([
    store.workingHours.get(agentUid),
    store.appointments.find(overlapping),
    store.timeOff.find(overlapping),
    workspace.uses.includes('calendar') ? store.calendarBlocks.find(overlapping) : [],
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

/** The search windows grow, so that the common case of an early free slot reads few documents. */
const searchWindowDays = [2, 12, 46];

/** Every free start in the search windows that it takes to find `count`, up to 60 days ahead. */
async function searchFreeSlots(
  unit: Unit,
  {agentUid, durationMin, from, count, movingId}: SlotRequest,
): Promise<Instant[]> {
  const zone = unit.workspace.timeZone;
  const starts: Instant[] = [];
  let start = Math.max(from, unit.now);
  for (const dayCount of searchWindowDays) {
    const within = {start, end: startOfDay(addDays(toLocalDate(start, zone), dayCount), zone)};
    const {shifts, appointments, absences} = await commitmentsOf(
      unit,
      agentUid,
      {start, end: within.end + minutes(durationMin)},
      movingId,
    );
    const busy = [...appointments, ...absences];
    starts.push(...freeSlots({shifts, busy, within, durationMin, zone}));
    if (starts.length >= count) {
      break;
    }
    start = within.end;
  }
  return starts;
}

/** The agent's first `count` free starts. */
export const findNextSlots = async (unit: Unit, request: SlotRequest) =>
  (await searchFreeSlots(unit, request)).slice(0, request.count);

/** The agent's first `count` free starts, plus the remaining ones on the day of the last. */
export async function findSlotsByWholeDay(unit: Unit, request: SlotRequest): Promise<Instant[]> {
  const starts = await searchFreeSlots(unit, request);
  const getDate = (start: Instant) => toLocalDate(start, unit.workspace.timeZone);
  const dates = new Set(starts.slice(0, request.count).map(getDate));
  return starts.filter(start => dates.has(getDate(start)));
}
