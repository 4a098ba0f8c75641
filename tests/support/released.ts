import { copyFileSync, readFileSync } from 'node:fs';

import { Kysely } from 'kysely';

import { engineFor } from '@/server/db/database';
import { migrate } from '@/server/db/migrate';
import { sqliteFile } from '@/server/db/sqlite';
import { copyTable, tablesInOrder } from '@/server/operator/copyTables';

import { scratchDatabase, scratchFolder } from './database';

/** A database and a phone's store, as format 1 wrote them. They are never regenerated: add a folder for each new format. */
const FOLDER = 'tests/fixtures/format-1';

export const RELEASED_AT = '2026-12-29T12:00:00Z';

export const releasedPhone = JSON.parse(readFileSync(`${FOLDER}/phone.json`, 'utf8'));

/** A copy of the released database, as the options of a world. */
export function releasedWorld() {
  const folder = scratchFolder();
  copyFileSync(`${FOLDER}/volleyrank.sqlite`, sqliteFile(folder.path));
  return {
    options: { at: RELEASED_AT, postgres: false, env: { DATA_DIR: folder.path } },
    remove: folder.remove,
  };
}

/** The same rows in the kind of database under test, still in format 1. */
export async function releasedWorldUnderTest() {
  const released = releasedWorld();
  const scratch = await scratchDatabase();
  const remove = async () => {
    released.remove();
    await scratch.remove();
  };
  if (!scratch.env.DATABASE_URL) return { ...released, remove };

  const engine = engineFor(scratch.env);
  const from = new Kysely({ dialect: engineFor(released.options.env).dialect });
  const to = new Kysely({ dialect: engine.dialect });
  await migrate(to, engine, 1);
  for (const table of await tablesInOrder(from)) await copyTable(from, to, table);
  await Promise.all([from.destroy(), to.destroy()]);
  return { options: { ...released.options, env: scratch.env }, remove };
}
