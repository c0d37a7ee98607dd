import {useAppNavigation} from '@core/features/screens';
import type {Ticket} from '@domain/tickets/records';
import {TimelineCard} from '@features/timeline/components/TimelineCard';
import {Inline} from '@shared/components';
import {useTicketsText} from '../locales';
import {TicketBadges} from './TicketBadges';

export function TicketEntry({record: ticket}: {record: Ticket}) {
  const t = useTicketsText();
  const navigation = useAppNavigation();
  const {id: ticketId, number, subject, createdAt, resolvedAt} = ticket;
  return (
    <TimelineCard
      icon="life-buoy"
      tone={resolvedAt ? 'success' : 'primary'}
      title={t('numbered', {number})}
      text={subject}
      at={createdAt}
      onPress={() => navigation.navigate('Ticket', {ticketId})}>
      <Inline wrap gap="xs">
        <TicketBadges ticket={ticket} />
      </Inline>
    </TimelineCard>
  );
}
