import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useContext, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useFeatures, useSlot} from '@core/features/AppFeature';
import {loadDeferred} from '@core/features/deferred';
import {useRuntime} from '@core/runtime/Runtime';
import {MembershipContext} from '@core/session/Membership';
import type {SignInState} from '@core/session/useSignInState';
import {seconds} from '@domain/time/durations';
import {NotReady} from '@shared/components';
import {fonts, type Palette} from '@shared/constants';
import {useIsWide, usePalette} from '@shared/theme/theme';
import {linkingOf, screensOf, stateOfUrl, type RootRoutes} from './routes';
import {Sidebar} from './Sidebar';
import {TabNavigator} from './TabNavigator';
import {useStartingState} from './useStartingState';

const Stack = createNativeStackNavigator();

/** The first screen gets the network to itself for this long. */
const prefetchDelay = seconds(2);
const documentTitle = {
  formatter: (options?: {title?: string}) =>
    [options?.title, 'Hilanda'].filter(Boolean).join(' · '),
};

/** Opening another record from a record's own screen stacks it, instead of swapping it in. */
const identify = ({params}: {params?: object}) => JSON.stringify(params);

function themeOf({primary, page, card, text, divider, error}: Palette): Theme {
  const font = (fontFamily: string) => ({fontFamily, fontWeight: 'normal'}) as const;
  return {
    ...DefaultTheme,
    colors: {primary, background: page, card, text, border: divider, notification: error},
    fonts: {
      regular: font(fonts.regular),
      medium: font(fonts.semiBold),
      bold: font(fonts.bold),
      heavy: font(fonts.extraBold),
    },
  };
}

/** Offers exactly the screens that the stage and the member's role allow. */
export function RootNavigator({
  stage,
  status,
  retry,
}: Pick<SignInState, 'stage' | 'status' | 'retry'>) {
  const features = useFeatures();
  const {publicUrl, device} = useRuntime();
  const membership = useContext(MembershipContext);
  const palette = usePalette();
  const isWide = useIsWide();
  const container = useNavigationContainerRef<RootRoutes>();
  const [openRoutes, setOpenRoutes] = useState<string[]>([]);
  const theme = useMemo(() => themeOf(palette), [palette]);

  const shouldPrefetch = status === 'ready' && stage === 'working' && device.kind === 'portal';
  useEffect(() => {
    const timer = shouldPrefetch
      ? setTimeout(() => loadDeferred().catch(console.warn), prefetchDelay)
      : undefined;
    return () => clearTimeout(timer);
  }, [shouldPrefetch]);

  const screens = useMemo(
    () => [
      ...(membership ? [{name: 'Tabs', component: TabNavigator}] : []),
      ...screensOf(features).filter(
        ({stages = ['working'], permission}) =>
          stages.includes(stage) && (membership?.can(permission) ?? true),
      ),
    ],
    [features, membership, stage],
  );
  const firstScreen = screens[0]?.name;
  const linking = useMemo(
    () => linkingOf(features, publicUrl, firstScreen),
    [features, publicUrl, firstScreen],
  );
  const navigator = useMemo(
    () => (
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {screens.map(({name, component}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={name === 'Tabs' ? undefined : identify}
          />
        ))}
      </Stack.Navigator>
    ),
    [screens],
  );
  const visit = status === 'ready' ? (membership?.workspace.id ?? stage) : null;
  const initialState = useStartingState({
    visit,
    screenNames: screens.map(({name}) => name),
    stateOfUrl: url => stateOfUrl(linking, url),
  });

  function noteOpenRoutes() {
    const routes = isWide ? (container.getRootState()?.routes ?? []) : [];
    setOpenRoutes(routes.map(({name, state}) => state?.routes[state.index ?? 0]?.name ?? name));
  }

  if (status !== 'ready') {
    return (
      <SafeAreaView style={styles.fill}>
        <NotReady status={status} retry={retry} />
      </SafeAreaView>
    );
  }
  return (
    <NavigationContainer
      key={visit}
      initialState={initialState}
      ref={container}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={noteOpenRoutes}
      onStateChange={noteOpenRoutes}>
      <View style={styles.panes}>
        {isWide && membership && <Sidebar container={container} openRoutes={openRoutes} />}
        <View role="main" style={styles.fill}>
          {navigator}
        </View>
      </View>
      {membership && <Background />}
    </NavigationContainer>
  );
}

function Background() {
  return useSlot('background').map(({Component}, index) => <Component key={index} />);
}

const styles = StyleSheet.create({fill: {flex: 1}, panes: {flex: 1, flexDirection: 'row'}});
