import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TournamentDetail } from '@/components/tournaments/TournamentDetail';

export default function TournamentDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TournamentDetail tournamentId={id} />;
}
