import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {FeaturesContext} from '@core/features/AppFeature';
import {i18n, languageOf, LanguageProvider} from '@core/i18n/defineTexts';
import type {AppDependencies} from '@core/runtime/AppDependencies';
import {RuntimeContext, startRuntime, useDevice, type Runtime} from '@core/runtime/Runtime';
import {AccountContext} from '@core/session/Account';
import {MembershipContext} from '@core/session/Membership';
import {useSignInState} from '@core/session/useSignInState';
import {RootNavigator} from '@navigation/RootNavigator';
import {ConfirmHost, ErrorBoundary, ToastHost} from '@shared/components';
import {palettes} from '@shared/constants';
import {SchemeContext} from '@shared/theme/theme';
import {features} from './features';

export function App({dependencies}: {dependencies: AppDependencies}) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => {
    const starting = startRuntime(dependencies);
    void starting.then(setRuntime);
    return () => {
      void starting.then(started => started.stop());
    };
  }, [dependencies]);

  return (
    runtime && (
      <RuntimeContext value={runtime}>
        <FeaturesContext value={features}>
          <Provider store={runtime.store}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <LanguageProvider>
                <Shell />
              </LanguageProvider>
            </SafeAreaProvider>
          </Provider>
        </FeaturesContext>
      </RuntimeContext>
    )
  );
}

/** Applies who is signed in, and their language and appearance, to everything below. */
function Shell() {
  const {account, membership, ...progress} = useSignInState();
  const device = useDevice();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const {appearance = 'system', language} = account?.preferences ?? {};
  const country = membership?.workspace.country;
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    const languageCode = language ?? languageOf(device.region().language);
    void i18n.changeLanguage(country ? `${languageCode}-${country}` : languageCode);
  }, [language, country, device]);

  return (
    <GestureHandlerRootView style={[styles.root, {backgroundColor: palettes[scheme].page}]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SchemeContext value={scheme}>
        <AccountContext value={account}>
          <MembershipContext value={membership}>
            <ErrorBoundary>
              <ToastHost>
                <ConfirmHost>
                  <RootNavigator {...progress} />
                </ConfirmHost>
              </ToastHost>
            </ErrorBoundary>
          </MembershipContext>
        </AccountContext>
      </SchemeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
