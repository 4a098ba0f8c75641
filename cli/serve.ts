import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { startServer } from '@/api/start';
import { engineFor, Store } from '@/server/db/store';
import { consoleLog } from '@/server/log';
import type { Settings } from '@/server/settings';

/** The same folder from the bundle in `dist/` and from the source in `cli/`. */
const WEB_ROOT = fileURLToPath(new URL('../dist/web', import.meta.url));

/** Serves until the process is told to stop, and gives the address. */
export async function serve(settings: Settings): Promise<string> {
  const webRoot = existsSync(WEB_ROOT) ? WEB_ROOT : undefined;
  if (!webRoot)
    consoleLog.info('There is no web build, so only the API is served. `npm run build` makes one.');

  const server = await startServer({
    settings,
    store: await Store.open(engineFor(settings)),
    log: consoleLog,
    webRoot,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  consoleLog.info(`VolleyRank is serving at ${server.url}`);
  return server.url;
}
