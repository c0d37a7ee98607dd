import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View, type ListRenderItemInfo} from 'react-native';
import type {LiveList} from '@core/live/useLiveList';
import {Blank, LoadingMore, NotReady, Stack, Text} from '@shared/components';
import {space} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {useTimelineText} from '../locales';
import type {TimelineEntry} from '../services/mergeTimeline';

interface Props {
  timeline: LiveList<TimelineEntry>;
  /** At the bottom as in a chat, or at the top as in a record's history. */
  newestAt: 'top' | 'bottom';
  /** Scrolls with the entries, next to the newest. */
  besideNewest?: ReactElement;
}

export function Timeline({timeline, newestAt, besideNewest}: Props) {
  const t = useTimelineText();
  const format = useFormat();
  const {rows, status, retry, hasMore, isCached, loadMore} = timeline;
  const isFocused = useIsFocused();
  const isChat = newestAt === 'bottom';

  function renderEntry({item: {at, record, source}, index}: ListRenderItemInfo<TimelineEntry>) {
    const above = rows[isChat ? index + 1 : index - 1];
    const startsDay = !above || format.dayOf(above.at) !== format.dayOf(at);
    return (
      <View style={styles.entry}>
        {startsDay && (
          <Text
            variant="label"
            color="secondary"
            align="center"
            role="heading"
            aria-level={2}
            style={styles.day}>
            {format.day(at)}
          </Text>
        )}
        {source.render(record)}
      </View>
    );
  }

  return (
    <FlatList
      inverted={isChat}
      focusable
      role="log"
      aria-label={t('title')}
      data={rows}
      renderItem={renderEntry}
      onEndReached={isFocused ? loadMore : undefined}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Stack gap={isChat ? 'sm' : 'lg'} style={styles.entry}>
          {besideNewest}
        </Stack>
      }
      ListFooterComponent={hasMore && !isCached ? LoadingMore : null}
      ListEmptyComponent={
        <View style={styles.blank}>
          {status === 'ready' ? (
            <Blank icon="clock" title={t('empty.title')} hint={t('empty.hint')} />
          ) : (
            <NotReady status={status} retry={retry} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.md},
  entry: {paddingVertical: space.xs},
  day: {paddingTop: space.sm, paddingBottom: space.md},
  blank: {flexGrow: 1},
});
