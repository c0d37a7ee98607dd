import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import type {TemplateChannel} from '@domain/templates/records';
import {templatesText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Templates: undefined;
    NewTemplate: {channel?: TemplateChannel} | undefined;
    Template: {templateId: string};
    EditTemplate: {templateId: string};
  }
}

const permission = 'templates.edit';

export const templatesFeature: AppFeature = {
  screens: {
    Templates: {
      component: deferred(async () => (await import('./screens/TemplatesScreen')).TemplatesScreen),
      path: 'templates',
      permission,
    },
    NewTemplate: {
      component: deferred(
        async () => (await import('./screens/TemplateFormScreens')).NewTemplateScreen,
      ),
      path: 'templates/new',
      permission,
    },
    Template: {
      component: deferred(async () => (await import('./screens/TemplateScreen')).TemplateScreen),
      path: 'templates/:templateId',
      permission,
    },
    EditTemplate: {
      component: deferred(
        async () => (await import('./screens/TemplateFormScreens')).EditTemplateScreen,
      ),
      path: 'templates/:templateId/edit',
      permission,
    },
  },
  slots: {
    menu: [
      {
        section: 'sell',
        screen: 'Templates',
        icon: 'layout',
        label: () => templatesText('title'),
        permission,
      },
    ],
    composerTools: [
      {
        icon: 'layout',
        label: () => templatesText('send.title'),
        permission: 'inbox.reply',
        worksWhenShut: true,
        isOffered: ({channelType}) => channelType === 'whatsapp',
        Sheet: deferred(
          async () => (await import('./components/SendTemplateSheet')).SendTemplateSheet,
        ),
      },
    ],
  },
};
