import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CreateTeam } from '@/components/team/CreateTeam';

export default function CreateTeamRoute(): ReactNode {
  const { code, division } = useLocalSearchParams<{ code?: string; division?: string }>();
  return <CreateTeam regionCode={code} division={division} />;
}
