import type { BoardOffer } from '@/domain/boardReach';
import { toIso } from '@/domain/koreaTime';
import type { Topic } from '@/types/live';

import type { Db } from './schema';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

/** What a write tells every server process, through the change log. */
export type Change =
  /** These teams' ranking rows differ, or are gone. It also makes each one's `team:` topic stale. */
  | { kind: 'teams'; teamIds: string[] }
  /** This offer came onto the board or left it. */
  | { kind: 'board'; offer: BoardOffer }
  /** Some of this user's sessions have ended. */
  | { kind: 'sessions'; userId: string }
  /** Reads on these topics are out of date, for these users or else for whoever has one on screen. */
  | { kind: 'stale'; topics: Topic[]; userIds?: string[] };

export interface ChangeMark {
  seq: number;
  at: string;
}

export type LoggedChange = Change & ChangeMark;

export async function lastChange(db: Db, kind?: Change['kind']): Promise<ChangeMark> {
  const newest = db.selectFrom('changes').select(['seq', 'at']).orderBy('seq', 'desc').limit(1);
  return (
    (await (kind ? newest.where('kind', '=', kind) : newest).executeTakeFirst()) ?? { seq: 0, at: toIso(0) }
  );
}

/** Runs under the write lock, so the numbers have no gaps and commit in order. */
export async function appendChanges(db: Db, changes: readonly Change[], now: number): Promise<void> {
  if (changes.length === 0) return;
  const { seq } = await lastChange(db);
  const rows = changes.map((change, index) => ({
    seq: seq + index + 1,
    kind: change.kind,
    body: JSON.stringify(change),
    at: toIso(now),
  }));
  for (const batch of chunksOf(rows, STATEMENT_ROWS)) await db.insertInto('changes').values(batch).execute();
}

export async function changesAfter(db: Db, seq: number, limit: number): Promise<LoggedChange[]> {
  const rows = await db
    .selectFrom('changes')
    .selectAll()
    .where('seq', '>', seq)
    .orderBy('seq')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...(JSON.parse(row.body) as Change), seq: row.seq, at: row.at }));
}
