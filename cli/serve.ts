import { existsSync } from 'node:fs';

import { startServer } from '@/api/start';
import { errorCode } from '@/server/db/engine';
import { consoleLog } from '@/server/log';
import { SetupError } from '@/server/refusal';
import { readSettings } from '@/server/settings';

import { openDatabase } from './database';
import { print, type Shell } from './shell';

/** Starts the server, which runs until the process is told to stop. */
export async function serve({ env, stdout, webRoot }: Shell): Promise<void> {
  const settings = readSettings(env);
  const hasWebBuild = webRoot !== undefined && existsSync(webRoot);
  const database = await openDatabase(settings);

  try {
    const server = await startServer({
      settings,
      database,
      log: consoleLog,
      webRoot: hasWebBuild ? webRoot : undefined,
    });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
    if (!hasWebBuild)
      print(stdout, 'There is no web build, so only the API is served. `npm run build` makes one.');
    print(stdout, `VolleyRank is serving at ${server.url}`);
  } catch (error) {
    // A server that failed to listen has closed it already.
    await database.close().catch(() => undefined);
    if (errorCode(error) !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${settings.PORT} is in use. Stop what is using it, or set PORT to another.`);
  }
}
