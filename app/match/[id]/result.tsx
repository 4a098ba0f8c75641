import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ResultEntry } from '@/components/matches/ResultEntry';

export default function ResultEntryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResultEntry offerId={id} />;
}
