import { router } from 'expo-router';

import { matchesView, type MatchesView } from '@/store/matchesView';

export function openMatches(view: MatchesView): void {
  matchesView.set(view);
  router.navigate('/matches');
}
