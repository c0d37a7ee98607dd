import isEqual from 'fast-deep-equal';
import {isPlanned, takesItsSlot, type Appointment} from '@domain/agenda/appointment';
import {isWithinHours} from '@domain/agenda/availability';
import type {Instant} from '@domain/kernel/fields';
import {Refusal} from '@domain/kernel/Refusal';
import type {PartOfDay, Wait} from '@domain/selling/records';
import {offerChoiceId, suits} from '@domain/selling/slots';
import {minutes} from '@domain/time/durations';
import {formatsOf} from '@domain/workspace/formats';
import {enqueue, schedule} from '@server/core/jobs/defineJob';
import {react, type Unit} from '@server/core/store/Unit';
import {setInUse} from '@server/core/store/workspaceUses';
import {commitmentsOf} from '@server/features/agenda/freeTime';
import {defineCall, joinList, tell} from './waitingList';
import {sellingWording} from './wording';

const mechanism = 'slotWaits';

export function whenOf({workspace}: Unit, start: Instant): string {
  const {weekdayAndDate, time} = formatsOf(workspace);
  return `${weekdayAndDate(start)}, ${time(start)}`;
}

/** Whether the appointment could move to this start right now. */
export async function canMoveTo(
  unit: Unit,
  {id, agentUid, durationMin, start: current}: Appointment,
  start: Instant,
): Promise<boolean> {
  const period = {start, end: start + minutes(durationMin)};
  const {shifts, appointments, absences} = await commitmentsOf(unit, agentUid, period, id);
  return (
    start > unit.now &&
    start < current &&
    appointments.length + absences.length === 0 &&
    isWithinHours(shifts, period, unit.workspace.timeZone)
  );
}

/** The offers that still stand. The customer hears of each that someone else has taken. */
async function standingOffers(unit: Unit, wait: Wait, appointment: Appointment) {
  const standing: Instant[] = [];
  for (const start of wait.offers.filter(each => each > unit.now && each < appointment.start)) {
    // One that they have tapped gets its own answer.
    if (wait.acceptance?.start === start || (await canMoveTo(unit, appointment, start))) {
      standing.push(start);
    } else {
      await tell(unit, wait, {
        content: {text: sellingWording[unit.workspace.language].taken(whenOf(unit, start))},
      });
    }
  }
  return standing;
}

async function offer(unit: Unit, wait: Wait, appointment: Appointment, start: Instant) {
  const {workspace, now} = unit;
  const words = sellingWording[workspace.language];
  const {longDate, time} = formatsOf(workspace);
  return (
    suits(wait, appointment, start, now, workspace.timeZone) &&
    (await canMoveTo(unit, appointment, start)) &&
    tell(unit, wait, {
      content: {
        text: words.slotOffer(whenOf(unit, start)),
        choices: [{id: offerChoiceId(wait.id, start), label: words.accept}],
      },
      template: {
        use: 'slotOffer',
        values: {
          service: appointment.serviceName || workspace.name,
          date: longDate(start),
          time: time(start),
        },
      },
    })
  );
}

export const reviewSlotsJob = defineCall<{freed?: {start: Instant; byId: string}}>(
  'selling.reviewSlots',
  async (unit, waits, {freed}) => {
    const {store, now} = unit;
    await store.appointments.getMany(waits.map(({subjectId}) => subjectId));
    for (const wait of waits) {
      const appointment = await store.appointments.get(wait.subjectId);
      if (!appointment || !isPlanned(appointment) || appointment.start <= now) {
        store.waits.update(wait, {status: 'ended', offers: []});
        continue;
      }
      const offers = await standingOffers(unit, wait, appointment);
      if (
        freed &&
        freed.byId !== appointment.id &&
        !offers.includes(freed.start) &&
        (await offer(unit, wait, appointment, freed.start))
      ) {
        offers.push(freed.start);
      }
      store.waits.update(wait, {offers, listId: appointment.agentUid});
      reviewAtStartOf(unit, appointment);
    }
    if (
      waits.length === 0 &&
      !(await store.waits.first({where: {kind: 'slot', status: 'waiting'}, orderBy: 'createdAt'}))
    ) {
      await setInUse(unit, mechanism, false);
    }
    return true;
  },
);

/** That review ends the wait. */
function reviewAtStartOf(unit: Unit, {id, agentUid, start}: Appointment): void {
  schedule(unit, reviewSlotsJob, {listId: agentUid}, {key: id, at: start});
}

/** Notes that a customer would like their appointment brought forward. */
export async function waitForSlot(
  unit: Unit,
  {appointmentId, partOfDay}: {appointmentId: string; partOfDay: PartOfDay},
): Promise<Wait> {
  const [appointment] = await Promise.all([
    unit.store.appointments.require(appointmentId),
    setInUse(unit, mechanism, true),
  ]);
  if (!isPlanned(appointment) || appointment.start <= unit.now) {
    throw new Refusal('appointment-over');
  }
  reviewAtStartOf(unit, appointment);
  return joinList(unit, {
    contactId: appointment.contactId,
    kind: 'slot',
    listId: appointment.agentUid,
    subjectId: appointmentId,
    name: appointment.serviceName,
    partOfDay,
  });
}

const slotOf = (appointment: Appointment | null) =>
  appointment && takesItsSlot(appointment)
    ? {agentUid: appointment.agentUid, start: appointment.start}
    : null;

export const noticeSlotChange = react('appointments', ({before, after}, unit) => {
  const [left, taken] = [slotOf(before), slotOf(after)];
  if (!unit.workspace.uses.includes(mechanism) || isEqual(left, taken)) {
    return;
  }
  if (before && left) {
    enqueue(unit, reviewSlotsJob, {
      listId: left.agentUid,
      freed: {start: left.start, byId: before.id},
    });
  }
  if (taken && taken.agentUid !== left?.agentUid) {
    enqueue(unit, reviewSlotsJob, {listId: taken.agentUid});
  }
});
