import {createContext, useCallback, useRef, type PropsWithChildren} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import {space} from '../../constants';
import {useIsWide} from '../../theme/theme';

/** Scrolls the enclosing `ChipBar` to centre a chip. Null outside a scrollable bar. */
export const ScrollToChipContext = createContext<((chip: LayoutRectangle) => void) | null>(null);

/** A row of filter chips. It scrolls on a phone, and wraps in a wide window, where a mouse cannot swipe. */
export function ChipBar({children}: PropsWithChildren) {
  const isWide = useIsWide();
  const {width: windowWidth} = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToChip = useCallback(
    ({x, width}: LayoutRectangle) =>
      scrollViewRef.current?.scrollTo({x: Math.max(0, x + width / 2 - windowWidth / 2)}),
    [windowWidth],
  );

  if (isWide) {
    return <View style={[styles.content, styles.wrapped]}>{children}</View>;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      <ScrollToChipContext value={scrollToChip}>{children}</ScrollToChipContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  content: {columnGap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap'},
});
