import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { koreaDay } from '@/domain/koreaTime';
import { NATIONWIDE, provinceOf } from '@/domain/regions';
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

import { HowItWorks } from './HowItWorks';
import { Chips } from '../ui/Chip';
import { Columns } from '../ui/Columns';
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
  return <ScopePicker value={useSignal(rankingScope)} onChange={rankingScope.set} />;
}

function ShortcutChips({ codes }: { codes: string[] }): ReactNode {
  const language = useLanguage();
  const options = codes.map((code) => ({ value: code, label: scopeName(code, language) }));
  return (
    <Chips
      label={rankingWords[language].shortcuts}
      options={options}
      value={useSignal(rankingScope)}
      onChange={rankingScope.set}
    />
  );
}

const Shortcuts = memo(function Shortcuts({ homeDistrict }: Pick<Props, 'homeDistrict'>): ReactNode {
  return (
    <View style={styles.shortcuts}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <ShortcutChips
          codes={homeDistrict ? [NATIONWIDE, provinceOf(homeDistrict), homeDistrict] : [NATIONWIDE]}
        />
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
}

export function RankingControls({ query, onQueryChange, homeDistrict, teamCount }: Props): ReactNode {
  return (
    <View style={styles.controls}>
      <Columns>
        {PICKER}
        <SearchBox label={useWords(rankingWords).search} value={query} onChange={onQueryChange} />
      </Columns>
      <Shortcuts homeDistrict={homeDistrict} />
      {teamCount !== undefined && <Summary teamCount={teamCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.gap, gap: 2 },
  shortcuts: { flexDirection: 'row', marginRight: -space.gap, marginTop: space.tight },
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.gap },
});
