import { createSenders } from '@/server/accounts/senders';
import { Core } from '@/server/core';
import type { Database } from '@/server/db/database';
import { startJobs } from '@/server/jobs/scheduler';
import type { Log } from '@/server/log';
import type { Settings } from '@/server/settings';

import { createApp } from './app';

const DRAIN_MS = 15_000;
const IDLE_SWEEP_MS = 50;

export interface ServerParts {
  settings: Settings;
  /** The server takes it over, and closes it when it stops. */
  database: Database;
  log: Log;
  webRoot?: string;
}

export interface RunningServer {
  url: string;
  core: Core;
  /** Takes no new requests, lets those under way finish, then closes the database. */
  stop(): Promise<void>;
}

/** Listens only once the jobs have caught up, so a healthy server is also an up-to-date one. */
export async function startServer({ settings, database, log, webRoot }: ServerParts): Promise<RunningServer> {
  const core = await Core.start(database, createSenders(settings, log), log);
  const stopJobs = await startJobs(core);
  const app = await createApp(core, settings, webRoot);

  async function stop(): Promise<void> {
    stopJobs();
    const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
    const cutOff = setTimeout(() => {
      app.server.closeAllConnections();
      for (const socket of app.websocketServer.clients) socket.terminate();
    }, DRAIN_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(cutOff);
    await core.stop();
  }

  try {
    return { url: await app.listen({ host: settings.HOST, port: settings.PORT }), core, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
