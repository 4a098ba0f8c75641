import type { Division } from '@/domain/division';
import type { Totals } from '@/domain/elo';
import type { Membership } from '@/types/teams';

import type { Time } from './columns';

export interface TeamRow extends Totals {
  id: string;
  name: string;
  /** Holds the name against other teams. Null once a team that never played is deleted. */
  nameKey: string | null;
  logoId: string | null;
  provinceCode: string;
  districtCode: string;
  division: Division | null;
  intro: string;
  createdBy: string | null;
  createdAt: Time;
  deletedAt: Time | null;
}

export interface MembershipRow extends Membership {
  requestedAt: Time;
}

export interface TeamTables {
  teams: TeamRow;
  logos: { teamId: string; logoId: string; image: Buffer };
  memberships: MembershipRow;
}
