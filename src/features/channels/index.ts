import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import type {ChannelType} from '@domain/channels/channelTypes';
import {ChannelTroubleBanner} from './components/ChannelTroubleBanner';
import {channelsText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Channels: undefined;
    /** With a `channelId`, that channel is connected again. */
    ConnectChannel: {type: ChannelType; channelId?: string} | undefined;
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
    inboxBanners: [{Banner: ChannelTroubleBanner, permission}],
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
