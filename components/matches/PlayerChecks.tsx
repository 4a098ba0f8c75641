import type { ReactNode } from 'react';

import { resources } from '@/lib/api/resources';
import type { FieldState } from '@/lib/hooks/useForm';
import { useRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { matchWords } from '@/lib/i18n/matches';
import { joined, useWords } from '@/lib/i18n/words';

import { Check } from '../ui/Field';
import { Section } from '../ui/Section';

/** Nothing while the device has no copy of the roster, so that a result can be sent without one. */
export function PlayerChecks({
  teamId,
  value,
  onChange,
}: FieldState<string[]> & { teamId: string }): ReactNode {
  const common = useWords(commonWords);
  const roster = useRead(resources.team(teamId)).data?.roster ?? [];
  // From the roster, which drops anyone listed earlier who has left since.
  const toggle = (toggled: string): void =>
    onChange(
      roster.map(({ userId }) => userId).filter((userId) => value.includes(userId) !== (userId === toggled)),
    );

  return (
    <Section title={useWords(matchWords).whoPlayed}>
      {roster.map(({ userId, nickname, position }) => (
        <Check
          key={userId}
          label={joined(nickname ?? common.noName, common.positions[position])}
          value={value.includes(userId)}
          onChange={() => toggle(userId)}
        />
      ))}
    </Section>
  );
}
