import {blankContact} from '@domain/contacts/records';

export const addContact = (business, fields = {}) =>
  business.write(({store, now}) =>
    store.contacts.create({...blankContact('manual', now), names: 'Ana Ruiz', ...fields}),
  );
