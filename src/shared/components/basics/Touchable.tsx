import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): unknown;
}

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export function Touchable({style, onPress, role = 'button', ...props}: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress?.()}
      style={({pressed}) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.7}, disabled: {opacity: 0.5}});
