import type {FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import type {LocalDate, LocalDateTime} from '@domain/time/zonedTime';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useField, type FieldProps} from '../../hooks/useForm';
import {useFormat} from '../../hooks/useFormat';
import {useCommonText} from '../../locales';
import {Button} from '../basics/Button';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Sheet} from '../overlays/Sheet';
import {PickerButton, type CaptionProps} from './Input';
import {MonthGrid} from './MonthGrid';
import {TimePicker} from './TimePicker';

interface PickerProps extends CaptionProps {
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
