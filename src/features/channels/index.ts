import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {channelsText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Channels: undefined;
    ConnectChannel: undefined;
    Channel: {channelId: string};
  }
}

const permission = 'admin.channels';

export const channelsFeature: AppFeature = {
  screens: {
    Channels: {
      component: deferred(async () => (await import('./screens/ChannelsScreen')).ChannelsScreen),
      path: 'admin/channels',
      permission,
    },
    ConnectChannel: {
      component: deferred(
        async () => (await import('./screens/ConnectChannelScreen')).ConnectChannelScreen,
      ),
      path: 'admin/channels/connect',
      permission,
    },
    Channel: {
      component: deferred(async () => (await import('./screens/ChannelScreen')).ChannelScreen),
      path: 'admin/channels/:channelId',
      permission,
    },
  },
  slots: {
    menu: [
      {
        section: 'admin',
        screen: 'Channels',
        icon: 'share-2',
        label: () => channelsText('title'),
        permission,
      },
    ],
  },
};
