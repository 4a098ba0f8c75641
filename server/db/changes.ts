import { sql } from 'kysely';

import type { BoardOffer } from '@/domain/boardReach';
import { DAY, toIso, type Day } from '@/domain/koreaTime';
import type { Topic } from '@/types/live';

import type { Db, Schema } from './schema';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

/** What a write tells every server process, through the change log. */
export type Change =
  /** These teams' ranking rows differ, or are gone. It also makes each one's `team:` topic stale. */
  | { kind: 'teams'; teamIds: string[] }
  /** The table is now this day's, which gives these teams another week-ago snapshot. */
  | { kind: 'day'; day: Day; teamIds: string[] }
  /** This offer came onto the board or changed on it, or else has left it. */
  | { kind: 'board'; offer: BoardOffer; hasLeft?: boolean }
  /** Some of this user's sessions have ended. */
  | { kind: 'sessions'; userId: string }
  /** Reads on these topics are out of date, for these users or else for whoever has one on screen. */
  | { kind: 'stale'; topics: Topic[]; userIds?: string[] };

/** The kinds that move the ranking table. */
export const TABLE_KINDS = ['teams', 'day'] as const;
/** How long those are kept, and so how old a phone's table may be and still be sent only what changed. */
export const TABLE_HISTORY = 30 * DAY;

export interface ChangeMark {
  /** Counts the changes with no gaps, so that a follower can tell that it missed one. */
  seq: number;
  /**
   * What phones know a change by: its time in microseconds, or one more than the position before it if the
   * clock says less. So it never falls, and a restored database does not give an old one out again.
   */
  position: number;
  at: string;
}

export type LoggedChange<Kind extends Change['kind'] = Change['kind']> = Extract<Change, { kind: Kind }> &
  ChangeMark;

/** Where an empty log stands. */
export const LOG_START: ChangeMark = { seq: 0, position: 0, at: toIso(0) };

const positionAt = (time: number): number => Math.floor(time) * 1000;

/** Format 1's rows have no position of their own. */
const fromRow = ({ seq, at, body }: Schema['changes']): LoggedChange => ({
  position: positionAt(Date.parse(at)),
  ...(JSON.parse(body) as Change),
  seq,
  at,
});

/** The newest changes up to number `upTo`, oldest first. */
export async function latestChanges<Kind extends Change['kind']>(
  db: Db,
  { limit, kind, upTo }: { limit: number; kind?: Kind; upTo?: number },
): Promise<LoggedChange<Kind>[]> {
  let query = db.selectFrom('changes').selectAll().orderBy('seq', 'desc').limit(limit);
  if (kind) query = query.where('kind', '=', kind);
  if (upTo !== undefined) query = query.where('seq', '<=', upTo);
  return (await query.execute()).reverse().map((row) => fromRow(row) as LoggedChange<Kind>);
}

const LAST_CHANGE = sql<Schema['changes']>`select * from changes order by seq desc limit 1`;

export const lastChange = async (db: Db): Promise<ChangeMark> =>
  (await LAST_CHANGE.execute(db)).rows.map(fromRow)[0] ?? LOG_START;

/** Runs under the write lock, so the numbers have no gaps and commit in order. */
export async function appendChanges(db: Db, changes: readonly Change[], now: number): Promise<void> {
  if (changes.length === 0) return;
  const last = await lastChange(db);
  const firstPosition = Math.max(last.position + 1, positionAt(now));
  const rows = changes.map((change, index) => ({
    seq: last.seq + index + 1,
    kind: change.kind,
    body: JSON.stringify({ ...change, position: firstPosition + index }),
    at: toIso(now),
  }));
  for (const batch of chunksOf(rows, STATEMENT_ROWS)) await db.insertInto('changes').values(batch).execute();
}

export async function changesAfter(db: Db, seq: number, limit: number): Promise<LoggedChange[]> {
  const query = db.selectFrom('changes').selectAll().where('seq', '>', seq).orderBy('seq').limit(limit);
  return (await query.execute()).map(fromRow);
}
