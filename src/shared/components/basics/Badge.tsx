import {View} from 'react-native';
import {radius, space, type Tone} from '../../constants';
import {themedStyles, usePalette} from '../../theme/theme';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({label, tone = 'secondary', icon}: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, {backgroundColor: usePalette()[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} size={11} color={tone} />}
      <Text variant="tag" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const largestShown = 99;

/** A number in a filled dot. `label` says what it counts, for screen readers. */
export function CountBadge({
  count,
  label,
  tone = 'primary',
}: {
  count: number;
  label: string;
  tone?: Tone;
}) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  return (
    count > 0 && (
      <View accessible role="img" aria-label={label} style={[styles.count, {backgroundColor}]}>
        <Text variant="tag" color="onFill">
          {count > largestShown ? `${largestShown}+` : count}
        </Text>
      </View>
    )
  );
}

const useStyles = themedStyles(() => ({
  badge: {
    flexDirection: 'row',
    maxWidth: '100%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.group,
  },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
}));
