import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {timelineSource} from '@features/timeline/timelineSource';
import {DraftQuoteChip} from './components/DraftQuoteChip';
import {HoldEntry, WaitEntry} from './components/entries';
import {sellingText} from './locales';

/** Whatever is already known; the form asks for the rest. */
type Wanting = {contactId?: string; variantId?: string} | undefined;

declare module '@core/features/screens' {
  interface ScreenParams {
    DraftQuote: {conversationId: string; messageId?: string};
    Holds: undefined;
    NewHold: Wanting;
    WaitingLists: undefined;
    NewStockWait: Wanting;
    MissedDemand: undefined;
  }
}

const hold = 'inventory.hold';
const view = 'inventory.view';

export const sellingFeature: AppFeature = {
  screens: {
    DraftQuote: {
      component: deferred(
        async () => (await import('./screens/DraftQuoteScreen')).DraftQuoteScreen,
      ),
      path: 'conversations/:conversationId/quote',
      permission: 'quotes.edit',
    },
    Holds: {
      component: deferred(async () => (await import('./screens/HoldsScreen')).HoldsScreen),
      path: 'inventory/holds',
      permission: view,
    },
    NewHold: {
      component: deferred(async () => (await import('./screens/NewHoldScreen')).NewHoldScreen),
      path: 'inventory/holds/new',
      permission: hold,
    },
    WaitingLists: {
      component: deferred(
        async () => (await import('./screens/WaitingListsScreen')).WaitingListsScreen,
      ),
      path: 'waiting',
      permission: 'inbox.view',
    },
    NewStockWait: {
      component: deferred(
        async () => (await import('./screens/NewStockWaitScreen')).NewStockWaitScreen,
      ),
      path: 'waiting/new',
      permission: hold,
    },
    MissedDemand: {
      component: deferred(
        async () => (await import('./screens/MissedDemandScreen')).MissedDemandScreen,
      ),
      path: 'inventory/demand',
      permission: view,
    },
  },
  slots: {
    menu: [
      {
        section: 'sell',
        screen: 'Holds',
        icon: 'lock',
        label: () => sellingText('holds.title'),
        permission: view,
      },
      {
        section: 'sell',
        screen: 'WaitingLists',
        icon: 'clock',
        label: () => sellingText('waits.title'),
        permission: 'inbox.view',
      },
      {
        section: 'insight',
        screen: 'MissedDemand',
        icon: 'trending-down',
        label: () => sellingText('demand.title'),
        permission: view,
      },
    ],
    customerActions: [
      {
        icon: 'file-text',
        label: () => sellingText('draft.fromLatest'),
        permission: 'quotes.edit',
        isOffered: ({conversationId}) => Boolean(conversationId),
        open: (navigation, {conversationId = ''}) =>
          navigation.navigate('DraftQuote', {conversationId}),
      },
      {
        icon: 'lock',
        label: () => sellingText('holds.new'),
        permission: hold,
        open: (navigation, {contactId}) => navigation.navigate('NewHold', {contactId}),
      },
      {
        icon: 'clock',
        label: () => sellingText('waits.forStock'),
        permission: hold,
        open: (navigation, {contactId}) => navigation.navigate('NewStockWait', {contactId}),
      },
    ],
    messageFooters: [{permission: 'quotes.edit', Footer: DraftQuoteChip}],
    stockSections: [
      {
        name: 'customers',
        permission: hold,
        Section: deferred(async () => (await import('./components/StockCustomers')).StockCustomers),
      },
    ],
    dealSections: [
      {
        name: 'hold',
        permission: view,
        Section: deferred(async () => (await import('./components/DealHold')).DealHold),
      },
    ],
    appointmentSections: [
      {
        name: 'earlier',
        permission: 'agenda.book',
        Section: deferred(async () => (await import('./components/EarlierSlot')).EarlierSlot),
      },
    ],
    timeline: [
      timelineSource('holds', {
        permission: view,
        timeField: 'createdAt',
        Entry: HoldEntry,
        pageSize: 2,
      }),
      timelineSource('waits', {
        permission: 'inbox.view',
        timeField: 'createdAt',
        Entry: WaitEntry,
        pageSize: 2,
      }),
    ],
  },
};
