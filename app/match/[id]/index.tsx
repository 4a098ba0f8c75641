import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MatchDetail } from '@/components/matches/MatchDetail';

export default function MatchDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchDetail offerId={id} />;
}
