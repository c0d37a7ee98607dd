import {useSlot} from '@core/features/AppFeature';
import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {refusalText} from '@core/i18n/pooledText';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {isPlanned, type Appointment, type AppointmentNotice} from '@domain/agenda/appointment';
import {setAppointmentStatus} from '@domain/agenda/commands';
import {
  ActionMenu,
  Avatar,
  Badge,
  Button,
  Card,
  Group,
  GroupRow,
  Inline,
  Screen,
  ScreenOfRecord,
  ScrollBody,
  Text,
} from '@shared/components';
import {useCommandAction, useFormat, useNow} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {statusTones} from '../components/statusTones';
import {useAgendaText} from '../locales';

export function AppointmentScreen({route}: ScreenProps<'Appointment'>) {
  const t = useAgendaText();
  return (
    <ScreenOfRecord
      title={t('records.appointments')}
      live={useLiveRecord('appointments', route.params.appointmentId)}>
      {appointment => <AppointmentDetail appointment={appointment} />}
    </ScreenOfRecord>
  );
}

function AppointmentDetail({appointment}: {appointment: Appointment}) {
  const t = useAgendaText();
  const common = useCommonText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const {nameOf} = useTeam();
  const {
    id: appointmentId,
    contactId,
    contactName,
    serviceName,
    agentUid,
    start,
    end,
    status,
    note,
    notices,
  } = appointment;
  const sections = useSlot('appointmentSections');
  const hasStarted = useNow() >= start;
  const canChange = can('agenda.book') && isPlanned(appointment);
  const mark = useCommandAction(setAppointmentStatus);
  const cancel = useCommandAction(setAppointmentStatus, {
    confirm: {
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    },
  });

  const footer = hasStarted ? (
    <Inline>
      <Button
        grow
        variant="outline"
        label={t('values.appointments.no_show')}
        disabled={mark.isBusy}
        onPress={() => mark.run({appointmentId, status: 'no_show'})}
      />
      <Button
        grow
        label={t('markDone')}
        disabled={mark.isBusy}
        onPress={() => mark.run({appointmentId, status: 'done'})}
      />
    </Inline>
  ) : (
    status === 'booked' && (
      <Button
        label={t('markConfirmed')}
        isBusy={mark.isBusy}
        onPress={() => mark.run({appointmentId, status: 'confirmed'})}
      />
    )
  );
  const menu = (
    <ActionMenu
      title={t('records.appointments')}
      actions={[
        {
          icon: 'edit-2',
          label: t('reschedule'),
          onPress: () => navigation.navigate('EditAppointment', {appointmentId}),
        },
        {
          icon: 'x-circle',
          label: t('cancel.action'),
          isDestructive: true,
          onPress: () => cancel.run({appointmentId, status: 'cancelled'}),
        },
      ]}
    />
  );

  return (
    <Screen
      title={t('records.appointments')}
      actions={canChange && menu}
      footer={canChange && footer}>
      <ScrollBody>
        <Card>
          <Inline align="top">
            <Text variant="cardTitle" grow>
              {serviceName || t('records.appointments')}
            </Text>
            <Badge tone={statusTones[status]} label={t(`values.appointments.${status}`)} />
          </Inline>
          <Text variant="greeting">
            {format.time(start)} – {format.time(end)}
          </Text>
          <Text color="secondary">{format.longDate(start)}</Text>
          {note ? <Text selectable>{note}</Text> : null}
        </Card>
        <Group>
          <GroupRow
            leading={<Avatar name={contactName} />}
            label={contactName || common('unnamedCustomer')}
            onPress={
              can('contacts.view') ? () => navigation.navigate('Contact', {contactId}) : undefined
            }
          />
          <GroupRow
            label={t('fields.agentUid')}
            value={nameOf(agentUid) ?? common('formerMember')}
          />
        </Group>
        {sections.map(({name, Section}) => (
          <Section key={name} appointment={appointment} />
        ))}
        <Group title={t('notices.title')}>
          {notices.map(notice => (
            <NoticeRow key={`${notice.kind}${notice.revision}${notice.channel}`} notice={notice} />
          ))}
        </Group>
        {can('templates.edit') && notices.some(({reason}) => reason === 'needs-template') && (
          <Button
            variant="tinted"
            icon="layout"
            label={t('notices.approveTemplates')}
            onPress={() => navigation.navigate('Templates')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const noticeTones = {pending: 'secondary', sent: 'success', failed: 'error'} as const;

function NoticeRow({notice: {kind, channel, status, reason, at}}: {notice: AppointmentNotice}) {
  const t = useAgendaText();
  const how = `${t(`values.appointments.${channel}`)} · ${useFormat().dayAndTime(at)}`;
  return (
    <GroupRow
      label={t(`notices.${kind}`)}
      hint={reason ? `${how}\n${refusalText({code: reason})}` : how}
      trailing={<Badge tone={noticeTones[status]} label={t(`notices.${status}`)} />}
    />
  );
}
