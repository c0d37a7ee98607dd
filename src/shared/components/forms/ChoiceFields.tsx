import type {FieldValues} from 'react-hook-form';
import {toggled} from '@domain/kernel/lists';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useField, type FieldProps} from '../../hooks/useForm';
import {Chip, ChipGroup} from '../basics/Chip';
import {SwitchRow} from '../lists/Group';
import {PickerSheet, type Option} from '../overlays/PickerSheet';
import {Captioned, PickerButton} from './Input';

interface OptionProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Option<Value>[];
  /** Called after the user has changed the value. */
  onPicked?(value: Value): void;
}

/** One of a few, as chips. */
export function ChoiceField<Values extends FieldValues, Value>({
  form,
  name,
  options,
  onPicked,
  ...caption
}: OptionProps<Values, Value>) {
  const field = useField<Value, Values>(form, name);
  const pick = (value: Value) => {
    field.onChange(value);
    onPicked?.(value);
  };
  return (
    <Captioned {...caption} error={field.error}>
      <ChipGroup label={caption.label}>
        {options.map(({value, label}) => (
          <Chip
            key={String(value)}
            label={label}
            isSelected={value === field.value}
            onPress={() => pick(value)}
          />
        ))}
      </ChipGroup>
    </Captioned>
  );
}

/** Any of a few, as chips. */
export function MultiChoiceField<Values extends FieldValues, Value>({
  form,
  name,
  options,
  ...caption
}: Omit<OptionProps<Values, Value>, 'onPicked'>) {
  const {value: chosen = [], onChange, error} = useField<Value[], Values>(form, name);
  return (
    <Captioned {...caption} error={error}>
      <ChipGroup label={caption.label} isMultiple>
        {options.map(({value, label}) => (
          <Chip
            key={String(value)}
            kind="checkbox"
            label={label}
            isSelected={chosen.includes(value)}
            onPress={() => onChange(toggled(chosen, value))}
          />
        ))}
      </ChipGroup>
    </Captioned>
  );
}

/** One of many, from a sheet. */
export function SelectField<Values extends FieldValues, Value>({
  form,
  name,
  options,
  onPicked,
  ...caption
}: OptionProps<Values, Value>) {
  const field = useField<Value, Values>(form, name);
  const sheet = useDisclosure();
  const pick = (value: Value) => {
    field.onChange(value);
    onPicked?.(value);
  };
  return (
    <>
      <PickerButton
        {...caption}
        error={field.error}
        text={options.find(({value}) => value === field.value)?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <PickerSheet
          title={caption.label}
          options={options}
          selected={field.value}
          onPick={pick}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  ...caption
}: FieldProps<Values>) {
  const {value = false, onChange} = useField<boolean, Values>(form, name);
  return <SwitchRow {...caption} isFlush isOn={value} onChange={onChange} />;
}

interface FilterProps<Value> {
  /** Shown until something is chosen. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
  /** The option that clears the filter. Without it, one of the options is always chosen. */
  anyLabel?: string;
}

/** A chip above a list that narrows it to one of many values. */
export function FilterChip<Value>({label, options, value, onChange, anyLabel}: FilterProps<Value>) {
  const sheet = useDisclosure();
  const chosen = options.find(option => option.value === value);
  const any = anyLabel ? [{value: undefined, label: anyLabel}] : [];
  return (
    <>
      <Chip
        kind="picker"
        label={chosen?.label ?? label}
        isSelected={Boolean(chosen && anyLabel)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <PickerSheet<Value | undefined>
          title={label}
          options={[...any, ...options]}
          selected={value}
          onPick={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
