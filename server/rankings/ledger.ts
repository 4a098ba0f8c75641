import type { CompiledQuery } from 'kysely';

import { playMatch, type Outcome, type Totals } from '@/domain/elo';
import { koreaDay, toIso } from '@/domain/koreaTime';
import { setsToText, swapSides, type SetScore } from '@/domain/sets';

import type { Tx } from '../db/database';
import { toFlag, type Db, type LedgerRow } from '../db/schema';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

export const TOTALS = [
  'score',
  'matchesPlayed',
  'wins',
  'losses',
  'setsWon',
  'setsLost',
  'pointsFor',
  'pointsAgainst',
] as const satisfies readonly (keyof Totals)[];

/** A match whose sets have passed `checkSets`. */
export interface FinishedMatch {
  hostTeamId: string;
  guestTeamId: string;
  sets: readonly SetScore[];
  offerId: string | null;
  playedAt: number;
  confirmedAt: number;
}

export interface ScoreDeltas {
  hostScoreDelta: number;
  guestScoreDelta: number;
}

/** A match's two ledger rows, the host's first, from both teams' totals before it. */
export function ledgerRows(
  match: FinishedMatch,
  matchNumber: number,
  host: Totals,
  guest: Totals,
): [LedgerRow, LedgerRow] {
  const outcomes = playMatch(host, guest, match.sets);
  const playedAt = toIso(match.playedAt);
  const confirmedAt = toIso(match.confirmedAt);
  const day = koreaDay(match.confirmedAt);
  const rowFor = (isHost: boolean, { k, change, after }: Outcome): LedgerRow => ({
    matchNumber,
    teamId: isHost ? match.hostTeamId : match.guestTeamId,
    opponentId: isHost ? match.guestTeamId : match.hostTeamId,
    isHost: toFlag(isHost),
    offerId: match.offerId,
    playedAt,
    confirmedAt,
    day,
    sets: setsToText(isHost ? match.sets : swapSides(match.sets)),
    scoreBefore: (isHost ? host : guest).score,
    opponentScoreBefore: (isHost ? guest : host).score,
    k,
    change,
    ...after,
  });
  return [rowFor(true, outcomes.host), rowFor(false, outcomes.guest)];
}

async function loadTotals(db: Db, teamIds: readonly string[]): Promise<Map<string, Totals>> {
  const totals = new Map<string, Totals>();
  for (const ids of chunksOf(teamIds, STATEMENT_ROWS)) {
    const teams = await db
      .selectFrom('teams')
      .select(['id', ...TOTALS])
      .where('id', 'in', ids)
      .execute();
    for (const team of teams) totals.set(team.id, team);
  }
  return totals;
}

async function saveTotals(db: Db, totals: ReadonlyMap<string, Totals>): Promise<void> {
  for (const [id, team] of totals) {
    const figures = Object.fromEntries(TOTALS.map((column) => [column, team[column]]));
    await db.updateTable('teams').set(figures).where('id', '=', id).execute();
    await db
      .updateTable('offers')
      .set({ hostScore: team.score })
      .where('hostTeamId', '=', id)
      .where('status', '=', 'open')
      .execute();
  }
}

/** Building an insert of 500 rows costs as much as running it, so batches of one size share the first's. */
function ledgerAppender(db: Db): (rows: LedgerRow[]) => Promise<unknown> {
  let statement: CompiledQuery | undefined;
  return (rows) => {
    // `ledgerRows` gives every row its columns in the same order.
    const parameters: unknown[] = [];
    for (const row of rows) parameters.push(...Object.values(row));
    if (statement?.parameters.length !== parameters.length)
      statement = db.insertInto('ledger').values(rows).compile();
    return db.executeQuery({ ...statement, parameters });
  };
}

/**
 * The one place where scores change, whoever confirms: a manager, the 72-hour job, a curator or an
 * import. Applies the matches in order, appends them to the ledger and announces the teams.
 */
export async function confirmMatches(
  tx: Tx,
  matches: readonly FinishedMatch[],
  onProgress?: (done: number) => void,
): Promise<ScoreDeltas[]> {
  const teamIds = [...new Set(matches.flatMap((match) => [match.hostTeamId, match.guestTeamId]))];
  const totals = await loadTotals(tx.db, teamIds);
  const last = await tx.db
    .selectFrom('ledger')
    .select((eb) => eb.fn.max('matchNumber').as('number'))
    .executeTakeFirst();
  const deltas: ScoreDeltas[] = [];
  const append = ledgerAppender(tx.db);

  for (const batch of chunksOf(matches, STATEMENT_ROWS / 2)) {
    const rows = batch.flatMap((match) => {
      const host = totals.get(match.hostTeamId);
      const guest = totals.get(match.guestTeamId);
      if (!host || !guest) throw new Error('A confirmed match names a team that does not exist');
      const pair = ledgerRows(match, (last?.number ?? 0) + deltas.length + 1, host, guest);
      for (const row of pair) totals.set(row.teamId, row);
      deltas.push({ hostScoreDelta: pair[0].change, guestScoreDelta: pair[1].change });
      return pair;
    });
    await append(rows);
    onProgress?.(deltas.length);
  }

  await saveTotals(tx.db, totals);
  if (teamIds.length > 0) tx.announce({ kind: 'teams', teamIds });
  return deltas;
}
