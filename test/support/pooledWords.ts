import {readdirSync} from 'node:fs';

const keysOf = (words: object): string[] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? key : keysOf(value).map(rest => `${key}.${rest}`),
  );

/** The dotted keys that the app's features put in one pooled section, repeats included. */
export const pooledKeys = (section: string, language = 'en') =>
  readdirSync('src', {recursive: true})
    .filter(path => String(path).endsWith(`locales/${language}.ts`))
    .flatMap(path => keysOf(require(`../../src/${path}`)[language][section] ?? {}));
