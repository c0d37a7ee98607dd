import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {emailDomainText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    EmailDomain: undefined;
  }
}

const permission = 'admin.emailDomain';

export const emailDomainFeature: AppFeature = {
  screens: {
    EmailDomain: {
      component: deferred(
        async () => (await import('./screens/EmailDomainScreen')).EmailDomainScreen,
      ),
      path: 'admin/email-domain',
      permission,
    },
  },
  slots: {
    menu: [
      {
        section: 'admin',
        screen: 'EmailDomain',
        icon: 'at-sign',
        label: () => emailDomainText('title'),
        permission,
      },
    ],
  },
};
