import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MatchScore } from '@/domain/matchScore';
import { signed } from '@/domain/numbers';
import { matchWords } from '@/lib/i18n/matches';
import { recordWords } from '@/lib/i18n/record';
import { useWords } from '@/lib/i18n/words';
import type { Tone } from '@/lib/theme/tokens';

import { scoreText } from './matchText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { Stats } from '../ui/Stats';
import { Text, toneOfChange } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface CardSide {
  team: { id: string; name: string; logoUrl: string | null; isDeleted?: boolean };
  detail?: string;
  /** What the match did to its score. */
  change?: number | null;
}

function Side({ team, detail, change }: CardSide): ReactNode {
  const words = useWords(recordWords);
  const content = (
    <>
      <Logo team={team} size="card" />
      <Text variant="row" style={styles.line}>
        {team.isDeleted ? words.deletedTeam(team.name) : team.name}
      </Text>
      {detail ? (
        <Text variant="meta" style={styles.line}>
          {detail}
        </Text>
      ) : null}
      {typeof change === 'number' && (
        <Text variant="figure" tone={toneOfChange(change)}>
          {signed(change)}
        </Text>
      )}
    </>
  );
  return team.isDeleted ? (
    <View style={styles.side}>{content}</View>
  ) : (
    <Touchable onPress={() => router.push(`/team/${team.id}`)} style={styles.side}>
      {content}
    </Touchable>
  );
}

interface Props {
  status: { label: string; tone: Tone };
  host: CardSide;
  /** Null until an offer has an opponent. */
  guest: CardSide | null;
  score: MatchScore | null;
  isVoid: boolean;
}

/** Both teams and the status; once there is a result, its sets and what it did to each score. */
export function ScoreCard({ status, host, guest, score, isVoid }: Props): ReactNode {
  const words = useWords(matchWords);
  const { voidSets } = useWords(recordWords);
  const counted = isVoid ? null : score;
  return (
    <Card testID="scoreboard">
      <View style={layout.centred}>
        <Pill {...status} />
      </View>
      <View style={layout.columns}>
        <Side {...host} />
        <Text variant="numeral" tone={counted ? 'text' : 'secondary'} style={styles.score}>
          {counted ? `${counted.tally.host}:${counted.tally.guest}` : words.versus}
        </Text>
        {guest ? (
          <Side {...guest} />
        ) : (
          <Text tone="secondary" style={[layout.grow, layout.centredText, styles.score]}>
            {words.noOpponent}
          </Text>
        )}
      </View>
      {counted && counted.sets.length > 0 && (
        <Stats
          stats={counted.sets.map((set, index) => ({
            label: words.set(index + 1),
            value: `${set.host}–${set.guest}`,
          }))}
          isDense
        />
      )}
      {score && isVoid && (
        <Text variant="meta" style={layout.centredText}>
          {voidSets(scoreText(score))}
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
