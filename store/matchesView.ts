import { createSignal } from './signal';

export const MATCHES_VIEWS = ['board', 'ours'] as const;
export type MatchesView = (typeof MATCHES_VIEWS)[number];

/** Which half of the Matches tab shows. Links from other screens choose it. */
export const matchesView = createSignal<MatchesView>('board');
