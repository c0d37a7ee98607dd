import type {PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {elevation, radius, space} from '../../constants';
import {themedStyles} from '../../theme/theme';
import {Touchable} from './Touchable';

interface Props extends PropsWithChildren {
  onPress?(): unknown;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({children, onPress, isSelected, style}: Props) {
  const styles = useStyles();
  const look = [styles.card, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const borderWidth = 2;

const useStyles = themedStyles(palette => ({
  card: {
    gap: space.md,
    padding: space.lg - borderWidth,
    borderWidth,
    borderColor: 'transparent',
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: elevation.low,
  },
  selected: {borderColor: palette.primary, backgroundColor: palette.primaryTint},
}));
