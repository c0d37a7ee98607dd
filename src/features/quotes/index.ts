import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {timelineSource} from '@features/timeline/timelineSource';
import {QuoteEntry} from './components/QuoteEntry';
import {quotesText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Quotes: undefined;
    EditQuote: {dealId: string};
    Quote: {quoteId: string};
    /** With the conversation to send it in, when that is not the deal's own. */
    QuotePdf: {quoteId: string; conversationId?: string};
    TaxSettings: undefined;
  }
}

const permission = 'deals.view';

export const quotesFeature: AppFeature = {
  screens: {
    Quotes: {
      component: deferred(async () => (await import('./screens/QuotesScreen')).QuotesScreen),
      path: 'sales/quotes',
      permission,
    },
    EditQuote: {
      component: deferred(async () => (await import('./screens/EditQuoteScreen')).EditQuoteScreen),
      path: 'deals/:dealId/quote',
      permission: 'quotes.edit',
    },
    Quote: {
      component: deferred(async () => (await import('./screens/QuoteScreen')).QuoteScreen),
      path: 'sales/quotes/:quoteId',
      permission,
    },
    QuotePdf: {
      component: deferred(async () => (await import('./screens/QuotePdfScreen')).QuotePdfScreen),
      path: 'sales/quotes/:quoteId/pdf',
      permission,
    },
    TaxSettings: {
      component: deferred(
        async () => (await import('./screens/TaxSettingsScreen')).TaxSettingsScreen,
      ),
      path: 'admin/tax',
      permission: 'admin.tax',
    },
  },
  slots: {
    menu: [
      {
        section: 'sell',
        screen: 'Quotes',
        icon: 'file-text',
        label: () => quotesText('title'),
        permission,
      },
      {
        section: 'admin',
        screen: 'TaxSettings',
        icon: 'percent',
        label: () => quotesText('records.taxSettings'),
        permission: 'admin.tax',
      },
    ],
    dealSections: [
      {
        name: 'quotes',
        Section: deferred(async () => (await import('./components/DealQuotes')).DealQuotes),
      },
    ],
    timeline: [
      timelineSource('quotes', {
        permission,
        timeField: 'createdAt',
        Entry: QuoteEntry,
        pageSize: 2,
      }),
    ],
  },
};
