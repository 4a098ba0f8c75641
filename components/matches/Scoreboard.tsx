import type { ReactNode } from 'react';

import { scoreOfPairs } from '@/domain/matchScore';
import { matchWords } from '@/lib/i18n/matches';
import { joined, useLanguage } from '@/lib/i18n/words';
import type { Offer } from '@/types/matches';

import { statusPill } from './offerText';
import { ScoreCard, type CardSide } from '../record/ScoreCard';

export function Scoreboard({ offer }: { offer: Offer }): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const { host, opponent, result } = offer;
  const side = (team: Offer['host'], role: string, change?: number | null): CardSide => ({
    team,
    detail: joined(!offer.arrangedElsewhere && role, words.points(team.score)),
    change,
  });

  return (
    <ScoreCard
      status={statusPill(offer, language)}
      host={side(host, words.host, result?.hostScoreDelta)}
      guest={
        opponent && side(opponent, offer.guestTeamId ? words.guest : words.invited, result?.guestScoreDelta)
      }
      score={result && scoreOfPairs(result.sets)}
      isVoid={offer.status === 'void'}
    />
  );
}
