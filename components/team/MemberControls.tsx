import type { ReactNode } from 'react';

import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { commonWords } from '@/lib/i18n/common';
import { teamWords } from '@/lib/i18n/teams';
import { useWords } from '@/lib/i18n/words';
import type { Question } from '@/lib/question';
import type { MembershipEdit, Player } from '@/types/teams';

import { PlayerLine } from './PlayerLine';
import { Chip } from '../ui/Chip';

function useEditor(player: Player): (edit: MembershipEdit, question?: Question) => () => void {
  const account = useAccount();
  const { run } = useAction();
  return (edit, question) => () =>
    run(() => account.writes.send('PATCH', `/members/${player.id}`, edit), { question });
}

export function JoinRequest({ player }: { player: Player }): ReactNode {
  const words = useWords(teamWords);
  const editing = useEditor(player);
  return (
    <PlayerLine player={player}>
      <Chip icon="checkmark" label={words.approve} onPress={editing({ status: 'active' })} />
      <Chip icon="close" label={words.reject} onPress={editing({ status: 'removed' })} />
    </PlayerLine>
  );
}

export function ManagedMember({ player }: { player: Player }): ReactNode {
  const words = useWords(teamWords);
  const { noName } = useWords(commonWords);
  const isMe = useAccount().session.userId === player.userId;
  const editing = useEditor(player);
  const isManager = player.role === 'manager';
  const stepDown = { title: words.stepDown, hint: words.stepDownHint, action: words.stepDown };
  const remove = {
    title: words.removeTitle(player.nickname ?? noName),
    hint: words.removeHint,
    action: words.remove,
    isDestructive: true,
  };

  return (
    <PlayerLine player={player}>
      {isMe ? (
        <Chip label={words.stepDown} onPress={editing({ role: 'member' }, stepDown)} />
      ) : (
        <>
          <Chip
            label={isManager ? words.makeMember : words.makeManager}
            onPress={editing({ role: isManager ? 'member' : 'manager' })}
          />
          <Chip label={words.remove} onPress={editing({ status: 'removed' }, remove)} />
        </>
      )}
    </PlayerLine>
  );
}
