import {defineTexts} from '@core/i18n/defineTexts';
import {en} from './en';
import {es} from './es';

export const {useText: useCommonText, text: commonText} = defineTexts('common', {en, es});

/** Each language under its own name. */
export const languageOptions = [
  {value: 'en', label: 'English'},
  {value: 'es', label: 'Español'},
] as const;
