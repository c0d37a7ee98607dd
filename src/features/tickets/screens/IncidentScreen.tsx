import {useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {resolveIncident} from '@domain/tickets/commands';
import type {Incident, Ticket} from '@domain/tickets/records';
import {
  Badge,
  Button,
  Card,
  IconButton,
  Inline,
  Notice,
  PagedList,
  Screen,
  ScreenOfRecord,
  SectionTitle,
  Text,
} from '@shared/components';
import {useCommandAction, useFormat} from '@shared/hooks';
import {incidentSheets} from '../components/incidentSheets';
import {TicketRow} from '../components/TicketRow';
import {useTicketsText} from '../locales';

const renderRow = (ticket: Ticket) => <TicketRow ticket={ticket} />;

export function IncidentScreen({route}: ScreenProps<'Incident'>) {
  const t = useTicketsText();
  const live = useLiveRecord('incidents', route.params.incidentId);
  return (
    <ScreenOfRecord title={t('records.incidents')} live={live}>
      {incident => <IncidentView incident={incident} />}
    </ScreenOfRecord>
  );
}

function IncidentView({incident}: {incident: Incident}) {
  const t = useTicketsText();
  const {can} = useMembership();
  const {id: incidentId, name, status, ticketCount: count} = incident;
  const tickets = useLiveList('tickets', {where: {incidentId}, orderBy: 'slaOrder'});
  const [sheet, setSheet] = useState<keyof typeof incidentSheets | null>(null);
  const resolve = useCommandAction(resolveIncident, {
    confirm: {
      title: t('incidents.resolveQuestion'),
      message: t('incidents.resolveHint'),
      confirmLabel: t('resolve'),
    },
  });
  const Sheet = sheet && incidentSheets[sheet];
  const add = can('tickets.edit') && {
    label: t('incidents.addTicket'),
    onPress: () => setSheet('addTicket'),
  };

  const actions = add && (
    <>
      <IconButton icon="edit-2" label={t('incidents.rename')} onPress={() => setSheet('rename')} />
      {count > 0 && <IconButton icon="plus" color="primary" {...add} />}
    </>
  );
  const footer = can('tickets.edit') && (
    <Inline>
      {can('inbox.reply') && (
        <Button
          grow
          variant="outline"
          label={t('incidents.sendUpdate')}
          disabled={count === 0}
          onPress={() => setSheet('update')}
        />
      )}
      {status === 'open' && (
        <Button
          grow
          label={t('incidents.resolveAll')}
          isBusy={resolve.isBusy}
          onPress={() => resolve.run({incidentId})}
        />
      )}
    </Inline>
  );
  const header = (
    <>
      <Card>
        <Text variant="header" selectable>
          {name}
        </Text>
        <Inline>
          <Badge
            tone={status === 'open' ? 'warning' : 'success'}
            label={t(`values.incidents.${status}`)}
          />
          <Text color="secondary">{t('incidents.tickets', {count})}</Text>
        </Inline>
      </Card>
      {count > 0 && <LatestUpdate incident={incident} />}
    </>
  );
  return (
    <Screen title={t('records.incidents')} actions={actions} footer={footer}>
      <PagedList
        list={tickets}
        renderRow={renderRow}
        header={header}
        empty={{
          icon: 'life-buoy',
          title: t('empty.title'),
          hint: t('incidents.noTicketsHint'),
          action: add,
        }}
      />
      {Sheet && <Sheet incident={incident} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

function LatestUpdate({incident: {id: incidentId, missedCount}}: {incident: Incident}) {
  const t = useTicketsText();
  const format = useFormat();
  const [update] = useLiveList('incidentUpdates', {
    where: {incidentId},
    orderBy: '-at',
    pageSize: 1,
  }).rows;
  return (
    <>
      {update && (
        <Card>
          <Inline spread>
            <Text variant="cardTitle">{t('incidents.latestUpdate')}</Text>
            <Text variant="meta" color="secondary">
              {format.dayAndTime(update.at)}
            </Text>
          </Inline>
          <Text selectable>{update.text}</Text>
          <Text variant="label" color="secondary">
            {update.waitingTicketIds.length > 0
              ? t('incidents.sending')
              : t('incidents.sentTo', {
                  count: update.customerCount,
                  reached: update.customerCount - missedCount,
                })}
          </Text>
          {missedCount > 0 && (
            <Notice tone="warning" text={t('incidents.missed', {count: missedCount})} />
          )}
        </Card>
      )}
      <SectionTitle>{t('title')}</SectionTitle>
    </>
  );
}
