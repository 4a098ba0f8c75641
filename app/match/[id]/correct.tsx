import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CorrectionForm } from '@/components/record/CorrectionForm';

export default function CorrectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CorrectionForm matchId={id} />;
}
