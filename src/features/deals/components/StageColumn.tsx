import {FlatList, View} from 'react-native';
import type {Deal, Stage} from '@domain/deals/records';
import {NotReady, ShowMoreButton, Stack, Text} from '@shared/components';
import {radius, space} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {themedStyles} from '@shared/theme/theme';
import {columnWidth, type DragHandle} from '../hooks/useBoardDrag';
import {useColumn, type Move} from '../hooks/useMoves';
import {useDealsText} from '../locales';
import {DraggableCard} from './DraggableCard';

interface Props {
  stage: Stage;
  pageSize: number;
  moves: readonly Move[];
  drag: DragHandle;
  liftedId: string | undefined;
  isTarget: boolean;
  onPickStage(deal: Deal): void;
}

export function StageColumn({stage, pageSize, moves, liftedId, isTarget, ...card}: Props) {
  const t = useDealsText();
  const styles = useStyles();
  const format = useFormat();
  const {rows, status, retry, loadMore, hasMore, count, value} = useColumn(
    stage.id,
    pageSize,
    moves,
  );
  return (
    <View role="group" aria-label={stage.name} style={[styles.column, isTarget && styles.target]}>
      <Stack gap="none" style={styles.heading}>
        <Text variant="cardTitle" role="heading" aria-level={2} numberOfLines={1}>
          {stage.name}
        </Text>
        <Text
          variant="meta"
          color="secondary">{`${t('count', {count})} · ${format.money(value)}`}</Text>
      </Stack>
      {/* Not the shared list: a column is narrow, and stops scrolling while a card is dragged. */}
      <FlatList
        data={rows}
        renderItem={({item}) => (
          <DraggableCard {...card} deal={item} isLifted={item.id === liftedId} />
        )}
        scrollEnabled={!liftedId}
        onEndReached={({distanceFromEnd}) => distanceFromEnd >= 0 && loadMore()}
        onEndReachedThreshold={0.1}
        windowSize={5}
        contentContainerStyle={styles.cards}
        ListEmptyComponent={
          status === 'ready' ? (
            <Text color="secondary" align="center" style={styles.none}>
              {t('emptyStage')}
            </Text>
          ) : (
            <NotReady status={status} retry={retry} />
          )
        }
        ListFooterComponent={
          hasMore && rows.length < count ? <ShowMoreButton onPress={loadMore} /> : null
        }
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  column: {
    width: columnWidth,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  target: {borderColor: palette.primary, backgroundColor: palette.primaryTint},
  heading: {paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs},
  cards: {gap: space.sm, padding: space.sm, paddingBottom: 2 * space.page},
  none: {padding: space.xxl},
}));
