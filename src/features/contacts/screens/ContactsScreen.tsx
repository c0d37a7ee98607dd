import {useCallback, useState} from 'react';
import {useCommand} from '@core/commands/useCommand';
import type {ScreenProps} from '@core/features/screens';
import {useDevice} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {exportContacts} from '@domain/contacts/commands';
import type {Contact} from '@domain/contacts/records';
import {
  ActionMenu,
  FloatingButton,
  noMatches,
  PagedList,
  Screen,
  SearchBar,
  type BlankProps,
} from '@shared/components';
import {useAction, useSearch} from '@shared/hooks';
import {ContactRow} from '../components/ContactRow';
import {SegmentChips, SegmentSummary} from '../components/SegmentChips';
import {useSegments} from '../hooks/useSegments';
import {useContactsText} from '../locales';

export function ContactsScreen({navigation}: ScreenProps<'Contacts'>) {
  const t = useContactsText();
  const {can} = useMembership();
  const device = useDevice();
  // One or the other, because a query can look inside only one of a record's lists.
  const [{typed = '', segmentId}, setFilter] = useState<{typed?: string; segmentId?: string}>({});
  const segments = useSegments().rows;
  const segment = segments.find(({id}) => id === segmentId);
  const contacts = useSearch('contacts', typed, {
    where: segment && {segmentIds: {contains: segment.id}},
    orderBy: 'sortName',
  });

  const makeExport = useCommand(exportContacts);
  const exporting = useAction(async () =>
    device.shareFile(await makeExport({segmentId: segment?.id})),
  );
  const open = useCallback(
    (contactId: string) => navigation.navigate('Contact', {contactId}),
    [navigation],
  );
  const renderRow = useCallback(
    (contact: Contact) => <ContactRow contact={contact} onOpen={open} />,
    [open],
  );
  const importAction =
    can('contacts.import') &&
    ({
      icon: 'upload',
      label: t('import.title'),
      onPress: () => navigation.navigate('ImportContacts'),
    } as const);

  const empty: BlankProps = segment
    ? {icon: 'filter', title: t('empty.segment'), hint: t('empty.segmentHint')}
    : {icon: 'users', title: t('empty.title'), hint: t('empty.hint'), action: importAction};

  return (
    <Screen
      title={t('title')}
      subtitle={exporting.isBusy ? t('export.busy') : undefined}
      actions={
        <ActionMenu
          title={t('title')}
          actions={[
            importAction,
            can('contacts.export') && {
              icon: 'download',
              label: segment ? t('export.segment', {name: segment.name}) : t('export.all'),
              onPress: exporting.run,
            },
            can('contacts.edit') && {
              icon: 'copy',
              label: t('duplicates.title'),
              onPress: () => navigation.navigate('Duplicates'),
            },
            can('contacts.edit') && {
              icon: 'sliders',
              label: t('fields.customFields'),
              onPress: () => navigation.navigate('CustomFields'),
            },
          ]}
        />
      }>
      <SearchBar
        value={typed}
        onChangeText={text => setFilter({typed: text})}
        placeholder={t('search')}
      />
      <SegmentChips
        segments={segments}
        selectedId={segment?.id}
        onSelect={id => setFilter({segmentId: id})}
      />
      <PagedList
        list={contacts}
        renderRow={renderRow}
        empty={typed ? noMatches() : empty}
        header={segment && <SegmentSummary key={segment.changedAt} segment={segment} />}
      />
      {can('contacts.edit') && (
        <FloatingButton label={t('new')} onPress={() => navigation.navigate('NewContact')} />
      )}
    </Screen>
  );
}
