import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {campaignsText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Campaigns: undefined;
    NewCampaign: undefined;
    Campaign: {campaignId: string};
    EditCampaign: {campaignId: string};
    CampaignRecipients: {campaignId: string};
  }
}

export const campaignsFeature: AppFeature = {
  screens: {
    Campaigns: {
      component: deferred(async () => (await import('./screens/CampaignsScreen')).CampaignsScreen),
      path: 'campaigns',
      permission: 'campaigns.view',
    },
    NewCampaign: {
      component: deferred(
        async () => (await import('./screens/CampaignFormScreens')).NewCampaignScreen,
      ),
      path: 'campaigns/new',
      permission: 'campaigns.send',
    },
    Campaign: {
      component: deferred(async () => (await import('./screens/CampaignScreen')).CampaignScreen),
      path: 'campaigns/:campaignId',
      permission: 'campaigns.view',
    },
    EditCampaign: {
      component: deferred(
        async () => (await import('./screens/CampaignFormScreens')).EditCampaignScreen,
      ),
      path: 'campaigns/:campaignId/edit',
      permission: 'campaigns.send',
    },
    CampaignRecipients: {
      component: deferred(
        async () => (await import('./screens/RecipientsScreen')).RecipientsScreen,
      ),
      path: 'campaigns/:campaignId/recipients',
      permission: 'campaigns.view',
    },
  },
  slots: {
    menu: [
      {
        section: 'sell',
        screen: 'Campaigns',
        icon: 'send',
        label: () => campaignsText('title'),
        permission: 'campaigns.view',
      },
    ],
  },
};
