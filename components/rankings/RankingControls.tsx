import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Division } from '@/domain/division';
import { koreaDay } from '@/domain/koreaTime';
import { NATIONWIDE, scopeOf, scopesAround } from '@/domain/regions';
import { trendDay } from '@/domain/standings';
import { useAccount } from '@/lib/hooks/useAccount';
import { commonWords } from '@/lib/i18n/common';
import { formatDay, formatRecent } from '@/lib/i18n/dates';
import { rankingWords } from '@/lib/i18n/rankings';
import { useLanguage, useWords } from '@/lib/i18n/words';
import { space } from '@/lib/theme/tokens';
import { rankingScope } from '@/store/choices';
import { isOnline } from '@/store/connection';
import { useSignal } from '@/store/signal';

import { DivisionPicker } from './DivisionPicker';
import { HowItWorks } from './HowItWorks';
import { Chips } from '../ui/Chip';
import { layout } from '../ui/layout';
import { scopeName, ScopePicker } from '../ui/ScopePicker';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';

/* Each part watches only what it shows, so a key, a tap or a heartbeat redraws one of them and not all. */

const Summary = memo(function Summary({ teamCount }: { teamCount: number }): ReactNode {
  const language = useLanguage();
  const { rankings } = useAccount();
  const checkedAt = useSignal(rankings.checkedAt);
  const error = useSignal(rankings.error);
  const isFresh = useSignal(isOnline) && !error;
  if (!checkedAt) return null;
  return (
    <View style={styles.summary}>
      <Text variant="small">
        {rankingWords[language].summary(teamCount, formatDay(trendDay(koreaDay(checkedAt)), language))}
      </Text>
      <Text testID="last-updated" variant="small" tone={isFresh ? 'secondary' : 'warning'}>
        {commonWords[language].lastUpdated(formatRecent(checkedAt, language))}
      </Text>
    </View>
  );
});

function Picker(): ReactNode {
  return <ScopePicker isCompact value={scopeOf(useSignal(rankingScope))} onChange={rankingScope.set} />;
}

function ShortcutChips({ codes }: { codes: string[] }): ReactNode {
  const language = useLanguage();
  const options = codes.map((code) => ({ value: code, label: scopeName(code, language) }));
  return (
    <Chips
      label={rankingWords[language].shortcuts}
      options={options}
      value={scopeOf(useSignal(rankingScope))}
      onChange={rankingScope.set}
    />
  );
}

const Shortcuts = memo(function Shortcuts({ homeDistrict }: Pick<Props, 'homeDistrict'>): ReactNode {
  return (
    <View style={styles.shortcuts}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <ShortcutChips codes={homeDistrict ? scopesAround(homeDistrict) : [NATIONWIDE]} />
      </ScrollView>
      <HowItWorks />
    </View>
  );
});

const PICKER = <Picker />;

interface Props {
  query: string;
  onQueryChange: (query: string) => void;
  homeDistrict?: string | null;
  teamCount?: number;
  /** Undefined in a league with no divisions, which has no control for them. */
  division?: Division | null;
}

export function RankingControls({
  query,
  onQueryChange,
  homeDistrict,
  teamCount,
  division,
}: Props): ReactNode {
  return (
    <View style={styles.controls}>
      <View style={layout.columns}>
        {PICKER}
        {division !== undefined && <DivisionPicker value={division} />}
        <View style={styles.search}>
          <SearchBox label={useWords(rankingWords).search} value={query} onChange={onQueryChange} />
        </View>
      </View>
      <Shortcuts homeDistrict={homeDistrict} />
      {teamCount !== undefined && <Summary teamCount={teamCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.gap, gap: 2 },
  search: { flex: 1, minWidth: 84 },
  shortcuts: { flexDirection: 'row', marginRight: -space.gap, marginTop: space.tight },
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.gap },
});
