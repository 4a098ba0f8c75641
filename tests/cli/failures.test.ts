import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { withDatabase, withUnmigrated } from '@/cli/database';
import { formatOfDatabase } from '@/server/db/migrate';
import { sqliteFile } from '@/server/db/sqlite';

import { TEAMS } from './samples';
import { failsWith, openTerminal, spawnVolleyrank, testFolder, volleyrank } from '../support/command';
import { releasedWorldUnderTest } from '../support/released';

/** A port of our own that hangs up on everyone. */
async function deadEnd() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

test.each([
  'serve',
  'demo',
  'import',
  'rankings',
  'verify',
  'grant',
  'grant manager',
  'revoke manager',
  'matches',
  'void',
  'correct',
  'merge',
  'link',
  'backup',
  'copy-to-postgres',
])('%s explains itself', async (command) => {
  const { code, out } = await volleyrank({}, ...command.split(' '), '--help');
  expect(code).toBe(0);
  expect(out).toContain(`Usage: volleyrank ${command}`);
});

test('a mistyped command or setting fails', async () => {
  expect(await volleyrank({}, 'ranking')).toMatchObject({
    code: 1,
    err: expect.stringContaining('rankings?'),
  });
  expect(await volleyrank({ PORT: 'eighty' }, 'serve')).toEqual(failsWith('PORT'));
});

test('commands that only read make no database', async () => {
  const terminal = await openTerminal();
  for (const command of ['rankings', 'verify', 'rankings'])
    expect(await terminal.run(command)).toEqual(failsWith('There is no league'));
});

test('commands that only read leave a database of the last format as it is', async () => {
  const released = await releasedWorldUnderTest();
  onTestFinished(released.remove);
  const terminal = await openTerminal({ env: released.options.env });
  for (const args of [['rankings'], ['verify'], ['matches', '한강']])
    expect(await terminal.run(...args)).toEqual(failsWith('has format 1'));
  expect(await terminal.import({ teams: TEAMS }, '--dry-run')).toEqual(failsWith('has format 1'));
  expect(await withUnmigrated(terminal.env, formatOfDatabase)).toBe(1);
});

test('a database from a newer release is refused', async () => {
  const terminal = await openTerminal();
  await withDatabase(terminal.env, ({ db }) =>
    db.updateTable('schemaVersion').set({ version: 999 }).execute(),
  );
  for (const command of ['serve', 'rankings'])
    expect(await terminal.run(command)).toEqual(failsWith('newer release'));
});

test('a file that is no database is named', async () => {
  const DATA_DIR = testFolder();
  writeFileSync(sqliteFile(DATA_DIR), 'name,province,district\n'.repeat(100));
  expect(await volleyrank({ DATA_DIR }, 'verify')).toEqual(
    failsWith('volleyrank.sqlite: file is not a database'),
  );
});

test('an unreachable PostgreSQL is reported without its password', async () => {
  const DATABASE_URL = `postgres://league:hunter2@127.0.0.1:${await deadEnd()}/league`;
  for (const command of ['serve', 'verify']) {
    const result = await volleyrank({ DATABASE_URL }, command);
    expect(result).toEqual(failsWith('Cannot use the PostgreSQL database'));
    expect(result.err).not.toContain('hunter2');
  }
});

test.each([
  ['its port is in use', {}, 'is in use'],
  ['it has no sender in production', { NODE_ENV: 'production' }, 'Set SMTP_URL'],
])('the server exits in one line when %s', async (_, settings, words) => {
  const { env } = await openTerminal();
  const server = spawnVolleyrank({ ...env, ...settings, PORT: String(await deadEnd()) }, 'serve');
  expect({ code: await server.exited, out: '', err: server.output() }).toEqual(failsWith(words));
});
