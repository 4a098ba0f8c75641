import type { ReactNode } from 'react';

import { koreaDay, startOfDay } from '@/domain/koreaTime';
import { hasPoints } from '@/domain/matchScore';
import { resources } from '@/lib/api/resources';
import { useRead } from '@/lib/hooks/useRead';
import { formatDateTime, formatWeekday } from '@/lib/i18n/dates';
import { matchWords } from '@/lib/i18n/matches';
import { recordWords } from '@/lib/i18n/record';
import { useLanguage, useWords } from '@/lib/i18n/words';
import type { RecordedMatch } from '@/types/record';

import { Repairs } from './MatchRecord';
import { ScoreCard } from './ScoreCard';
import { ReportButton } from '../curator/ReportButton';
import { MatchDetail } from '../matches/MatchDetail';
import { Screen } from '../shell/Screen';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Facts } from '../ui/Stats';

function Details({ match }: { match: RecordedMatch }): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const record = recordWords[language];
  const playedAt = Date.parse(match.playedAt);
  const day = koreaDay(playedAt);
  return (
    <>
      <ScoreCard
        status={
          match.isVoid
            ? { label: words.statuses.void, tone: 'secondary' }
            : { label: words.statuses.confirmed, tone: 'up' }
        }
        host={{ team: match.host, change: match.hostScoreDelta }}
        guest={{ team: match.guest, change: match.guestScoreDelta }}
        score={match}
        isVoid={match.isVoid}
      />
      <Card>
        <Facts
          facts={[
            // A sheet that gives no time puts the match at the start of its day.
            [
              words.when,
              playedAt === startOfDay(day)
                ? formatWeekday(day, language)
                : formatDateTime(playedAt, language),
            ],
            [words.setLength, hasPoints(match) ? words.rule(match) : record.tallyOnly],
            [record.source, record.imported],
          ]}
        />
      </Card>
      <Repairs id={match.id} match={match} />
      {!match.isVoid && <ReportButton matchId={match.id} />}
    </>
  );
}

/** A match from a sheet. Once the two teams have confirmed it in the app too, it has their fuller page. */
export function ImportedMatch({ matchId }: { matchId: string }): ReactNode {
  const words = useWords(matchWords);
  const read = useRead(resources.match(matchId));
  if (read.data?.offerId) return <MatchDetail offerId={read.data.offerId} />;
  return (
    <Screen title={words.match}>
      <Loaded read={read}>{(match) => <Details match={match} />}</Loaded>
    </Screen>
  );
}
