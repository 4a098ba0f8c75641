import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { koreaDay } from '@/domain/koreaTime';
import { regionName } from '@/domain/regions';
import { entryStatus } from '@/domain/tournament';
import { resources } from '@/lib/api/resources';
import { useAccount } from '@/lib/hooks/useAccount';
import { useNow } from '@/lib/hooks/useNow';
import { formatDay, formatDayRange } from '@/lib/i18n/dates';
import { tournamentWords } from '@/lib/i18n/tournaments';
import { joined, useLanguage, useWords } from '@/lib/i18n/words';
import type { TournamentBrief } from '@/types/tournaments';

import { Card } from '../ui/Card';
import { Pill } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const STATUS_TONES = { upcoming: 'warning', open: 'up', closed: 'secondary' } as const;

/** The status is worked out here, so that a saved copy also flips at Korean midnight. */
export function TournamentPills({ tournament }: { tournament: TournamentBrief }): ReactNode {
  const words = useWords(tournamentWords);
  const status = entryStatus(tournament, koreaDay(useNow()));
  return (
    <View style={layout.wrap}>
      <Pill label={words.statuses[status]} tone={STATUS_TONES[status]} />
      {tournament.following && <Pill label={words.following} tone="accent" />}
      {!tournament.published && <Pill label={words.draft} />}
    </View>
  );
}

export function TournamentRow({ tournament }: { tournament: TournamentBrief }): ReactNode {
  const language = useLanguage();
  const { reads } = useAccount();
  const { id, name, eventStart, eventEnd, provinceCode, venue, entryEnd } = tournament;
  return (
    <Card
      testID="tournament-row"
      onPressIn={() => reads.prefetch(resources.tournament(id))}
      onPress={() => router.push(`/tournament/${id}`)}
    >
      <View>
        <Text variant="row">{name}</Text>
        <Text variant="meta">
          {joined(formatDayRange(eventStart, eventEnd, language), regionName(provinceCode, language), venue)}
        </Text>
      </View>
      <View style={[layout.wrap, layout.spread]}>
        <TournamentPills tournament={tournament} />
        <Text variant="meta">{tournamentWords[language].entryUntil(formatDay(entryEnd, language))}</Text>
      </View>
    </Card>
  );
}
