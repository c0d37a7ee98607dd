import {defineTexts} from '@core/i18n/defineTexts';

export const {useText: useTimelineText} = defineTexts('timeline', {
  en: {
    title: 'Timeline',
    empty: {
      title: 'Nothing here yet',
      hint: 'Messages, notes, deals and appointments will appear in order.',
    },
  },
  es: {
    title: 'Historial',
    empty: {
      title: 'Aún no hay nada',
      hint: 'Los mensajes, notas, negocios y citas aparecerán en orden.',
    },
  },
});
