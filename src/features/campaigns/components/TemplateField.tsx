import {useLiveRecord} from '@core/live/useLiveRecord';
import type {saveCampaign} from '@domain/campaigns/commands';
import type {InputOf} from '@domain/kernel/defineCommand';
import type {Template} from '@domain/templates/records';
import {TemplatePicker} from '@features/templates/components/TemplatePicker';
import {PickerButton} from '@shared/components';
import {useDisclosure, useField, type Form} from '@shared/hooks';
import {useCampaignsText} from '../locales';

type Values = InputOf<typeof saveCampaign>;

export function TemplateField({form}: {form: Form<Values>}) {
  const t = useCampaignsText();
  const picker = useDisclosure();
  const field = useField<string, Values>(form, 'templateId');
  const {record} = useLiveRecord('templates', field.value);
  const label = t('fields.templateId');

  function selectTemplate({id, name}: Template) {
    field.onChange(id);
    if (!form.getValues('name')) {
      form.setValue('name', name, {shouldDirty: true, shouldValidate: true});
    }
  }

  return (
    <>
      <PickerButton
        label={label}
        text={record?.name}
        error={field.error}
        hint={record?.approved === false ? t('awaitsApproval') : undefined}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <TemplatePicker
          title={label}
          where={{channel: form.watch('channel')}}
          onPick={selectTemplate}
          onClose={picker.close}
        />
      )}
    </>
  );
}
