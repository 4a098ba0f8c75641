import type { ReactNode } from 'react';

import { useMyTeams } from '@/lib/hooks/useMe';
import { accountWords } from '@/lib/i18n/account';
import { useWords } from '@/lib/i18n/words';
import { chosenTeamId } from '@/store/choices';

import { Chips } from '../ui/Chip';

/** Nothing, for someone with fewer than two teams. */
export function TeamSwitcher(): ReactNode {
  const words = useWords(accountWords);
  const { active, chosen } = useMyTeams();
  if (!chosen || active.length < 2) return null;
  const options = active.map(({ teamId, teamName }) => ({ value: teamId, label: teamName }));
  return <Chips label={words.myTeam} options={options} value={chosen.teamId} onChange={chosenTeamId.set} />;
}
