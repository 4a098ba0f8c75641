/** The rows that are at least half in view. */
export interface RowRange {
  first: number;
  last: number;
}

/** Where a list stands, in a form that can be worked out while rendering. */
export interface ListWindow<Item> {
  key: string;
  items: readonly Item[];
  top: number;
  /** A row's React key is its index plus this, so that moved or replaced rows reuse the views on screen. */
  keyShift: number;
  /** An order to the scroll view, carried out in the same frame as the rows that it shows. */
  move: { to: number } | { by: number };
  /** False just after starting over, while only the rows in view are drawn. */
  isSettled: boolean;
}

export const rowsInView = (top: number, height: number, rowHeight: number): RowRange => ({
  first: Math.round(top / rowHeight),
  last: Math.round((top + height) / rowHeight) - 1,
});

/** How far the rows in view have moved between two versions of a list: the median, which one mover cannot sway. */
export function driftOf<Item>(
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
