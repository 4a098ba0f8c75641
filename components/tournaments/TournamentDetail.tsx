import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { koreaDay } from '@/domain/koreaTime';
import { regionName } from '@/domain/regions';
import { checkFollowing, entryStatus } from '@/domain/tournament';
import { resources } from '@/lib/api/resources';
import { useAction } from '@/lib/hooks/useAction';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useRead } from '@/lib/hooks/useRead';
import { useTournamentWrites } from '@/lib/hooks/useTournamentWrites';
import { commonWords } from '@/lib/i18n/common';
import { formatDayRange } from '@/lib/i18n/dates';
import { tournamentWords } from '@/lib/i18n/tournaments';
import { useLanguage, useWords } from '@/lib/i18n/words';
import type { Tournament } from '@/types/tournaments';

import { RichText } from './RichText';
import { TournamentPills } from './TournamentRow';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { Facts } from '../ui/Stats';
import { Text } from '../ui/Text';

function Following({ tournament }: { tournament: Tournament }): ReactNode {
  const language = useLanguage();
  const words = tournamentWords[language];
  const writes = useTournamentWrites();
  const { run, isBusy } = useAction();
  const today = koreaDay(useNow());
  const over = checkFollowing(tournament, today)?.[language];
  const { following } = tournament;
  return (
    <>
      {(following || !over) && (
        <Button
          look={following ? 'outline' : 'filled'}
          label={following ? words.unfollow : words.follow}
          isBusy={isBusy}
          onPress={() => run(() => writes.setFollowing(tournament, !following))}
        />
      )}
      <Text variant="meta" style={layout.centredText}>
        {over ?? (entryStatus(tournament, today) === 'closed' ? words.followHintClosed : words.followHint)}
      </Text>
    </>
  );
}

function Details({ tournament }: { tournament: Tournament }): ReactNode {
  const language = useLanguage();
  const words = tournamentWords[language];
  const isCurator = useMe()?.role === 'curator';
  const { id, rulesText } = tournament;

  return (
    <>
      <Text variant="title">{tournament.name}</Text>
      <TournamentPills tournament={tournament} />
      <Card>
        <Facts
          facts={[
            [words.organiser, tournament.organiser],
            [words.venue, tournament.venue],
            [commonWords[language].region, regionName(tournament.provinceCode, language)],
            [words.eventDates, formatDayRange(tournament.eventStart, tournament.eventEnd, language)],
            [words.entryPeriod, formatDayRange(tournament.entryStart, tournament.entryEnd, language)],
            [words.divisions, tournament.divisions.join(', ')],
            [words.fee, words.feeOf(tournament.fee)],
          ]}
        />
      </Card>
      <Following tournament={tournament} />
      {isCurator && (
        <Button
          look="outline"
          label={words.edit}
          onPress={() => router.push(`/curator/tournament?id=${id}`)}
        />
      )}
      <Section title={words.rules}>
        <Card testID="rules">
          {rulesText ? <RichText text={rulesText} /> : <Text tone="secondary">{words.noRules}</Text>}
        </Card>
      </Section>
    </>
  );
}

export function TournamentDetail({ tournamentId }: { tournamentId: string }): ReactNode {
  const read = useRead(resources.tournament(tournamentId));
  return (
    <Screen title={useWords(tournamentWords).tournament}>
      <Loaded read={read}>{(tournament) => <Details tournament={tournament} />}</Loaded>
    </Screen>
  );
}
