import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';

import { DATABASES, openLeague, report, timed } from './support/product';
import { bearer, openRequest } from '../resilience/support/rawHttp';

const BODY = '{"nickname":"drained"}';

async function startEdit(server, manager) {
  const headers = { ...bearer(manager), 'content-type': 'application/json', 'content-length': BODY.length };
  const edit = await openRequest(server.url, 'PATCH /api/me', headers);
  // Answered after the head above has been read.
  await server.as(manager).get('/rankings');
  return edit;
}

describe('SIGTERM', () => {
  it.each(DATABASES)(
    'finishes the write under way on %s, takes no new one, closes sockets and exits',
    async (engineName) => {
      const league = await openLeague(engineName);
      const [{ manager }] = league.teams;
      const server = await league.serve().ready;
      const { closed } = await server.as(manager).socket();
      const idle = await openRequest(server.url, 'GET /api/health', {});
      await idle.status;
      const edit = await startEdit(server, manager);

      server.signal('SIGTERM');
      await closed;
      await sleep(500);
      await expect(server.as().get('/health')).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
      edit.socket.write(BODY);

      expect(await edit.status).toBe(200);
      const { result, ms } = await timed(() => server.exited);
      expect(result).toBe(0);
      expect(ms).toBeLessThan(5000);
      expect(server.output).not.toMatch(/Error/);
      expect(await (await league.serve().ready).as(manager).get('/me')).toMatchObject({
        nickname: 'drained',
      });
      report(`exited ${ms} ms after its last reply`);
    },
  );

  it('cuts off a request and a socket that never finish', async () => {
    const league = await openLeague('SQLite');
    const [{ manager }] = league.teams;
    const server = await league.serve().ready;
    (await server.as(manager).socket()).ws.pause();
    const edit = await startEdit(server, manager);

    server.signal('SIGTERM');

    const { result, ms } = await timed(() => server.exited);
    expect([result, await edit.status]).toEqual([0, null]);
    expect(ms).toBeLessThan(20_000);
    report(`exited after ${ms} ms`);
  });
});
