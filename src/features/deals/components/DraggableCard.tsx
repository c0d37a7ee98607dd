import {memo, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector, PointerType} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import type {Deal} from '@domain/deals/records';
import type {DragHandle, Point} from '../hooks/useBoardDrag';
import {DealCard} from './DealCard';

interface Props {
  deal: Deal;
  drag: DragHandle;
  isLifted: boolean;
  onPickStage(deal: Deal): void;
}

// In milliseconds.
const holdTime = 250;
/** A browser ends a drag with a click on the card, which must not open it. */
const clickAfterDrag = 300;

export const DraggableCard = memo(function BoardCard({deal, drag, isLifted, onPickStage}: Props) {
  const navigation = useAppNavigation();
  const canMove = useMembership().can('deals.edit');
  const releasedAt = useRef(0);

  const gesture = useMemo(() => {
    const {pointer} = drag;
    const lift = (grip: Point) => drag.lift(deal, grip);
    const release = (isDropped: boolean) => {
      releasedAt.current = Date.now();
      drag.release(deal, isDropped);
    };
    const pan = () =>
      Gesture.Pan()
        .enabled(canMove)
        .onStart(({x, y, absoluteX, absoluteY}) => {
          pointer.set({x: absoluteX, y: absoluteY});
          scheduleOnRN(lift, {x, y});
        })
        .onUpdate(({absoluteX, absoluteY}) => pointer.set({x: absoluteX, y: absoluteY}))
        .onEnd((_event, isDropped) => scheduleOnRN(release, isDropped));
    // A finger holds first, so that it can still scroll. A mouse just drags.
    return Gesture.Race(
      pan().activateAfterLongPress(holdTime),
      pan().onTouchesDown(({pointerType}, manager) => {
        'worklet';
        if (pointerType !== PointerType.MOUSE) {
          manager.fail();
        }
      }),
    );
  }, [drag, deal, canMove]);

  const unlessDragged = (act: () => void) => () =>
    Date.now() - releasedAt.current > clickAfterDrag && act();

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={isLifted && styles.left}>
        <DealCard
          deal={deal}
          onOpen={unlessDragged(() => navigation.navigate('Deal', {dealId: deal.id}))}
          onMove={canMove ? unlessDragged(() => onPickStage(deal)) : undefined}
        />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({left: {opacity: 0.3}});
