import { useEffect, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type RefreshControlProps,
} from 'react-native';

import { space } from '@/lib/theme/tokens';

/** Rows drawn beyond each edge, once those in view are up, so that a fling meets no blank. */
const SPARE_ROWS = 12;
const SPARE_ROWS_AFTER_MS = 250;

/** The rows that are at least half in view. */
export interface RowRange {
  first: number;
  last: number;
}

interface Props<Item> {
  items: readonly Item[];
  idOf: (item: Item) => string;
  rowHeight: number;
  renderRow: (item: Item) => ReactNode;
  /** The list starts over whenever `key` changes: with row `index` in the middle, or at the top. */
  start: { key: string; index?: number };
  whenEmpty: ReactNode;
  /** Drawn over the bottom of the list, which keeps `overlayHeight` free below its last row. */
  overlay?: (inView: RowRange) => ReactNode;
  overlayHeight?: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** How far the rows in view have moved between two versions of a list: the median, which one mover cannot sway. */
function driftOf<Item>(
  before: readonly Item[],
  after: readonly Item[],
  { first, last }: RowRange,
  idOf: (item: Item) => string,
): number {
  const wasAt = new Map(before.slice(first, last + 1).map((item, index) => [idOf(item), first + index]));
  const moves: number[] = [];
  for (let index = 0; index < after.length && moves.length < wasAt.size; index += 1) {
    const earlier = wasAt.get(idOf(after[index] as Item));
    if (earlier !== undefined) moves.push(index - earlier);
  }
  return moves.sort((a, b) => a - b)[moves.length >> 1] ?? 0;
}

/**
 * A list of equal rows that draws only those near the view. Unlike FlatList it reaches any row in one
 * frame, and it keeps the reader's place when rows above come and go.
 */
export function LongList<Item>(props: Props<Item>): ReactNode {
  const {
    items,
    idOf,
    rowHeight,
    renderRow,
    start,
    whenEmpty,
    overlay,
    overlayHeight = 0,
    refreshControl,
  } = props;
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const rowsInView = height / rowHeight;
  const contentHeight = items.length * rowHeight + overlayHeight;

  const rangeAt = (top: number): RowRange => ({
    first: Math.round(top / rowHeight),
    last: Math.round(top / rowHeight + rowsInView) - 1,
  });
  const clamp = (top: number): number => Math.max(0, Math.min(top, contentHeight - height));
  const startTop = clamp(start.index === undefined ? 0 : (start.index + 0.5) * rowHeight - height / 2);

  // `move` is an order to the scroll view, carried out in the same frame as the rows that it shows.
  const [view, setView] = useState({
    key: start.key,
    items,
    top: startTop,
    move: { to: startTop, by: 0 },
    spare: 0,
  });
  if (view.key !== start.key) {
    setView({ key: start.key, items, top: startTop, move: { to: startTop, by: 0 }, spare: 0 });
  } else if (view.items !== items) {
    const by = view.top < rowHeight / 2 ? 0 : driftOf(view.items, items, rangeAt(view.top), idOf) * rowHeight;
    setView({ ...view, items, top: clamp(view.top + by), move: by === 0 ? view.move : { to: NaN, by } });
  }

  useLayoutEffect(() => {
    const { to, by } = view.move;
    const y = by === 0 ? to : offset.current + by;
    if (y !== offset.current) scroller.current?.scrollTo({ y: (offset.current = y), animated: false });
  }, [view.move]);

  useEffect(() => {
    const timer = setTimeout(
      () => setView((current) => ({ ...current, spare: SPARE_ROWS })),
      SPARE_ROWS_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [view.key]);

  function follow(top: number): void {
    offset.current = top;
    const [was, is] = [rangeAt(view.top), rangeAt(top)];
    if (was.first !== is.first || was.last !== is.last)
      setView((current) => ({ ...current, top, spare: SPARE_ROWS }));
  }

  const inView = rangeAt(view.top);
  const from = Math.max(0, inView.first - 1 - view.spare);
  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        testID="long-list"
        onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={
          items.length > 0 ? { height: contentHeight } : [styles.empty, { paddingBottom: overlayHeight }]
        }
      >
        {items.length === 0 && whenEmpty}
        {items.slice(from, inView.last + 2 + view.spare).map((item, index) => (
          <View
            key={from + index}
            style={[styles.row, { top: (from + index) * rowHeight, height: rowHeight }]}
          >
            {renderRow(item)}
          </View>
        ))}
      </ScrollView>
      {overlay?.(inView)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  empty: { paddingHorizontal: space.gutter },
  row: { position: 'absolute', left: space.gutter, right: space.gutter, paddingBottom: space.gap },
});
