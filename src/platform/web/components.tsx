import {useEffect, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type {SkeletonProps} from '@core/device/Device';

/** A browser resizes the page for its keyboard by itself. */
export function KeyboardFrame({children}: PropsWithChildren) {
  return <View style={styles.fill}>{children}</View>;
}

/** Focusable, so that the keyboard can scroll it even when it holds only text. */
export function FormScroll(props: ScrollViewProps) {
  return <ScrollView {...props} focusable />;
}

export function Skeleton({rows, rowHeight, gap, radius, color}: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, {duration: 800}), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View style={[{gap}, pulse]}>
      {Array.from({length: rows}, (_, index) => (
        <View
          key={index}
          style={{height: rowHeight, borderRadius: radius, backgroundColor: color}}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
