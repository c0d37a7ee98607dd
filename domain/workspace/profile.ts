import type {Language} from '../kernel/fields';

export const appearances = ['system', 'light', 'dark'] as const;

/** `users/{uid}`: a person's own choices, which only they read and write. */
export interface Profile {
  id: string;
  language?: Language;
  appearance?: (typeof appearances)[number];
  hidesChecklist?: boolean;
}
