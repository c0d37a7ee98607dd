import * as commands from '@domain/agenda/commands';
import {startOfDay} from '@domain/time/zonedTime';
import {handle, handleInSteps} from '@server/core/commands/handle';
import {book, prefetchBookingRecords, rebook, revertNoShow, setStatus} from './booking';
import {findSlotsByWholeDay} from './freeTime';

const minSlotCount = 4;

export const saveAppointment = handle(
  commands.saveAppointment,
  async (unit, {appointmentId, ...booking}) => {
    const [existing] = await Promise.all([
      appointmentId ? unit.store.appointments.require(appointmentId) : null,
      prefetchBookingRecords(unit, booking),
    ]);
    const saved = existing ? await rebook(unit, existing, booking) : await book(unit, booking);
    return {appointmentId: saved.id};
  },
);

export const setAppointmentStatus = handle(
  commands.setAppointmentStatus,
  async (unit, {appointmentId, status}) => {
    const appointment = await unit.store.appointments.require(appointmentId);
    if (appointment.status === 'no_show' && status === 'done') {
      await revertNoShow(unit, appointment);
    } else {
      setStatus(unit, appointment, status);
    }
  },
);

export const findFreeSlots = handleInSteps(
  commands.findFreeSlots,
  async ({batch, workspace}, {from, ...request}) => ({
    starts: await batch(unit =>
      findSlotsByWholeDay(unit, {
        ...request,
        from: startOfDay(from, workspace.timeZone),
        count: minSlotCount,
      }),
    ),
  }),
);
