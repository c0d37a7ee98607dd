import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    CreateWorkspace: undefined;
  }
}

export const workspaceFeature: AppFeature = {
  screens: {
    CreateWorkspace: {
      component: deferred(
        async () => (await import('./screens/CreateWorkspaceScreen')).CreateWorkspaceScreen,
      ),
      path: 'create-workspace',
      stages: ['no-workspace'],
    },
  },
};
