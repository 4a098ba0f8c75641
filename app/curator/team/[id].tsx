import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TeamTools } from '@/components/curator/TeamTools';

export default function TeamToolsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TeamTools teamId={id} />;
}
