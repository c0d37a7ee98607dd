import {memo} from 'react';
import {View} from 'react-native';
import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {takesItsSlot, type Appointment} from '@domain/agenda/appointment';
import type {LocalDateTime} from '@domain/time/zonedTime';
import {Text, Touchable} from '@shared/components';
import {radius, space, touchTarget} from '@shared/constants';
import {useCommonText} from '@shared/locales';
import {themedStyles, usePalette} from '@shared/theme/theme';
import {useAgendaText} from '../locales';
import {clockText, stepsOf, type GridColumn, type Span} from '../services/gridLayout';
import {statusTones} from './statusTones';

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

export const DayColumn = memo(function Column({
  column: {agentUid, date, working, appointments, absences},
  name,
  visible,
  now,
  isNarrow,
}: Props) {
  const t = useAgendaText();
  const common = useCommonText();
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useAppNavigation();
  const canBook = useMembership().can('agenda.book');

  function place(span: Span) {
    const from = Math.max(span.from, visible.from);
    return {
      top: (from - visible.from) * pointsPerMinute,
      height: Math.max(0, Math.min(span.to, visible.to) - from) * pointsPerMinute,
    };
  }

  const taken = [...appointments.filter(({item}) => takesItsSlot(item)), ...absences];
  const startOf = (minute: number) => `${date}T${clockText(minute)}`;
  const freeSlots = stepsOf(visible, slotMinutes).filter(
    from =>
      canBook &&
      startOf(from) >= now &&
      !taken.some(span => span.from < from + slotMinutes && from < span.to),
  );

  function renderAppointment({item, ...span}: Span & {item: Appointment}) {
    const tone = statusTones[item.status];
    const who = item.contactName || common('unnamedCustomer');
    return (
      <Touchable
        key={item.id}
        aria-label={[
          who,
          clockText(span.from),
          item.serviceName,
          t(`values.appointments.${item.status}`),
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Appointment', {appointmentId: item.id})}
        style={[
          styles.placed,
          styles.block,
          isNarrow && styles.narrow,
          place(span),
          {backgroundColor: palette[`${tone}Tint`], borderColor: palette[tone]},
        ]}>
        <Text variant={isNarrow ? 'tab' : 'label'} numberOfLines={1}>
          {isNarrow ? who.split(' ')[0] : who}
        </Text>
        <Text
          variant={isNarrow ? 'tab' : 'meta'}
          color={tone}
          numberOfLines={item.durationMin > slotMinutes ? 2 : 1}>
          {[clockText(span.from), !isNarrow && item.serviceName].filter(Boolean).join(' ')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.column}>
      {working.map(span => (
        <View key={span.from} style={[styles.placed, styles.working, place(span)]} />
      ))}
      {stepsOf(visible, 60).map(from => (
        <View key={from} style={[styles.placed, styles.hourLine, place({from, to: from})]} />
      ))}
      {absences
        .filter(span => place(span).height > 0)
        .map(({item, ...span}) => (
          <View key={item.id} style={[styles.placed, styles.absence, place(span)]}>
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
          style={[styles.placed, place({from, to: from + slotMinutes})]}
        />
      ))}
      {appointments.map(renderAppointment)}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  column: {flex: 1, borderLeftWidth: 1, borderColor: palette.divider},
  placed: {position: 'absolute', left: 0, right: 0, overflow: 'hidden'},
  working: {backgroundColor: palette.card},
  hourLine: {borderTopWidth: 1, borderColor: palette.divider},
  absence: {padding: space.xs, backgroundColor: palette.secondaryTint},
  block: {
    marginHorizontal: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderRadius: radius.field,
  },
  narrow: {marginHorizontal: 1, paddingHorizontal: 2},
}));
