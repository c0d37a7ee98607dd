import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../constants';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the free space of its parent. */
  grow?: boolean;
}

const gapOf = (gap: NonNullable<Props['gap']>) => gap !== 'none' && {gap: space[gap]};

/** Children one below another. */
export function Stack({gap = 'md', grow, style, ...props}: Props) {
  return <View {...props} style={[gapOf(gap), grow && styles.grow, style]} />;
}

interface InlineProps extends Props {
  wrap?: boolean;
  align?: 'top' | 'bottom';
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

/** Children side by side, centred on one line unless `align` says otherwise. */
export function Inline({gap = 'sm', wrap, align, spread, style, ...props}: InlineProps) {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[
        styles.row,
        wrap && styles.wrap,
        align && styles[align],
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  top: {alignItems: 'flex-start'},
  bottom: {alignItems: 'flex-end'},
  spread: {justifyContent: 'space-between'},
});
