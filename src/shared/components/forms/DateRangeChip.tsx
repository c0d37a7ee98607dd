import {useState} from 'react';
import {namedRanges, type DateRange} from '@domain/time/dateRanges';
import type {LocalDate} from '@domain/time/zonedTime';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormat} from '../../hooks/useFormat';
import {useCommonText} from '../../locales';
import {Chip, ChipGroup} from '../basics/Chip';
import {Text} from '../basics/Text';
import {Sheet} from '../overlays/Sheet';
import {MonthGrid} from './MonthGrid';

const presets = [
  'today',
  'last7Days',
  'last30Days',
  'last90Days',
  'thisMonth',
  'lastMonth',
  'last12Months',
] as const;

interface Props {
  value: DateRange | undefined;
  onChange(range: DateRange): void;
  /** Offers "any date". */
  onClear?(): void;
}

/** Picks a preset in one tap, or a first and a last day in two. */
export function DateRangeChip({value, onChange, onClear}: Props) {
  const t = useCommonText();
  const format = useFormat();
  const sheet = useDisclosure();
  const [firstPick, setFirstPick] = useState<LocalDate>();
  const rangeOf = (name: (typeof presets)[number]) => namedRanges[name](format.dayOf(Date.now()));
  const preset = presets.find(
    name => rangeOf(name).from === value?.from && rangeOf(name).to === value?.to,
  );
  const custom = value ? format.range(value) : t('ranges.any');

  function finish(apply?: () => void) {
    sheet.close();
    setFirstPick(undefined);
    apply?.();
  }

  function pickDay(date: LocalDate) {
    if (firstPick) {
      finish(() =>
        onChange(date < firstPick ? {from: date, to: firstPick} : {from: firstPick, to: date}),
      );
    } else {
      setFirstPick(date);
    }
  }

  return (
    <>
      <Chip
        kind="picker"
        icon="calendar"
        label={preset ? t(`ranges.${preset}`) : custom}
        isSelected={Boolean(value && onClear)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={t('ranges.title')} onClose={() => finish()}>
          <ChipGroup label={t('ranges.title')}>
            {onClear && (
              <Chip label={t('ranges.any')} isSelected={!value} onPress={() => finish(onClear)} />
            )}
            {presets.map(name => (
              <Chip
                key={name}
                label={t(`ranges.${name}`)}
                isSelected={name === preset}
                onPress={() => finish(() => onChange(rangeOf(name)))}
              />
            ))}
          </ChipGroup>
          <Text variant="label" color="secondary" aria-live="polite">
            {t(firstPick ? 'ranges.pickLast' : 'ranges.pickFirst')}
          </Text>
          <MonthGrid from={firstPick ?? value?.from} to={firstPick ?? value?.to} onPick={pickDay} />
        </Sheet>
      )}
    </>
  );
}
