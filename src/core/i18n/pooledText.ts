import type {RefusalDetails, RefusalValues} from '@domain/kernel/Refusal';
import {i18n, type PooledSection} from './defineTexts';

/** Undefined when no feature has words for the key, as with a code from a newer server. */
export const pooledText = (
  section: PooledSection,
  key: string,
  values?: RefusalValues,
): string | undefined =>
  i18n.exists(key, {...values, ns: section, returnObjects: false})
    ? i18n.t(key, {...values, ns: section})
    : undefined;

export const refusalText = ({code, values}: RefusalDetails): string =>
  pooledText('refusals', code, values) ?? i18n.t('unexpected', {ns: 'refusals'});
