import { once } from 'node:events';

import { expect, it } from 'vitest';

import { CLOSE } from '@/domain/liveProtocol';
import { TABLE_FORMAT } from '@/domain/tableFormat';

import { DATABASES, openLeague, report, timed } from './support/product';

it.each(DATABASES)("tells another server's sockets of a change within a second on %s", async (engineName) => {
  const league = await openLeague(engineName, 20);
  const [writer, other] = await Promise.all([league.serve().ready, league.serve().ready]);
  const slowest = { table: 0, signOut: 0 };

  for (const { id, manager } of league.teams) {
    const { ws, messages, closed } = await other.as(manager).socket({ tableFormat: TABLE_FORMAT });
    const name = `새 이름 ${id}`;
    const table = await timed(async () => {
      await writer.as(manager).patch(`/teams/${id}`, { name });
      while (!messages.some((message) => message.teams?.includes(name))) await once(ws, 'message');
    });
    const signOut = await timed(() =>
      writer
        .as(manager)
        .post('/auth/sign-out')
        .then(() => closed),
    );
    expect(signOut.result).toBe(CLOSE.signedOut);
    slowest.table = Math.max(slowest.table, table.ms);
    slowest.signOut = Math.max(slowest.signOut, signOut.ms);
  }

  expect(Math.max(slowest.table, slowest.signOut)).toBeLessThan(1000);
  report(`slowest of 20: ${slowest.table} ms for a ranking row, ${slowest.signOut} ms for a sign-out`);
});
