import type {FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import type {LocalDate, LocalDateTime} from '@domain/time/zonedTime';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useField, type FieldProps} from '../../hooks/useForm';
import {useFormat} from '../../hooks/useFormat';
import {useCommonText} from '../../locales';
import {Button} from '../basics/Button';
import {Chip, ChipGroup} from '../basics/Chip';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Sheet} from '../overlays/Sheet';
import {Captioned, PickerButton} from './Input';
import {MonthGrid} from './MonthGrid';

interface PickerProps {
  label: string;
  hint?: string;
  error?: string;
  /** Empty until something is picked. */
  value: string | undefined;
  onChange(value: string): void;
}

/** Picks a `LocalDate`. */
function DatePicker({
  value,
  onChange,
  isClearable,
  ...caption
}: PickerProps & {isClearable?: boolean}) {
  const t = useCommonText();
  const format = useFormat();
  const sheet = useDisclosure();
  const pick = (date: LocalDate) => {
    sheet.close();
    onChange(date);
  };
  return (
    <>
      <PickerButton
        {...caption}
        icon="calendar"
        text={value && format.date(value)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={caption.label} onClose={sheet.close}>
          <MonthGrid from={value} onPick={pick} />
          {isClearable && value ? (
            <Button variant="outline" label={t('clear')} onPress={() => pick('')} />
          ) : null}
        </Sheet>
      )}
    </>
  );
}

const twoDigitSteps = (count: number, step: number) =>
  Array.from({length: count}, (_, index) => String(index * step).padStart(2, '0'));
const hoursOfDay = twoDigitSteps(24, 1);
const minuteMarks = twoDigitSteps(12, 5);

/** Picks a time of day, `09:30`, in two taps: the hour, then the minute. */
function TimePicker({value, onChange, ...caption}: PickerProps) {
  const t = useCommonText();
  const sheet = useDisclosure();
  const [hour, minute] = value ? value.split(':') : [];

  const chips = (
    label: string,
    choices: string[],
    chosen: string | undefined,
    onPick: (choice: string) => void,
  ) => (
    <Captioned label={label}>
      <ChipGroup label={label}>
        {choices.map(choice => (
          <Chip
            key={choice}
            label={choice}
            isSelected={choice === chosen}
            onPress={() => onPick(choice)}
          />
        ))}
      </ChipGroup>
    </Captioned>
  );

  function pickMinute(picked: string) {
    sheet.close();
    onChange(`${hour ?? '09'}:${picked}`);
  }

  return (
    <>
      <PickerButton {...caption} icon="clock" text={value} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={caption.label} onClose={sheet.close}>
          {chips(t('calendar.hour'), hoursOfDay, hour, picked =>
            onChange(`${picked}:${minute ?? '00'}`),
          )}
          {chips(t('calendar.minute'), minuteMarks, minute, pickMinute)}
        </Sheet>
      )}
    </>
  );
}

export function DateField<Values extends FieldValues>({
  form,
  name,
  ...picker
}: FieldProps<Values> & {isClearable?: boolean}) {
  const {value, onChange, error} = useField<LocalDate, Values>(form, name);
  return <DatePicker {...picker} value={value} onChange={onChange} error={error} />;
}

export function TimeField<Values extends FieldValues>({form, name, ...picker}: FieldProps<Values>) {
  const {value, onChange, error} = useField<string, Values>(form, name);
  return <TimePicker {...picker} value={value} onChange={onChange} error={error} />;
}

/** Holds a `LocalDateTime` in the workspace's zone. `label` names the date. */
export function DateTimeField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const t = useCommonText();
  const {value = '', onChange, error} = useField<LocalDateTime, Values>(form, name);
  const [date = '', time = ''] = value.split('T');
  return (
    <Stack gap="xs">
      <Inline gap="md">
        <Stack style={styles.date}>
          <DatePicker
            label={label}
            value={date}
            onChange={picked => onChange(`${picked}T${time}`)}
          />
        </Stack>
        <Stack grow>
          <TimePicker
            label={t('calendar.time')}
            value={time}
            onChange={picked => onChange(`${date}T${picked}`)}
          />
        </Stack>
      </Inline>
      {(error ?? hint) ? (
        <Text
          variant="meta"
          color={error ? 'error' : 'secondary'}
          role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({date: {flex: 1.4}});
