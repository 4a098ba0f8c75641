import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { resources } from '@/lib/api/resources';
import { useMe, useMyTeams } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { formatDate } from '@/lib/i18n/dates';
import { moderationWords } from '@/lib/i18n/moderation';
import { rankingWords } from '@/lib/i18n/rankings';
import { teamWords } from '@/lib/i18n/teams';
import { useLanguage, useWords } from '@/lib/i18n/words';
import type { Team } from '@/types/teams';

import { PlayerLine } from './PlayerLine';
import { LeaveButton, TeamActions } from './TeamActions';
import { TrustSigns } from './TrustSigns';
import { ReportButton } from '../curator/ReportButton';
import { Forecast } from '../rankings/Forecast';
import { LedgerRow } from '../rankings/LedgerRow';
import { RankCard } from '../rankings/RankCard';
import { ShareTeam } from '../rankings/Share';
import { Screen } from '../shell/Screen';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { Stats } from '../ui/Stats';
import { Text } from '../ui/Text';

function About({ team }: { team: Team }): ReactNode {
  const language = useLanguage();
  const words = teamWords[language];
  return (
    <>
      <Card>
        <Stats
          isDense
          stats={[
            { label: words.opponentsMet, value: String(team.opponentsMet) },
            {
              label: words.lastMatch,
              value: team.lastPlayedAt ? formatDate(team.lastPlayedAt, language) : '–',
            },
            {
              label: words.lateCancels,
              value: String(team.lateCancels),
              tone: team.lateCancels > 0 ? 'warning' : undefined,
            },
          ]}
        />
        <TrustSigns team={team} />
        {team.intro ? <Text selectable>{team.intro}</Text> : null}
      </Card>
      <TeamActions team={team} />
      <ListItem
        icon="receipt-outline"
        title={rankingWords[language].history}
        onPress={() => router.push(`/team/${team.id}/history`)}
      />
    </>
  );
}

export function TeamPage({ teamId }: { teamId: string }): ReactNode {
  const words = useWords(teamWords);
  const read = useRead(resources.team(teamId));
  const isMine = useMyTeams().active.some((membership) => membership.teamId === teamId);
  const isCurator = useMe()?.role === 'curator';
  const { tools } = useWords(moderationWords);
  const team = read.data;

  // The card and the forecast come from the table, so they show for a team that was never opened online.
  return (
    <Screen title={words.team} action={<ShareTeam teamId={teamId} />}>
      <RankCard teamId={teamId} fallback={team} isMine={isMine} />
      <Loaded read={read}>{(loaded) => <About team={loaded} />}</Loaded>
      {isCurator && (
        <ListItem
          icon="shield-checkmark-outline"
          title={tools}
          onPress={() => router.push(`/curator/team/${encodeURIComponent(teamId)}`)}
        />
      )}
      <Forecast opponentId={teamId} />
      {team && (
        <>
          <Section title={words.lastResults} whenEmpty={words.noResults}>
            {team.lastResults.map((entry) => (
              <LedgerRow key={entry.matchesPlayed} entry={entry} />
            ))}
          </Section>
          <Section title={words.roster} whenEmpty={words.noRoster}>
            {team.roster.map((player) => (
              <PlayerLine key={player.id} player={player} />
            ))}
          </Section>
          <LeaveButton team={team} />
          <ReportButton teamId={teamId} />
        </>
      )}
    </Screen>
  );
}
