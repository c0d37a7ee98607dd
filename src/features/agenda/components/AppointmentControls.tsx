import {useAppNavigation} from '@core/features/screens';
import {isPlanned, type Appointment} from '@domain/agenda/appointment';
import {setAppointmentStatus} from '@domain/agenda/commands';
import {ActionMenu, Button, Inline} from '@shared/components';
import {useCommandAction, useNow} from '@shared/hooks';
import {useAgendaText} from '../locales';

export function AppointmentMenu({appointment}: {appointment: Appointment}) {
  const t = useAgendaText();
  const navigation = useAppNavigation();
  const {id: appointmentId, status} = appointment;
  const statusChange = useCommandAction(setAppointmentStatus);
  const cancellation = useCommandAction(setAppointmentStatus, {
    confirm: {
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    },
  });
  return (
    <ActionMenu
      title={t('records.appointments')}
      actions={[
        isPlanned(appointment) && {
          icon: 'edit-2',
          label: t('reschedule'),
          onPress: () => navigation.navigate('EditAppointment', {appointmentId}),
        },
        isPlanned(appointment) && {
          icon: 'x-circle',
          label: t('cancel.action'),
          isDestructive: true,
          onPress: () => cancellation.run({appointmentId, status: 'cancelled'}),
        },
        status === 'no_show' && {
          icon: 'check',
          label: t('changeToDone'),
          onPress: () => statusChange.run({appointmentId, status: 'done'}),
        },
        status === 'done' && {
          icon: 'user-x',
          label: t('changeToNoShow'),
          onPress: () => statusChange.run({appointmentId, status: 'no_show'}),
        },
      ]}
    />
  );
}

/** The main action for the appointment's status. */
export function AppointmentFooter({appointment}: {appointment: Appointment}) {
  const t = useAgendaText();
  const navigation = useAppNavigation();
  const {id: appointmentId, contactId, agentUid, serviceId, start, status} = appointment;
  const hasStarted = useNow() >= start;
  const {run, isBusy} = useCommandAction(setAppointmentStatus);

  if (!isPlanned(appointment)) {
    const params = {contactId, agentUid, serviceId: serviceId ?? undefined};
    return (
      <Button
        icon="calendar"
        label={t('bookAgain')}
        onPress={() => navigation.navigate('NewAppointment', params)}
      />
    );
  }
  if (hasStarted) {
    return (
      <Inline>
        <Button
          grow
          variant="outline"
          label={t('values.appointments.no_show')}
          disabled={isBusy}
          onPress={() => run({appointmentId, status: 'no_show'})}
        />
        <Button
          grow
          label={t('markDone')}
          disabled={isBusy}
          onPress={() => run({appointmentId, status: 'done'})}
        />
      </Inline>
    );
  }
  return status === 'booked' ? (
    <Button
      label={t('markConfirmed')}
      isBusy={isBusy}
      onPress={() => run({appointmentId, status: 'confirmed'})}
    />
  ) : (
    <Button
      variant="outline"
      icon="edit-2"
      label={t('reschedule')}
      onPress={() => navigation.navigate('EditAppointment', {appointmentId})}
    />
  );
}
