import {useCallback, useState} from 'react';
import type {CustomField} from '@domain/contacts/customFields';
import {FloatingButton, PagedList, RecordRow, Screen, Tile} from '@shared/components';
import {CustomFieldSheet} from '../components/CustomFieldSheet';
import {useCustomFields} from '../hooks/useCustomFields';
import {useContactsText} from '../locales';

const icons = {text: 'type', number: 'hash', date: 'calendar', choice: 'list'} as const;

export function CustomFieldsScreen() {
  const t = useContactsText();
  const fields = useCustomFields();
  const [editing, setEditing] = useState<{field?: CustomField} | null>(null);
  const add = {label: t('field.new'), onPress: () => setEditing({})};
  const renderRow = useCallback(
    (field: CustomField) => (
      <RecordRow
        leading={<Tile icon={icons[field.type]} />}
        title={field.name}
        subtitle={field.choices.join(', ') || t(`values.contactFields.${field.type}`)}
        onPress={() => setEditing({field})}
      />
    ),
    [t],
  );
  return (
    <Screen title={t('fields.customFields')}>
      <PagedList
        list={fields}
        renderRow={renderRow}
        empty={{icon: 'sliders', title: t('field.empty'), hint: t('field.emptyHint'), action: add}}
      />
      {fields.rows.length > 0 && <FloatingButton {...add} />}
      {editing && <CustomFieldSheet field={editing.field} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
