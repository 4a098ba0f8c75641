import { sql } from 'kysely';

import { toIso } from '@/domain/koreaTime';

import type { ScoreMove } from './changes';
import type { RecordEditor } from './editor';
import { isSameTotals, totalsOf, type ReworkedTeam } from './ledgerRows';
import { pacer } from './pace';
import type { Tx } from '../db/database';
import type { AdjustmentRow } from '../db/schema';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

export type Cause = Pick<AdjustmentRow, 'cause' | 'matchId' | 'reason'>;

export const scoreMoves = (teams: ReadonlyMap<string, ReworkedTeam>): ScoreMove[] =>
  [...teams]
    .map(([teamId, { before, after }]) => ({ teamId, before: before.score, after: after.score }))
    .filter(({ before, after }) => before !== after);

/** Stores each team's totals, and when it last played. */
export async function saveTeams(
  editor: RecordEditor,
  teams: ReadonlyMap<string, ReworkedTeam>,
): Promise<void> {
  const { db } = editor.tx;
  const pace = pacer();
  for (const [id, { before, after }] of teams) {
    const playedAt = editor.playedAt.get(id);
    const isRepaired = editor.repairedTeamIds.has(id);
    if (!playedAt && !isRepaired && isSameTotals(before, after)) continue;

    const lastPlayedAt = isRepaired
      ? sql<string>`(select max("playedAt") from ledger where "teamId" = ${id})`
      : playedAt &&
        sql<string>`case when "lastPlayedAt" > ${playedAt} then "lastPlayedAt" else ${playedAt} end`;
    await db
      .updateTable('teams')
      .set({ ...totalsOf(after), lastPlayedAt })
      .where('id', '=', id)
      .execute();
    await pace();
  }
}

/** Leaves a line in the history of each team, saying how far its score moved and why. */
export async function saveAdjustments(
  { db, now }: Tx,
  cause: Cause,
  moves: readonly ScoreMove[],
): Promise<void> {
  if (moves.length === 0) return;
  const last = await db
    .selectFrom('adjustments')
    .select((eb) => eb.fn.max<number | null>('number').as('number'))
    .executeTakeFirst();
  const shared = { ...cause, number: (last?.number ?? 0) + 1, at: toIso(now) };
  for (const batch of chunksOf(moves, STATEMENT_ROWS)) {
    const rows = batch.map(({ teamId, before, after }) => ({ ...shared, teamId, change: after - before }));
    await db.insertInto('adjustments').values(rows).execute();
  }
}
