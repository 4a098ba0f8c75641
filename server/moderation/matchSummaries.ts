import type { MatchSummary } from '@/types/moderation';

import type { Reader } from '../db/database';

/** Matches by id: from the record where it has them, and otherwise from their offers. At most 2,000 ids. */
export async function matchSummaries(
  { db }: Reader,
  ids: readonly string[],
): Promise<Map<string, MatchSummary>> {
  if (ids.length === 0) return new Map();
  const offered = await db
    .selectFrom('offers')
    .leftJoin('results', 'results.offerId', 'offers.id')
    .select(['offers.id', 'hostTeamId', 'startAt as playedAt', 'sets'])
    .select((eb) => eb.fn.coalesce('guestTeamId', 'invitedTeamId').as('guestTeamId'))
    .where('offers.id', 'in', ids)
    .execute();
  const recorded = await db
    .selectFrom('matches')
    .select(['id', 'hostTeamId', 'guestTeamId', 'playedAt', 'sets'])
    .where('id', 'in', ids)
    .execute();

  const rows = [...offered, ...recorded].map(({ hostTeamId, guestTeamId, ...match }) => ({
    ...match,
    teamIds: guestTeamId === null ? [hostTeamId] : [hostTeamId, guestTeamId],
  }));
  if (rows.length === 0) return new Map();
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('id', 'in', [...new Set(rows.flatMap((row) => row.teamIds))])
    .execute();
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  return new Map(
    rows.map(({ teamIds, ...match }) => [
      match.id,
      { ...match, teams: teamIds.flatMap((id) => teamsById.get(id) ?? []) },
    ]),
  );
}
