import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { koreaDay } from '@/domain/koreaTime';
import { NATIONWIDE, provinceOf } from '@/domain/regions';
import { trendDay } from '@/domain/standings';
import { useAccount } from '@/lib/hooks/useAccount';
import { commonWords } from '@/lib/i18n/common';
import { formatDay, formatRecent } from '@/lib/i18n/dates';
import { rankingWords } from '@/lib/i18n/rankings';
import { useLanguage } from '@/lib/i18n/words';
import { space } from '@/lib/theme/tokens';
import { isOnline } from '@/store/connection';
import { useSignal } from '@/store/signal';

import { HowItWorks } from './HowItWorks';
import { Chips } from '../ui/Chip';
import { Columns } from '../ui/Columns';
import { scopeName, ScopePicker } from '../ui/ScopePicker';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';

/** Its own component, so that each heartbeat redraws this line and not the list. */
function Summary({ teamCount }: { teamCount: number }): ReactNode {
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
}

interface Props {
  scopeCode: string;
  onScopeChange: (scopeCode: string) => void;
  query: string;
  onQueryChange: (query: string) => void;
  homeDistrict?: string | null;
  teamCount?: number;
}

export function RankingControls({
  scopeCode,
  onScopeChange,
  query,
  onQueryChange,
  homeDistrict,
  teamCount,
}: Props): ReactNode {
  const language = useLanguage();
  const words = rankingWords[language];
  const shortcuts = homeDistrict ? [NATIONWIDE, provinceOf(homeDistrict), homeDistrict] : [NATIONWIDE];
  return (
    <View style={styles.controls}>
      <Columns>
        <ScopePicker value={scopeCode} onChange={onScopeChange} />

        <SearchBox label={words.search} value={query} onChange={onQueryChange} />
      </Columns>
      <View style={styles.shortcuts}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <Chips
            label={words.shortcuts}
            options={shortcuts.map((code) => ({ value: code, label: scopeName(code, language) }))}
            value={scopeCode}
            onChange={onScopeChange}
          />
        </ScrollView>
        <HowItWorks />
      </View>
      {teamCount !== undefined && <Summary teamCount={teamCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.gap, gap: 2 },
  shortcuts: { flexDirection: 'row', marginRight: -space.gap, marginTop: space.tight },
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.gap },
});
