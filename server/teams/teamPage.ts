import { DAY, toIso } from '@/domain/koreaTime';
import type { League } from '@/domain/league';
import { logoPath, MAX_JOIN_REQUESTS, MAX_MEMBERS } from '@/domain/team';
import type { Player, Team, TeamChange } from '@/types/teams';

import { loadTeam } from './teams';
import type { Reader } from '../db/database';
import type { TeamRow } from '../db/schema';
import { narrowRecords } from '../moderation/narrow';
import { ledgerEntries } from '../record/history';

const LAST_RESULTS = 5;
/** How long a change of name or home stays on the page. */
const RECENT = 180 * DAY;
const MAX_CHANGES = 10;

/** Managers first, then by when they asked. */
const peopleOf = ({ db }: Reader, teamId: string, status: 'active' | 'pending'): Promise<Player[]> =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'userId', 'memberships.role', 'nickname', 'position', 'vbti'])
    .where('teamId', '=', teamId)
    .where('status', '=', status)
    .orderBy('memberships.role')
    .orderBy('requestedAt')
    .orderBy('memberships.id')
    .limit(status === 'active' ? MAX_MEMBERS : MAX_JOIN_REQUESTS)
    .execute();

/** Leaves out a name or home that the team has gone back to. */
const recentChanges = ({ db, now }: Reader, team: TeamRow): Promise<TeamChange[]> =>
  db
    .selectFrom('teamChanges')
    .select(['kind', 'former', 'changedAt'])
    .where('teamId', '=', team.id)
    .where('changedAt', '>', toIso(now - RECENT))
    .where('former', 'not in', [team.name, team.districtCode])
    .orderBy('changedAt', 'desc')
    .orderBy('kind', 'desc')
    .limit(MAX_CHANGES)
    .execute();

export async function viewTeam(reader: Reader, league: League, userId: string, id: string): Promise<Team> {
  const { db } = reader;
  const team = await loadTeam(reader, id);
  const [roster, elsewhere, cancels, lastResults, narrow, changes] = await Promise.all([
    peopleOf(reader, id, 'active'),
    db
      .selectFrom('ledger')
      .innerJoin('teams as opponent', 'opponent.id', 'ledger.opponentId')
      .select((eb) => eb.fn.countAll().as('count'))
      .where('opponent.provinceCode', '<>', team.provinceCode)
      .where('teamId', '=', id)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('offers')
      .select((eb) => eb.fn.countAll().as('count'))
      .where('cancelledBy', '=', id)
      .where('lateCancel', '=', 1)
      .executeTakeFirstOrThrow(),
    ledgerEntries(reader, id, { limit: LAST_RESULTS }),
    narrowRecords(reader, [id]),
    recentChanges(reader, team),
  ]);

  const isManager = roster.some((player) => player.userId === userId && player.role === 'manager');
  return {
    ...team,
    ...league.ranksOf(id),
    divisionRanks: team.division && league.ranksOf(id, team.division),
    logoUrl: logoPath(id, team.logoId),
    contactUrl: isManager ? team.contactUrl : null,
    matchesAgainstOtherProvinces: Number(elsewhere.count),
    narrowRecord: narrow.get(id) ?? null,
    recentChanges: changes,
    lateCancels: Number(cancels.count),
    lastResults,
    roster,
    joinRequests: isManager ? await peopleOf(reader, id, 'pending') : [],
  };
}
