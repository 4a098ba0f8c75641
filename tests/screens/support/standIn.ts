// The stand-in for screen tests: the real server on an in-memory database, holding the demo league.
// It prints its address and some sessions, and ends with its standard input.
import { startServer } from '@/api/start';
import { startSession } from '@/server/accounts/sessions';
import { ensureUser } from '@/server/accounts/users';
import { IN_MEMORY, sqliteEngine } from '@/server/db/sqlite';
import { buildDemo } from '@/server/demo/build';
import { consoleLog } from '@/server/log';
import { readSettings } from '@/server/settings';

async function main() {
  const database = await buildDemo(sqliteEngine(IN_MEMORY), Date.now());
  const sessions = {};
  for (const name of ['captain', 'curator', 'new-ios', 'new-android', 'fan-ios', 'fan-android']) {
    sessions[name] = await database.write(async (tx) => {
      const userId = await ensureUser(tx, `${name}@example.com`);
      return { userId, token: await startSession(tx, userId) };
    });
  }
  const server = await startServer({
    settings: readSettings({ PORT: '0', RATE_LIMIT: '100000' }),
    database,
    log: consoleLog,
  });
  console.log(JSON.stringify({ url: server.url, sessions }));
  process.stdin.on('end', server.stop).resume();
}

main();
