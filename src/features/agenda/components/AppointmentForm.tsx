import {useWatch} from 'react-hook-form';
import {useCommand} from '@core/commands/useCommand';
import {refusalText} from '@core/i18n/pooledText';
import {saveAppointment} from '@domain/agenda/commands';
import type {InputOf} from '@domain/kernel/defineCommand';
import {Refusal} from '@domain/kernel/Refusal';
import {minutes} from '@domain/time/durations';
import {ContactField} from '@features/contacts/components/ContactField';
import {
  Card,
  DateTimeField,
  FormScreen,
  NumberField,
  SelectField,
  TextField,
  useConfirm,
} from '@shared/components';
import {useForm, useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useServices} from '../hooks/useAgendaRecords';
import {useAgentOptions} from '../hooks/useAgentOptions';
import {useAgendaText} from '../locales';
import {FreeSlotChips} from './FreeSlotChips';
import {RemindersField} from './RemindersField';
import {ReminderTemplatesNotice} from './ReminderTemplatesNotice';

type Values = InputOf<typeof saveAppointment>;

const warningCodes = ['outside-hours', 'agent-away'];

export function AppointmentForm({
  defaults,
  subtitle,
  onSaved,
}: {
  defaults: Values;
  subtitle?: string;
  onSaved(appointmentId: string): void;
}) {
  const t = useAgendaText();
  const common = useCommonText();
  const format = useFormat();
  const confirm = useConfirm();
  const save = useCommand(saveAppointment);
  const services = useServices().rows;
  const agents = useAgentOptions();

  async function saveWithConfirmation(values: Values) {
    try {
      return await save(values);
    } catch (error) {
      const isWarning = error instanceof Refusal && warningCodes.includes(error.code);
      if (
        isWarning &&
        (await confirm({
          title: t('form.bookAnyway'),
          message: refusalText(error.details),
          confirmLabel: t('form.book'),
        }))
      ) {
        return save({...values, despiteWarning: true});
      }
      throw error;
    }
  }

  const form = useForm(saveAppointment.input, saveWithConfirmation, {
    defaults,
    onDone: ({appointmentId}) => onSaved(appointmentId),
  });
  const [agentUid, durationMin, start, reminders] = useWatch({
    control: form.control,
    name: ['agentUid', 'durationMin', 'start', 'reminders'],
  });

  function applyServiceDefaults(serviceId: string | null) {
    const service = services.find(({id}) => id === serviceId);
    if (service) {
      form.setValue('durationMin', service.durationMin);
      form.setValue(
        'agentUid',
        service.agentUids.includes(agentUid) ? agentUid : (service.agentUids[0] ?? agentUid),
      );
    }
  }

  const serviceOptions = services.map(service => ({
    value: service.id,
    label: service.name,
    hint: `${format.duration(minutes(service.durationMin))} · ${format.money(service.price)}`,
  }));
  const isNew = !defaults.appointmentId;
  return (
    <FormScreen
      title={t(isNew ? 'form.newTitle' : 'reschedule')}
      subtitle={subtitle}
      form={form}
      submitLabel={isNew ? t('form.book') : undefined}>
      {reminders?.includes('whatsapp') && <ReminderTemplatesNotice />}
      <Card>
        {isNew && <ContactField form={form} name="contactId" label={common('fields.contactId')} />}
        {services.length > 0 && (
          <SelectField
            form={form}
            name="serviceId"
            label={t('fields.serviceName')}
            options={[...serviceOptions, {value: null, label: common('none')}]}
            onPicked={applyServiceDefaults}
          />
        )}
        <SelectField form={form} name="agentUid" label={t('fields.agentUid')} options={agents} />
      </Card>
      <Card>
        <DateTimeField form={form} name="start" label={t('form.date')} />
        <NumberField form={form} name="durationMin" label={t('fields.durationMin')} />
        <FreeSlotChips
          query={{
            agentUid,
            durationMin,
            from: start.slice(0, 10),
            movingId: defaults.appointmentId,
          }}
          selected={start}
          onPick={picked =>
            form.setValue('start', picked, {shouldDirty: true, shouldValidate: true})
          }
        />
      </Card>
      <Card>
        <RemindersField form={form} />
        <TextField
          form={form}
          name="note"
          label={t('fields.note')}
          hint={t('form.noteHint')}
          lines={2}
        />
      </Card>
    </FormScreen>
  );
}
