import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReportForm } from '@/components/curator/ReportForm';

export default function ReportRoute(): ReactNode {
  const { teamId, matchId } = useLocalSearchParams<{ teamId?: string; matchId?: string }>();
  return <ReportForm teamId={teamId} matchId={matchId} />;
}
