import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {reminderChannels} from '@domain/agenda/appointment';
import {toLocalDateTime} from '@domain/time/zonedTime';
import {ScreenOfRecord} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {AppointmentForm} from '../components/AppointmentForm';
import {useAgendaText} from '../locales';

const usualDurationMin = 30;

export function NewAppointmentScreen({route, navigation}: ScreenProps<'NewAppointment'>) {
  const {member} = useMembership();
  const today = useFormat().dayOf(Date.now());
  const {contactId = '', agentUid = member.uid, start = `${today}T`} = route.params ?? {};
  return (
    <AppointmentForm
      defaults={{
        contactId,
        agentUid,
        start,
        serviceId: null,
        durationMin: usualDurationMin,
        reminders: [...reminderChannels],
        note: '',
      }}
      onSaved={appointmentId => navigation.replace('Appointment', {appointmentId})}
    />
  );
}

export function EditAppointmentScreen({
  route: {
    params: {appointmentId},
  },
  navigation,
}: ScreenProps<'EditAppointment'>) {
  const t = useAgendaText();
  const {timeZone} = useMembership().workspace;
  return (
    <ScreenOfRecord
      forEditing
      title={t('reschedule')}
      live={useLiveRecord('appointments', appointmentId)}>
      {({contactId, agentUid, serviceId, start, durationMin, reminders, note}) => (
        <AppointmentForm
          defaults={{
            appointmentId,
            contactId,
            agentUid,
            serviceId,
            durationMin,
            reminders,
            note,
            start: toLocalDateTime(start, timeZone),
          }}
          onSaved={() => navigation.goBack()}
        />
      )}
    </ScreenOfRecord>
  );
}
