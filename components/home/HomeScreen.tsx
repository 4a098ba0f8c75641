import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { resources } from '@/lib/api/resources';
import { useMe, useMyTeams } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { homeWords } from '@/lib/i18n/home';
import { teamWords } from '@/lib/i18n/teams';
import { useLanguage } from '@/lib/i18n/words';

import { Shortcuts } from './Shortcuts';
import { TeamNews } from './TeamNews';
import { WaitingWrites } from '../matches/WaitingWrites';
import { TeamSwitcher } from '../me/TeamSwitcher';
import { RankCard } from '../rankings/RankCard';
import { Screen } from '../shell/Screen';
import { NoTeam } from '../team/NoTeam';
import { TournamentRow } from '../tournaments/TournamentRow';
import { Button } from '../ui/Button';
import { ListItem } from '../ui/ListItem';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';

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
            {home.moreClosingSoon && (
              <Button
                look="text"
                label={homeWords[language].moreClosingSoon}
                onPress={() => router.navigate('/tournaments')}
              />
            )}
          </>
        )}
      </Loaded>
      <Shortcuts />
    </Screen>
  );
}
