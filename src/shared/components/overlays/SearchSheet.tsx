import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {ListQuery} from '@core/live/useLiveList';
import type {RowOf} from '@domain/collections';
import {useSearch, type SearchableName} from '../../hooks/useSearch';
import {Blank, noMatches, type BlankProps} from '../feedback/Blank';
import {NotReady} from '../feedback/NotReady';
import {SearchInput} from '../forms/Input';
import {ShowMoreButton} from '../lists/ShowMoreButton';
import {OptionRow, type Option} from './PickerSheet';
import {Sheet} from './Sheet';

interface Props<Name extends SearchableName> {
  title: string;
  collection: Name;
  query: ListQuery<RowOf<Name>>;
  describe(row: RowOf<Name>): Omit<Option<unknown>, 'value'>;
  /** Shown when there are no records at all. Its action closes the sheet first. */
  empty: BlankProps;
  /** Between the search field and the results, such as a button that creates a record. */
  header?(searchText: string): ReactNode;
  /** Keeps the sheet open after `onPick`, for picking several records. */
  staysOpen?: boolean;
  onPick(row: RowOf<Name>): unknown;
  onClose(): void;
}

/** Picks one record from a collection of any size, by searching it. */
export function SearchSheet<Name extends SearchableName>({
  title,
  collection,
  query,
  describe,
  empty: {action, ...empty},
  header,
  staysOpen,
  onPick,
  onClose,
}: Props<Name>) {
  const [searchText, setSearchText] = useState('');
  const {rows, status, retry, hasMore, loadMore} = useSearch(collection, searchText, query);

  function pickRow(row: RowOf<Name>) {
    if (!staysOpen) {
      onClose();
    }
    onPick(row);
  }

  const closingAction = action && {
    ...action,
    onPress() {
      onClose();
      action.onPress();
    },
  };

  return (
    <Sheet title={title} onClose={onClose} isTall>
      <SearchInput value={searchText} onChangeText={setSearchText} />
      {header?.(searchText)}
      {status !== 'ready' && <NotReady status={status} retry={retry} />}
      {status === 'ready' && rows.length === 0 && (
        <Blank {...(searchText ? noMatches() : {...empty, action: closingAction})} />
      )}
      <View role="radiogroup" aria-label={title}>
        {rows.map(row => (
          <OptionRow key={row.id} {...describe(row)} onPress={() => pickRow(row)} />
        ))}
      </View>
      {hasMore && <ShowMoreButton onPress={loadMore} />}
    </Sheet>
  );
}
