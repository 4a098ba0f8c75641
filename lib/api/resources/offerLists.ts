import type { Home } from '@/types/home';
import type { Board } from '@/types/matches';

import type { Resource } from './resource';

/** With fewer than these left, a list that had more is fetched again to fill it. */
const MIN_ITEMS = 20;
const MIN_RECOMMENDED = 3;

type Upkeep<Data> = Pick<Resource<Data>, 'onBoard' | 'withoutOffers'>;

export const BOARD_UPKEEP: Upkeep<Board> = {
  onBoard: ({ items, recommended, reach }) => ({ offers: [...items, ...recommended], reach }),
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

/** Once Home has its three opponents, a slightly closer one waits for the next time that it is opened. */
export const HOME_UPKEEP: Upkeep<Home> = {
  onBoard: ({ recommended, reach }) => ({
    offers: recommended,
    reach: recommended.length < MIN_RECOMMENDED ? reach : [],
  }),
};
