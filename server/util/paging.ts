import type { Page } from '@/types/common';

/** Cuts a list to its limit. Fetch one more than the limit, so that `more` can be told. */
export const toPage = <Item>(items: Item[], limit: number): Page<Item> => ({
  items: items.slice(0, limit),
  more: items.length > limit,
});
