import { once } from 'node:events';
import { createServer } from 'node:net';

import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { Database } from '@/server/db/database';
import { postgresEngine } from '@/server/db/postgres';

import { POSTGRES_URL } from '../support/database';
import { openWorld } from '../support/openWorld';

it('sends PostgreSQL no start-up parameter that PgBouncer refuses', async () => {
  const startUps = [];
  const pooler = createServer((socket) =>
    socket.once('data', (packet) => {
      // A length and a version, then names and values that each end in a zero.
      startUps.push(
        packet
          .subarray(8, -2)
          .toString()
          .split('\0')
          .filter((_, index) => index % 2 === 0),
      );
      socket.destroy();
    }),
  );
  await once(pooler.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void pooler.close());

  const engine = postgresEngine(`postgres://league@127.0.0.1:${pooler.address().port}/league`);
  await expect(Database.open(engine)).rejects.toThrow();
  expect(startUps[0]).toEqual(['user', 'database', 'client_encoding']);
});

it.runIf(POSTGRES_URL)('limits the waits of a write, and leaves nothing set on the connection', async () => {
  const world = await openWorld();
  const limits = sql`select current_setting('lock_timeout') as lock, current_setting('idle_in_transaction_session_timeout') as idle`;

  expect((await world.write(({ db }) => limits.execute(db))).rows).toEqual([{ lock: '1s', idle: '30s' }]);
  expect((await limits.execute(world.db())).rows).toEqual([{ lock: '0', idle: '0' }]);
});
