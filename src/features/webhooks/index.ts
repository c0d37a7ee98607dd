import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {webhooksText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Webhooks: undefined;
    Webhook: {webhookId: string};
  }
}

const permission = 'admin.webhooks';

export const webhooksFeature: AppFeature = {
  screens: {
    Webhooks: {
      component: deferred(async () => (await import('./screens/WebhooksScreen')).WebhooksScreen),
      path: 'admin/webhooks',
      permission,
    },
    Webhook: {
      component: deferred(async () => (await import('./screens/WebhookScreen')).WebhookScreen),
      path: 'admin/webhooks/:webhookId',
      permission,
    },
  },
  slots: {
    menu: [
      {
        section: 'admin',
        screen: 'Webhooks',
        icon: 'code',
        label: () => webhooksText('title'),
        permission,
      },
    ],
  },
};
