import {
  memo,
  startTransition,
  useCallback,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type RefreshControlProps,
} from 'react-native';

import { space } from '@/lib/theme/tokens';

import { Box } from './Lean';
import { driftOf, rowsInView, type ListWindow, type RowRange } from './listWindow';
import { Scroller } from './scroller';

/** Rows drawn beyond each edge, so that a fling meets no blank. */
const SPARE_ROWS = 10;
/** Long enough for the rows in view to be painted first. */
const SETTLE_AFTER_MS = 80;

interface SlotProps {
  top: number;
  height: number;
  /** A slot that is asleep keeps whatever it last drew, which costs nothing. */
  isAsleep: boolean;
  children: ReactNode;
}

const Slot = memo(
  function Slot({ top, height, isAsleep, children }: SlotProps): ReactNode {
    return !isAsleep && children && <Box style={[styles.row, { top, height }]}>{children}</Box>;
  },
  (_before, after) => after.isAsleep,
);

interface Props<Item> {
  items: readonly Item[];
  idOf: (item: Item) => string;
  rowHeight: number;
  renderRow: (item: Item) => ReactNode;
  /** The list starts over whenever `key` changes: with row `index` in the middle, or at the top. */
  start: { key: string; index?: number };
  whenEmpty: ReactNode;
  /** Drawn over the bottom of the list, which keeps `overlayHeight` free below its last row. */
  overlay: (inView: RowRange) => ReactNode;
  overlayHeight: number;
  refreshControl: ReactElement<RefreshControlProps>;
}

/**
 * A list of equal rows that draws only those near the view. Unlike FlatList it draws a far row in the
 * frame that jumps to it, and it keeps the reader's place on the web too when rows above come and go.
 */
export function LongList<Item>(props: Props<Item>): ReactNode {
  const { items, idOf, rowHeight, renderRow, start, whenEmpty, overlay, overlayHeight, refreshControl } =
    props;
  const [scroller] = useState(() => new Scroller());
  const attach = useCallback((scrollView: ScrollView | null) => scroller.attach(scrollView), [scroller]);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const contentHeight = items.length * rowHeight + overlayHeight;
  const rangeAt = (top: number): RowRange => rowsInView(top, height, rowHeight);
  const clamp = (top: number): number => Math.max(0, Math.min(top, contentHeight - height));

  function startOver(firstKey: number): ListWindow<Item> {
    const top = clamp(start.index === undefined ? 0 : (start.index + 0.5) * rowHeight - height / 2);
    return {
      key: start.key,
      items,
      top,
      keyShift: firstKey - rangeAt(top).first,
      move: { to: top },
      isSettled: false,
    };
  }

  const [view, setView] = useState(() => startOver(0));
  const inView = rangeAt(view.top);

  // Only a change in the rows in view is worth a render.
  useLayoutEffect(() =>
    scroller.listen((top) => {
      const { first, last } = rangeAt(top);
      if (first !== inView.first || last !== inView.last)
        setView((current) => ({ ...current, top, isSettled: true }));
    }),
  );

  useLayoutEffect(() => {
    scroller.moveTo('to' in view.move ? view.move.to : Math.max(0, scroller.top + view.move.by));
  }, [scroller, view.move]);

  useEffect(() => {
    const settle = (): void =>
      startTransition(() =>
        setView((current) => (current.key === view.key ? { ...current, isSettled: true } : current)),
      );
    const timer = setTimeout(settle, SETTLE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [view.key]);

  function keepPlace(): ListWindow<Item> {
    const drift = inView.first === 0 ? 0 : driftOf(view.items, items, inView, idOf);
    const by = drift * rowHeight;
    const top = clamp(view.top + by);
    const isCutShort = top < view.top + by;
    return {
      ...view,
      items,
      top,
      keyShift: view.keyShift - drift,
      move: isCutShort ? { to: top } : by ? { by } : view.move,
    };
  }

  if (view.key !== start.key || view.items !== items) {
    // React renders again at once with the new state, and never shows this pass.
    setView(view.key === start.key ? keepPlace() : startOver(inView.first + view.keyShift));
    return null;
  }

  function measure(newHeight: number): void {
    scroller.setHidden(newHeight === 0);
    if (newHeight > 0) setHeight(newHeight);
  }

  const slots: ReactNode[] = [];
  for (
    let index = inView.first - SPARE_ROWS;
    index <= inView.last + SPARE_ROWS && index < items.length;
    index += 1
  ) {
    const top = index * rowHeight;
    const item = items[index];
    const isAsleep = !view.isSettled && (top + rowHeight <= view.top || top >= view.top + height);
    slots.push(
      <Slot key={index + view.keyShift} top={top} height={rowHeight} isAsleep={isAsleep}>
        {!isAsleep && item !== undefined && renderRow(item)}
      </Slot>,
    );
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={attach}
        testID="long-list"
        onLayout={({ nativeEvent }) => measure(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => scroller.report(nativeEvent)}
        scrollEventThrottle={16}
        // The web takes any scroll for a drag, also the one that starts a search at the top.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={
          items.length > 0
            ? [styles.rows, { height: contentHeight }]
            : [styles.empty, { paddingBottom: overlayHeight }]
        }
      >
        {items.length > 0 ? slots : whenEmpty}
      </ScrollView>
      {overlay(inView)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  rows: { overflow: 'hidden' },
  empty: { paddingHorizontal: space.gutter },
  row: { position: 'absolute', left: space.gutter, right: space.gutter, paddingBottom: space.gap },
});
