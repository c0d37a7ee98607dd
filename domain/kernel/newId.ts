import {customAlphabet} from 'nanoid';

/** A random id shaped like Firestore's own. */
export const newId: () => string = customAlphabet(
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789',
  20,
);
