import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasPoints, scoreOfPairs } from '@/domain/matchScore';
import { signed } from '@/domain/numbers';
import { setsToText } from '@/domain/sets';
import { matchWords } from '@/lib/i18n/matches';
import { joined, useLanguage, useWords } from '@/lib/i18n/words';
import type { Offer } from '@/types/matches';
import type { TeamBrief } from '@/types/teams';

import { statusPill } from './offerText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { Stats } from '../ui/Stats';
import { Text, toneOfChange } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Side({ team, role, change }: { team: TeamBrief; role: string; change?: number | null }): ReactNode {
  const words = useWords(matchWords);
  return (
    <Touchable onPress={() => router.push(`/team/${team.id}`)} style={styles.side}>
      <Logo team={team} size="card" />
      <Text variant="row" style={styles.line}>
        {team.name}
      </Text>
      <Text variant="meta" style={styles.line}>
        {joined(role, words.points(team.score))}
      </Text>
      {typeof change === 'number' && (
        <Text variant="figure" tone={toneOfChange(change)}>
          {signed(change)}
        </Text>
      )}
    </Touchable>
  );
}

/** Both teams and the status; once there is a result, its sets and what it did to each score. */
export function Scoreboard({ offer }: { offer: Offer }): ReactNode {
  const language = useLanguage();
  const words = matchWords[language];
  const { host, opponent } = offer;
  const result = offer.status === 'void' ? null : offer.result;
  const score = result && scoreOfPairs(result.sets);

  return (
    <Card testID="scoreboard">
      <View style={layout.centred}>
        <Pill {...statusPill(offer, language)} />
      </View>
      <View style={layout.columns}>
        <Side team={host} role={words.host} change={result?.hostScoreDelta} />
        <Text variant="numeral" tone={score ? 'text' : 'secondary'} style={styles.score}>
          {score ? `${score.tally.host}:${score.tally.guest}` : words.versus}
        </Text>
        {opponent ? (
          <Side
            team={opponent}
            role={offer.guestTeamId ? words.guest : words.invited}
            change={result?.guestScoreDelta}
          />
        ) : (
          <Text tone="secondary" style={[layout.grow, layout.centredText, styles.score]}>
            {words.noOpponent}
          </Text>
        )}
      </View>
      {score && hasPoints(score) && (
        <Stats
          stats={score.sets.map((set, index) => ({
            label: words.set(index + 1),
            value: `${set.host}–${set.guest}`,
          }))}
          isDense
        />
      )}
      {offer.result && !result && (
        <Text variant="meta" style={layout.centredText}>
          {words.voidSets(setsToText(offer.result.sets))}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2 },
  // Stretched, or a name with no space in it would spread past its half of the card.
  line: { alignSelf: 'stretch', textAlign: 'center' },
  score: { marginTop: 8 },
});
