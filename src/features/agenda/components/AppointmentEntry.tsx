import {useAppNavigation} from '@core/features/screens';
import type {Appointment} from '@domain/agenda/appointment';
import {TimelineCard} from '@features/timeline/components/TimelineCard';
import {useFormat} from '@shared/hooks';
import {useAgendaText} from '../locales';
import {statusTones} from './statusTones';

export function AppointmentEntry({
  record: {id, serviceName, start, status, createdAt},
}: {
  record: Appointment;
}) {
  const t = useAgendaText();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <TimelineCard
      icon="calendar"
      tone={statusTones[status]}
      title={serviceName || t('records.appointments')}
      text={`${format.dayAndTime(start)} · ${t(`values.appointments.${status}`)}`}
      at={createdAt}
      onPress={() => navigation.navigate('Appointment', {appointmentId: id})}
    />
  );
}
