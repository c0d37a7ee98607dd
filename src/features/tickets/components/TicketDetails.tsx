import {useAppNavigation} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {changeTicket} from '@domain/tickets/commands';
import type {Ticket} from '@domain/tickets/records';
import {Group, GroupRow, PickerSheet, type Glyph, type Option} from '@shared/components';
import {useCommandAction, useDisclosure} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useTicketOptions} from '../hooks/useTicketOptions';
import {useTicketsText} from '../locales';
import {IncidentPicker} from './IncidentPicker';

export function TicketDetails({ticket}: {ticket: Ticket}) {
  const t = useTicketsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const {statuses, priorities, assignees} = useTicketOptions();
  const {id: ticketId, contactId, contactName, conversationId, incidentId} = ticket;
  const incident = useLiveRecord('incidents', incidentId).record;
  const change = useCommandAction(changeTicket);
  const grouping = useDisclosure();
  return (
    <>
      <Group>
        <ChoiceRow
          icon="activity"
          label={common('fields.status')}
          options={statuses}
          selected={ticket.status}
          onPick={status => change.run({ticketId, status})}
        />
        <ChoiceRow
          icon="flag"
          label={t('fields.priority')}
          options={priorities}
          selected={ticket.priority}
          onPick={priority => change.run({ticketId, priority})}
        />
        <ChoiceRow
          icon="user-check"
          label={t('assignee')}
          options={assignees}
          selected={ticket.assigneeUid}
          onPick={assigneeUid => change.run({ticketId, assigneeUid})}
        />
        <GroupRow
          icon="layers"
          label={t('records.incidents')}
          value={incidentId ? incident?.name : common('none')}
          onPress={can('tickets.edit') ? grouping.open : undefined}
        />
      </Group>
      <Group>
        <GroupRow
          icon="user"
          label={contactName || common('unnamedCustomer')}
          onPress={
            can('contacts.view') ? () => navigation.navigate('Contact', {contactId}) : undefined
          }
        />
        {conversationId && can('inbox.view') ? (
          <GroupRow
            icon="message-circle"
            label={t('openConversation')}
            onPress={() => navigation.navigate('Conversation', {conversationId})}
          />
        ) : null}
        {incidentId ? (
          <GroupRow
            icon="layers"
            label={t('incidents.open')}
            onPress={() => navigation.navigate('Incident', {incidentId})}
          />
        ) : null}
      </Group>
      {grouping.isOpen && (
        <IncidentPicker
          ticket={ticket}
          onPick={id => change.run({ticketId, incidentId: id})}
          onClose={grouping.close}
        />
      )}
    </>
  );
}

interface ChoiceProps<Value> {
  icon: Glyph;
  label: string;
  options: readonly Option<Value>[];
  selected: Value;
  onPick(value: Value): unknown;
}

function ChoiceRow<Value>({icon, label, ...picker}: ChoiceProps<Value>) {
  const common = useCommonText();
  const sheet = useDisclosure();
  const value =
    picker.options.find(option => option.value === picker.selected)?.label ??
    common('formerMember');
  return (
    <>
      <GroupRow
        icon={icon}
        label={label}
        value={value}
        onPress={useMembership().can('tickets.edit') ? sheet.open : undefined}
      />
      {sheet.isOpen && <PickerSheet {...picker} title={label} onClose={sheet.close} />}
    </>
  );
}
