import { useState, type ReactNode } from 'react';

import { PERIODS, TIERS, type Period } from '@/domain/insights';
import { percent, signed } from '@/domain/numbers';
import { resources } from '@/lib/api/resources';
import { useTable } from '@/lib/hooks/useRankings';
import { useRead } from '@/lib/hooks/useRead';
import { commonWords } from '@/lib/i18n/common';
import { insightWords } from '@/lib/i18n/insights';
import { teamWords } from '@/lib/i18n/teams';
import { useWords } from '@/lib/i18n/words';
import type { FullInsights } from '@/types/insights';

import { ScoreChart } from './ScoreChart';
import { Screen } from '../shell/Screen';
import { Card } from '../ui/Card';
import { Chips, optionsOf, Pill } from '../ui/Chip';
import { layout } from '../ui/layout';
import { ListItem } from '../ui/ListItem';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Stats } from '../ui/Stats';
import { Text, toneOfChange } from '../ui/Text';

function Report({ insights }: { insights: FullInsights }): ReactNode {
  const words = useWords(insightWords);
  const team = useWords(teamWords);
  const { record } = useWords(commonWords);
  const margins = [
    [words.setDifference, insights.setDifference, 0],
    [words.marginPerSet, insights.pointMarginPerSet, 1],
    [words.marginPerMatch, insights.pointMarginPerMatch, 1],
  ] as const;

  return (
    <>
      <Card>
        <Stats
          stats={[
            { label: words.winRate, value: percent(insights.winRate) },
            { label: team.record, value: record(insights.wins, insights.losses) },
            { label: team.sets, value: `${insights.setsWon}–${insights.setsLost}` },
          ]}
        />
        <Stats
          stats={margins.map(([label, value, decimals]) => ({
            label,
            value: value === null ? '–' : signed(value, decimals),
            tone: toneOfChange(value ?? 0),
          }))}
        />
        {insights.matchesWithPoints < insights.matches && (
          <Text variant="meta" style={layout.centredText}>
            {words.tallyOnly(insights.matches - insights.matchesWithPoints)}
          </Text>
        )}
      </Card>
      <Section title={words.chart}>
        <Card>
          <ScoreChart points={insights.scores} />
        </Card>
      </Section>
      <Section title={words.byOpponent}>
        <Card>
          <Stats
            stats={TIERS.map((tier) => ({
              label: words.tiers[tier],
              value: record(insights.tiers[tier].wins, insights.tiers[tier].losses),
            }))}
          />
          <Text variant="meta" style={layout.centredText}>
            {words.tierHint}
          </Text>
        </Card>
      </Section>
      <Section title={words.cuesTitle} whenEmpty={words.noCues}>
        {insights.cues.map(({ kind, isStrength, wins, losses }) => (
          <ListItem
            key={kind}
            title={words.cues[kind][isStrength ? 0 : 1]}
            detail={words.cueCount(wins, wins + losses)}
            trailing={
              <Pill label={isStrength ? words.strength : words.weakness} tone={isStrength ? 'up' : 'down'} />
            }
          />
        ))}
      </Section>
    </>
  );
}

export function InsightReport({ teamId }: { teamId: string }): ReactNode {
  const words = useWords(insightWords);
  const [period, setPeriod] = useState<Period>('12m');
  const read = useRead(resources.insights(teamId, period));
  const name = useTable()?.league.team(teamId)?.name;
  return (
    <Screen title={words.title}>
      <Text variant="cardTitle" testID="insight-team">
        {name}
      </Text>
      <Chips
        label={words.period}
        options={optionsOf(PERIODS, words.periods)}
        value={period}
        onChange={setPeriod}
      />
      <Loaded read={read}>
        {(insights) =>
          insights.enough ? (
            <Report insights={insights} />
          ) : (
            <Notice
              icon="analytics-outline"
              title={words.notEnough}
              hint={words.notEnoughHint(insights.matches)}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
