import {useAppNavigation} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {createIncident} from '@domain/tickets/commands';
import type {Incident} from '@domain/tickets/records';
import {
  Badge,
  FloatingButton,
  FormSheet,
  PagedList,
  RecordRow,
  Screen,
  TextField,
  Tile,
} from '@shared/components';
import {useCommandForm, useDisclosure, useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useTicketsText} from '../locales';

const renderRow = (incident: Incident) => <IncidentRow incident={incident} />;

export function IncidentsScreen() {
  const t = useTicketsText();
  const incidents = useLiveList('incidents', {orderBy: '-createdAt'});
  const creating = useDisclosure();
  const add = useMembership().can('tickets.edit') && {
    label: t('incidents.new'),
    onPress: creating.open,
  };
  return (
    <Screen title={t('incidents.title')}>
      <PagedList
        list={incidents}
        renderRow={renderRow}
        empty={{
          icon: 'layers',
          title: t('incidents.none'),
          hint: t('incidents.noneHint'),
          action: add,
        }}
      />
      {add && incidents.rows.length > 0 && <FloatingButton {...add} />}
      {creating.isOpen && <NewIncidentSheet onClose={creating.close} />}
    </Screen>
  );
}

function IncidentRow({
  incident: {id: incidentId, name, status, ticketCount, createdAt},
}: {
  incident: Incident;
}) {
  const t = useTicketsText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const tone = status === 'open' ? 'warning' : 'success';
  return (
    <RecordRow
      leading={<Tile icon="layers" tone={tone} />}
      title={name}
      subtitle={t('incidents.tickets', {count: ticketCount})}
      meta={format.recent(createdAt)}
      trailing={<Badge tone={tone} label={t(`values.incidents.${status}`)} />}
      onPress={() => navigation.navigate('Incident', {incidentId})}
    />
  );
}

function NewIncidentSheet({onClose}: {onClose(): void}) {
  const t = useTicketsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const form = useCommandForm(createIncident, {
    defaults: {name: ''},
    onDone({incidentId}) {
      onClose();
      navigation.navigate('Incident', {incidentId});
    },
  });
  return (
    <FormSheet
      title={t('incidents.new')}
      form={form}
      submitLabel={t('incidents.create')}
      onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={common('fields.name')}
        hint={t('incidents.nameHint')}
        isLast
      />
    </FormSheet>
  );
}
