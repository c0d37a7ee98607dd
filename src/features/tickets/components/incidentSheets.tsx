import {changeTicket, renameIncident, sendIncidentUpdate} from '@domain/tickets/commands';
import type {Incident} from '@domain/tickets/records';
import {FormSheet, SearchSheet, TextField} from '@shared/components';
import {useCommandAction, useCommandForm} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useTicketsText} from '../locales';

interface Props {
  incident: Incident;
  onClose(): void;
}

function AddTicketSheet({incident, onClose}: Props) {
  const t = useTicketsText();
  const change = useCommandAction(changeTicket, {toast: t('incidents.ticketAdded')});
  return (
    <SearchSheet
      staysOpen
      title={t('incidents.addTicket')}
      collection="tickets"
      query={{where: {incidentId: null}, orderBy: 'slaOrder'}}
      describe={({number, subject, contactName, status}) => ({
        label: subject,
        hint: [`#${number}`, contactName, t(`values.tickets.${status}`)]
          .filter(Boolean)
          .join(' · '),
      })}
      empty={{
        icon: 'life-buoy',
        title: t('incidents.noneToAdd'),
        hint: t('incidents.noneToAddHint'),
      }}
      onPick={({id}) => change.run({ticketId: id, incidentId: incident.id})}
      onClose={onClose}
    />
  );
}

function RenameSheet({incident: {id: incidentId, name}, onClose}: Props) {
  const t = useTicketsText();
  const common = useCommonText();
  const form = useCommandForm(renameIncident, {defaults: {incidentId, name}, onDone: onClose});
  return (
    <FormSheet title={t('incidents.rename')} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={common('fields.name')} isLast />
    </FormSheet>
  );
}

function UpdateSheet({incident, onClose}: Props) {
  const t = useTicketsText();
  const form = useCommandForm(sendIncidentUpdate, {
    defaults: {incidentId: incident.id, text: ''},
    onDone: onClose,
  });
  return (
    <FormSheet
      title={t('incidents.sendUpdate')}
      form={form}
      submitLabel={t('incidents.sendToAll')}
      onClose={onClose}>
      <TextField
        form={form}
        name="text"
        label={t('incidents.message')}
        hint={t('incidents.updateHint')}
        lines={5}
      />
    </FormSheet>
  );
}

export const incidentSheets = {addTicket: AddTicketSheet, rename: RenameSheet, update: UpdateSheet};
