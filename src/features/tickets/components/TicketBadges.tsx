import type {Ticket} from '@domain/tickets/records';
import {Badge} from '@shared/components';
import {useSla} from '../hooks/useSla';
import {useTicketsText} from '../locales';

export function TicketBadges({ticket}: {ticket: Ticket}) {
  const t = useTicketsText();
  const {tone, wasLate, countdown} = useSla(ticket);
  return (
    <>
      <Badge icon="clock" tone={wasLate ? 'error' : tone} label={countdown} />
      <Badge icon="flag" label={t(`values.tickets.${ticket.priority}`)} />
      <Badge label={t(`values.tickets.${ticket.status}`)} />
      {ticket.missedUpdate && (
        <Badge icon="slash" tone="warning" label={t('incidents.notReached')} />
      )}
    </>
  );
}
