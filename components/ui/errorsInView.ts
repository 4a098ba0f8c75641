import { createContext, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Room above an error for the field that it is about. */
const FIELD_ROOM = 160;

export interface PageErrors {
  /** A ref for an error's view, which counts it while it is on the page. */
  track: (view: View) => () => void;
  /** Scrolls to the topmost error, unless it is in view. */
  reveal: () => void;
}

export const PageErrorsContext = createContext<PageErrors | undefined>(undefined);

interface Span {
  top: number;
  bottom: number;
}

const spanOf = (view: Pick<View, 'measureInWindow'>): Promise<Span> =>
  new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** The errors of one scrolling page, and the props for its `ScrollView`. */
export function usePageErrors(): [PageErrors, ScrollViewProps & { ref: RefObject<ScrollView | null> }] {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);

  return useMemo(() => {
    const views = new Set<View>();
    async function reveal(): Promise<void> {
      const frame = scroller.current?.getNativeScrollRef();
      if (!frame) return;
      const [page, ...errors] = await Promise.all([spanOf(frame), ...[...views].map(spanOf)]);
      const [first] = errors.sort((a, b) => a.top - b.top);
      if (!first || (first.top >= page.top && first.bottom <= page.bottom)) return;
      scroller.current?.scrollTo({ y: Math.max(0, offset.current + first.top - page.top - FIELD_ROOM) });
    }
    function track(view: View): () => void {
      views.add(view);
      return () => void views.delete(view);
    }
    return [
      { track, reveal: () => void reveal() },
      {
        ref: scroller,
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
      },
    ];
  }, []);
}
