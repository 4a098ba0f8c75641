import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DIVISIONS } from '@/domain/division';
import { findRegion, provinceOf } from '@/domain/regions';
import { useAccount } from '@/lib/hooks/useAccount';
import { useMe } from '@/lib/hooks/useMe';
import { useTeamWrites } from '@/lib/hooks/useTeamWrites';
import { teamWords } from '@/lib/i18n/teams';
import { useWords } from '@/lib/i18n/words';
import { showToast } from '@/lib/toast';
import { chosenTeamId } from '@/store/choices';
import type { NewTeam } from '@/types/teams';

import { TeamForm } from './TeamForm';
import { FormPage } from '../shell/FormBody';
import { Frame } from '../shell/Screen';

/** Starts in the list that invited it, or else in the player's own region. */
export function CreateTeam({
  regionCode = '',
  division,
}: {
  regionCode?: string;
  division?: string;
}): ReactNode {
  const words = useWords(teamWords);
  const account = useAccount();
  const teams = useTeamWrites();
  const myDistrict = useMe()?.districtCode ?? '';
  const region = findRegion(regionCode) ?? findRegion(myDistrict);

  async function create(fields: NewTeam): Promise<void> {
    const team = await teams.create(fields);
    chosenTeamId.set(team.id);
    account.alerts.askPermission();
    showToast(words.created);
    router.replace(`/team/${team.id}`);
  }

  return (
    <Frame title={words.create}>
      <FormPage>
        <TeamForm
          team={{
            name: '',
            provinceCode: provinceOf(region?.code ?? ''),
            districtCode: region?.parentCode ? region.code : '',
            division: DIVISIONS.find((one) => one === division),
          }}
          action={words.create}
          onSave={create}
        />
      </FormPage>
    </Frame>
  );
}
