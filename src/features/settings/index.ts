import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {settingsText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Preferences: undefined;
    Privacy: undefined;
    DeleteAccount: undefined;
  }
}

export const settingsFeature: AppFeature = {
  screens: {
    Preferences: {
      component: deferred(
        async () => (await import('./screens/PreferencesScreen')).PreferencesScreen,
      ),
      path: 'settings',
    },
    Privacy: {
      component: deferred(async () => (await import('./screens/PrivacyScreen')).PrivacyScreen),
      path: 'privacy',
      stages: ['signed-out', 'working'],
    },
    DeleteAccount: {
      component: deferred(
        async () => (await import('./screens/DeleteAccountScreen')).DeleteAccountScreen,
      ),
      path: 'delete-account',
      stages: ['no-workspace', 'working'],
    },
  },
  slots: {
    menu: [
      {
        section: 'account',
        screen: 'Preferences',
        icon: 'settings',
        label: () => settingsText('title'),
      },
    ],
  },
};
