import {useWatch} from 'react-hook-form';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {reminderChannels} from '@domain/agenda/appointment';
import type {saveAppointment} from '@domain/agenda/commands';
import type {InputOf} from '@domain/kernel/defineCommand';
import {useWhatsappNumbers} from '@features/templates/hooks/useWhatsappNumbers';
import {MultiChoiceField, Notice} from '@shared/components';
import type {Form} from '@shared/hooks';
import {useAgendaText} from '../locales';

/** The reminder channels, with a warning for each selected one that cannot reach the contact. */
export function RemindersField({form}: {form: Form<InputOf<typeof saveAppointment>>}) {
  const t = useAgendaText();
  const {can} = useMembership();
  const [contactId, channels = []] = useWatch({
    control: form.control,
    name: ['contactId', 'reminders'],
  });
  const contact = useLiveRecord('contacts', can('contacts.view') ? contactId : null).record;
  const isWhatsappConnected = useWhatsappNumbers().length > 0;
  const usesWhatsapp = channels.includes('whatsapp');
  const hasPhone = Boolean(contact?.phones.length || contact?.handles.whatsapp);
  const warnings = [
    usesWhatsapp && !isWhatsappConnected && t('refusals.no-whatsapp-number'),
    usesWhatsapp && isWhatsappConnected && !hasPhone && t('refusals.no-phone-number'),
    channels.includes('email') && !contact?.emails.length && t('refusals.no-email-address'),
  ].filter(Boolean);
  return (
    <>
      <MultiChoiceField
        form={form}
        name="reminders"
        label={t('fields.reminders')}
        hint={t('form.remindersHint')}
        options={reminderChannels.map(value => ({value, label: t(`values.appointments.${value}`)}))}
      />
      {contact && warnings.length > 0 && <Notice tone="secondary" text={warnings.join('\n')} />}
    </>
  );
}
