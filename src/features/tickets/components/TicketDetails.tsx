import {useAppNavigation} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {changeTicket} from '@domain/tickets/commands';
import type {Ticket} from '@domain/tickets/records';
import {CustomerGroup, Group, GroupRow, PickerRow} from '@shared/components';
import {useCommandAction, useDisclosure} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useTicketOptions} from '../hooks/useTicketOptions';
import {useTicketsText} from '../locales';
import {IncidentPicker} from './IncidentPicker';

export function TicketDetails({ticket}: {ticket: Ticket}) {
  const t = useTicketsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const isReadOnly = !useMembership().can('tickets.edit');
  const {nameOf} = useTeam();
  const {statuses, priorities, assignees} = useTicketOptions();
  const {id: ticketId, contactId, contactName, conversationId, incidentId} = ticket;
  const incident = useLiveRecord('incidents', incidentId).record;
  const change = useCommandAction(changeTicket);
  const incidentPicker = useDisclosure();
  return (
    <>
      <CustomerGroup
        contactId={contactId}
        contactName={contactName}
        conversationId={conversationId}
      />
      <Group>
        <PickerRow
          icon="activity"
          label={common('fields.status')}
          options={statuses}
          selected={ticket.status}
          isReadOnly={isReadOnly}
          onPick={status => change.run({ticketId, status})}
        />
        <PickerRow
          icon="flag"
          label={t('fields.priority')}
          options={priorities}
          selected={ticket.priority}
          isReadOnly={isReadOnly}
          onPick={priority => change.run({ticketId, priority})}
        />
        <PickerRow
          icon="user-check"
          label={t('assignee')}
          options={assignees}
          selected={ticket.assigneeUid}
          fallbackLabel={nameOf(ticket.assigneeUid) ?? common('formerMember')}
          isReadOnly={isReadOnly}
          onPick={assigneeUid => change.run({ticketId, assigneeUid})}
        />
        <GroupRow
          icon="layers"
          label={t('records.incidents')}
          value={incidentId ? incident?.name : common('none')}
          onPress={isReadOnly ? undefined : incidentPicker.open}
        />
        {incidentId ? (
          <GroupRow
            icon="arrow-up-right"
            label={t('incidents.open')}
            onPress={() => navigation.navigate('Incident', {incidentId})}
          />
        ) : null}
      </Group>
      {incidentPicker.isOpen && (
        <IncidentPicker
          ticket={ticket}
          onPick={id => change.run({ticketId, incidentId: id})}
          onClose={incidentPicker.close}
        />
      )}
    </>
  );
}
