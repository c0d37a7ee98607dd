import {Fragment, type ReactNode} from 'react';
import {pooledText} from '@core/i18n/pooledText';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useTeam} from '@core/session/useTeam';
import {referencedCollection, holdsInstant, holdsMember} from '@domain/audit/fieldKinds';
import {definitionOf, type CollectionName} from '@domain/collections';
import {useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useAuditText} from '../locales';

interface Props {
  entity: string;
  field: string;
  value: unknown;
}

const listed = (items: ReactNode[]) =>
  items.map((item, index) => (
    <Fragment key={index}>
      {index > 0 && ', '}
      {item}
    </Fragment>
  ));

/** A stored value in words: names for ids, dates for instants and translations for codes. */
export function AuditedValue({entity, field, value}: Props): ReactNode {
  const t = useAuditText();
  const common = useCommonText();
  const format = useFormat();
  const {nameOf} = useTeam();

  if (value === null || value === undefined || value === '') {
    return t('nothing');
  }
  if (Array.isArray(value)) {
    return listed(value.map(item => <AuditedValue entity={entity} field={field} value={item} />));
  }
  if (typeof value === 'object') {
    const parts = Object.entries(value).map(([key, item]) => (
      <>
        {pooledText('fields', key) ?? key}:{' '}
        <AuditedValue entity={entity} field={key} value={item} />
      </>
    ));
    return parts.length > 0 ? listed(parts) : t('nothing');
  }
  if (typeof value === 'boolean') {
    return t(value ? 'yes' : 'no');
  }
  if (typeof value === 'number') {
    return holdsInstant(field) ? format.dayAndTime(value) : format.number(value);
  }
  const text = String(value);
  const collection = referencedCollection(field);
  if (holdsMember(field)) {
    return nameOf(text) ?? common('formerMember');
  }
  return collection ? (
    <RecordName collection={collection} id={text} />
  ) : (
    (pooledText('values', `${entity}.${text}`) ?? text)
  );
}

function RecordName({collection, id}: {collection: CollectionName; id: string}) {
  const t = useAuditText();
  const {record, status} = useLiveRecord(collection, id);
  const {audit} = definitionOf(collection);
  if (record && audit) {
    return audit.label(record);
  }
  if (status === 'forbidden') {
    return t('hiddenRecord');
  }
  return status === 'ready' ? t('deletedRecord') : '…';
}
