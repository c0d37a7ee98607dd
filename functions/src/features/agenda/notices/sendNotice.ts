import {
  getAttempts,
  getRetryableAttempts,
  isNoticeCurrent,
  type Appointment,
  type NoticeKind,
} from '@domain/agenda/appointment';
import * as commands from '@domain/agenda/commands';
import {handle} from '@server/core/commands/handle';
import {defineJob, enqueue} from '@server/core/jobs/defineJob';
import type {Asked} from './answers';
import {noticeSenders} from './noticeSenders';

interface NoticePayload extends Asked {
  kind: NoticeKind;
  /** The uid of the actor whose change triggered the notice. */
  causedBy: string;
}

const maxStoredAttempts = 40;

/** Excludes channels that were already attempted, and those that go to `causedBy`. */
function getPendingChannels(appointment: Appointment, payload: NoticePayload) {
  const {kind, causedBy} = payload;
  const attemptedChannels = getAttempts(appointment, payload).map(({channel}) => channel);
  const isCancelledByCustomer =
    kind === 'cancellation' && (causedBy === 'customer' || causedBy === 'assistant');
  return appointment.reminders
    .filter(channel => !attemptedChannels.includes(channel))
    .filter(channel =>
      channel === 'push' ? causedBy !== appointment.agentUid : !isCancelledByCustomer,
    );
}

export const sendNoticeJob = defineJob<NoticePayload>({
  kind: 'agenda.sendNotice',
  run: ({batch}, payload) =>
    batch(async unit => {
      const {store, now} = unit;
      const {appointmentId, kind, revision} = payload;
      const appointment = await store.appointments.get(appointmentId);
      if (!appointment || !isNoticeCurrent(appointment, payload, now)) {
        return;
      }
      const contact = await store.contacts.get(appointment.contactId);
      if (!contact) {
        throw new Error(`Contact ${appointment.contactId} is being merged or deleted`);
      }
      const notices = [...appointment.notices];
      for (const channel of getPendingChannels(appointment, payload)) {
        const result = await noticeSenders[channel](unit, {kind, appointment, contact});
        notices.push({kind, revision, channel, at: now, ...result});
      }
      store.appointments.update(appointment, {notices: notices.slice(-maxStoredAttempts)});
    }),
});

/** Removing the failed attempts makes their channels pending for the job again. */
export const resendNotice = handle(commands.resendNotice, async (unit, {appointmentId}) => {
  const {store, actor, now} = unit;
  const appointment = await store.appointments.require(appointmentId);
  const failedAttempts = getRetryableAttempts(appointment, now);
  if (!failedAttempts[0]) {
    return;
  }
  const {kind, revision} = failedAttempts[0];
  store.appointments.update(appointment, {
    notices: appointment.notices.filter(attempt => !failedAttempts.includes(attempt)),
  });
  enqueue(unit, sendNoticeJob, {appointmentId, kind, revision, causedBy: actor.uid});
});
