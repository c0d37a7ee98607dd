import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {radius, space, touchTarget} from '../../constants';
import {themedStyles, usePalette} from '../../theme/theme';
import {Icon, type Glyph} from './Icon';
import {Text, type TextColor} from './Text';
import {Touchable} from './Touchable';

const labelColors = {
  primary: 'onFill',
  danger: 'onFill',
  outline: 'text',
  tinted: 'primary',
  plain: 'primary',
  /** Plain, for what deletes. */
  caution: 'error',
} as const satisfies Record<string, TextColor>;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof labelColors;
  icon?: Glyph | ReactElement;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  grow,
}: ButtonProps) {
  const styles = useStyles();
  const color = labelColors[variant];
  const spinnerColor = usePalette()[color];
  const glyph = typeof icon === 'string' ? <Icon name={icon} size={18} color={color} /> : icon;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], grow && styles.grow]}>
      {isBusy ? <ActivityIndicator size={18} color={spinnerColor} aria-hidden /> : glyph}
      <Text variant="rowTitle" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  grow: {flex: 1},
  primary: {backgroundColor: palette.primary},
  danger: {backgroundColor: palette.error},
  outline: {backgroundColor: palette.card, borderWidth: 1, borderColor: palette.outline},
  tinted: {backgroundColor: palette.primaryTint},
  caution: {paddingHorizontal: space.sm},
  plain: {paddingHorizontal: space.sm},
}));
