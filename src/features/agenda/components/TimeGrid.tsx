import {useMemo, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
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

  const getOffset = (minute: number) => (minute - visible.from) * pointsPerMinute;
  const nowMinute = minuteOfDay(instant, timeZone);
  const showsNow = nowMinute >= visible.from && nowMinute <= visible.to;
  const containsToday = columns.some(({date}) => now.startsWith(date));

  // The hour gutter is translated by the horizontal scroll offset, which pins it to the left edge.
  const scrollX = useSharedValue(0);
  const trackScrollX = useAnimatedScrollHandler(({contentOffset}) => scrollX.set(contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({transform: [{translateX: scrollX.get()}]}));

  const verticalScroll = useRef<ScrollView>(null);
  const hasInitialOffset = useRef(false);
  function scrollToNowOnce() {
    if (!hasInitialOffset.current && showsNow && containsToday) {
      verticalScroll.current?.scrollTo({
        y: Math.max(0, getOffset(nowMinute - 60)),
        animated: false,
      });
    }
    hasInitialOffset.current = true;
  }

  return (
    <Animated.ScrollView
      horizontal
      onScroll={trackScrollX}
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
            numberOfLines={fitsScreen ? 1 : 2}
            style={!isNarrow && styles.title}
            grow>
            {title}
          </Text>
        ))}
      </View>
      <ScrollView
        ref={verticalScroll}
        focusable
        onContentSizeChange={scrollToNowOnce}
        contentContainerStyle={styles.scrolled}>
        <View style={[styles.grid, {height: getOffset(visible.to)}]}>
          <Animated.View aria-hidden style={[styles.gutter, pinnedStyle]}>
            {stepsOf(visible, 60).map(minute => (
              <Text
                key={minute}
                variant="tag"
                color="secondary"
                maxFontSizeMultiplier={1.2}
                style={[styles.hour, {top: getOffset(minute)}]}>
                {clockText(minute)}
              </Text>
            ))}
          </Animated.View>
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
                <View testID="now-line" style={[styles.now, {top: getOffset(nowMinute)}]} />
              )}
            </View>
          ))}
        </View>
      </ScrollView>
    </Animated.ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  sheet: {width: '100%', flexDirection: 'column'},
  titles: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gutterWidth,
    paddingVertical: space.sm,
  },
  title: {paddingHorizontal: space.xs},
  // The bottom clears the floating button.
  scrolled: {paddingTop: space.sm, paddingBottom: 88},
  grid: {flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.divider},
  gutter: {width: gutterWidth, zIndex: 1, backgroundColor: palette.page},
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
