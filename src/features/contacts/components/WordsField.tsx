import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Captioned, Input} from '@shared/components';
import {useField, type FieldProps} from '@shared/hooks';
import {useContactsText} from '../locales';

/** Edits a list of strings as comma-separated text. */
export function WordsField<Values extends FieldValues>({form, name, label}: FieldProps<Values>) {
  const t = useContactsText();
  const {value = [], onChange, error, ...field} = useField<string[], Values>(form, name);
  const [text, setText] = useState([value].flat().join(', '));

  function changeText(nextText: string) {
    setText(nextText);
    onChange(
      nextText
        .split(',')
        .map(word => word.trim())
        .filter(Boolean),
    );
  }

  return (
    <Captioned label={label} hint={t('form.commas')} error={error}>
      <Input
        {...field}
        aria-label={label}
        autoCapitalize="none"
        value={text}
        onChangeText={changeText}
        isInvalid={Boolean(error)}
      />
    </Captioned>
  );
}
