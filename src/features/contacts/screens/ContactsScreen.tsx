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

export function ContactsScreen({navigation, route}: ScreenProps<'Contacts'>) {
  const t = useContactsText();
  const {can} = useMembership();
  const device = useDevice();
  const [searchText, setSearchText] = useState('');
  const segments = useSegments().rows;
  const segment = segments.find(({id}) => id === route.params?.segmentId);
  // Firestore allows one array-contains filter per query, so a segment and a search exclude each other.
  const activeSearchText = segment ? '' : searchText;
  const contacts = useSearch('contacts', activeSearchText, {
    where: segment && {segmentIds: {contains: segment.id}},
    orderBy: 'sortName',
  });

  function setFilter(text: string, segmentId?: string) {
    setSearchText(text);
    if (segmentId !== route.params?.segmentId) {
      navigation.setParams({segmentId});
    }
  }

  const createExport = useCommand(exportContacts);
  const exporting = useAction(async () =>
    device.shareFile(await createExport({segmentId: segment?.id})),
  );
  const openContact = useCallback(
    (contactId: string) => navigation.navigate('Contact', {contactId}),
    [navigation],
  );
  const renderRow = useCallback(
    (contact: Contact) => <ContactRow contact={contact} onOpen={openContact} />,
    [openContact],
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
        value={activeSearchText}
        onChangeText={text => setFilter(text)}
        placeholder={t('search')}
      />
      <SegmentChips
        segments={segments}
        selectedId={segment?.id}
        onSelect={id => setFilter('', id)}
      />
      <PagedList
        key={segment?.id}
        list={contacts}
        renderRow={renderRow}
        empty={activeSearchText ? noMatches() : empty}
        header={segment && <SegmentSummary key={segment.changedAt} segment={segment} />}
      />
      {can('contacts.edit') && (
        <FloatingButton label={t('new')} onPress={() => navigation.navigate('NewContact')} />
      )}
    </Screen>
  );
}
