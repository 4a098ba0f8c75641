import { sql } from 'kysely';

import { NO_TOTALS, type Totals } from '@/domain/elo';
import { koreaDay, startOfDay, toIso } from '@/domain/koreaTime';
import { teamIdsOfMatch } from '@/domain/record';
import { compareCodePoints } from '@/domain/text';

import { ledgerRows, TOTALS, totalsOf, type LedgerPair, type ReworkedTeam } from './ledgerRows';
import { countedMatches } from './matches';
import { pacer } from './pace';
import type { Edit, Ripple } from './ripple';
import type { Db, LedgerRow } from '../db/schema';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

/** The columns that can differ in a row whose match is as it was. */
const FIGURES = ['scoreBefore', 'k', 'change', ...TOTALS] as const;
const OR_UPDATE_FIGURES = sql.raw(
  `on conflict ("teamId", "matchNumber") do update set ${FIGURES.map((name) => `"${name}" = excluded."${name}"`).join()}`,
);

/** Adds rows, or gives those that are there their new figures. */
async function saveRows(db: Db, rows: readonly LedgerRow[]): Promise<void> {
  const pace = pacer();
  for (const batch of chunksOf(rows, STATEMENT_ROWS)) {
    await db.insertInto('ledger').values(batch).modifyEnd(OR_UPDATE_FIGURES).execute();
    await pace();
  }
}

/** A result in the app shows what its match did to both scores. */
async function saveDeltas(db: Db, [host, guest]: LedgerPair): Promise<void> {
  await db
    .updateTable('results')
    .set({ hostScoreDelta: host.change, guestScoreDelta: guest.change })
    .where('offerId', '=', host.offerId)
    .execute();
}

/** Writes what `planRipple` worked out. */
export async function writeRipple(db: Db, edits: readonly Edit[], { rows, results }: Ripple): Promise<void> {
  const outdated = edits.flatMap(({ before }) => before?.number ?? []);
  for (const numbers of chunksOf(outdated, STATEMENT_ROWS))
    await db.deleteFrom('ledger').where('matchNumber', 'in', numbers).execute();
  // Team by team, as they are stored, so that no page is visited twice.
  await saveRows(
    db,
    rows.sort((a, b) => compareCodePoints(a.teamId, b.teamId)),
  );
  const pace = pacer();
  for (const pair of results) {
    await saveDeltas(db, pair);
    await pace();
  }
}

/** Adds to `teams` those of these that it lacks, each standing at its last row in the ledger. */
async function loadTeams(
  db: Db,
  teams: Map<string, ReworkedTeam>,
  teamIds: readonly string[],
): Promise<void> {
  const missing = new Set(teamIds.filter((id) => !teams.has(id)));
  for (const ids of chunksOf([...missing], STATEMENT_ROWS)) {
    const stored = await db
      .selectFrom('teams')
      .select(['id', ...TOTALS])
      .where('id', 'in', ids)
      .execute();
    const lastRows = await db
      .selectFrom('teams')
      .innerJoin('ledger', (join) =>
        join
          .onRef('ledger.teamId', '=', 'teams.id')
          .on('ledger.matchNumber', '=', (eb) =>
            eb
              .selectFrom('ledger as own')
              .select('own.matchNumber')
              .whereRef('own.teamId', '=', 'teams.id')
              .orderBy('own.matchesPlayed', 'desc')
              .limit(1),
          ),
      )
      .selectAll('ledger')
      .where('id', 'in', ids)
      .execute();
    const lastTotals = new Map<string, Totals>(lastRows.map((row) => [row.teamId, totalsOf(row)]));
    for (const team of stored)
      teams.set(team.id, { before: totalsOf(team), after: lastTotals.get(team.id) ?? NO_TOTALS });
  }
}

/**
 * Throws the ledger away from the day of `from` and writes it again from the record, holding only each team's
 * totals in memory. For changes so many, or so far-reaching, that most of those rows would differ anyway.
 */
export async function replayLedger(
  db: Db,
  from: string,
  onProgress?: (matches: number) => void,
): Promise<Map<string, ReworkedTeam>> {
  const day = koreaDay(Date.parse(from));
  const affected = await db
    .selectFrom('ledger')
    .select('teamId')
    .distinct()
    .where('day', '>=', day)
    .execute();
  await db.deleteFrom('ledger').where('day', '>=', day).execute();
  const teams = new Map<string, ReworkedTeam>();
  await loadTeams(
    db,
    teams,
    affected.map((row) => row.teamId),
  );

  let done = 0;
  for await (const matches of countedMatches(db, toIso(startOfDay(day)))) {
    await loadTeams(db, teams, matches.flatMap(teamIdsOfMatch));
    const pairs = matches.map((match) => {
      const [host, guest] = teamIdsOfMatch(match).map((id) => teams.get(id)) as [ReworkedTeam, ReworkedTeam];
      const pair = ledgerRows(match, host.after, guest.after);
      host.after = totalsOf(pair[0]);
      guest.after = totalsOf(pair[1]);
      return pair;
    });
    await saveRows(db, pairs.flat());
    for (const pair of pairs) if (pair[0].offerId) await saveDeltas(db, pair);
    onProgress?.((done += matches.length));
  }
  return teams;
}
