import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {addTicketNote, changeTicket} from '@domain/tickets/commands';
import {isDone, type Ticket} from '@domain/tickets/records';
import {
  Badge,
  Button,
  Card,
  FormSheet,
  IconButton,
  Inline,
  ProgressBar,
  Screen,
  ScreenOfRecord,
  ScrollBody,
  Text,
  TextField,
} from '@shared/components';
import {useCommandAction, useCommandForm, useDisclosure, useFormat} from '@shared/hooks';
import {TicketDetails} from '../components/TicketDetails';
import {TicketHistory} from '../components/TicketHistory';
import {useSla} from '../hooks/useSla';
import {useTicketsText} from '../locales';

export function TicketScreen({route}: ScreenProps<'Ticket'>) {
  const t = useTicketsText();
  const live = useLiveRecord('tickets', route.params.ticketId);
  return (
    <ScreenOfRecord title={t('records.tickets')} live={live}>
      {ticket => <TicketView ticket={ticket} />}
    </ScreenOfRecord>
  );
}

function TicketView({ticket}: {ticket: Ticket}) {
  const t = useTicketsText();
  const canEdit = useMembership().can('tickets.edit');
  const [noting, renaming] = [useDisclosure(), useDisclosure()];
  const change = useCommandAction(changeTicket);
  const {id: ticketId, number, status} = ticket;
  const footer = canEdit && (
    <Inline>
      <Button grow variant="outline" label={t('addNote')} onPress={noting.open} />
      <Button
        grow
        variant={isDone(status) ? 'tinted' : 'primary'}
        label={t(isDone(status) ? 'reopen' : 'resolve')}
        isBusy={change.isBusy}
        onPress={() => change.run({ticketId, status: isDone(status) ? 'open' : 'resolved'})}
      />
    </Inline>
  );
  return (
    <Screen
      title={t('numbered', {number})}
      footer={footer}
      actions={
        canEdit && <IconButton icon="edit-2" label={t('editSubject')} onPress={renaming.open} />
      }>
      <ScrollBody>
        <SlaCard ticket={ticket} />
        <TicketDetails ticket={ticket} />
        <TicketHistory ticket={ticket} />
      </ScrollBody>
      {noting.isOpen && <NoteSheet ticket={ticket} onClose={noting.close} />}
      {renaming.isOpen && <SubjectSheet ticket={ticket} onClose={renaming.close} />}
    </Screen>
  );
}

function SlaCard({ticket}: {ticket: Ticket}) {
  const t = useTicketsText();
  const format = useFormat();
  const {state, icon, tone, wasLate, now, countdown} = useSla(ticket);
  const {subject, createdAt, dueAt, resolvedAt} = ticket;
  const verdict = wasLate ? 'error' : tone;
  return (
    <Card>
      <Text variant="header" selectable>
        {subject}
      </Text>
      <Inline spread>
        <Badge icon={icon} tone={tone} label={t(`state.${state}`)} />
        <Text variant="strong" color={verdict}>
          {countdown}
        </Text>
      </Inline>
      <ProgressBar
        label={t('sla.used')}
        tone={verdict}
        done={Math.max(0, (resolvedAt ?? now) - createdAt)}
        total={dueAt - createdAt}
      />
      <Text variant="meta" color="secondary">
        {t('sla.due', {time: format.dayAndTime(dueAt)})}
      </Text>
    </Card>
  );
}

interface SheetProps {
  ticket: Ticket;
  onClose(): void;
}

function NoteSheet({ticket, onClose}: SheetProps) {
  const t = useTicketsText();
  const form = useCommandForm(addTicketNote, {
    defaults: {ticketId: ticket.id, text: ''},
    onDone: onClose,
  });
  return (
    <FormSheet title={t('addNote')} form={form} onClose={onClose}>
      <TextField form={form} name="text" label={t('event.note')} hint={t('onlyTeam')} lines={4} />
    </FormSheet>
  );
}

function SubjectSheet({ticket: {id: ticketId, subject}, onClose}: SheetProps) {
  const t = useTicketsText();
  const form = useCommandForm(changeTicket, {defaults: {ticketId, subject}, onDone: onClose});
  return (
    <FormSheet title={t('editSubject')} form={form} onClose={onClose}>
      <TextField form={form} name="subject" label={t('fields.subject')} isLast />
    </FormSheet>
  );
}
