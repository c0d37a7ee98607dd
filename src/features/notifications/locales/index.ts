import {defineTexts} from '@core/i18n/defineTexts';
import {en} from './en';
import {es} from './es';

// "notifications" itself is the namespace that every feature's sentences are pooled in.
export const {useText: useNotificationsText, text: notificationsText} = defineTexts(
  'notificationScreens',
  {en, es},
);
