import {useMembership} from '@core/session/Membership';
import {deleteCustomField, saveCustomField} from '@domain/contacts/commands';
import {fieldTypes, type CustomField} from '@domain/contacts/customFields';
import {Button, ChoiceField, FormSheet, TextField} from '@shared/components';
import {useCommandAction, useCommandForm} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useContactsText} from '../locales';
import {WordsField} from './WordsField';

export function CustomFieldSheet({field, onClose}: {field?: CustomField; onClose(): void}) {
  const t = useContactsText();
  const {can} = useMembership();
  const form = useCommandForm(saveCustomField, {
    defaults: {
      fieldId: field?.id,
      name: field?.name ?? '',
      type: field?.type ?? 'text',
      choices: field?.choices ?? [],
    },
    onDone: onClose,
  });
  return (
    <FormSheet
      title={t(field ? 'field.edit' : 'field.new')}
      form={form}
      onClose={onClose}
      below={field && can('contacts.delete') && <DeleteButton field={field} onDone={onClose} />}>
      <TextField form={form} name="name" label={t('field.name')} />
      {!field && (
        <ChoiceField
          form={form}
          name="type"
          label={t('field.type')}
          options={fieldTypes.map(value => ({value, label: t(`values.contactFields.${value}`)}))}
        />
      )}
      {form.watch('type') === 'choice' && (
        <WordsField form={form} name="choices" label={t('fields.choices')} />
      )}
    </FormSheet>
  );
}

function DeleteButton({field: {id, name}, onDone}: {field: CustomField; onDone(): void}) {
  const t = useContactsText();
  const label = useCommonText()('delete');
  const deletion = useCommandAction(deleteCustomField, {
    confirm: {
      title: t('delete.title', {name}),
      message: t('field.deleteHint'),
      confirmLabel: label,
      isDestructive: true,
    },
    onDone,
  });
  return (
    <Button
      variant="caution"
      label={label}
      isBusy={deletion.isBusy}
      onPress={() => deletion.run({fieldId: id})}
    />
  );
}
