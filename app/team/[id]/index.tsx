import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TeamPage } from '@/components/team/TeamPage';

export default function TeamPageRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TeamPage teamId={id} />;
}
