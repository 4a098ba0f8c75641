import { sql } from 'kysely';

import { dayNumber } from '@/domain/dormancy';
import type { Day } from '@/domain/koreaTime';
import type { TeamChanges } from '@/domain/league';
import type { Entrant } from '@/domain/standings';

import type { Db, TeamRow } from '../db/schema';
import { chunksOf, STATEMENT_ROWS, yieldToRequests } from '../util/chunks';

type Selection = { ids: string[] } | { afterId: string };

type StoredEntrant = Omit<Entrant, 'lastPlayedDay' | 'earlier'> &
  Pick<TeamRow, 'lastPlayedAt'> &
  Record<'pastScore' | 'pastMatches' | 'pastSetDifference', number | null>;

/**
 * Living teams as they are now, each with its figures at the end of `snapshotDay`. Every ledger row
 * carries its team's totals, so a day's snapshot is each team's last row up to that day: it is right
 * after any downtime or import, with nothing to rebuild.
 */
async function selectEntrants(db: Db, snapshotDay: Day, selection: Selection): Promise<Entrant[]> {
  const chosen =
    'ids' in selection
      ? sql`id in (${sql.join(selection.ids)})`
      : sql`id > ${selection.afterId} order by id limit ${STATEMENT_ROWS}`;
  const { rows } = await sql<StoredEntrant>`
    select id, name, "logoId", "districtCode", division, "lastPlayedAt", teams.wins,
      teams.score, teams."matchesPlayed", teams."setsWon" - teams."setsLost" as "setDifference",
      past.score as "pastScore", past."matchesPlayed" as "pastMatches",
      past."setsWon" - past."setsLost" as "pastSetDifference"
    from teams
    left join ledger past on past."teamId" = teams.id and past."matchNumber" = (
      select "matchNumber" from ledger
      where "teamId" = teams.id and day <= ${snapshotDay} order by "matchesPlayed" desc limit 1)
    where "deletedAt" is null and ${chosen}`.execute(db);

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
