import type {FieldValues} from 'react-hook-form';
import {Captioned, Input} from '@shared/components';
import {useField, type FieldProps} from '@shared/hooks';
import {useContactsText} from '../locales';

/** For a form's defaults: the words as if typed, with a space after each comma. */
export const asTyped = (words: readonly (string | number)[]) =>
  words.length > 0 ? words.join(', ').split(',') : [];

/** Holds a list that is typed with commas. Its schema trims the entries. */
export function WordsField<Values extends FieldValues>({form, name, label}: FieldProps<Values>) {
  const t = useContactsText();
  const {value = [], onChange, error, ...field} = useField<string[], Values>(form, name);
  return (
    <Captioned label={label} hint={t('form.commas')} error={error}>
      <Input
        {...field}
        aria-label={label}
        autoCapitalize="none"
        value={[value].flat().join(',')}
        onChangeText={text => onChange(text.split(','))}
        isInvalid={Boolean(error)}
      />
    </Captioned>
  );
}
