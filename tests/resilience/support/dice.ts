import { digest } from '@/server/util/ids';

/** Random choices that are the same on every run with the same seed. */
export function seededDice(seed) {
  let throws = 0;
  const below = (bound) => parseInt(digest(`${seed} ${throws++}`).slice(0, 8), 16) % bound;
  return { below, oneIn: (count) => below(count) === 0, pick: (items) => items[below(items.length)] };
}
