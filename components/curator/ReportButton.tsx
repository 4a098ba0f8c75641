import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { moderationWords } from '@/lib/i18n/moderation';
import { useWords } from '@/lib/i18n/words';

import { Button } from '../ui/Button';

/** Opens the form that reports a team or a match to the curators. */
export function ReportButton(subject: { teamId: string } | { matchId: string }): ReactNode {
  const words = useWords(moderationWords);
  return (
    <Button
      look="text"
      label={'teamId' in subject ? words.reportTeam : words.reportMatch}
      onPress={() => router.push({ pathname: '/report', params: subject })}
    />
  );
}
