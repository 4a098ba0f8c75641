import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TeamEdit } from '@/components/team/TeamEdit';

export default function TeamEditRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TeamEdit teamId={id} />;
}
