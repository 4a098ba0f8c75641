import type { Home } from '@/types/home';
import type { Board } from '@/types/matches';

import type { Resource } from './resource';

/** With fewer left, a list that has more is fetched again to fill it. */
const MIN_ITEMS = 20;
/** With this many on show, a slightly better recommendation waits for the next fetch. */
const MIN_RECOMMENDED = 3;

type Upkeep<Data> = Pick<Resource<Data>, 'onBoard' | 'withoutOffers'>;

export const BOARD_UPKEEP: Upkeep<Board> = {
  onBoard: ({ items, recommended, reach }) => ({
    offers: [...items, ...recommended],
    // The first reach is the list's, and the rest are the strip's.
    reach: recommended.length < MIN_RECOMMENDED ? reach : reach.slice(0, 1),
  }),
  withoutOffers(board, ids) {
    const [items, recommended] = [
      board.items.filter(({ id }) => !ids.includes(id)),
      board.recommended.filter(({ id }) => !ids.includes(id)),
    ];
    const isShort =
      (board.more && items.length < MIN_ITEMS) ||
      recommended.length < Math.min(board.recommended.length, MIN_RECOMMENDED);
    return isShort ? undefined : { ...board, items, recommended };
  },
};

export const HOME_UPKEEP: Upkeep<Home> = {
  onBoard: ({ recommended, reach }) => ({
    offers: recommended,
    reach: recommended.length < MIN_RECOMMENDED ? reach : [],
  }),
};
