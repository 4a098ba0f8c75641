import { get } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { EMAIL, openSenders, PHONE } from '../support/senders';
import { FROM_SOURCE, spawnServer } from './support/serverProcess';
import { openWorld, refused } from '../support/openWorld';

it('writes no token, code or contact to its output once a sender is set, even when things fail', async () => {
  const world = await openWorld({ at: null });
  const senders = await openSenders();
  const server = await spawnServer(FROM_SOURCE, { ...world.env, ...senders.env }).ready;
  const ask = (contact) => server.as().call('POST', '/auth/code', { contact });
  const verify = (contact, code = senders.codes.at(-1)) =>
    server.as().call('POST', '/auth/verify', { contact, code });
  const tokens = [];

  for (const contact of [PHONE, EMAIL]) {
    senders.mood = 'refuse';
    expect(await ask(contact)).toMatchObject(refused(502, 'code_not_sent'));
    senders.mood = 'accept';
    await ask(contact);
    expect(await verify(contact, 'wrong')).toMatchObject(refused(400, 'code_incorrect'));
    const { token } = (await verify(contact)).body;
    await server.as({ token }).socket();
    await server.as({ token }).call('GET', `/nowhere?token=${token}&contact=${contact}`);
    tokens.push(token);
  }
  // A query that fails with a contact among its values: PostgreSQL quotes the row in the error's detail.
  await world.write(async ({ db }) => {
    await db.deleteFrom('codeRequests').execute();
    await sql`alter table "codeRequests" add column stray text check (stray is not null)`.execute(db);
  });
  expect(await ask(EMAIL)).toMatchObject(refused(500, 'internal'));
  server.signal('SIGTERM');
  await server.exited;

  expect(server.output).toMatch(/SMS_WEBHOOK_URL: HTTP 400[^]*SMTP_URL: [^]*POST \/api\/auth\/code: /);
  for (const secret of [...tokens, ...senders.codes, EMAIL, PHONE, '1023456789']) {
    expect(server.output).not.toContain(secret);
  }
});

it('logs no fault for a request that its client gave up, and that outlasts a stop', async () => {
  const world = await openWorld();
  const { token } = await world.person();
  const { sessions } = world.server.core;
  const session = await sessions.find(token);
  let admit;
  vi.spyOn(sessions, 'find').mockReturnValue(new Promise((resolve) => (admit = () => resolve(session))));
  const read = vi.spyOn(world.server.core.database, 'reader');

  const request = get(`${world.url()}/api/me`, { headers: { authorization: `Bearer ${token}` } });
  request.on('error', () => undefined);
  await expect.poll(() => sessions.find).toHaveBeenCalled();
  request.destroy();
  await world.stop();
  read.mockClear();
  admit();
  await setImmediate();

  expect(read).toHaveBeenCalled();
  expect(world.logs).toEqual([]);
});
