import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';

import { sql } from 'kysely';

import type { Db } from '../db/schema';
import { SetupError } from '../refusal';
import { newId } from '../util/ids';

/**
 * Writes a SQLite database to a new file that only its owner can read, whole or not at all.
 * `vacuum into` reads one snapshot; SQLite's backup API starts again at every write by the server.
 */
export async function backUp(db: Db, file: string): Promise<void> {
  if (existsSync(file))
    throw new SetupError(`${file} already exists. Choose another name, or remove it first.`);
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });

  const partial = `${file}.${newId(6)}.partial`;
  const descriptor = openSync(partial, 'wx', 0o600);
  try {
    await sql`vacuum into ${partial}`.execute(db);
    fsyncSync(descriptor);
    renameSync(partial, file);
  } finally {
    closeSync(descriptor);
    rmSync(partial, { force: true });
  }
}
