import {channelTypes} from '@domain/channels/channelTypes';
import type {saveContact} from '@domain/contacts/commands';
import type {CustomField} from '@domain/contacts/customFields';
import type {InputOf} from '@domain/kernel/defineCommand';
import {
  Button,
  Card,
  DateField,
  Inline,
  PickerSheet,
  SelectField,
  TextField,
} from '@shared/components';
import {useDisclosure, type Form} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useCustomFields} from '../hooks/useCustomFields';
import {useContactsText} from '../locales';
import {CustomFieldSheet} from './CustomFieldSheet';

interface Props {
  form: Form<InputOf<typeof saveContact>>;
}

function AddButton({label, onPress}: {label: string; onPress(): void}) {
  return (
    <Inline>
      <Button variant="plain" icon="plus" label={label} onPress={onPress} />
    </Inline>
  );
}

/** An entry is removed by emptying it. */
export function ListedFields({form, name}: Props & {name: 'phones' | 'emails'}) {
  const t = useContactsText();
  const entries = form.watch(name) ?? [];
  const label = t(`label.${name}`);
  return (
    <>
      {entries.map((_, index) => (
        <TextField
          key={index}
          form={form}
          name={`${name}.${index}`}
          label={index > 0 ? `${label} ${index + 1}` : label}
          kind={name === 'phones' ? 'phone' : 'email'}
        />
      ))}
      {entries.every(Boolean) && (
        <AddButton
          label={t(`form.add.${name}`)}
          onPress={() => form.setValue(name, [...entries, ''])}
        />
      )}
    </>
  );
}

export function HandleFields({form}: Props) {
  const t = useContactsText();
  const common = useCommonText();
  const picker = useDisclosure();
  const handles = form.watch('handles') ?? {};
  const options = channelTypes.map(value => ({value, label: common(`channel.${value}`)}));
  const missing = options.filter(({value}) => handles[value] === undefined);
  return (
    <Card>
      {options
        .filter(option => !missing.includes(option))
        .map(({value, label}) => (
          <TextField
            key={value}
            form={form}
            name={`handles.${value}`}
            label={t('form.handle', {channel: label})}
            hint={t('form.handleHint')}
            kind="code"
          />
        ))}
      {missing.length > 0 && <AddButton label={t('form.add.handle')} onPress={picker.open} />}
      {picker.isOpen && (
        <PickerSheet
          title={t('form.add.handle')}
          options={missing}
          onPick={type => form.setValue('handles', {...handles, [type]: ''})}
          onClose={picker.close}
        />
      )}
    </Card>
  );
}

export function CustomValueFields({form}: Props) {
  const t = useContactsText();
  const sheet = useDisclosure();
  return (
    <Card>
      {useCustomFields().rows.map(field => (
        <CustomValueField key={field.id} form={form} field={field} />
      ))}
      <AddButton label={t('field.new')} onPress={sheet.open} />
      {sheet.isOpen && <CustomFieldSheet onClose={sheet.close} />}
    </Card>
  );
}

function CustomValueField({form, field: {id, name, type, choices}}: Props & {field: CustomField}) {
  const common = useCommonText();
  const bound = {form, name: `customFields.${id}`, label: name} as const;
  switch (type) {
    case 'date':
      return <DateField {...bound} isClearable />;
    case 'choice':
      return (
        <SelectField
          {...bound}
          options={[
            {value: '', label: common('none')},
            ...choices.map(value => ({value, label: value})),
          ]}
        />
      );
    default:
      return <TextField {...bound} kind={type === 'number' ? 'decimal' : 'text'} />;
  }
}
