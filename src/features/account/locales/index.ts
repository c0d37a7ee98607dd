import {defineTexts} from '@core/i18n/defineTexts';
import {en} from './en';
import {es} from './es';

export const {useText: useAccountText} = defineTexts('account', {en, es});
