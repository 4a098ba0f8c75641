import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlayersForm } from '@/components/matches/PlayersForm';

export default function PlayersFormRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlayersForm offerId={id} />;
}
