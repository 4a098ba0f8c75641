import type { ReactNode } from 'react';

import { resources } from '@/lib/api/resources';
import type { FieldState } from '@/lib/hooks/useForm';
import { useRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { matchWords } from '@/lib/i18n/matches';
import { joined, useWords } from '@/lib/i18n/words';
import type { Player } from '@/types/teams';

import { Check } from '../ui/Field';
import { Section } from '../ui/Section';

/** Empty while the device has no copy of the team, so that a result can be sent without one. */
export const useRoster = (teamId: string): Player[] => useRead(resources.team(teamId)).data?.roster ?? [];

export function PlayerChecks({
  roster,
  value,
  onChange,
}: FieldState<string[]> & { roster: Player[] }): ReactNode {
  const common = useWords(commonWords);
  return (
    <Section title={useWords(matchWords).whoPlayed}>
      {roster.map(({ userId, nickname, position }) => (
        <Check
          key={userId}
          label={joined(nickname ?? common.noName, common.positions[position])}
          value={value.includes(userId)}
          onChange={(didPlay) => onChange(didPlay ? [...value, userId] : value.filter((id) => id !== userId))}
        />
      ))}
    </Section>
  );
}
