import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import type {Deal, Stage} from '@domain/deals/records';
import {elevation, radius, space} from '@shared/constants';
import {boardPadding, columnGap, columnWidth, useBoardDrag} from '../hooks/useBoardDrag';
import {useMoves} from '../hooks/useMoves';
import {DealCard} from './DealCard';
import {StageColumn} from './StageColumn';
import {StagePicker} from './StagePicker';

/** The first pages of all stages together. */
const dealsAtFirst = 44;

export function Board({stages}: {stages: readonly Stage[]}) {
  const {moves, move} = useMoves();
  const [picking, setPicking] = useState<Deal | null>(null);
  const moveTo = (deal: Deal, stageId = deal.stageId) =>
    stageId !== deal.stageId && move(deal, stageId);
  const {frame, scroller, onScroll, handle, lifted, liftedStyle, target} = useBoardDrag(
    stages.length,
    (deal, column) => moveTo(deal, stages[column]?.id),
  );

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <ScrollView
        ref={scroller}
        horizontal
        scrollEnabled={!lifted}
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.columns}>
        {stages.map((stage, column) => (
          <StageColumn
            key={stage.id}
            stage={stage}
            pageSize={Math.floor(dealsAtFirst / stages.length)}
            moves={moves}
            drag={handle}
            liftedId={lifted?.id}
            isTarget={column === target}
            onPickStage={setPicking}
          />
        ))}
      </ScrollView>
      {lifted && (
        <Animated.View aria-hidden style={[styles.lifted, liftedStyle]}>
          <DealCard deal={lifted} isLifted />
        </Animated.View>
      )}
      {picking && (
        <StagePicker
          deal={picking}
          onPick={stageId => moveTo(picking, stageId)}
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  columns: {
    gap: columnGap,
    paddingHorizontal: boardPadding,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  lifted: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: columnWidth - 2 * space.sm,
    borderRadius: radius.card,
    boxShadow: elevation.high,
    pointerEvents: 'none',
  },
});
