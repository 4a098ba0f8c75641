import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMyTeams } from '@/lib/hooks/useMe';
import { commonWords } from '@/lib/i18n/common';
import { matchWords } from '@/lib/i18n/matches';
import { useWords } from '@/lib/i18n/words';
import { MATCHES_VIEWS, matchesView } from '@/store/matchesView';
import { useSignal } from '@/store/signal';

import { Board } from './Board';
import { OurMatches } from './OurMatches';
import { WaitingWrites } from './WaitingWrites';
import { TeamSwitcher } from '../me/TeamSwitcher';
import { Screen } from '../shell/Screen';
import { FloatingButton } from '../ui/Button';
import { Chips, optionsOf } from '../ui/Chip';

export function Matches(): ReactNode {
  const words = useWords(matchWords);
  const title = useWords(commonWords).tabs.matches;
  const { chosen, acting } = useMyTeams();
  const view = useSignal(matchesView);

  return (
    <Screen
      isTab
      title={title}
      floating={acting && <FloatingButton label={words.newOffer} onPress={() => router.push('/match/new')} />}
    >
      {chosen && (
        <Chips
          label={title}
          options={optionsOf(MATCHES_VIEWS, words.views)}
          value={view}
          onChange={matchesView.set}
        />
      )}
      <TeamSwitcher />
      <WaitingWrites />
      {chosen && view === 'ours' ? <OurMatches teamId={chosen.teamId} /> : <Board />}
    </Screen>
  );
}
