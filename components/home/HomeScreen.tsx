import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { resources } from '@/lib/api/resources';
import { useMe, useMyTeams } from '@/lib/hooks/useMe';
import { useScoreOf } from '@/lib/hooks/useRankings';
import { useRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { homeWords } from '@/lib/i18n/home';
import { matchWords } from '@/lib/i18n/matches';
import { teamWords } from '@/lib/i18n/teams';
import { useLanguage, useWords } from '@/lib/i18n/words';
import type { Home } from '@/types/home';

import { Shortcuts } from './Shortcuts';
import { OfferRow } from '../matches/OfferRow';
import { WaitingWrites } from '../matches/WaitingWrites';
import { TeamSwitcher } from '../me/TeamSwitcher';
import { RankCard } from '../rankings/RankCard';
import { Screen } from '../shell/Screen';
import { NoTeam } from '../team/NoTeam';
import { TournamentRow } from '../tournaments/TournamentRow';
import { ListItem } from '../ui/ListItem';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';

function TeamNews({ home, teamId }: { home: Home; teamId: string }): ReactNode {
  const words = useWords(homeWords);
  const myScore = useScoreOf(teamId);
  const awaiting = home.awaiting.map((offer) => <OfferRow key={offer.id} offer={offer} />);
  if (home.joinRequests > 0) {
    awaiting.push(
      <ListItem
        key="requests"
        icon="person-add-outline"
        title={words.joinRequests(home.joinRequests)}
        onPress={() => router.push(`/team/${teamId}/edit`)}
      />,
    );
  }
  return (
    <>
      <Section title={useWords(matchWords).awaiting}>{awaiting}</Section>
      <Section title={words.nextMatch}>
        {home.nextMatch ? (
          <OfferRow offer={home.nextMatch} />
        ) : (
          <ListItem
            icon="calendar-outline"
            title={words.noNextMatch}
            onPress={() => router.navigate('/matches')}
          />
        )}
      </Section>
      <Section title={words.recommended}>
        {home.recommended.map((offer) => (
          <OfferRow key={offer.id} offer={offer} myScore={myScore} />
        ))}
      </Section>
    </>
  );
}

export function HomeScreen(): ReactNode {
  const language = useLanguage();
  const me = useMe();
  const teamId = useMyTeams().chosen?.teamId;
  const read = useRead(resources.home(teamId));
  const requests = me?.memberships.filter(({ status }) => status === 'pending') ?? [];

  return (
    <Screen isTab title={commonWords[language].tabs.index}>
      <TeamSwitcher />
      {teamId ? (
        <RankCard teamId={teamId} isMine onPress={() => router.push(`/team/${teamId}`)} />
      ) : (
        me && <NoTeam />
      )}
      {requests.map((request) => (
        <ListItem
          key={request.id}
          icon="hourglass-outline"
          title={request.teamName}
          detail={teamWords[language].pending}
          onPress={() => router.push(`/team/${request.teamId}`)}
        />
      ))}
      <WaitingWrites />
      <Loaded read={read}>
        {(home) => (
          <>
            {teamId && <TeamNews home={home} teamId={teamId} />}
            <Section title={homeWords[language].closingSoon}>
              {home.closingSoon.map((tournament) => (
                <TournamentRow key={tournament.id} tournament={tournament} />
              ))}
            </Section>
          </>
        )}
      </Loaded>
      <Shortcuts />
    </Screen>
  );
}
