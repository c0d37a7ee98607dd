import {useMemo} from 'react';
import {ScrollView, View} from 'react-native';
import {useMembership} from '@core/session/Membership';
import {toLocalDateTime} from '@domain/time/zonedTime';
import {Text} from '@shared/components';
import {radius, space} from '@shared/constants';
import {useNow} from '@shared/hooks';
import {themedStyles, useIsWide} from '@shared/theme/theme';
import {
  clockText,
  layOutColumn,
  minuteOfDay,
  stepsOf,
  visibleSpan,
  type AgendaRecords,
  type ColumnKey,
} from '../services/gridLayout';
import {DayColumn, pointsPerMinute} from './DayColumn';

interface Props {
  columns: readonly (ColumnKey & {title: string})[];
  records: AgendaRecords;
  /** Squeezes all columns onto the screen, instead of scrolling sideways. */
  fitsScreen: boolean;
}

const gutterWidth = 46;
/** Three columns fit a phone that is 360 points wide. */
const columnWidth = 104;

export function TimeGrid({columns, records, fitsScreen}: Props) {
  const styles = useStyles();
  const {timeZone} = useMembership().workspace;
  const isNarrow = !useIsWide() && fitsScreen;
  const instant = useNow();
  const now = toLocalDateTime(instant, timeZone);
  const {laidOut, visible} = useMemo(() => {
    const all = columns.map(key => ({
      title: key.title,
      column: layOutColumn(key, records, timeZone),
    }));
    return {laidOut: all, visible: visibleSpan(all.map(({column}) => column))};
  }, [columns, records, timeZone]);

  const offsetOf = (minute: number) => (minute - visible.from) * pointsPerMinute;
  const nowMinute = minuteOfDay(instant, timeZone);
  const showsNow = nowMinute >= visible.from && nowMinute <= visible.to;

  return (
    <ScrollView
      horizontal
      scrollEnabled={!fitsScreen}
      contentContainerStyle={[
        styles.sheet,
        !fitsScreen && {minWidth: gutterWidth + columns.length * columnWidth},
      ]}>
      <View style={styles.titles}>
        {laidOut.map(({title, column}) => (
          <Text
            key={`${column.agentUid}${column.date}`}
            variant={isNarrow ? 'tag' : 'label'}
            color={fitsScreen && now.startsWith(column.date) ? 'primary' : 'text'}
            align="center"
            numberOfLines={1}
            style={!isNarrow && styles.title}
            grow>
            {title}
          </Text>
        ))}
      </View>
      <ScrollView focusable contentContainerStyle={styles.scrolled}>
        <View style={[styles.grid, {height: offsetOf(visible.to)}]}>
          <View aria-hidden style={styles.gutter}>
            {stepsOf(visible, 60).map(minute => (
              <Text
                key={minute}
                variant="tag"
                color="secondary"
                maxFontSizeMultiplier={1.2}
                style={[styles.hour, {top: offsetOf(minute)}]}>
                {clockText(minute)}
              </Text>
            ))}
          </View>
          {laidOut.map(({title, column}) => (
            <View key={`${column.agentUid}${column.date}`} style={styles.lane}>
              <DayColumn
                column={column}
                name={title}
                visible={visible}
                now={now}
                isNarrow={isNarrow}
              />
              {showsNow && now.startsWith(column.date) && (
                <View testID="now-line" style={[styles.now, {top: offsetOf(nowMinute)}]} />
              )}
            </View>
          ))}
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  sheet: {width: '100%', flexDirection: 'column'},
  titles: {flexDirection: 'row', paddingLeft: gutterWidth, paddingVertical: space.sm},
  title: {paddingHorizontal: space.xs},
  // The bottom clears the floating button.
  scrolled: {paddingTop: space.sm, paddingBottom: 88},
  grid: {flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.divider},
  gutter: {width: gutterWidth},
  hour: {position: 'absolute', right: space.sm - 2, marginTop: -7},
  lane: {flex: 1},
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.error,
    pointerEvents: 'none',
  },
}));
