import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl, ScrollView, Text } from 'react-native';

import { LongList } from '@/components/ui/LongList';

const ROW = 50;
const HEIGHT = 500;
const numbers = (count, first = 0) => Array.from({ length: count }, (_, index) => first + index);

const list = (items, start) => (
  <LongList
    items={items}
    idOf={String}
    rowHeight={ROW}
    renderRow={(item) => <Text>{`row ${item}`}</Text>}
    start={start}
    whenEmpty={null}
    overlay={() => null}
    overlayHeight={0}
    refreshControl={<RefreshControl refreshing={false} />}
  />
);

/** A scroll view as the platforms make it: it stays within the content that is mounted, and reports only real moves. */
function openScroller(items) {
  const scroller = { top: 0, contentHeight: items.length * ROW, isDeaf: false };
  const fire = (name, nativeEvent) => fireEvent(screen.getByTestId('long-list'), name, { nativeEvent });

  function scrollTo({ y }) {
    const top = Math.max(0, Math.min(y, scroller.contentHeight - HEIGHT));
    if (scroller.isDeaf || top === scroller.top) return;
    scroller.top = top;
    const sizes = { contentSize: { height: scroller.contentHeight }, layoutMeasurement: { height: HEIGHT } };
    setTimeout(() => fire('scroll', { contentOffset: { y: top }, ...sizes }), 5);
  }

  jest.spyOn(ScrollView.prototype, 'scrollTo').mockImplementation(scrollTo);
  render(list(items, { key: 'first' }));
  const layOut = (height) => fire('layout', { layout: { height } });
  layOut(HEIGHT);
  return Object.assign(scroller, { layOut, scrollTo });
}

const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

function expectInView(scroller, items, firstItem) {
  const inView = items.slice(scroller.top / ROW, (scroller.top + HEIGHT) / ROW);
  expect(inView[0]).toBe(firstItem);
  for (const item of inView) expect(screen.getByText(`row ${item}`)).toBeOnTheScreen();
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('reaches a far row when the scroller cuts the jump short until the taller content is mounted', () => {
  const scroller = openScroller(numbers(20));
  const all = numbers(1000);
  screen.rerender(list(all, { key: 'pin', index: 604.5 }));
  pass(100);
  expect(scroller.top).toBe(20 * ROW - HEIGHT);

  scroller.contentHeight = all.length * ROW;
  pass(200);
  expectInView(scroller, all, 600);
});

it('keeps the place of a list whose rows moved while it was hidden, even if it comes back reset', () => {
  const scroller = openScroller(numbers(1000));
  scroller.scrollTo({ y: 600 * ROW });
  pass(200);

  scroller.isDeaf = true;
  scroller.layOut(0);
  const moved = [...numbers(30, 970), ...numbers(970)];
  screen.rerender(list(moved, { key: 'first' }));
  pass(5000);

  Object.assign(scroller, { isDeaf: false, top: 0 });
  scroller.layOut(HEIGHT);
  pass(200);
  expectInView(scroller, moved, 600);
});

it('draws the rows where the scroller is, if it never obeys', () => {
  const all = numbers(1000);
  const scroller = openScroller(all);
  scroller.isDeaf = true;
  screen.rerender(list(all, { key: 'pin', index: 600 }));
  pass(1000);
  expectInView(scroller, all, 0);
});

it('follows a list that shrinks under the reader to its new end', () => {
  const scroller = openScroller(numbers(1000));
  scroller.scrollTo({ y: 900 * ROW });
  pass(200);
  scroller.contentHeight = 100 * ROW;
  screen.rerender(list(numbers(100), { key: 'first' }));
  pass(200);
  expectInView(scroller, numbers(100), 90);
});

it('leaves a reader who scrolls on after a jump alone', () => {
  const all = numbers(1000);
  const scroller = openScroller(all);
  screen.rerender(list(all, { key: 'pin', index: 604.5 }));
  scroller.scrollTo({ y: 300 * ROW });
  pass(1000);
  expectInView(scroller, all, 300);
});
