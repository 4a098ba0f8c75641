import { dayNumber } from '@/domain/dormancy';
import type { Day } from '@/domain/koreaTime';
import type { TeamChanges } from '@/domain/league';
import type { Entrant } from '@/domain/standings';

import type { Db } from '../db/schema';
import { chunksOf, STATEMENT_ROWS, yieldToRequests } from '../util/chunks';

type Selection = { ids: string[] } | { afterId: string };

/**
 * Living teams as they are now, each with its figures at the end of `snapshotDay`. Every ledger row
 * carries its team's totals, so a day's snapshot is each team's last row up to that day: it is right
 * after any downtime or import, with nothing to rebuild.
 */
async function selectEntrants(db: Db, snapshotDay: Day, selection: Selection): Promise<Entrant[]> {
  const query = db
    .selectFrom('teams')
    .leftJoin('ledger as past', (join) =>
      join
        .onRef('past.teamId', '=', 'teams.id')
        .on('past.matchNumber', '=', (eb) =>
          eb
            .selectFrom('ledger')
            .select('ledger.matchNumber')
            .whereRef('ledger.teamId', '=', 'teams.id')
            .where('ledger.day', '<=', snapshotDay)
            .orderBy('ledger.matchesPlayed', 'desc')
            .limit(1),
        ),
    )
    .select([
      'teams.id',
      'name',
      'logoId',
      'districtCode',
      'division',
      'lastPlayedAt',
      'teams.score',
      'teams.wins',
      'teams.matchesPlayed',
    ])
    .select(['past.score as pastScore', 'past.matchesPlayed as pastMatches'])
    .select((eb) => [
      eb('teams.setsWon', '-', eb.ref('teams.setsLost')).as('setDifference'),
      eb('past.setsWon', '-', eb.ref('past.setsLost')).as('pastSetDifference'),
    ])
    .where('deletedAt', 'is', null);

  const rows = await (
    'ids' in selection
      ? query.where('teams.id', 'in', selection.ids)
      : query.where('teams.id', '>', selection.afterId).orderBy('teams.id').limit(STATEMENT_ROWS)
  ).execute();

  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    logoId: row.logoId,
    districtCode: row.districtCode,
    division: row.division,
    lastPlayedDay: row.lastPlayedAt === null ? null : dayNumber(Date.parse(row.lastPlayedAt)),
    wins: row.wins,
    score: row.score,
    setDifference: row.setDifference,
    matchesPlayed: row.matchesPlayed,
    earlier:
      row.pastScore === null
        ? null
        : {
            score: row.pastScore,
            setDifference: row.pastSetDifference ?? 0,
            matchesPlayed: row.pastMatches ?? 0,
          },
  }));
}

export async function loadAllEntrants(db: Db, snapshotDay: Day): Promise<Entrant[]> {
  const entrants: Entrant[] = [];
  for (;;) {
    const batch = await selectEntrants(db, snapshotDay, { afterId: entrants.at(-1)?.id ?? '' });
    entrants.push(...batch);
    if (batch.length < STATEMENT_ROWS) return entrants;
    await yieldToRequests();
  }
}

/** The present rows of some teams; those that have none were deleted. */
export async function loadTeamChanges(
  db: Db,
  snapshotDay: Day,
  teamIds: readonly string[],
): Promise<TeamChanges> {
  const changed: Entrant[] = [];
  for (const ids of chunksOf(teamIds, STATEMENT_ROWS)) {
    if (changed.length > 0) await yieldToRequests();
    changed.push(...(await selectEntrants(db, snapshotDay, { ids })));
  }
  const living = new Set(changed.map((team) => team.id));
  return { changed, removedIds: teamIds.filter((id) => !living.has(id)) };
}

/** The teams whose snapshots differ between two days: those with a result in between. */
export async function teamsConfirmedBetween(db: Db, oneDay: Day, otherDay: Day): Promise<string[]> {
  const [earlier, later] = oneDay < otherDay ? [oneDay, otherDay] : [otherDay, oneDay];
  const rows = await db
    .selectFrom('ledger')
    .select('teamId')
    .where('day', '>', earlier)
    .where('day', '<=', later)
    .execute();
  return rows.map((row) => row.teamId);
}
