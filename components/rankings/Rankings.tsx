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

function Ranking(): ReactNode {
  const league = useTable()?.league;
  const scopeCode = useScope();
  const me = useMe();
  const { chosen } = useMyTeams();
  const [query, setQuery] = useState('');

  // A tap on the pin holds until the reader turns to another scope or a search.
  const [jump, setJump] = useState<{ count: number; scopeCode?: string }>({ count: 0 });
  if (jump.scopeCode !== undefined && (jump.scopeCode !== scopeCode || query)) setJump({ count: jump.count });

  const standings = league?.standings(scopeCode);
  const teams = useMemo(() => findTeams(standings?.order ?? [], query), [standings, query]);
  const myTeam = chosen && league?.team(chosen.teamId);

  function jumpToMyTeam(inScope: string): void {
    rankingScope.set(inScope);
    setQuery('');
    setJump({ count: jump.count + 1, scopeCode: inScope });
  }

  const pin = league &&
    myTeam && {
      team: myTeam,
      startsAtTeam: jump.scopeCode === scopeCode,
      row: <Pin league={league} scopeCode={scopeCode} team={myTeam} onPress={jumpToMyTeam} />,
    };

  return (
    <>
      <RankingControls
        query={query}
        onQueryChange={setQuery}
        homeDistrict={myTeam?.districtCode ?? me?.districtCode}
        teamCount={standings?.order.length}
      />
      {standings ? (
        <RankingList
          standings={standings}
          teams={teams}
          viewKey={`${scopeCode} ${jump.count} ${query}`}
          pin={pin}
          whenEmpty={
            <NoRows scopeCode={scopeCode} query={query} onWiden={() => rankingScope.set(NATIONWIDE)} />
          }
        />
      ) : (
        <ScrollView contentContainerStyle={styles.page}>
          <NoTable />
        </ScrollView>
      )}
    </>
  );
}

export function Rankings(): ReactNode {
  return (
    <Frame isTab title={useWords(commonWords).tabs.rankings}>
      <Ranking />
    </Frame>
  );
}

const styles = StyleSheet.create({ page: { paddingHorizontal: space.gutter } });
