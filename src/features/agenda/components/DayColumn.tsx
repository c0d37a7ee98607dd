import {memo} from 'react';
import {View} from 'react-native';
import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {takesItsSlot} from '@domain/agenda/appointment';
import type {LocalDateTime} from '@domain/time/zonedTime';
import {Text, Touchable} from '@shared/components';
import {space, touchTarget} from '@shared/constants';
import {themedStyles} from '@shared/theme/theme';
import {useAgendaText} from '../locales';
import {clockText, getLane, stepsOf, type GridColumn, type Span} from '../services/gridLayout';
import {AppointmentBlock} from './AppointmentBlock';

const slotMinutes = 30;
export const pointsPerMinute = touchTarget / slotMinutes;

interface Props {
  column: GridColumn;
  /** What the column is of, for screen readers. */
  name: string;
  visible: Span;
  now: LocalDateTime;
  isNarrow: boolean;
}

export const DayColumn = memo(function Column({column, name, visible, now, isNarrow}: Props) {
  const t = useAgendaText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const canBook = useMembership().can('agenda.book');
  const {agentUid, date, working, appointments, absences} = column;

  function getFrame(span: Span) {
    const from = Math.max(span.from, visible.from);
    return {
      top: (from - visible.from) * pointsPerMinute,
      height: Math.max(0, Math.min(span.to, visible.to) - from) * pointsPerMinute,
    };
  }

  const busySpans = [...appointments.filter(({item}) => takesItsSlot(item)), ...absences];
  const startOf = (minute: number) => `${date}T${clockText(minute)}`;
  const freeSlots = stepsOf(visible, slotMinutes).filter(
    from =>
      canBook &&
      startOf(from) >= now &&
      !busySpans.some(span => span.from < from + slotMinutes && from < span.to),
  );

  return (
    <View style={styles.column}>
      {working.map(span => (
        <View key={span.from} style={[styles.placed, styles.working, getFrame(span)]} />
      ))}
      {stepsOf(visible, 60).map(from => (
        <View key={from} style={[styles.placed, styles.hourLine, getFrame({from, to: from})]} />
      ))}
      {absences
        .filter(span => getFrame(span).height > 0)
        .map(({item, ...span}) => (
          <View key={item.id} style={[styles.placed, styles.absence, getFrame(span)]}>
            <Text variant="tab" color="secondary" numberOfLines={3}>
              {'note' in item ? item.note || t('records.timeOff') : t('busyInCalendar')}
            </Text>
          </View>
        ))}
      {freeSlots.map(from => (
        <Touchable
          key={from}
          aria-label={t('bookSlot', {name, time: clockText(from)})}
          onPress={() => navigation.navigate('NewAppointment', {agentUid, start: startOf(from)})}
          style={[styles.placed, getFrame({from, to: from + slotMinutes})]}
        />
      ))}
      {appointments.map(({item, ...span}) => (
        <AppointmentBlock
          key={item.id}
          appointment={item}
          frame={getFrame(span)}
          lane={getLane(item, column)}
          isNarrow={isNarrow}
        />
      ))}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  column: {flex: 1, borderLeftWidth: 1, borderColor: palette.divider},
  placed: {position: 'absolute', left: 0, right: 0, overflow: 'hidden'},
  working: {backgroundColor: palette.card},
  hourLine: {borderTopWidth: 1, borderColor: palette.divider},
  absence: {padding: space.xs, backgroundColor: palette.secondaryTint},
}));
