import {
  addTimeOff,
  saveAppointment,
  saveService,
  setAppointmentStatus,
  setWorkingHours,
} from '@domain/agenda/commands';
import {days} from '@domain/time/durations';
import {addDays, toLocalDate} from '@domain/time/zonedTime';
import type {Sample} from './Sample';

const services = [
  {name: 'Made-to-measure fitting', durationMin: 45, price: '60'},
  {name: 'Styling session', durationMin: 60, price: '90'},
  {name: 'Repair drop-off', durationMin: 30, price: '25'},
];

const splitShifts = [1, 2, 3, 4, 5, 6].flatMap(weekday => [
  {weekday, from: '10:00', to: '13:30'},
  {weekday, from: '15:00', to: '19:00'},
]);

/** Days from today, and the time. */
const bookings = [
  [-1, '11:00'],
  [0, '10:00'],
  [0, '11:30'],
  [0, '16:00'],
  [0, '17:30'],
  [1, '10:30'],
  [1, '12:00'],
  [1, '16:30'],
  [2, '11:00'],
  [4, '15:00'],
] as const;

export async function seedAgenda({backend, business, agent, secondAgent}: Sample) {
  const agentUids = [agent.uid, secondAgent.uid];
  const today = toLocalDate(Date.now(), 'America/Lima');
  const serviceIds: string[] = [];
  for (const service of services) {
    serviceIds.push((await business.run(saveService, {...service, agentUids})).serviceId);
  }
  for (const agentUid of agentUids) {
    await business.run(setWorkingHours, {agentUid, shifts: splitShifts});
  }
  await secondAgent.run(addTimeOff, {
    agentUid: secondAgent.uid,
    start: `${addDays(today, 6)}T00:00`,
    end: `${addDays(today, 8)}T00:00`,
    note: 'Textile fair in Arequipa',
  });

  const customers = await business.list('conversations', {
    orderBy: '-lastMessageAt',
    limit: bookings.length,
  });
  for (const [index, [distance, time]] of bookings.entries()) {
    backend.clock.set(Date.now() - days(2));
    const {appointmentId} = await business.run(saveAppointment, {
      contactId: customers[index % customers.length]?.contactId ?? '',
      agentUid: (index % 2 === 0 ? agent : secondAgent).uid,
      serviceId: serviceIds[index % services.length],
      durationMin: services[index % services.length]?.durationMin ?? 30,
      start: `${addDays(today, distance)}T${time}`,
      reminders: ['push'],
      despiteWarning: true,
    });
    await backend.settle();
    backend.clock.reset();
    if (distance < 0 || index % 3 === 1) {
      await business.run(setAppointmentStatus, {
        appointmentId,
        status: distance < 0 ? 'done' : 'confirmed',
      });
    }
  }
}
