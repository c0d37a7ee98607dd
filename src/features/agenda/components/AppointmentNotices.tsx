import {refusalText} from '@core/i18n/pooledText';
import {useMembership} from '@core/session/Membership';
import {
  getRetryableAttempts,
  isCustomerReached,
  type Appointment,
  type AppointmentNotice,
} from '@domain/agenda/appointment';
import {resendNotice} from '@domain/agenda/commands';
import {Badge, Button, Group, GroupRow, Notice} from '@shared/components';
import {useCommandAction, useFormat, useNow} from '@shared/hooks';
import {useAgendaText} from '../locales';
import {ReminderTemplatesNotice} from './ReminderTemplatesNotice';

const attemptTones = {pending: 'secondary', sent: 'success', failed: 'error'} as const;

/** Renders only when the latest notice failed on every channel that goes to the customer. */
export function UndeliveredWarning({appointment}: {appointment: Appointment}) {
  const t = useAgendaText();
  const {can} = useMembership();
  const resend = useCommandAction(resendNotice);
  const failedAttempts = getRetryableAttempts(appointment, useNow());
  if (failedAttempts.length === 0) {
    return null;
  }
  return (
    <>
      <Notice tone="error" title={t('notices.undelivered')} text={t('notices.undeliveredHint')}>
        {can('agenda.book') && (
          <Button
            variant="outline"
            label={t('notices.resend')}
            isBusy={resend.isBusy}
            onPress={() => resend.run({appointmentId: appointment.id})}
          />
        )}
      </Notice>
      {failedAttempts.some(({reason}) => reason === 'needs-template') && (
        <ReminderTemplatesNotice />
      )}
    </>
  );
}

/** Every attempt, newest first. A failure is neutral when another channel reached the customer. */
export function NoticeHistory({appointment}: {appointment: Appointment}) {
  const t = useAgendaText();
  const format = useFormat();

  function renderAttempt(attempt: AppointmentNotice) {
    const {kind, revision, channel, status, reason, at} = attempt;
    const summary = `${t(`values.appointments.${channel}`)} · ${format.dayAndTime(at)}`;
    const isNeutral = status === 'failed' && isCustomerReached(appointment, attempt);
    return (
      <GroupRow
        key={`${kind}${revision}${channel}`}
        label={t(kind === 'confirmation' && revision > 1 ? 'notices.moved' : `notices.${kind}`)}
        hint={reason ? `${summary}\n${refusalText({code: reason})}` : summary}
        trailing={
          <Badge
            tone={isNeutral ? 'secondary' : attemptTones[status]}
            label={t(`notices.${status}`)}
          />
        }
      />
    );
  }

  return (
    <Group title={t('notices.title')}>
      {[...appointment.notices].sort((a, b) => b.at - a.at).map(renderAttempt)}
    </Group>
  );
}
