import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScoreHistory } from '@/components/rankings/ScoreHistory';

export default function ScoreHistoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScoreHistory teamId={id} />;
}
