import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {createTicket} from '@domain/tickets/commands';
import {ContactField} from '@features/contacts/components/ContactField';
import {Card, ChoiceField, FormScreen, SelectField, TextField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useTicketOptions} from '../hooks/useTicketOptions';
import {useTicketsText} from '../locales';

export function NewTicketScreen({route, navigation}: ScreenProps<'NewTicket'>) {
  const t = useTicketsText();
  const common = useCommonText();
  const {member, can} = useMembership();
  const {priorities, assignees} = useTicketOptions();
  const {contactId = '', conversationId = null} = route.params ?? {};
  const conversation = useLiveRecord('conversations', conversationId).record;
  const form = useCommandForm(createTicket, {
    defaults: {
      contactId,
      conversationId,
      subject: '',
      priority: 'normal',
      assigneeUid: member.uid,
      note: '',
    },
    onDone: ({ticketId}) =>
      can('tickets.view') ? navigation.replace('Ticket', {ticketId}) : navigation.goBack(),
  });
  const priority = form.watch('priority');
  return (
    <FormScreen
      title={t('new')}
      subtitle={conversation?.contactName}
      form={form}
      submitLabel={t('create')}>
      <Card>
        {!conversationId && (
          <ContactField form={form} name="contactId" label={common('fields.contactId')} />
        )}
        <TextField form={form} name="subject" label={t('fields.subject')} />
        <ChoiceField
          form={form}
          name="priority"
          label={t('fields.priority')}
          options={priorities}
          hint={priorities.find(({value}) => value === priority)?.hint}
        />
        <SelectField form={form} name="assigneeUid" label={t('assignee')} options={assignees} />
        <TextField form={form} name="note" label={t('firstNote')} hint={t('onlyTeam')} lines={3} />
      </Card>
    </FormScreen>
  );
}
