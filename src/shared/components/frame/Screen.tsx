import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigationState, useRoute} from '@react-navigation/native';
import {useContext, useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useAppNavigation} from '@core/features/screens';
import {useDevice} from '@core/runtime/Runtime';
import {readingWidth, space} from '../../constants';
import {themedStyles} from '../../theme/theme';
import {ErrorBoundary} from '../feedback/ErrorBoundary';
import {OfflineBanner} from '../feedback/OfflineBanner';
import {Header, type HeaderProps} from './Header';

export interface FrameProps extends HeaderProps, PropsWithChildren {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Uses the whole width of a wide window, instead of a column that is easy to read. */
  isFullWidth?: boolean;
}

/** In milliseconds. */
const entranceTime = 300;

/** The frame of every screen: header, safe areas, keyboard, offline banner and entrance. */
export function Screen({children, footer, isFullWidth, ...header}: FrameProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {key} = useRoute();
  const {KeyboardFrame} = useDevice();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const column = !isFullWidth && styles.column;

  const entered = useSharedValue(0);
  useEffect(() => entered.set(withTiming(1, {duration: entranceTime})), [entered]);
  const entrance = useAnimatedStyle(() => ({
    opacity: entered.get(),
    transform: [{scale: 0.98 + 0.02 * entered.get()}],
  }));

  useEffect(() => navigation.setOptions({title: header.title}), [navigation, header.title]);

  return (
    <SafeAreaView edges={isTab ? ['top', 'left', 'right'] : undefined} style={styles.safeArea}>
      <KeyboardFrame>
        <Header {...header} onBack={isTab || isFirst ? undefined : navigation.goBack} />
        <OfflineBanner />
        <View style={styles.page}>
          <Animated.View style={[styles.content, column, entrance]}>
            <ErrorBoundary>{children}</ErrorBoundary>
          </Animated.View>
        </View>
        {footer ? (
          <View style={styles.footer}>
            <View style={[styles.footerContent, column]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardFrame>
    </SafeAreaView>
  );
}

/** A screen's content when it is cards, groups or fields, and not one long list. */
export function ScrollBody({children}: PropsWithChildren) {
  const styles = useStyles();
  const {FormScroll} = useDevice();
  return (
    <FormScroll keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
      {children}
    </FormScroll>
  );
}

const useStyles = themedStyles(palette => ({
  safeArea: {flex: 1, backgroundColor: palette.card},
  page: {flex: 1, backgroundColor: palette.page},
  content: {flex: 1},
  column: {width: '100%', maxWidth: readingWidth, alignSelf: 'center'},
  scrolled: {flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.page},
  footer: {borderTopWidth: 1, borderColor: palette.divider},
  footerContent: {gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md},
}));
