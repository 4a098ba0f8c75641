import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OfferForm } from '@/components/matches/OfferForm';

export default function OfferFormRoute(): ReactNode {
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  return <OfferForm invite={invite} />;
}
