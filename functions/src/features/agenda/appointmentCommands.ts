import * as commands from '@domain/agenda/commands';
import {startOfDay} from '@domain/time/zonedTime';
import {handle, handleInSteps} from '@server/core/commands/handle';
import {book, rebook, setStatus} from './booking';
import {nextFreeSlots} from './freeTime';

const slotsOffered = 6;

export const saveAppointment = handle(
  commands.saveAppointment,
  async (unit, {appointmentId, ...booking}) => {
    const saved = appointmentId
      ? await rebook(unit, await unit.store.appointments.require(appointmentId), booking)
      : await book(unit, booking);
    return {appointmentId: saved.id};
  },
);

export const setAppointmentStatus = handle(
  commands.setAppointmentStatus,
  async (unit, {appointmentId, status}) => {
    setStatus(unit, await unit.store.appointments.require(appointmentId), status);
  },
);

export const findFreeSlots = handleInSteps(
  commands.findFreeSlots,
  async ({batch, workspace}, {from, ...request}) => ({
    starts: await batch(unit =>
      nextFreeSlots(unit, {
        ...request,
        from: startOfDay(from, workspace.timeZone),
        count: slotsOffered,
      }),
    ),
  }),
);
