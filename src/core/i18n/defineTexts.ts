import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {createContext, createElement, useContext, type PropsWithChildren} from 'react';
import {initReactI18next, useTranslation} from 'react-i18next';
import {languages, type Language} from '@domain/kernel/fields';

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  nsSeparator: false,
  // React escapes text.
  interpolation: {escapeValue: false},
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) =>
    console.error(`Missing text: ${namespace}.${key}`),
});

// `i18n.language` includes the workspace's country, which selects the separators: es-PE differs from es.
i18n.services.formatter?.add('number', value => Number(value).toLocaleString(i18n.language));

interface TextTree {
  [key: string]: string | TextTree;
}

type Singular<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type KeyOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Singular<Key>
    : `${Key}.${KeyOf<Tree[Key]>}`;
}[keyof Tree & string];

export type Translate<Tree> = (
  key: KeyOf<Tree>,
  values?: Record<string, string | number>,
) => string;

/**
 * Sections that every feature adds to, because whoever shows them cannot know the feature: the
 * sentences for refusal codes, and the audit log's names for collections, fields and values.
 */
const pooledSections = ['refusals', 'records', 'fields', 'values', 'notifications'] as const;
export type PooledSection = (typeof pooledSections)[number];

/**
 * Registers a feature's texts. `useText` is for components; `text` is for labels that a feature
 * declares. Spanish must have every key that English has.
 */
export function defineTexts<Tree extends TextTree>(
  namespace: string,
  texts: {en: Tree; es: NoInfer<Tree>},
) {
  for (const language of languages) {
    i18n.addResourceBundle(language, namespace, texts[language]);
    pooledSections.forEach(section =>
      i18n.addResourceBundle(language, section, texts[language][section] ?? {}, true),
    );
  }
  const text: Translate<Tree> = (key, values) => i18n.t(key, {...values, ns: namespace});
  const byLanguage: Record<Language, Translate<Tree>> = {
    en: i18n.getFixedT('en', namespace),
    es: i18n.getFixedT('es', namespace),
  };
  return {text, useText: () => byLanguage[useLanguage()]};
}

export const languageOf = (tag: string): Language =>
  languages.find(each => tag.startsWith(each)) ?? 'en';

const LanguageContext = createContext<Language>('en');

/** Subscribes to i18next once for the whole app, which is much cheaper than once in each row. */
export function LanguageProvider({children}: PropsWithChildren) {
  return createElement(
    LanguageContext,
    {value: languageOf(useTranslation().i18n.language)},
    children,
  );
}

export const useLanguage = () => useContext(LanguageContext);
