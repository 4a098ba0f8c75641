import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { NATIONWIDE } from '@/domain/regions';
import { findTeams } from '@/domain/search';
import { useMe, useMyTeams } from '@/lib/hooks/useMe';
import { useTable } from '@/lib/hooks/useRankings';
import { useScope } from '@/lib/hooks/useScope';
import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { space } from '@/lib/theme/tokens';
import { rankingScope } from '@/store/choices';

import { NoRows, NoTable } from './NoRows';
import { Pin } from './Pin';
import { RankingControls } from './RankingControls';
import { RankingList } from './RankingList';
import { Frame } from '../shell/Screen';

export function Rankings(): ReactNode {
  const league = useTable()?.league;
  const scopeCode = useScope();
  const me = useMe();
  const { chosen } = useMyTeams();
  const [query, setQuery] = useState('');
  /** The scope in which the pin was last tapped, until the reader turns to something else. */
  const [jump, setJump] = useState<{ count: number; scopeCode?: string }>({ count: 0 });

  const standings = league?.standings(scopeCode);
  const teams = useMemo(() => findTeams(standings?.order ?? [], query), [standings, query]);
  const myTeam = chosen && league?.team(chosen.teamId);

  function show(nextScope: string, nextQuery: string, isJump = false): void {
    rankingScope.set(nextScope);
    setQuery(nextQuery);
    setJump({ count: jump.count + Number(isJump), scopeCode: isJump ? nextScope : undefined });
  }

  const pin = league &&
    myTeam && {
      team: myTeam,
      startsAtTeam: jump.scopeCode === scopeCode,
      row: (
        <Pin league={league} scopeCode={scopeCode} team={myTeam} onPress={(code) => show(code, '', true)} />
      ),
    };

  return (
    <Frame isTab title={useWords(commonWords).tabs.rankings}>
      <RankingControls
        scopeCode={scopeCode}
        onScopeChange={(code) => show(code, query)}
        query={query}
        onQueryChange={(text) => show(scopeCode, text)}
        homeDistrict={myTeam?.districtCode ?? me?.districtCode}
        teamCount={standings?.order.length}
      />
      {standings ? (
        <RankingList
          standings={standings}
          teams={teams}
          viewKey={`${scopeCode} ${jump.count} ${query}`}
          pin={pin}
          whenEmpty={<NoRows scopeCode={scopeCode} query={query} onWiden={() => show(NATIONWIDE, query)} />}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.page}>
          <NoTable />
        </ScrollView>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({ page: { paddingHorizontal: space.gutter } });
