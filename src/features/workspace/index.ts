import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {SetupChecklist} from './components/SetupChecklist';
import {workspaceText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    CreateWorkspace: undefined;
    WorkspaceDetails: undefined;
  }
}

export const workspaceFeature: AppFeature = {
  screens: {
    CreateWorkspace: {
      component: deferred(
        async () => (await import('./screens/CreateWorkspaceScreen')).CreateWorkspaceScreen,
      ),
      path: 'create-workspace',
      stages: ['no-workspace', 'working'],
    },
    WorkspaceDetails: {
      component: deferred(
        async () => (await import('./screens/WorkspaceDetailsScreen')).WorkspaceDetailsScreen,
      ),
      path: 'admin/workspace',
      permission: 'admin.workspace',
    },
  },
  slots: {
    inboxBanners: [{Banner: SetupChecklist}],
    menu: [
      {
        section: 'admin',
        screen: 'WorkspaceDetails',
        icon: 'briefcase',
        label: () => workspaceText('records.workspaces'),
        permission: 'admin.workspace',
      },
    ],
  },
};
