import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { expectedChance } from '@/domain/elo';
import { forecastMatch, type Prospect } from '@/domain/forecast';
import { listShowing } from '@/domain/league';
import { percent, signed } from '@/domain/numbers';
import { useListChoice } from '@/lib/hooks/useListChoice';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useTable } from '@/lib/hooks/useRankings';
import { rankingWords } from '@/lib/i18n/rankings';
import { joined, useLanguage, useWords } from '@/lib/i18n/words';

import { listName } from './listName';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { Section } from '../ui/Section';
import { Text, toneOfChange } from '../ui/Text';

function Cell({ change, score, rank }: Prospect): ReactNode {
  const words = useWords(rankingWords);
  return (
    <View role="cell" style={[layout.grow, layout.wrap]}>
      <Text variant="row" tone={toneOfChange(change)}>
        {signed(change)}
      </Text>
      <Text variant="meta">{joined(String(score), words.rank(rank))}</Text>
    </View>
  );
}

/**
 * What each scoreline against this opponent would do to my team, in the list that Rankings shows.
 * Nothing, if I have no team or this is it.
 */
export function Forecast({ opponentId }: { opponentId: string }): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const league = useTable()?.league;
  const choice = useListChoice(league);
  const { chosen } = useMyTeams();
  const mine = chosen && league?.team(chosen.teamId);
  const opponent = league?.team(opponentId);
  if (!league || !mine || !opponent || mine === opponent) return null;
  const list = listShowing(mine, choice);

  return (
    <Section title={words.forecast}>
      <Card testID="forecast">
        <View role="table" style={layout.stack}>
          <View role="row" style={layout.row}>
            {[words.sets, words.ifWin, words.ifLose].map((heading, column) => (
              <Text
                key={heading}
                role="columnheader"
                variant="label"
                tone="secondary"
                style={column === 0 ? styles.sets : layout.grow}
              >
                {heading}
              </Text>
            ))}
          </View>
          {forecastMatch(league.standings(list.scopeCode, list.division), mine, opponent).map(
            ({ winnerSets, loserSets, win, loss }) => (
              <View key={`${winnerSets}${loserSets}`} role="row" style={layout.row}>
                <Text role="rowheader" variant="row" style={styles.sets}>
                  {winnerSets}–{loserSets}
                </Text>
                <Cell {...win} />
                <Cell {...loss} />
              </View>
            ),
          )}
        </View>
        <Text variant="meta">
          {words.forecastHint(
            mine.name,
            percent(expectedChance(mine.score, opponent.score)),
            listName(list, language),
          )}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ sets: { width: 40 } });
