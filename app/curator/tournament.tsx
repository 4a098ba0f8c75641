import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TournamentEdit } from '@/components/tournaments/TournamentEdit';

export default function TournamentEditRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <TournamentEdit tournamentId={id} />;
}
