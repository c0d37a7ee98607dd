import type {PropsWithChildren} from 'react';
import {StyleSheet, type ScrollViewProps} from 'react-native';
import {KeyboardAvoidingView, KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type {SkeletonProps} from '@core/device/Device';

/** Room between the focused field and the keyboard, for its error and the form's button. */
const fieldClearance = 110;

export function KeyboardFrame({children}: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function FormScroll(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={fieldClearance} />;
}

export function Skeleton({rows, rowHeight, gap, radius, color, highlight}: SkeletonProps) {
  return (
    <SkeletonPlaceholder borderRadius={radius} backgroundColor={color} highlightColor={highlight}>
      <SkeletonPlaceholder.Item gap={gap}>
        {Array.from({length: rows}, (_, index) => (
          <SkeletonPlaceholder.Item key={index} height={rowHeight} />
        ))}
      </SkeletonPlaceholder.Item>
    </SkeletonPlaceholder>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
