import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InsightReport } from '@/components/insights/InsightReport';

export default function InsightReportRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InsightReport teamId={id} />;
}
