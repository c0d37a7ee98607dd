import {filledIn} from '@domain/contacts/details';
import type {Contact} from '@domain/contacts/records';
import {useContactsText} from '../locales';
import {DetailsGroup} from './DetailsGroup';

export function MergePreview({preferred, other}: {preferred: Contact; other: Contact}) {
  const t = useContactsText();
  const details = filledIn(preferred, other);
  const leading = [
    {label: t('label.names'), value: details.names},
    {label: t('label.company'), value: details.company},
    {label: t('fields.tags'), value: details.tags.join(', ')},
  ];
  return <DetailsGroup title={t('merge.result')} details={details} leading={leading} />;
}
