import {z} from 'zod';
import {optionText} from '@domain/catalogue/commands';
import type {ProductOption} from '@domain/catalogue/records';
import {splitValues} from '@domain/catalogue/variantGrid';
import {Button, FormSheet, TextField} from '@shared/components';
import {useForm} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {useCatalogueText} from '../locales';

const typedOption = z.object({
  name: optionText,
  values: z
    .string()
    .max(4000)
    .refine(typed => splitValues(typed).length > 0, 'required')
    .refine(typed => splitValues(typed).every(value => optionText.safeParse(value).success), {
      message: 'too-long',
      params: {limit: optionText.maxLength},
    }),
});

interface Props {
  option: ProductOption;
  onSave(option: ProductOption): void;
  onRemove?(): void;
  onClose(): void;
}

export function OptionSheet({option, onSave, onRemove, onClose}: Props) {
  const t = useCatalogueText();
  const form = useForm(
    typedOption,
    async ({name, values}) => onSave({name: name.trim(), values: splitValues(values)}),
    {
      defaults: {
        name: option.name,
        values: option.values.join(option.values.some(value => value.includes(',')) ? '\n' : ', '),
      },
      onDone: onClose,
    },
  );
  return (
    <FormSheet
      form={form}
      title={option.name || t('options.add')}
      submitLabel={commonText('done')}
      onClose={onClose}
      below={
        onRemove && <Button variant="caution" label={t('options.remove')} onPress={onRemove} />
      }>
      <TextField
        form={form}
        name="name"
        label={t('options.name')}
        placeholder={t('options.nameExample')}
      />
      <TextField
        form={form}
        name="values"
        lines={2}
        label={t('options.values')}
        hint={t('options.valuesHint')}
        placeholder="S, M, L"
      />
    </FormSheet>
  );
}
