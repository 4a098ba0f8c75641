import { useMemo } from 'react';

import { chosenTeamId } from '@/store/choices';
import { useSignal } from '@/store/signal';
import type { Me } from '@/types/accounts';

import { useAccount } from './useAccount';
import { resources } from '../api/resources';

export type MyMembership = Me['memberships'][number];

export interface MyTeams {
  active: MyMembership[];
  managedIds: string[];
  /** The one that is pinned and drives Home. */
  chosen?: MyMembership;
  /** The one to post and book for: the chosen team if I manage it, or else the first that I do. */
  acting?: MyMembership;
}

/** The account keeps this read up to date by itself. */
export const useMe = (): Me | undefined => useSignal(useAccount().reads.signal(resources.me())).data;

export function useMyTeams(): MyTeams {
  const me = useMe();
  const chosenId = useSignal(chosenTeamId);
  return useMemo(() => {
    const active = me?.memberships.filter(({ status }) => status === 'active') ?? [];
    const managed = active.filter(({ role }) => role === 'manager');
    const pick = (among: MyMembership[]): MyMembership | undefined =>
      among.find(({ teamId }) => teamId === chosenId) ?? among[0];
    return {
      active,
      managedIds: managed.map(({ teamId }) => teamId),
      chosen: pick(active),
      acting: pick(managed),
    };
  }, [me, chosenId]);
}
