import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {reminderChannels} from '@domain/agenda/appointment';
import {toLocalDateTime} from '@domain/time/zonedTime';
import {NotReady, Screen, ScreenOfRecord} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {AppointmentForm} from '../components/AppointmentForm';
import {useServices} from '../hooks/useAgendaRecords';
import {useAgendaText} from '../locales';

const defaultDurationMin = 30;

export function NewAppointmentScreen({route, navigation}: ScreenProps<'NewAppointment'>) {
  const t = useAgendaText();
  const {member} = useMembership();
  const today = useFormat().dayOf(Date.now());
  const {
    contactId = '',
    agentUid = member.uid,
    start = `${today}T`,
    serviceId,
  } = route.params ?? {};
  const {rows: services, status} = useServices();
  if (serviceId && status === 'loading') {
    return (
      <Screen title={t('form.newTitle')}>
        <NotReady status={status} />
      </Screen>
    );
  }
  const service = services.find(({id}) => id === serviceId);
  return (
    <AppointmentForm
      defaults={{
        contactId,
        agentUid,
        start,
        serviceId: service?.id ?? null,
        durationMin: service?.durationMin ?? defaultDurationMin,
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
      {({contactId, contactName, agentUid, serviceId, start, durationMin, reminders, note}) => (
        <AppointmentForm
          subtitle={contactName}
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
