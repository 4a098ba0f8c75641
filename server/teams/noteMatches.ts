import { sql } from 'kysely';

import type { Tx } from '../db/database';
import { relistNarrowRecords } from '../moderation/narrow';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

/**
 * Brings up to date all that follows from whom these teams have played. The record calls it once its ledger is
 * written, with the sides of every match that it added, changed or took away.
 */
export async function noteMatches(tx: Tx, teamIds: readonly string[]): Promise<void> {
  const changed: { id: string; opponentsMet: number }[] = [];
  for (const batch of chunksOf(teamIds, STATEMENT_ROWS)) {
    const teams = await tx.db
      .updateTable('teams')
      .set({
        opponentsMet: sql`(select count(distinct "opponentId") from ledger where "teamId" = teams.id)`,
        playedUnderName: 1,
        playedFromHome: 1,
      })
      .where('id', 'in', batch)
      .returning(['id', 'opponentsMet'])
      .execute();
    changed.push(...teams);
  }
  await relistNarrowRecords(tx, changed);
}
