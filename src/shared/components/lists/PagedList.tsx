import {useIsFocused} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {ActivityIndicator, FlatList, ScrollView, StyleSheet, View} from 'react-native';
import type {LiveList} from '@core/live/useLiveList';
import type {StoredRecord} from '@domain/kernel/defineCollection';
import {space} from '../../constants';
import {useCommonText} from '../../locales';
import {usePalette} from '../../theme/theme';
import {Blank, type BlankProps} from '../feedback/Blank';
import {NotReady} from '../feedback/NotReady';

interface Props<Row> {
  list: LiveList<Row>;
  /** Keep it stable with `useCallback`, and only rows that changed render again. */
  renderRow(row: Row): ReactElement;
  empty: BlankProps;
  /** Scrolls with the rows, and shows above the empty state too. */
  header?: ReactElement | false;
}

const keyOf = (row: StoredRecord) => row.id;
const Gap = () => <View style={styles.gap} />;
const rowsOnAPhone = 7;

/** Every long list: virtualised and paged, with its loading, error, offline and empty states. */
export function PagedList<Row extends StoredRecord>({list, renderRow, empty, header}: Props<Row>) {
  const isFocused = useIsFocused();
  const renderItem = useCallback(({item}: {item: Row}) => renderRow(item), [renderRow]);
  const above = header ? <View style={styles.header}>{header}</View> : null;

  if (list.status !== 'ready') {
    return <NotReady status={list.status} retry={list.retry} />;
  }
  if (list.rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
        {above}
        <Blank {...empty} />
      </ScrollView>
    );
  }
  return (
    <FlatList
      focusable
      data={list.rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      // In a browser, a covered list measures no height and so seems to be at its end.
      onEndReached={isFocused && list.hasMore ? list.loadMore : undefined}
      onEndReachedThreshold={0.5}
      initialNumToRender={rowsOnAPhone}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={above}
      ListFooterComponent={list.hasMore && !list.isCached ? LoadingMore : null}
    />
  );
}

export function LoadingMore() {
  const t = useCommonText();
  return (
    <ActivityIndicator aria-label={t('loading')} color={usePalette().primary} style={styles.more} />
  );
}

const styles = StyleSheet.create({
  // The bottom clears a floating button.
  content: {paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: 96},
  empty: {flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.md},
  header: {gap: space.md, marginBottom: space.md},
  gap: {height: space.md},
  more: {padding: space.lg},
});
