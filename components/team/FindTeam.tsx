import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { NATIONWIDE } from '@/domain/regions';
import { findTeams } from '@/domain/search';
import { useTable } from '@/lib/hooks/useRankings';
import { rankingWords } from '@/lib/i18n/rankings';
import { teamWords } from '@/lib/i18n/teams';
import { useWords } from '@/lib/i18n/words';
import { space } from '@/lib/theme/tokens';

import { NoRows, NoTable } from '../rankings/NoRows';
import { RankingList } from '../rankings/RankingList';
import { Frame } from '../shell/Screen';
import { layout } from '../ui/layout';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';

export function FindTeam(): ReactNode {
  const words = useWords(teamWords);
  const standings = useTable()?.league.standings(NATIONWIDE);
  const [query, setQuery] = useState('');
  const teams = useMemo(() => findTeams(standings?.order ?? [], query), [standings, query]);

  return (
    <Frame title={words.join}>
      <View style={[layout.stack, { paddingHorizontal: space.gutter, paddingBottom: space.gap }]}>
        <SearchBox label={useWords(rankingWords).search} value={query} onChange={setQuery} />
        <Text variant="meta">{words.findHint}</Text>
        {!standings && <NoTable />}
      </View>
      {standings && (
        <RankingList
          standings={standings}
          teams={teams}
          viewKey={query}
          whenEmpty={<NoRows scopeCode={NATIONWIDE} query={query} />}
        />
      )}
    </Frame>
  );
}
