import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {auditText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    AuditLog: undefined;
    FailedJobs: undefined;
  }
}

export const auditFeature: AppFeature = {
  screens: {
    AuditLog: {
      component: deferred(async () => (await import('./screens/AuditLogScreen')).AuditLogScreen),
      path: 'admin/audit',
      permission: 'admin.audit',
    },
    FailedJobs: {
      component: deferred(
        async () => (await import('./screens/FailedJobsScreen')).FailedJobsScreen,
      ),
      path: 'admin/failed-jobs',
      permission: 'admin.workspace',
    },
  },
  slots: {
    menu: [
      {
        section: 'admin',
        screen: 'AuditLog',
        icon: 'list',
        label: () => auditText('title'),
        permission: 'admin.audit',
      },
      {
        section: 'admin',
        screen: 'FailedJobs',
        icon: 'alert-triangle',
        label: () => auditText('jobs.title'),
        permission: 'admin.workspace',
      },
    ],
  },
};
