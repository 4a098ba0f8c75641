import { copyFileSync, readFileSync } from 'node:fs';

import { sqliteFile } from '@/server/db/sqlite';

import { scratchFolder } from './database';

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
