import {useMemo} from 'react';
import {useLanguage} from '@core/i18n/defineTexts';
import {useMembership} from '@core/session/Membership';
import {quoteStateOn} from '@domain/quotes/quoteState';
import type {Quote} from '@domain/quotes/records';
import {formatsOf, type Formats} from '@domain/workspace/formats';
import {useFormat} from '@shared/hooks';
import {useQuotesText} from '../locales';

const tones = {
  draft: 'secondary',
  sent: 'primary',
  accepted: 'success',
  rejected: 'error',
  expired: 'warning',
  replaced: 'secondary',
} as const;

/** A quote keeps the currency that it was written in. */
export function useFormatsIn(currency?: string): Formats {
  const {workspace} = useMembership();
  const language = useLanguage();
  return useMemo(
    () => formatsOf({...workspace, language, currency: currency ?? workspace.currency}),
    [workspace, language, currency],
  );
}

export function useQuoteLook(quote: Quote) {
  const t = useQuotesText();
  const state = quoteStateOn(useFormat().dayOf(Date.now()), quote);
  return {
    state,
    tone: tones[state],
    label: t(`values.quotes.${state}`),
    total: useFormatsIn(quote.currency).money(quote.total),
  };
}
