import {useSlot} from '@core/features/AppFeature';
import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import type {Appointment} from '@domain/agenda/appointment';
import {
  Avatar,
  Badge,
  Card,
  Group,
  GroupRow,
  Inline,
  Screen,
  ScreenOfRecord,
  ScrollBody,
  Text,
} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {AppointmentFooter, AppointmentMenu} from '../components/AppointmentControls';
import {NoticeHistory, UndeliveredWarning} from '../components/AppointmentNotices';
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
  const {contactId, contactName, serviceName, agentUid, start, end, status, note} = appointment;
  const sections = useSlot('appointmentSections');
  const canBook = can('agenda.book');

  return (
    <Screen
      title={t('records.appointments')}
      actions={canBook && <AppointmentMenu appointment={appointment} />}
      footer={canBook && <AppointmentFooter appointment={appointment} />}>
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
        <UndeliveredWarning appointment={appointment} />
        {sections.map(({name, Section}) => (
          <Section key={name} appointment={appointment} />
        ))}
        <NoticeHistory appointment={appointment} />
      </ScrollBody>
    </Screen>
  );
}
