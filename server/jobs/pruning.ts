import { sql, type RawBuilder } from 'kysely';

import { DAY, toIso } from '@/domain/koreaTime';

import type { Job } from './job';
import { SESSION_LIFE } from '../accounts/sessions';
import { CODE_WINDOW } from '../accounts/signIn';
import type { Schema } from '../db/schema';

const ROWS_PER_STEP = 500;

interface Retention<Table extends keyof Schema> {
  key: (keyof Schema[Table] & string)[];
  time: keyof Schema[Table] & string;
  keepFor: number;
  /** Old rows that stay all the same. */
  unless?: (now: number) => RawBuilder<unknown>;
}

function pruning<Table extends keyof Schema>(
  table: Table,
  { key, time, keepFor, unless }: Retention<Table>,
): Job {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  // Newest first, so that only the last step walks past the rows that have stayed from earlier times.
  const old = (now: number, limit: number): RawBuilder<unknown> =>
    sql`select ${columns} from ${sql.table(table)}
        where ${sql.ref(time)} < ${toIso(now - keepFor)} and not (${unless?.(now) ?? sql`false`})
        order by ${sql.ref(time)} desc limit ${limit}`;
  return {
    name: `Pruning ${table}`,
    isDue: async ({ db, now }) => (await old(now, 1).execute(db)).rows.length > 0,
    step: async ({ db, now }) =>
      void (await sql`delete from ${sql.table(table)} where (${columns}) in (${old(now, ROWS_PER_STEP)})`.execute(
        db,
      )),
  };
}

export const PRUNING_JOBS: readonly Job[] = [
  pruning('signInCodes', {
    key: ['contact'],
    time: 'expiresAt',
    keepFor: DAY,
    unless: (now) => sql`coalesce("lockedUntil", '') > ${toIso(now)}`,
  }),
  pruning('codeRequests', { key: ['id'], time: 'requestedAt', keepFor: CODE_WINDOW }),
  pruning('sessions', { key: ['tokenHash'], time: 'lastUsedAt', keepFor: SESSION_LIFE }),
  // As long as a session, which is as long as a phone can hold a queued write without signing in again.
  pruning('idempotencyKeys', { key: ['userId', 'key'], time: 'createdAt', keepFor: SESSION_LIFE }),
  // Each person's newest alert stays, so that their next id is higher than any their phone has seen.
  pruning('alerts', {
    key: ['userId', 'id'],
    time: 'createdAt',
    keepFor: 90 * DAY,
    unless: () => sql`id = (select max(id) from alerts own where own."userId" = alerts."userId")`,
  }),
  // The newest of each kind stays: the next number and the table's version follow from them.
  pruning('changes', {
    key: ['seq'],
    time: 'at',
    keepFor: DAY,
    unless: () => sql`seq = (select max(seq) from changes same where same.kind = changes.kind)`,
  }),
];
