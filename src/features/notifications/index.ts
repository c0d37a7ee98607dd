import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {NotificationBell} from './components/NotificationBell';
import {PushBridge} from './components/PushBridge';
import {notificationsText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsFeature: AppFeature = {
  screens: {
    Notifications: {
      component: deferred(
        async () => (await import('./screens/NotificationsScreen')).NotificationsScreen,
      ),
      path: 'notifications',
    },
    NotificationSettings: {
      component: deferred(
        async () =>
          (await import('./screens/NotificationSettingsScreen')).NotificationSettingsScreen,
      ),
      path: 'settings/notifications',
    },
  },
  slots: {
    background: [{Component: PushBridge}],
    inboxControls: [{Control: NotificationBell}],
    menu: [
      {
        section: 'account',
        screen: 'Notifications',
        icon: 'bell',
        label: () => notificationsText('title'),
      },
      {
        section: 'account',
        screen: 'NotificationSettings',
        icon: 'sliders',
        label: () => notificationsText('settings.title'),
      },
    ],
  },
};
