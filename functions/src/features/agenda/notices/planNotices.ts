import {isPlanned, reminderLeadTimes, type AppointmentNotice} from '@domain/agenda/appointment';
import {enqueue, schedule, unschedule} from '@server/core/jobs/defineJob';
import {react, type Unit} from '@server/core/store/Unit';
import {sendNoticeJob} from './sendNotice';

export const planNotices = react('appointments', ({before, after}, unit) => {
  const {id: appointmentId = '', revision = 0} = after ?? before ?? {};
  const about = {appointmentId, revision, causedBy: unit.actor.uid};
  const isNewTime = after && isPlanned(after) && after.revision !== before?.revision;
  const isOver = before && isPlanned(before) && !(after && isPlanned(after));
  if (!isNewTime && !isOver) {
    return;
  }
  if (isNewTime || after?.status === 'cancelled') {
    enqueue(unit, sendNoticeJob, {...about, kind: isNewTime ? 'confirmation' : 'cancellation'});
  }
  for (const [kind, leadTime] of reminderLeadTimes) {
    const key = `${appointmentId}/${kind}`;
    if (isNewTime && after.start - leadTime > unit.now) {
      schedule(
        unit,
        sendNoticeJob,
        {...about, kind, causedBy: 'system'},
        {key, at: after.start - leadTime},
      );
    } else if (before) {
      unschedule(unit, sendNoticeJob, key);
    }
  }
});

interface Carrier {
  id: string;
  origin?: {kind: string; id: string} | null;
}

async function recordResult(
  {store}: Unit,
  {id, origin}: Carrier,
  reason: string | null | undefined,
) {
  const appointment = origin?.kind === 'appointment' && (await store.appointments.get(origin.id));
  if (appointment) {
    const result: Partial<AppointmentNotice> = {
      status: reason ? 'failed' : 'sent',
      reason: reason ?? null,
    };
    store.appointments.update(appointment, {
      notices: appointment.notices.map(notice =>
        notice.carrierId === id ? {...notice, ...result} : notice,
      ),
    });
  }
}

export const followMessage = react('messages', async ({before, after}, unit) => {
  if (after && after.status !== 'pending' && after.status !== before?.status) {
    await recordResult(unit, after, after.failure?.reason);
  }
});

export const followMail = react('outgoingMail', async ({after}, unit) => {
  if (after?.status === 'sent' || after?.status === 'failed') {
    await recordResult(unit, after, after.failure);
  }
});
