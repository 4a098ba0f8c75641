import type { ReactNode } from 'react';

import { resources } from '@/lib/api/resources';
import type { KnownOffer } from '@/lib/api/resources/offers';
import { useRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { matchWords } from '@/lib/i18n/matches';
import { resultWords } from '@/lib/i18n/results';
import { joined, useLanguage } from '@/lib/i18n/words';
import type { PlayerList } from '@/types/matches';

import { Check } from '../ui/Field';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** The boxes that were touched, by user id. The rest follow the match's list, known here or not. */
export type Ticks = Record<string, boolean>;

type ListChange = Partial<Pick<PlayerList, 'playerIds' | 'expected'>>;

/** Ticks as the API takes them: the ticked are added, and those expected but not listed are removed. */
export const changeOf = (ticks: Ticks): { playerIds: string[]; expected: { playerIds: string[] } } => ({
  playerIds: Object.keys(ticks).filter((userId) => ticks[userId]),
  expected: { playerIds: Object.keys(ticks).filter((userId) => !ticks[userId]) },
});

/** The inverse of `changeOf`, for a write that is opened again. */
export const ticksOf = ({ playerIds = [], expected }: ListChange = {}): Ticks =>
  Object.fromEntries([
    ...(expected?.playerIds ?? []).map((userId) => [userId, false] as const),
    ...playerIds.map((userId) => [userId, true] as const),
  ]);

interface Props {
  teamId: string;
  /** The match, if this team may have listed players on it already. */
  offer?: KnownOffer;
  value: Ticks;
  onChange: (ticks: Ticks) => void;
}

/** Nothing while the device has no copy of the roster, so that a result can be sent without one. */
export function PlayerChecks({ teamId, offer, value, onChange }: Props): ReactNode {
  const language = useLanguage();
  const common = commonWords[language];
  const roster = useRead(resources.team(teamId)).data?.roster;
  if (!roster) return null;

  const listed = offer?.appearances?.filter((player) => player.teamId === teamId) ?? [];
  const isListed = (userId: string): boolean => listed.some((player) => player.userId === userId);
  const isTicked = (userId: string): boolean => value[userId] ?? isListed(userId);
  function labelOf(userId: string): string {
    const member = roster?.find((player) => player.userId === userId);
    return member
      ? joined(member.nickname ?? common.noName, common.positions[member.position])
      : joined(
          listed.find((player) => player.userId === userId)?.nickname,
          matchWords[language].formerPlayer,
        );
  }
  // Those who have left since they were ticked or listed keep their box, so that it can be cleared.
  const userIds = new Set([...[...roster, ...listed].map(({ userId }) => userId), ...Object.keys(value)]);

  return (
    <Section title={resultWords[language].whoPlayed}>
      {offer?.result && !offer.appearances && (
        <Text variant="meta">{resultWords[language].playersUnknown}</Text>
      )}
      {[...userIds].map((userId) => (
        <Check
          key={userId}
          label={labelOf(userId)}
          value={isTicked(userId)}
          onChange={() => onChange({ ...value, [userId]: !isTicked(userId) })}
        />
      ))}
    </Section>
  );
}
