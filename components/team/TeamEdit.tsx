import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { resources } from '@/lib/api/resources';
import { useAction } from '@/lib/hooks/useAction';
import type { Edit } from '@/lib/hooks/useForm';
import { useMyTeams } from '@/lib/hooks/useMe';
import { useRead } from '@/lib/hooks/useRead';
import { useTeamWrites } from '@/lib/hooks/useTeamWrites';
import { commonWords } from '@/lib/i18n/common';
import { teamWords } from '@/lib/i18n/teams';
import { useWords } from '@/lib/i18n/words';
import { showToast } from '@/lib/toast';
import type { NewTeam, Team } from '@/types/teams';

import { LogoEditor } from './LogoEditor';
import { JoinRequest, ManagedMember } from './MemberControls';
import { ManagersOnly } from './NoTeam';
import { TeamForm } from './TeamForm';
import { FormPage } from '../shell/FormBody';
import { Frame } from '../shell/Screen';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function Editor({ team }: { team: Team }): ReactNode {
  const words = useWords(teamWords);
  const common = useWords(commonWords);
  const teams = useTeamWrites();
  const { run, isBusy } = useAction();

  async function save(_fields: NewTeam, { changes, expected }: Edit<NewTeam>): Promise<void> {
    await teams.edit(team.id, { ...changes, expected });
    showToast(common.saved);
  }
  async function deleteTeam(): Promise<void> {
    await teams.delete(team.id);
    router.dismissTo('/');
  }
  const managers = team.roster.filter((player) => player.role === 'manager').length;
  const question = {
    title: words.deleteTitle(team.name),
    hint: words.deleteHint,
    action: words.delete,
    isDestructive: true,
  };

  return (
    <>
      <Section title={words.joinRequests}>
        {team.joinRequests.map((player) => (
          <JoinRequest key={player.id} player={player} />
        ))}
      </Section>
      <LogoEditor team={team} />
      <TeamForm team={team} action={common.save} onSave={save} />
      <Section title={words.members}>
        <Text variant="meta">{words.membersHint}</Text>
        {team.roster.map((player) => (
          <ManagedMember key={player.id} player={player} managers={managers} />
        ))}
      </Section>
      <Button
        look="destructive"
        label={words.delete}
        isBusy={isBusy}
        onPress={() => run(deleteTeam, { question })}
      />
    </>
  );
}

export function TeamEdit({ teamId }: { teamId: string }): ReactNode {
  const read = useRead(resources.team(teamId));
  const isManager = useMyTeams().managedIds.includes(teamId);
  return (
    <Frame title={useWords(teamWords).edit}>
      <FormPage>
        <Loaded read={read}>{(team) => (isManager ? <Editor team={team} /> : <ManagersOnly />)}</Loaded>
      </FormPage>
    </Frame>
  );
}
