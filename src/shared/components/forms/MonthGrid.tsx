import {useState} from 'react';
import {View} from 'react-native';
import {chunked} from '@domain/kernel/lists';
import {addDays, calendar, dateOf, startOfWeek, type LocalDate} from '@domain/time/zonedTime';
import {radius, touchTarget} from '../../constants';
import {useFormat} from '../../hooks/useFormat';
import {useCommonText} from '../../locales';
import {themedStyles} from '../../theme/theme';
import {IconButton} from '../basics/IconButton';
import {Inline} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

interface Props {
  /** The chosen day, or the first day of a range. */
  from: LocalDate | undefined;
  to?: LocalDate;
  onPick(date: LocalDate): void;
}

const weeksShown = 6;

export function MonthGrid({from, to = from, onPick}: Props) {
  const t = useCommonText();
  const styles = useStyles();
  const format = useFormat();
  const today = format.dayOf(Date.now());
  const [month, setMonth] = useState((to || today).slice(0, 7));
  const first = `${month}-01`;
  const weeks = chunked(
    Array.from({length: weeksShown * 7}, (_, index) => addDays(startOfWeek(first), index)),
    7,
  );
  const move = (months: number) => () =>
    setMonth(dateOf(calendar(first).add(months, 'month')).slice(0, 7));

  function renderDay(date: LocalDate) {
    const isEnd = date === from || date === to;
    const isWithin = Boolean(from && to && date >= from && date <= to);
    const plainColor = date.startsWith(month) ? 'text' : 'placeholder';
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={isWithin}
        aria-label={format.longDate(date)}
        onPress={() => onPick(date)}
        style={[styles.day, isWithin && styles.within, isEnd && styles.end]}>
        <Text
          variant={isEnd || date === today ? 'strong' : 'body'}
          color={isEnd ? 'onFill' : date === today ? 'primary' : plainColor}>
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <Inline gap="none">
        <IconButton
          icon="chevrons-left"
          color="secondary"
          label={t('calendar.previousYear')}
          onPress={move(-12)}
        />
        <IconButton icon="chevron-left" label={t('calendar.previousMonth')} onPress={move(-1)} />
        <Text variant="rowTitle" align="center" aria-live="polite" grow>
          {format.pattern(first, 'MMMM YYYY')}
        </Text>
        <IconButton icon="chevron-right" label={t('calendar.nextMonth')} onPress={move(1)} />
        <IconButton
          icon="chevrons-right"
          color="secondary"
          label={t('calendar.nextYear')}
          onPress={move(12)}
        />
      </Inline>
      <Inline gap="none" aria-hidden>
        {weeks[0]?.map(date => (
          <Text key={date} variant="tag" color="secondary" align="center" grow>
            {format.pattern(date, 'dd')}
          </Text>
        ))}
      </Inline>
      {weeks.map(week => (
        <Inline key={week[0]} gap="none">
          {week.map(renderDay)}
        </Inline>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  day: {flex: 1, minHeight: touchTarget, alignItems: 'center', justifyContent: 'center'},
  within: {backgroundColor: palette.primaryTint},
  end: {borderRadius: radius.group, backgroundColor: palette.primary},
}));
