import {View} from 'react-native';
import {chunked} from '@domain/kernel/lists';
import {radius, touchTarget} from '../../constants';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useCommonText} from '../../locales';
import {themedStyles} from '../../theme/theme';
import {Inline} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Sheet} from '../overlays/Sheet';
import {Captioned, PickerButton, type CaptionProps} from './Input';

const createTwoDigitOptions = (count: number, step: number) =>
  Array.from({length: count}, (_, index) => String(index * step).padStart(2, '0'));

const hourOptions = createTwoDigitOptions(24, 1);
const minuteOptions = createTwoDigitOptions(12, 5);
const defaultHour = '09';
const columnCount = 6;

interface Props extends CaptionProps {
  /** `HH:mm`, or empty before the first selection. */
  value: string | undefined;
  onChange(value: string): void;
}

/** Selects a time of day in two taps: the hour, then the minute. */
export function TimePicker({value, onChange, ...caption}: Props) {
  const t = useCommonText();
  const sheet = useDisclosure();
  const [hour, minute] = value ? value.split(':') : [];

  function selectHour(selectedHour: string) {
    onChange(`${selectedHour}:${minute ?? '00'}`);
  }

  function selectMinute(selectedMinute: string) {
    sheet.close();
    onChange(`${hour ?? defaultHour}:${selectedMinute}`);
  }

  return (
    <>
      <PickerButton {...caption} icon="clock" text={value} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={caption.label} onClose={sheet.close}>
          <OptionGrid
            label={t('calendar.hour')}
            options={hourOptions}
            selected={hour}
            onSelect={selectHour}
          />
          <OptionGrid
            label={t('calendar.minute')}
            options={minuteOptions}
            selected={minute}
            onSelect={selectMinute}
          />
        </Sheet>
      )}
    </>
  );
}

interface OptionGridProps {
  label: string;
  options: string[];
  selected: string | undefined;
  onSelect(option: string): void;
}

function OptionGrid({label, options, selected, onSelect}: OptionGridProps) {
  const styles = useStyles();

  function renderOption(option: string) {
    const isSelected = option === selected;
    return (
      <Touchable
        key={option}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(option)}
        style={[styles.option, isSelected && styles.selected]}>
        <Text variant={isSelected ? 'strong' : 'body'} color={isSelected ? 'onFill' : 'text'}>
          {option}
        </Text>
      </Touchable>
    );
  }

  return (
    <Captioned label={label}>
      <View role="radiogroup" aria-label={label}>
        {chunked(options, columnCount).map(row => (
          <Inline key={row[0]} gap="none">
            {row.map(renderOption)}
          </Inline>
        ))}
      </View>
    </Captioned>
  );
}

const useStyles = themedStyles(palette => ({
  option: {flex: 1, minHeight: touchTarget, alignItems: 'center', justifyContent: 'center'},
  selected: {borderRadius: radius.group, backgroundColor: palette.primary},
}));
