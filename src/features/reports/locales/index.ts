import {defineTexts} from '@core/i18n/defineTexts';
import {en} from './en';
import {es} from './es';

export const {useText: useReportsText, text: reportsText} = defineTexts('reports', {en, es});
