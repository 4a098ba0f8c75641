import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { divisionName } from '@/domain/division';
import { placeName } from '@/domain/regions';
import { logoPath } from '@/domain/team';
import { commonWords } from '@/lib/i18n/common';
import { rankingWords } from '@/lib/i18n/rankings';
import { joined, useLanguage } from '@/lib/i18n/words';
import { colors, MEDALS, radius, space } from '@/lib/theme/tokens';

import { cautionText, rowSentence, tieText, type RowFacts } from './rowFacts';
import { Trend } from './Trend';
import { highlight } from '../ui/Card';
import { layout } from '../ui/layout';
import { Box, Line } from '../ui/Lean';
import { Logo } from '../ui/Logo';
import { Touchable } from '../ui/Touchable';

function Rank({ rank, isShared }: RowFacts): ReactNode {
  const text = rank === null ? '–' : `${isShared ? '=' : ''}${rank}`;
  const medal = rank === null ? undefined : MEDALS[rank - 1];
  return (
    <Line
      variant={text.length > 4 ? 'label' : text.length > 3 ? 'heading' : 'figure'}
      maxScale={1.1}
      style={medal && [styles.medal, { backgroundColor: medal }]}
    >
      {text}
    </Line>
  );
}

interface Props extends RowFacts {
  isMine: boolean;
  /** Left out in one division's list, where it would be on every row. */
  namesDivision?: boolean;
  onPress: (teamId: string) => void;
  onPressIn?: (teamId: string) => void;
  /** Makes it the pin, and takes the place of the tie's figures. */
  pinNote?: string;
}

export const RankingRow = memo(function RankingRow({
  isMine,
  namesDivision,
  onPress,
  onPressIn,
  pinNote,
  ...facts
}: Props): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const { team } = facts;
  const sentence = rowSentence(facts, isMine, language);
  const details = joined(
    isMine && words.myTeam,
    cautionText(facts, language),
    namesDivision && team.division && divisionName(team.division, language),
    placeName(team.districtCode, language),
  );
  const note = pinNote ?? tieText(facts, language);

  return (
    <Touchable
      testID={pinNote ? 'pinned-team' : 'ranking-row'}
      aria-label={pinNote ? `${sentence}. ${pinNote}. ${words.showMyRow}` : sentence}
      onPress={() => onPress(team.id)}
      onPressIn={onPressIn && (() => onPressIn(team.id))}
      style={[styles.row, isMine && highlight]}
    >
      <Box style={styles.rank}>
        <Rank {...facts} />
        <Trend {...facts} />
      </Box>
      <Logo team={{ id: team.id, name: team.name, logoUrl: logoPath(team.id, team.logoId) }} />
      <Box style={layout.grow}>
        <Box style={layout.row}>
          <Line lines={1} variant="row" tone={isMine ? 'accent' : 'text'} style={layout.grow}>
            {team.name}
          </Line>
          <Line variant="figure">{team.score}</Line>
        </Box>
        <Box style={layout.row}>
          <Line lines={1} variant="small" style={layout.grow}>
            {details}
          </Line>
          <Line variant="small">
            {commonWords[language].record(team.wins, team.matchesPlayed - team.wins)}
          </Line>
        </Box>
        {note !== '' && (
          <Line lines={1} variant="small" tone="text">
            {note}
          </Line>
        )}
      </Box>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingLeft: space.tight,
    paddingRight: space.loose,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  rank: { minWidth: 42, alignItems: 'center', gap: 1 },
  medal: {
    width: 26,
    lineHeight: 26,
    fontSize: 14,
    borderRadius: 13,
    overflow: 'hidden',
    textAlign: 'center',
    color: colors.page,
  },
});
