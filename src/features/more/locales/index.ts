import {defineTexts} from '@core/i18n/defineTexts';

export const {useText: useMoreText, text: moreText} = defineTexts('more', {
  en: {
    title: 'More',
    section: {
      sell: 'Sell',
      serve: 'Serve',
      insight: 'Understand',
      admin: 'Admin',
      account: 'Account',
    },
  },
  es: {
    title: 'Más',
    section: {
      sell: 'Vender',
      serve: 'Atender',
      insight: 'Analizar',
      admin: 'Administración',
      account: 'Cuenta',
    },
  },
});
