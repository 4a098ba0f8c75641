import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect } from 'vitest';

import { openCluster } from './cluster';
import { spawnServer } from '../../resilience/support/serverProcess';
import { openWorld } from '../../support/openWorld';

const BUNDLE = 'dist/volleyrank.mjs';
export const DATABASES = ['SQLite', 'PostgreSQL'];
/** How long the app waits for a reply. */
export const APP_TIMEOUT_MS = 15_000;

export const exec = promisify(execFile);

export const report = (figures) => console.log(`  figures: ${figures}`);

/**
 * Teams and their managers in a database of the named kind, with no server running on it.
 * PostgreSQL is a cluster of the test's own, which it may stop.
 */
export async function openLeague(engineName, teamCount = 1) {
  const cluster = engineName === 'PostgreSQL' ? await openCluster() : undefined;
  const world = await openWorld({ at: null, postgres: false, env: { DATABASE_URL: cluster?.url ?? '' } });
  const teams = [];
  while (teams.length < teamCount) teams.push(await world.team(`팀 ${teams.length}`));
  await world.stop();

  return {
    cluster,
    teams,
    env: world.env,
    offerFields: world.offerFields,
    serve: (nodeOptions = [], env = {}) => spawnServer([...nodeOptions, BUNDLE], { ...world.env, ...env }),
    /** Throws unless `volleyrank verify` is clean. */
    verify: () => exec(process.execPath, [BUNDLE, 'verify'], { env: world.env }),
  };
}

export async function timed(work) {
  const startedAt = performance.now();
  const result = await work();
  return { result, ms: Math.round(performance.now() - startedAt) };
}

/** Waits until a call succeeds, and gives how long that took. */
export async function untilServed(call, timeout = APP_TIMEOUT_MS) {
  const { ms } = await timed(() =>
    expect.poll(async () => (await call()).status, { timeout }).toBeLessThan(300),
  );
  return ms;
}
