import {StyleSheet, type ViewStyle} from 'react-native';
import {useAppNavigation} from '@core/features/screens';
import type {Appointment} from '@domain/agenda/appointment';
import {Icon, Inline, Text, Touchable} from '@shared/components';
import {radius} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {usePalette} from '@shared/theme/theme';
import {useAgendaText} from '../locales';
import type {Lane} from '../services/gridLayout';
import {statusTones} from './statusTones';

interface Props {
  appointment: Appointment;
  frame: {top: number; height: number};
  lane: Lane;
  isNarrow: boolean;
}

/** The block heights, in points, that fit one, two and three lines of text. */
const oneLineHeight = 22;
const twoLineHeight = 40;
const threeLineHeight = 58;

const statusIcons = {
  booked: null,
  confirmed: 'check',
  done: 'check-circle',
  cancelled: null,
  no_show: 'user-x',
} as const;

const laneStyles: Record<Lane, ViewStyle> = {
  full: {left: 0, right: 0},
  left: {left: 0, right: '70%'},
  right: {left: '30%', right: 0},
};

export function AppointmentBlock({appointment, frame, lane, isNarrow}: Props) {
  const t = useAgendaText();
  const common = useCommonText();
  const format = useFormat();
  const palette = usePalette();
  const navigation = useAppNavigation();
  const {id: appointmentId, contactName, serviceName, start, status} = appointment;
  const tone = statusTones[status];
  const icon = statusIcons[status];
  const name = contactName || common('unnamedCustomer');
  const time = format.time(start);
  const statusIcon = icon && <Icon name={icon} size={12} color={tone} />;
  const details = isNarrow ? (
    statusIcon
  ) : (
    <Text variant="meta" color={tone} numberOfLines={frame.height >= threeLineHeight ? 2 : 1}>
      {`${time} ${serviceName}`}
    </Text>
  );
  const content = (
    <>
      <Inline gap="none">
        <Text variant={isNarrow ? 'tab' : 'label'} numberOfLines={1} grow>
          {isNarrow ? name.split(' ')[0] : name}
        </Text>
        {!isNarrow && statusIcon}
      </Inline>
      {frame.height >= twoLineHeight && details}
    </>
  );
  return (
    <Touchable
      aria-label={[name, time, serviceName, t(`values.appointments.${status}`)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Appointment', {appointmentId})}
      style={[
        styles.block,
        isNarrow && styles.narrow,
        laneStyles[lane],
        frame,
        {backgroundColor: palette[`${tone}Tint`], borderColor: palette[tone]},
      ]}>
      {lane === 'left' ? statusIcon : content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    minHeight: oneLineHeight,
    overflow: 'hidden',
    marginHorizontal: 2,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderRadius: radius.field,
  },
  narrow: {marginHorizontal: 1, paddingHorizontal: 2},
});
