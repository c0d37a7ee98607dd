import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {partnersText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Partners: undefined;
    Partner: {partnerId: string};
  }
}

const permission = 'admin.partners';

export const partnersFeature: AppFeature = {
  screens: {
    Partners: {
      component: deferred(async () => (await import('./screens/PartnersScreen')).PartnersScreen),
      path: 'admin/partners',
      permission,
    },
    Partner: {
      component: deferred(async () => (await import('./screens/PartnerScreen')).PartnerScreen),
      path: 'admin/partners/:partnerId',
      permission,
    },
  },
  slots: {
    menu: [
      {
        section: 'admin',
        screen: 'Partners',
        icon: 'briefcase',
        label: () => partnersText('title'),
        permission,
      },
    ],
  },
};
