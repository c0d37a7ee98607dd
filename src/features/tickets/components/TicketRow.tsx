import {useAppNavigation} from '@core/features/screens';
import {useTeam} from '@core/session/useTeam';
import type {Ticket} from '@domain/tickets/records';
import {RecordRow, Tile} from '@shared/components';
import {useCommonText} from '@shared/locales';
import {useSla} from '../hooks/useSla';
import {useTicketsText} from '../locales';
import {TicketBadges} from './TicketBadges';

export function TicketRow({ticket}: {ticket: Ticket}) {
  const t = useTicketsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const {id: ticketId, number, subject, contactName, assigneeUid} = ticket;
  const assignee = useTeam().nameOf(assigneeUid) ?? t('unassigned');
  return (
    <RecordRow
      leading={<SlaTile ticket={ticket} />}
      title={subject}
      meta={`#${number}`}
      subtitle={`${contactName || common('unnamedCustomer')} · ${assignee}`}
      badges={<TicketBadges ticket={ticket} />}
      onPress={() => navigation.navigate('Ticket', {ticketId})}
    />
  );
}

function SlaTile({ticket}: {ticket: Ticket}) {
  const {icon, tone} = useSla(ticket);
  return <Tile icon={icon} tone={tone} />;
}
