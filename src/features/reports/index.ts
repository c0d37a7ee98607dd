import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import type {DashboardName} from '@domain/reports/dashboards';
import type {DateRange} from '@domain/time/dateRanges';
import {reportsText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Reports: ({dashboard?: DashboardName} & Partial<DateRange>) | undefined;
    AskHilanda: undefined;
  }
}

const permission = 'reports.view';

export const reportsFeature: AppFeature = {
  screens: {
    Reports: {
      component: deferred(async () => (await import('./screens/ReportsScreen')).ReportsScreen),
      path: 'reports',
      permission,
    },
    AskHilanda: {
      component: deferred(async () => (await import('./screens/AskScreen')).AskScreen),
      path: 'reports/ask',
      permission,
    },
  },
  slots: {
    menu: [
      {
        section: 'insight',
        screen: 'Reports',
        icon: 'bar-chart-2',
        label: () => reportsText('title'),
        permission,
      },
      {
        section: 'insight',
        screen: 'AskHilanda',
        icon: 'zap',
        label: () => reportsText('ask.title'),
        permission,
      },
    ],
  },
};
