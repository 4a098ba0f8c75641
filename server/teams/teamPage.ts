import type { League } from '@/domain/league';
import { logoPath } from '@/domain/team';
import type { Team } from '@/types/teams';

import { CURRENT } from './roster';
import { loadTeam } from './teams';
import type { Reader } from '../db/database';
import { teamHistory } from '../rankings/history';

const LAST_RESULTS = 5;

export async function viewTeam(reader: Reader, league: League, userId: string, id: string): Promise<Team> {
  const { db } = reader;
  const team = await loadTeam(reader, id);
  const [people, played, cancels, lastResults] = await Promise.all([
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['memberships.id', 'userId', 'memberships.role', 'status', 'nickname', 'position', 'vbti'])
      .where('teamId', '=', id)
      .where('status', 'in', CURRENT)
      .orderBy('memberships.role')
      .orderBy('requestedAt')
      .execute(),
    db
      .selectFrom('ledger')
      .select((eb) => [
        eb.fn.count('opponentId').distinct().as('opponents'),
        eb.fn.max<string | null>('playedAt').as('lastAt'),
      ])
      .where('teamId', '=', id)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('offers')
      .select((eb) => eb.fn.countAll().as('count'))
      .where('cancelledBy', '=', id)
      .where('lateCancel', '=', 1)
      .executeTakeFirstOrThrow(),
    teamHistory(reader, id, LAST_RESULTS),
  ]);

  const roster = people.filter((person) => person.status === 'active');
  const isManager = roster.some((player) => player.userId === userId && player.role === 'manager');
  return {
    ...team,
    ...league.ranksOf(id),
    logoUrl: logoPath(id, team.logoId),
    opponentsMet: Number(played.opponents),
    lastPlayedAt: played.lastAt,
    lateCancels: Number(cancels.count),
    lastResults,
    roster,
    joinRequests: isManager ? people.filter((person) => person.status === 'pending') : [],
  };
}
