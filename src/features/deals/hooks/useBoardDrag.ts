import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent, ScrollView, View} from 'react-native';
import {useAnimatedStyle, useSharedValue, type SharedValue} from 'react-native-reanimated';
import {useDevice} from '@core/runtime/Runtime';
import type {Deal} from '@domain/deals/records';
import {space} from '@shared/constants';

// In points.
export const columnWidth = 264;
export const columnGap = space.md;
export const boardPadding = space.lg;
const edgeWidth = 40;
/** In points a millisecond, with the pointer at the very edge. */
const edgeSpeed = 0.7;

export interface Point {
  x: number;
  y: number;
}

/** What a card needs in order to be dragged. It never changes, so cards do not render again. */
export interface DragHandle {
  /** In the window. */
  pointer: SharedValue<Point>;
  /** `grip` is where the pointer is within the card. */
  lift(deal: Deal, grip: Point): void;
  release(deal: Deal, isDropped: boolean): void;
}

/** Follows a dragged card: the column that it is over, and scrolling while it is near an edge. */
export function useBoardDrag(columnCount: number, onDrop: (deal: Deal, column: number) => void) {
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const view = useRef({left: 0, width: 0, scrolled: 0});
  const pointer = useSharedValue({x: 0, y: 0});
  const anchor = useSharedValue({x: 0, y: 0});
  const [lifted, setLifted] = useState<Deal | null>(null);
  const [target, setTarget] = useState(-1);
  const latest = useRef({onDrop, columnCount, lifted});
  useEffect(() => {
    latest.current = {onDrop, columnCount, lifted};
  });

  const {guardDrags} = useDevice();
  useEffect(() => guardDrags?.(() => latest.current.lifted !== null), [guardDrags]);

  const columnUnderPointer = useCallback(() => {
    const along =
      pointer.get().x - view.current.left + view.current.scrolled - boardPadding + columnGap / 2;
    return Math.min(
      latest.current.columnCount - 1,
      Math.max(0, Math.floor(along / (columnWidth + columnGap))),
    );
  }, [pointer]);

  const handle = useMemo(
    (): DragHandle => ({
      pointer,
      lift(deal, grip) {
        setLifted(deal);
        frame.current?.measureInWindow((left, top, width) => {
          Object.assign(view.current, {left, width});
          anchor.set({x: left + grip.x, y: top + grip.y});
        });
      },
      release(deal, isDropped) {
        setLifted(null);
        anchor.set({x: 0, y: 0});
        if (isDropped) {
          latest.current.onDrop(deal, columnUnderPointer());
        }
      },
    }),
    [pointer, anchor, columnUnderPointer],
  );

  useEffect(() => {
    if (!lifted) {
      return;
    }
    let last = Date.now();
    let request = requestAnimationFrame(function follow() {
      const {left, width, scrolled} = view.current;
      const x = pointer.get().x - left;
      const depth = (distance: number) => Math.min(1, Math.max(0, 1 - distance / edgeWidth));
      const farthest =
        columnCount * (columnWidth + columnGap) - columnGap + 2 * boardPadding - width;
      const next = Math.max(
        0,
        Math.min(
          farthest,
          scrolled + (depth(width - x) - depth(x)) * edgeSpeed * (Date.now() - last),
        ),
      );
      if (width > 0 && next !== scrolled) {
        view.current.scrolled = next;
        scroller.current?.scrollTo({x: next, animated: false});
      }
      setTarget(columnUnderPointer());
      last = Date.now();
      request = requestAnimationFrame(follow);
    });
    return () => cancelAnimationFrame(request);
  }, [lifted, pointer, columnCount, columnUnderPointer]);

  const liftedStyle = useAnimatedStyle(() => ({
    // Hidden until the board has been measured.
    opacity: anchor.get().y === 0 ? 0 : 1,
    transform: [
      {translateX: pointer.get().x - anchor.get().x},
      {translateY: pointer.get().y - anchor.get().y},
      {rotate: '2deg'},
    ],
  }));

  function onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    if (!lifted) {
      view.current.scrolled = nativeEvent.contentOffset.x;
    }
  }

  return {frame, scroller, onScroll, handle, lifted, liftedStyle, target: lifted ? target : -1};
}
