import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {prospectorText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Prospector: undefined;
    ImportProspects: undefined;
  }
}

export const prospectorFeature: AppFeature = {
  screens: {
    Prospector: {
      component: deferred(
        async () => (await import('./screens/ProspectorScreen')).ProspectorScreen,
      ),
      path: 'prospector',
      permission: 'contacts.view',
    },
    ImportProspects: {
      component: deferred(
        async () => (await import('./screens/ImportProspectsScreen')).ImportProspectsScreen,
      ),
      path: 'prospector/import',
      permission: 'contacts.import',
    },
  },
  slots: {
    menu: [
      {
        section: 'sell',
        screen: 'Prospector',
        icon: 'map-pin',
        label: () => prospectorText('title'),
        permission: 'contacts.view',
      },
    ],
  },
};
