import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MatchDetail } from '@/components/matches/MatchDetail';
import { ImportedMatch } from '@/components/record/ImportedMatch';
import { isImportedMatchId } from '@/domain/record';

export default function MatchDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return isImportedMatchId(id) ? <ImportedMatch matchId={id} /> : <MatchDetail offerId={id} />;
}
