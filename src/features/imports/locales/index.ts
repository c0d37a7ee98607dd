import {defineTexts} from '@core/i18n/defineTexts';
import {en} from './en';
import {es} from './es';

export const {useText: useImportsText} = defineTexts('imports', {en, es});
