import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {TextInputProps} from 'react-native';
import {refusalText} from '@core/i18n/pooledText';
import {typeScale} from '../../constants';
import {useField, type FieldProps} from '../../hooks/useForm';
import {useCommonText} from '../../locales';
import {IconButton} from '../basics/IconButton';
import {Captioned, Input} from './Input';

const verbatim = {autoCapitalize: 'none', autoCorrect: false} as const;

/** The keypad and typing aids for each kind of text. */
const kinds = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  email: {...verbatim, inputMode: 'email'},
  phone: {...verbatim, inputMode: 'tel'},
  url: {...verbatim, inputMode: 'url'},
  digits: {...verbatim, inputMode: 'numeric'},
  /** Money and percentages, which stay text until their schema reads them. */
  decimal: {...verbatim, inputMode: 'decimal', selectTextOnFocus: true},
  code: verbatim,
  secret: {...verbatim, autoComplete: 'off'},
} satisfies Record<string, TextInputProps>;

interface Props<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Pick<TextInputProps, 'placeholder' | 'autoComplete' | 'autoFocus' | 'onSelectionChange'> {
  kind?: keyof typeof kinds;
  /** Makes it a box of this many lines. */
  lines?: number;
  /** Makes the return key submit the form. */
  isLast?: boolean;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  kind = 'text',
  lines,
  isLast,
  ...input
}: Props<Values>) {
  const t = useCommonText();
  const {value, onChange, error, ...field} = useField<string, Values>(form, name);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Captioned label={label} hint={hint} error={error}>
      <Input
        {...kinds[kind]}
        {...input}
        {...field}
        {...(lines && {
          multiline: true,
          textAlignVertical: 'top',
          style: {minHeight: (lines + 1) * typeScale.input.lineHeight},
        })}
        {...(isLast && {enterKeyHint: 'done', onSubmitEditing: form.submit})}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
        secureTextEntry={kind === 'secret' && !isRevealed}
        trailing={
          kind === 'secret' && (
            <IconButton
              icon={isRevealed ? 'eye-off' : 'eye'}
              color="secondary"
              label={t(isRevealed ? 'password.hide' : 'password.show')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
    </Captioned>
  );
}

/** A whole number. Anything else that is typed stays on screen, and is refused beside it. */
export function NumberField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const {value, onChange, error, ...field} = useField<number | string | null, Values>(form, name);
  const read = (typed: string) => (/^\d{1,15}$/.test(typed) ? Number(typed) : typed || null);
  return (
    <Captioned
      label={label}
      hint={hint}
      error={error && typeof value === 'string' ? refusalText({code: 'not-whole'}) : error}>
      <Input
        {...kinds.digits}
        {...field}
        selectTextOnFocus
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={typed => onChange(read(typed.trim()))}
        isInvalid={Boolean(error)}
      />
    </Captioned>
  );
}
