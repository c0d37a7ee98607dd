import {z} from 'zod';
import {isPlanned, type Appointment} from '@domain/agenda/appointment';
import type {Service} from '@domain/agenda/records';
import {recordId} from '@domain/kernel/fields';
import {unique} from '@domain/kernel/lists';
import {partsOfDay} from '@domain/selling/records';
import {localDateTime} from '@domain/time/fields';
import {toInstantOrLater, toLocalDateTime} from '@domain/time/zonedTime';
import {formatsOf} from '@domain/workspace/formats';
import type {Unit} from '@server/core/store/Unit';
import {setStatus} from '../../agenda/booking';
import {findNextSlots} from '../../agenda/freeTime';
import {waitForSlot} from '../../selling/earlierSlots';
import {bookOwn, getProviders, moveOwn, requireOwn, upcomingOf} from './ownAppointments';
import {defineTool, type Finding} from './Tool';

const source = 'agenda';
const slotsOffered = 8;
const localTime = localDateTime.describe('Local time of the business, as YYYY-MM-DDTHH:mm');
const agentName = z
  .string()
  .max(200)
  .nullish()
  .describe('One of the service’s agentNames, exactly, if the customer asks for that person');

const when = ({workspace}: Unit, at: number) => ({
  start: toLocalDateTime(at, workspace.timeZone),
  day: formatsOf(workspace).longDate(at),
});

const citationOf = ({id, name}: Service) => ({kind: 'service', id, label: name}) as const;

async function toServiceFinding(unit: Unit, service: Service): Promise<Finding> {
  const providers = await getProviders(unit, service);
  return {
    citation: citationOf(service),
    ids: {serviceId: service.id},
    facts: {
      name: service.name,
      minutes: service.durationMin,
      price: formatsOf(unit.workspace).money(service.price),
      agentNames: providers.map(({displayName}) => displayName).join('; '),
    },
  };
}

async function toAppointmentFinding(
  unit: Unit,
  {id, serviceName, agentUid, start, status}: Appointment,
): Promise<Finding> {
  const agent = await unit.store.members.get(agentUid);
  const {weekdayAndDate, time} = formatsOf(unit.workspace);
  const facts = {
    service: serviceName,
    agentName: agent?.displayName ?? '',
    status,
    ...when(unit, start),
  };
  return {
    citation: {kind: 'appointment', id, label: `${weekdayAndDate(start)}, ${time(start)}`},
    ids: {appointmentId: id},
    facts,
    appointments: {[isPlanned({status}) ? 'booking' : 'cancellation']: [facts.start]},
  };
}

export const agendaTools = [
  defineTool({
    name: 'list_services',
    description: 'Lists what can be booked, with lengths, prices and who gives each service.',
    source,
    input: z.object({}),
    read: ({batch}) =>
      batch(async unit => {
        const services = await unit.store.services.find();
        return Promise.all(services.map(service => toServiceFinding(unit, service)));
      }),
  }),

  defineTool({
    name: 'list_free_slots',
    description:
      'Lists the next free starts for a service, from a time on, or from now when that is null.',
    source,
    input: z.object({serviceId: recordId, from: localTime.nullable(), agentName}),
    read: ({batch}, input) =>
      batch(async unit => {
        const service = await unit.store.services.require(input.serviceId);
        const from = input.from ? toInstantOrLater(input.from, unit.workspace.timeZone) : unit.now;
        const starts = await Promise.all(
          (await getProviders(unit, service, input.agentName)).map(({uid: agentUid}) =>
            findNextSlots(unit, {
              agentUid,
              from,
              durationMin: service.durationMin,
              count: slotsOffered,
            }),
          ),
        );
        return unique(starts.flat())
          .sort((a, b) => a - b)
          .slice(0, slotsOffered)
          .map(start => ({citation: citationOf(service), facts: when(unit, start)}));
      }),
  }),

  defineTool({
    name: 'list_appointments',
    description: 'Lists this customer’s coming appointments.',
    source,
    isPersonal: true,
    input: z.object({}),
    read: ({batch}, _input, contactId) =>
      batch(async unit => {
        const appointments = await upcomingOf(unit, contactId);
        return Promise.all(
          appointments.map(appointment => toAppointmentFinding(unit, appointment)),
        );
      }),
  }),

  defineTool({
    name: 'book_appointment',
    description: 'Books a free start for this customer, once they have chosen it.',
    source,
    input: z.object({serviceId: recordId, start: localTime, agentName}),
    change: async (unit, input, contactId) =>
      toAppointmentFinding(unit, await bookOwn(unit, contactId, input)),
  }),

  defineTool({
    name: 'move_appointment',
    description: 'Moves one of this customer’s appointments to a free start that they have chosen.',
    source,
    input: z.object({appointmentId: recordId, start: localTime}),
    change: async (unit, input, contactId) =>
      toAppointmentFinding(unit, await moveOwn(unit, contactId, input)),
  }),

  defineTool({
    name: 'cancel_appointment',
    description: 'Cancels one of this customer’s appointments, when they clearly ask for that.',
    source,
    input: z.object({appointmentId: recordId}),
    change: async (unit, {appointmentId}, contactId) =>
      toAppointmentFinding(
        unit,
        setStatus(unit, await requireOwn(unit, contactId, appointmentId), 'cancelled'),
      ),
  }),

  defineTool({
    name: 'wait_for_earlier_slot',
    description:
      'Has the customer offered an earlier time for their appointment if one comes free.',
    source,
    input: z.object({appointmentId: recordId, partOfDay: z.enum(partsOfDay)}),
    async change(unit, wish, contactId) {
      const finding = await toAppointmentFinding(
        unit,
        await requireOwn(unit, contactId, wish.appointmentId),
      );
      await waitForSlot(unit, wish);
      return {...finding, facts: {...finding.facts, earlierTime: 'waiting'}};
    },
  }),
];
