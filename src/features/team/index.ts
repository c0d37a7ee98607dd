import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {teamText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Team: undefined;
    Roles: undefined;
    Role: {roleId?: string} | undefined;
    JoinWorkspace: {code?: string} | undefined;
  }
}

export const teamFeature: AppFeature = {
  screens: {
    Team: {
      component: deferred(async () => (await import('./screens/TeamScreen')).TeamScreen),
      path: 'admin/team',
      permission: 'admin.members',
    },
    Roles: {
      component: deferred(async () => (await import('./screens/RolesScreen')).RolesScreen),
      path: 'admin/roles',
      permission: 'admin.roles',
    },
    Role: {
      component: deferred(async () => (await import('./screens/RoleScreen')).RoleScreen),
      path: 'admin/role/:roleId?',
      permission: 'admin.roles',
    },
    JoinWorkspace: {
      component: deferred(
        async () => (await import('./screens/JoinWorkspaceScreen')).JoinWorkspaceScreen,
      ),
      path: 'join',
      stages: ['no-workspace', 'working'],
    },
  },
  slots: {
    menu: [
      {
        section: 'admin',
        screen: 'Team',
        icon: 'users',
        label: () => teamText('title'),
        permission: 'admin.members',
      },
      {
        section: 'admin',
        screen: 'Roles',
        icon: 'shield',
        label: () => teamText('roles.title'),
        permission: 'admin.roles',
      },
    ],
  },
};
