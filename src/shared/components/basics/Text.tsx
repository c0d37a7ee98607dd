import {Text as NativeText, type TextProps} from 'react-native';
import {typeScale, type Tone} from '../../constants';
import {themedStyles} from '../../theme/theme';

export type TextColor = Tone | 'text' | 'placeholder' | 'onFill';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Takes the free space in a row. */
  grow?: boolean;
}

export function Text({variant = 'body', color = 'text', align, grow, style, ...props}: Props) {
  const styles = useStyles();
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        styles[variant],
        styles[color],
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const useStyles = themedStyles(palette => ({
  ...typeScale,
  base: {flexShrink: 1, minWidth: 0},
  grow: {flex: 1},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  text: {color: palette.text},
  placeholder: {color: palette.placeholder},
  onFill: {color: palette.onFill},
  secondary: {color: palette.secondary},
  primary: {color: palette.primary},
  success: {color: palette.success},
  warning: {color: palette.warning},
  error: {color: palette.error},
}));
