import type { ReactNode } from 'react';

import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useMemberWrites } from '@/lib/hooks/useMemberWrites';
import { commonWords } from '@/lib/i18n/common';
import { teamWords } from '@/lib/i18n/teams';
import { useWords } from '@/lib/i18n/words';
import type { Player } from '@/types/teams';

import { PlayerLine } from './PlayerLine';
import { Chip } from '../ui/Chip';

export function JoinRequest({ player }: { player: Player }): ReactNode {
  const words = useWords(teamWords);
  const { approve, reject } = useMemberWrites();
  const { run } = useAction();
  return (
    <PlayerLine player={player}>
      <Chip icon="checkmark" label={words.approve} onPress={() => run(() => approve(player))} />
      <Chip icon="close" label={words.reject} onPress={() => run(() => reject(player))} />
    </PlayerLine>
  );
}

/** The last of the `managers` cannot step down. */
export function ManagedMember({ player, managers }: { player: Player; managers: number }): ReactNode {
  const words = useWords(teamWords);
  const { noName } = useWords(commonWords);
  const isMe = useAccount().session.userId === player.userId;
  const { setRole, remove } = useMemberWrites();
  const { run } = useAction();
  const isManager = player.role === 'manager';
  const stepDown = { title: words.stepDown, hint: words.stepDownHint, action: words.stepDown };
  const removal = {
    title: words.removeTitle(player.nickname ?? noName),
    hint: words.removeHint,
    action: words.remove,
    isDestructive: true,
  };

  return (
    <PlayerLine player={player}>
      {isMe ? (
        managers > 1 && (
          <Chip
            label={words.stepDown}
            onPress={() => run(() => setRole(player, 'member'), { question: stepDown })}
          />
        )
      ) : (
        <>
          <Chip
            label={isManager ? words.makeMember : words.makeManager}
            onPress={() => run(() => setRole(player, isManager ? 'member' : 'manager'))}
          />
          <Chip label={words.remove} onPress={() => run(() => remove(player), { question: removal })} />
        </>
      )}
    </PlayerLine>
  );
}
