import {elevation, radius, space, touchTarget} from '../../constants';
import {themedStyles} from '../../theme/theme';
import {Icon, type Glyph} from './Icon';
import type {TextColor} from './Text';
import {Touchable} from './Touchable';

interface Props {
  icon: Glyph;
  /** For screen readers. */
  label: string;
  onPress(): unknown;
  color?: TextColor;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({icon, label, color = 'text', filled, ...props}: Props) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, filled && styles.filled]}>
      <Icon name={icon} size={filled ? 20 : 22} color={filled ? 'onFill' : color} />
    </Touchable>
  );
}

/** A screen's main action. The shared list leaves room for it below its last row. */
export function FloatingButton({
  icon = 'plus',
  label,
  onPress,
}: Pick<Props, 'label' | 'onPress'> & {icon?: Glyph}) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      style={[styles.button, styles.filled, styles.floating]}>
      <Icon name={icon} size={24} color="onFill" />
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: {backgroundColor: palette.primary},
  floating: {
    position: 'absolute',
    right: space.xl,
    bottom: space.xl,
    width: 56,
    height: 56,
    boxShadow: elevation.middle,
  },
}));
