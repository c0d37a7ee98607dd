import {useCallback, useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import type {Ticket} from '@domain/tickets/records';
import {slaStateOf, slaStates} from '@domain/tickets/sla';
import {
  Chip,
  ChipBar,
  FloatingButton,
  noMatches,
  PagedList,
  Screen,
  SearchBar,
  SectionTitle,
  Stack,
  type BlankProps,
} from '@shared/components';
import {useSearch} from '@shared/hooks';
import {TicketRow} from '../components/TicketRow';
import {useSlaClock} from '../hooks/useSla';
import {useTicketsText} from '../locales';

export function TicketsScreen({navigation}: ScreenProps<'Tickets'>) {
  const t = useTicketsText();
  const {member, can} = useMembership();
  const now = useSlaClock();
  const [typed, setTyped] = useState('');
  const [assigneeUid, setAssigneeUid] = useState<string | null>();
  const tickets = useSearch('tickets', typed, {where: {assigneeUid}, orderBy: 'slaOrder'});
  const add = can('tickets.edit') && {
    label: t('new'),
    onPress: () => navigation.navigate('NewTicket'),
  };

  // As text, so that a tick which moves no ticket to another group renders no row again.
  const firstOfGroups = slaStates
    .map(state => tickets.rows.find(ticket => slaStateOf(ticket, now) === state)?.id)
    .join();
  const renderRow = useCallback(
    (ticket: Ticket) => {
      const group = slaStates[firstOfGroups.split(',').indexOf(ticket.id)];
      return (
        <Stack gap="sm">
          {group && <SectionTitle>{t(`group.${group}`)}</SectionTitle>}
          <TicketRow ticket={ticket} />
        </Stack>
      );
    },
    [firstOfGroups, t],
  );

  const chip = (label: string, uid: string | null) => (
    <Chip
      kind="checkbox"
      label={label}
      isSelected={assigneeUid === uid}
      onPress={() => setAssigneeUid(assigneeUid === uid ? undefined : uid)}
    />
  );
  const nothing: BlankProps = {
    icon: 'life-buoy',
    title: t('empty.title'),
    hint: t('empty.hint'),
    action: add,
  };
  return (
    <Screen title={t('title')}>
      <SearchBar value={typed} onChangeText={setTyped} placeholder={t('search')} />
      <ChipBar>
        {chip(t('mine'), member.uid)}
        {chip(t('unassigned'), null)}
      </ChipBar>
      <PagedList list={tickets} renderRow={renderRow} empty={typed ? noMatches() : nothing} />
      {add && tickets.rows.length > 0 && <FloatingButton {...add} />}
    </Screen>
  );
}
