import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ListChoice } from '@/domain/league';
import { NATIONWIDE } from '@/domain/regions';
import { findTeams } from '@/domain/search';
import { useAccount } from '@/lib/hooks/useAccount';
import { hasDivisions, listPath, useListInAddress } from '@/lib/hooks/useListChoice';
import { useMe, useMyTeams } from '@/lib/hooks/useMe';
import { useTable } from '@/lib/hooks/useRankings';
import { commonWords } from '@/lib/i18n/common';
import { useWords } from '@/lib/i18n/words';
import { space } from '@/lib/theme/tokens';
import { rankingDivision, rankingScope } from '@/store/choices';

import { NoRows, NoTable } from './NoRows';
import { Pin } from './Pin';
import { RankingControls } from './RankingControls';
import { RankingList } from './RankingList';
import { ShareList } from './Share';
import { Frame } from '../shell/Screen';

function Ranking(): ReactNode {
  const { rankings } = useAccount();
  useFocusEffect(useCallback(() => rankings.watch(), [rankings]));
  const league = useTable()?.league;
  const list = useListInAddress(league);
  const listKey = listPath(list);
  const me = useMe();
  const { chosen } = useMyTeams();
  const [query, setQuery] = useState('');

  // A tap on the pin holds until the reader turns to another list or a search.
  const [jump, setJump] = useState<{ count: number; listKey?: string }>({ count: 0 });
  if (jump.listKey !== undefined && (jump.listKey !== listKey || query)) setJump({ count: jump.count });

  const standings = league?.standings(list.scopeCode, list.division);
  const teams = useMemo(() => findTeams(standings?.order ?? [], query), [standings, query]);
  const myTeam = chosen && league?.team(chosen.teamId);

  function turnTo({ scopeCode, division }: ListChoice): void {
    rankingScope.set(scopeCode);
    if (division !== list.division) rankingDivision.set(division ?? 'all');
  }

  function jumpToMyTeam(inList: ListChoice): void {
    turnTo(inList);
    setQuery('');
    setJump({ count: jump.count + 1, listKey: listPath(inList) });
  }

  const pin = league &&
    myTeam && {
      team: myTeam,
      startsAtTeam: jump.listKey === listKey,
      row: <Pin league={league} list={list} team={myTeam} onPress={jumpToMyTeam} />,
    };

  return (
    <>
      <RankingControls
        query={query}
        onQueryChange={setQuery}
        homeDistrict={myTeam?.districtCode ?? me?.districtCode}
        teamCount={standings?.order.length}
        division={hasDivisions(league) ? list.division : undefined}
      />
      {standings ? (
        <RankingList
          standings={standings}
          teams={teams}
          isOneDivision={list.division !== null}
          viewKey={`${listKey} ${jump.count} ${query}`}
          pin={pin}
          whenEmpty={
            <NoRows
              {...list}
              query={query}
              onWiden={() => turnTo({ scopeCode: NATIONWIDE, division: null })}
            />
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
    <Frame isTab title={useWords(commonWords).tabs.rankings} action={<ShareList />}>
      <Ranking />
    </Frame>
  );
}

const styles = StyleSheet.create({ page: { paddingHorizontal: space.gutter } });
