import type {Language} from '@domain/kernel/fields';

/** Stands above choices where a provider wants words and the message has none to spare. */
export const chooseLabel: Record<Language, string> = {en: 'Choose', es: 'Elegir'};

/** Never splits a character in two. */
export const cut = (text: string, length: number) => [...text].slice(0, length).join('');
