import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useMe, useMyTeams, type MyMembership } from '@/lib/hooks/useMe';
import { useMemberWrites } from '@/lib/hooks/useMemberWrites';
import { homeWords } from '@/lib/i18n/home';
import { insightWords } from '@/lib/i18n/insights';
import { matchWords } from '@/lib/i18n/matches';
import { teamWords } from '@/lib/i18n/teams';
import { useLanguage, useWords } from '@/lib/i18n/words';
import { showToast } from '@/lib/toast';
import { chosenTeamId } from '@/store/choices';
import type { Team } from '@/types/teams';

import { Button } from '../ui/Button';
import { ListItem } from '../ui/ListItem';
import { Text } from '../ui/Text';

const useMembership = (teamId: string): MyMembership | undefined =>
  useMe()?.memberships.find((membership) => membership.teamId === teamId && membership.leftAt === null);

function ManagerLinks({ team }: { team: Team }): ReactNode {
  const language = useLanguage();
  const requests = team.joinRequests.length;
  function postOffer(): void {
    chosenTeamId.set(team.id);
    router.push('/match/new');
  }
  return (
    <>
      <Button label={matchWords[language].newOffer} onPress={postOffer} />
      <ListItem
        icon="settings-outline"
        title={teamWords[language].edit}
        detail={requests > 0 ? homeWords[language].joinRequests(requests) : undefined}
        onPress={() => router.push(`/team/${team.id}/edit`)}
      />
      <ListItem
        icon="analytics-outline"
        title={insightWords[language].title}
        onPress={() => router.push(`/team/${team.id}/insights`)}
      />
    </>
  );
}

/** What this reader can do with this team. */
export function TeamActions({ team }: { team: Team }): ReactNode {
  const words = useWords(teamWords);
  const account = useAccount();
  const { acting } = useMyTeams();
  const membership = useMembership(team.id);
  const members = useMemberWrites();
  const { run, isBusy } = useAction();
  if (membership?.role === 'manager' && membership.status === 'active') return <ManagerLinks team={team} />;

  const hasManager = team.roster.some((player) => player.role === 'manager');
  async function requestToJoin(): Promise<void> {
    await members.requestToJoin(team.id);
    account.alerts.askPermission();
    showToast(hasManager ? words.requested : words.requestedOfNobody);
  }
  async function withdraw(request: MyMembership): Promise<void> {
    await members.withdraw(request);
    showToast(words.withdrawn);
  }

  // A proposal to a team with no manager could never be answered.
  const canPropose = acting !== undefined && hasManager;
  return (
    <>
      {canPropose && (
        <Button label={words.propose} onPress={() => router.push(`/match/new?invite=${team.id}`)} />
      )}
      {!membership && (
        <Button
          look={canPropose ? 'outline' : 'filled'}
          label={words.requestToJoin}
          isBusy={isBusy}
          onPress={() => run(requestToJoin)}
        />
      )}
      {membership?.status === 'pending' && (
        <Button
          look="outline"
          label={words.withdraw}
          isBusy={isBusy}
          onPress={() => run(() => withdraw(membership))}
        />
      )}
      {!hasManager && <Text variant="meta">{words.noManager}</Text>}
    </>
  );
}

export function LeaveButton({ team }: { team: Team }): ReactNode {
  const words = useWords(teamWords);
  const members = useMemberWrites();
  const membership = useMembership(team.id);
  const { run, isBusy } = useAction();
  if (membership?.status !== 'active') return null;

  const question = {
    title: words.leaveTitle(team.name),
    hint: words.leaveHint,
    action: words.leave,
    isDestructive: true,
  };
  const leave = (): Promise<unknown> => members.leave(membership);
  return <Button look="text" label={words.leave} isBusy={isBusy} onPress={() => run(leave, { question })} />;
}
