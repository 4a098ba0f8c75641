import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VoidForm } from '@/components/record/VoidForm';

export default function VoidRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VoidForm matchId={id} />;
}
