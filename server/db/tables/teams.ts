import type { Division } from '@/domain/division';
import type { Totals } from '@/domain/elo';
import type { Day } from '@/domain/koreaTime';
import type { Membership, TeamChange } from '@/types/teams';

import type { Flag, Time } from './columns';

export interface TeamRow extends Totals {
  id: string;
  name: string;
  /** Holds the present name against other teams. Null once the team is gone: see `reservedNames`. */
  nameKey: string | null;
  logoId: string | null;
  provinceCode: string;
  districtCode: string;
  division: Division | null;
  intro: string;
  /** Shown only to the team's managers and its booked opponents. */
  contactUrl: string | null;
  lastPlayedAt: Time | null;
  /** How many different teams it has met. This and the next two follow the record: see `noteMatches`. */
  opponentsMet: number;
  playedUnderName: Flag;
  playedFromHome: Flag;
  createdBy: string | null;
  createdAt: Time;
  /** When it was deleted, removed or merged away. */
  deletedAt: Time | null;
  removedByCurator: Flag;
}

export interface MembershipRow extends Membership {
  requestedAt: Time;
}

export interface TeamTables {
  teams: TeamRow;
  logos: { teamId: string; logoId: string; image: Buffer };
  memberships: MembershipRow;
  /** Names that a team played under and no longer has. Only it can take one again, unless a curator barred it. */
  reservedNames: { nameKey: string; teamId: string; barred: Flag };
  /** The names and home districts that a team played under and has since changed. */
  teamChanges: TeamChange & { teamId: string };
  /** How often a person has done something on the last day that they did it. */
  dailyCounts: { userId: string; action: string; day: Day; used: number };
}
