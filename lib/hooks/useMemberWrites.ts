import type { Membership, MembershipEdit } from '@/types/teams';

import { useAccount } from './useAccount';
import { teamPath } from '../api/resources';

/** A membership as it was on screen. */
type Seen = Pick<Membership, 'id' | 'role'>;
type Step = (membership: Seen) => Promise<Membership>;

export interface MemberWrites extends Record<'approve' | 'reject' | 'withdraw' | 'remove' | 'leave', Step> {
  requestToJoin: (teamId: string) => Promise<Membership>;
  setRole: (membership: Seen, role: Membership['role']) => Promise<Membership>;
}

/** Each step says what it saw, so that one tapped on an old screen is refused and does nothing else. */
export function useMemberWrites(): MemberWrites {
  const { writes } = useAccount();
  const patch = (id: string, edit: MembershipEdit): Promise<Membership> =>
    writes.send('PATCH', `/members/${id}`, edit);
  const answer =
    (status: MembershipEdit['status']): Step =>
    ({ id }) =>
      patch(id, { status, expected: { status: 'pending' } });

  return {
    requestToJoin: (teamId) => writes.send('POST', `${teamPath(teamId)}/members`),
    approve: answer('active'),
    reject: answer('removed'),
    withdraw: answer('left'),
    remove: ({ id, role }) => patch(id, { status: 'removed', expected: { status: 'active', role } }),
    leave: ({ id }) => patch(id, { status: 'left', expected: { status: 'active' } }),
    setRole: (seen, role) => patch(seen.id, { role, expected: { status: 'active', role: seen.role } }),
  };
}
