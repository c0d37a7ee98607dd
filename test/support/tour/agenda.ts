import * as commands from '@domain/agenda/commands';
import {waitForSlot} from '@domain/selling/commands';
import {days} from '@domain/time/durations';
import {answerLinks} from '@server/features/agenda/notices/answers';
import {bookOnTuesday, lastTo, onTuesday} from '../selling';
import type {Tour} from './Tour';

async function linkCalendar(tour: Tour) {
  const {searchParams} = new URL((await tour.run(commands.startCalendarLink, {})).url);
  const url = `${searchParams.get('redirect_uri')}?code=${tour.sample.business.uid}&state=${searchParams.get('state')}`;
  await tour.page('calendar consent: page', url);
  await tour.page('calendar consent: answer', url, {method: 'POST'});
  await tour.run(commands.syncCalendarNow, {});
}

/** Someone with a later appointment takes the slot that this one gives up. */
async function cancelForAnother(tour: Tour, appointmentId: string) {
  const {business, whatsapp} = tour.sample;
  const later = await tour.chat();
  await tour.run(waitForSlot, {
    ...(await bookOnTuesday(business, later, '16:00')),
    partOfDay: 'any',
  });
  await tour.run(commands.setAppointmentStatus, {appointmentId, status: 'cancelled'});
  await tour.runJobs();
  const {
    choices: [accept],
  } = await lastTo(whatsapp, later.customer);
  await tour.webhook(
    'whatsapp: slot accepted',
    whatsapp,
    whatsapp.messageFrom(later.customer, accept),
  );
  await tour.runTimer('selling.settleAcceptance');
}

export async function tourAgenda(tour: Tour) {
  const {business, agent} = tour.sample;
  const agentUid = business.uid;
  await linkCalendar(tour);
  const {serviceId} = await tour.run(commands.saveService, {
    name: 'Colour advice',
    durationMin: 30,
    price: '40',
    agentUids: [agentUid, agent.uid],
  });
  await tour.run(commands.setWorkingHours, {
    agentUid,
    shifts: [{weekday: 2, from: '09:00', to: '18:00'}],
  });
  await tour.run(commands.addTimeOff, {
    agentUid,
    start: onTuesday('13:00'),
    end: onTuesday('14:00'),
    note: 'Lunch',
  });
  await tour.run(commands.findFreeSlots, {
    agentUid,
    durationMin: 30,
    from: onTuesday('').slice(0, 10),
  });

  const booking = {
    contactId: (await tour.chat()).contactId,
    serviceId,
    agentUid,
    start: onTuesday('10:00'),
    durationMin: 30,
    reminders: ['whatsapp', 'email', 'push'],
    note: 'First visit',
  };
  const {appointmentId} = await tour.run(commands.saveAppointment, booking);
  await tour.run(commands.saveAppointment, {...booking, appointmentId, start: onTuesday('11:00')});
  await tour.runJobs();
  await tour.run(commands.resendNotice, {appointmentId});
  const url = await business.write(unit =>
    answerLinks.urlFor(unit, {appointmentId, revision: 2}, unit.now + days(1)),
  );
  await tour.page('booking: page', url);
  await tour.page('booking: answer', url, {
    method: 'POST',
    body: new URLSearchParams({answer: 'confirm'}),
  });
  await cancelForAnother(tour, appointmentId);

  const [{id: timeOffId}] = await business.list('timeOff', {where: {agentUid}});
  await tour.run(commands.removeTimeOff, {timeOffId});
  await tour.run(commands.deleteService, {serviceId});
  await tour.run(commands.unlinkCalendar, {});
}
