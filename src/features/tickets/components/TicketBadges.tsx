import type {Ticket} from '@domain/tickets/records';
import {Badge} from '@shared/components';
import {useSla} from '../hooks/useSla';
import {useTicketsText} from '../locales';

export function TicketBadges({ticket}: {ticket: Ticket}) {
  const t = useTicketsText();
  const {state, tone, wasLate, countdown} = useSla(ticket);
  const showsPriority = state !== 'done' && ticket.priority !== 'normal';
  return (
    <>
      <Badge icon="clock" tone={wasLate ? 'error' : tone} label={countdown} />
      {showsPriority && <Badge icon="flag" label={t(`values.tickets.${ticket.priority}`)} />}
      <Badge label={t(`values.tickets.${ticket.status}`)} />
      {ticket.missedUpdate && (
        <Badge icon="slash" tone="warning" label={t('incidents.notReached')} />
      )}
    </>
  );
}
