import { sql } from 'kysely';

import { NO_TOTALS, type Totals } from '@/domain/elo';
import { koreaDay, startOfDay, toIso } from '@/domain/koreaTime';
import { teamIdsOfMatch } from '@/domain/record';

import { ledgerRows, TOTALS, totalsOf, type LedgerPair, type ReworkedTeam } from './ledgerRows';
import { countedMatches } from './matches';
import { pacer } from './pace';
import type { Edit, Rewrite, Ripple } from './ripple';
import type { Db, LedgerRow } from '../db/schema';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

/** The columns that can differ in a row that keeps its match and its place in its team's order. */
const FIGURES = [
  'scoreBefore',
  'opponentScoreBefore',
  'k',
  'change',
  ...TOTALS.filter((column) => column !== 'matchesPlayed'),
] as const;

async function insertRows(db: Db, rows: readonly LedgerRow[]): Promise<void> {
  const pace = pacer();
  for (const batch of chunksOf(rows, STATEMENT_ROWS)) {
    await db.insertInto('ledger').values(batch).execute();
    await pace();
  }
}

const OVERWRITE_COLUMNS = ['matchNumber', 'isHost', ...FIGURES] as const;

/** Changes many rows in one statement. Every value is an integer, and goes in as text, which spares both databases the parameters. */
async function overwriteRows(db: Db, rows: readonly LedgerRow[]): Promise<void> {
  const names = sql.join(OVERWRITE_COLUMNS.map((column) => sql.id(column)));
  const assignments = sql.join(FIGURES.map((column) => sql`${sql.id(column)} = ${sql.id('fresh', column)}`));
  const pace = pacer();
  for (const batch of chunksOf(rows, STATEMENT_ROWS)) {
    const values = batch.map((row) => `(${OVERWRITE_COLUMNS.map((column) => Number(row[column])).join()})`);
    await sql`with fresh (${names}) as (values ${sql.raw(values.join())})
      update ledger set ${assignments} from fresh
      where ledger."matchNumber" = fresh."matchNumber" and ledger."isHost" = fresh."isHost"`.execute(db);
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

const keeps = ({ rows, stored }: Rewrite, column: keyof LedgerRow): boolean =>
  stored !== null && rows[0][column] === stored[0][column] && rows[1][column] === stored[1][column];

/** Writes what `planRipple` worked out. */
export async function writeRipple(db: Db, edits: readonly Edit[], { rewrites }: Ripple): Promise<void> {
  const inPlace = rewrites.filter((rewrite) => keeps(rewrite, 'matchesPlayed'));
  const displaced = rewrites.filter((rewrite) => !keeps(rewrite, 'matchesPlayed'));
  const outdated = [
    ...edits.flatMap(({ before }) => before?.number ?? []),
    ...displaced.flatMap(({ stored }) => stored?.[0].matchNumber ?? []),
  ];
  const pace = pacer();
  for (const numbers of chunksOf(outdated, STATEMENT_ROWS)) {
    await db.deleteFrom('ledger').where('matchNumber', 'in', numbers).execute();
    await pace();
  }
  await insertRows(
    db,
    displaced.flatMap(({ rows }) => rows),
  );
  await overwriteRows(
    db,
    inPlace.flatMap(({ rows }) => rows),
  );
  for (const rewrite of rewrites) {
    if (!rewrite.rows[0].offerId || keeps(rewrite, 'change')) continue;
    await saveDeltas(db, rewrite.rows);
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
        join.onRef('ledger.teamId', '=', 'teams.id').on('ledger.matchesPlayed', '=', (eb) =>
          eb
            .selectFrom('ledger as own')
            .select((own) => own.fn.max('own.matchesPlayed').as('count'))
            .whereRef('own.teamId', '=', 'teams.id'),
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
    await insertRows(db, pairs.flat());
    for (const pair of pairs) if (pair[0].offerId) await saveDeltas(db, pair);
    onProgress?.((done += matches.length));
  }
  return teams;
}
