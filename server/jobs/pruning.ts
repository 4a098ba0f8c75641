import { sql, type RawBuilder } from 'kysely';

import { DAY, toIso } from '@/domain/koreaTime';

import type { Job } from './job';
import { CODE_REQUEST_LIFE } from '../accounts/codeCaps';
import { SESSION_LIFE } from '../accounts/sessions';
import { TABLE_HISTORY } from '../db/changes';
import { KEY_LIFE } from '../db/idempotency';
import type { Schema } from '../db/schema';

const ROWS_PER_STEP = 500;

interface Retention<Table extends keyof Schema> {
  key: (keyof Schema[Table] & string)[];
  time: keyof Schema[Table] & string;
  keepFor: number;
  /** Which old rows go, if not all. Every step walks past the others, unless a partial index leaves them out. */
  only?: RawBuilder<unknown>;
}

function pruning<Table extends keyof Schema>(
  table: Table,
  { key, time, keepFor, only = sql`true` }: Retention<Table>,
): Job {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  // Newest first, past as few as possible of the rows that have stayed from earlier times.
  const old = (now: number, limit: number): RawBuilder<unknown> =>
    sql`select ${columns} from ${sql.table(table)}
        where ${sql.ref(time)} < ${toIso(now - keepFor)} and ${only}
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

const isNewestOfItsKind = sql`seq = (select max(seq) from changes same where same.kind = changes.kind)`;

/** The privacy page states these periods, so change it with them. */
export const PRUNING_JOBS: readonly Job[] = [
  pruning('wrongTries', { key: ['contact'], time: 'resetsAt', keepFor: 0 }),
  pruning('codeRequests', { key: ['id'], time: 'requestedAt', keepFor: CODE_REQUEST_LIFE }),
  pruning('sessions', { key: ['tokenHash'], time: 'lastUsedAt', keepFor: SESSION_LIFE }),
  pruning('idempotencyKeys', { key: ['userId', 'key'], time: 'createdAt', keepFor: KEY_LIFE }),
  pruning('alerts', { key: ['userId', 'id'], time: 'createdAt', keepFor: 90 * DAY }),
  pruning('heldContacts', {
    key: ['userId'],
    time: 'heldAt',
    keepFor: 90 * DAY,
    only: sql`"blockedAt" is null`,
  }),
  // A dismissed narrow record stays, or it would be raised again.
  pruning('reviewItems', { key: ['id'], time: 'closedAt', keepFor: 365 * DAY, only: sql`kind != 'narrow'` }),
  // The newest of each kind stays: the next number and the table's version follow from them.
  // The kinds are spelt out as in their partial index.
  pruning('changes', {
    key: ['seq'],
    time: 'at',
    keepFor: DAY,
    only: sql`kind not in ('teams', 'day') and not ${isNewestOfItsKind}`,
  }),
  pruning('changes', {
    key: ['seq'],
    time: 'at',
    keepFor: TABLE_HISTORY,
    only: sql`not ${isNewestOfItsKind}`,
  }),
];
