import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { regionName } from '@/domain/regions';
import { resources, tournamentPath } from '@/lib/api/resources';
import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useMe } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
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

function Details({ tournament }: { tournament: Tournament }): ReactNode {
  const language = useLanguage();
  const words = tournamentWords[language];
  const account = useAccount();
  const isCurator = useMe()?.role === 'curator';
  const { run, isBusy } = useAction();
  const { id, following, rulesText } = tournament;

  async function toggleFollowing(): Promise<void> {
    await account.writes.send(following ? 'DELETE' : 'PUT', `${tournamentPath(id)}/follow`);
    account.reads.put(resources.tournament(id), { ...tournament, following: !following });
    if (!following) account.alerts.askPermission();
  }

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
      <Button
        look={following ? 'outline' : 'filled'}
        label={following ? words.unfollow : words.follow}
        isBusy={isBusy}
        onPress={() => run(toggleFollowing)}
      />
      <Text variant="meta" style={layout.centredText}>
        {words.followHint}
      </Text>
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
