import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {contactsText} from './locales';

declare module '@core/features/screens' {
  interface TabParams {
    Contacts: {segmentId?: string} | undefined;
  }
  interface ScreenParams {
    Contact: {contactId: string};
    NewContact: undefined;
    EditContact: {contactId: string};
    MergeContacts: {contactId: string; otherId: string};
    Duplicates: undefined;
    CustomFields: undefined;
    ImportContacts: undefined;
    NewSegment: undefined;
    EditSegment: {segmentId: string};
  }
}

export const contactsFeature: AppFeature = {
  tabs: {
    Contacts: {
      component: deferred(async () => (await import('./screens/ContactsScreen')).ContactsScreen),
      path: 'contacts',
      icon: 'users',
      label: () => contactsText('title'),
      permission: 'contacts.view',
    },
  },
  screens: {
    NewContact: {
      component: deferred(
        async () => (await import('./screens/ContactFormScreens')).NewContactScreen,
      ),
      path: 'contacts/new',
      permission: 'contacts.edit',
    },
    Duplicates: {
      component: deferred(
        async () => (await import('./screens/DuplicatesScreen')).DuplicatesScreen,
      ),
      path: 'contacts/duplicates',
      permission: 'contacts.edit',
    },
    CustomFields: {
      component: deferred(
        async () => (await import('./screens/CustomFieldsScreen')).CustomFieldsScreen,
      ),
      path: 'contacts/fields',
      permission: 'contacts.edit',
    },
    ImportContacts: {
      component: deferred(
        async () => (await import('./screens/ImportContactsScreen')).ImportContactsScreen,
      ),
      path: 'contacts/import',
      permission: 'contacts.import',
    },
    Contact: {
      component: deferred(async () => (await import('./screens/ContactScreen')).ContactScreen),
      path: 'contacts/:contactId',
      permission: 'contacts.view',
    },
    EditContact: {
      component: deferred(
        async () => (await import('./screens/ContactFormScreens')).EditContactScreen,
      ),
      path: 'contacts/:contactId/edit',
      permission: 'contacts.edit',
    },
    MergeContacts: {
      component: deferred(
        async () => (await import('./screens/MergeContactsScreen')).MergeContactsScreen,
      ),
      path: 'contacts/:contactId/merge/:otherId',
      permission: 'contacts.edit',
    },
    NewSegment: {
      component: deferred(async () => (await import('./screens/SegmentScreens')).NewSegmentScreen),
      path: 'segments/new',
      permission: 'contacts.segments',
    },
    EditSegment: {
      component: deferred(async () => (await import('./screens/SegmentScreens')).EditSegmentScreen),
      path: 'segments/:segmentId',
      permission: 'contacts.segments',
    },
  },
  slots: {
    customerActions: [
      {
        icon: 'user',
        label: () => contactsText('view'),
        permission: 'contacts.view',
        isOffered: ({conversationId}) => conversationId !== undefined,
        open: (navigation, {contactId}) => navigation.navigate('Contact', {contactId}),
      },
    ],
  },
};
