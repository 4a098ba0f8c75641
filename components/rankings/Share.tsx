import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/lib/hooks/useAccount';
import { useListChoice } from '@/lib/hooks/useListChoice';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useTable } from '@/lib/hooks/useRankings';
import { rankingWords } from '@/lib/i18n/rankings';
import { useLanguage, useWords } from '@/lib/i18n/words';
import { shareText } from '@/lib/platform/share';
import { TOUCH_TARGET } from '@/lib/theme/tokens';
import { showToast } from '@/lib/toast';

import { listText, teamText, type Source } from './shareText';
import { IconButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props extends Pick<Source, 'league'> {
  label: string;
  write: (source: Source) => string;
}

function ShareButton({ league, label, write }: Props): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const { rankings } = useAccount();
  const isSharing = useRef(false);
  /** Shown for copying by hand, where the device would neither share nor copy it. */
  const [unsent, setUnsent] = useState<string>();

  async function share(): Promise<void> {
    if (isSharing.current) return;
    isSharing.current = true;
    const text = write({ league, language, checkedAt: rankings.checkedAt.get() ?? Date.now() });
    try {
      if ((await shareText(text)) === 'copied') showToast(words.copied);
    } catch {
      setUnsent(text);
    }
    isSharing.current = false;
  }

  return (
    <>
      <IconButton icon="share-outline" label={label} onPress={() => void share()} />
      {unsent && (
        <Sheet title={label} onClose={() => setUnsent(undefined)}>
          <Text variant="meta">{words.copyByHand}</Text>
          <Text selectable>{unsent}</Text>
        </Sheet>
      )}
    </>
  );
}

/** Shares the top of the list that Rankings shows, with my team's row. */
export function ShareList(): ReactNode {
  const { shareList } = useWords(rankingWords);
  const league = useTable()?.league;
  const list = useListChoice(league);
  const { chosen } = useMyTeams();
  // Its room is kept, so that the bell beside it does not move when the table arrives.
  if (!league) return <View style={{ width: TOUCH_TARGET }} />;
  const write = (source: Source): string => listText(source, list, chosen && league.team(chosen.teamId));
  return <ShareButton league={league} label={shareList} write={write} />;
}

export function ShareTeam({ teamId }: { teamId: string }): ReactNode {
  const { shareTeam } = useWords(rankingWords);
  const league = useTable()?.league;
  const team = league?.team(teamId);
  if (!league || !team) return null;
  return <ShareButton league={league} label={shareTeam} write={(source) => teamText(source, team)} />;
}
