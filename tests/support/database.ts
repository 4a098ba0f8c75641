import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { newId } from '@/server/util/ids';

/** A PostgreSQL server to make test databases on. Without it, tests use SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement);
  await client.end();
}

export function scratchFolder() {
  const path = mkdtempSync(join(tmpdir(), 'volleyrank-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

/** An empty database of the kind under test, as the settings that lead to it. */
export async function scratchDatabase({ postgres = Boolean(POSTGRES_URL) } = {}) {
  const folder = scratchFolder();
  if (!postgres)
    return { env: { DATA_DIR: folder.path, DATABASE_URL: '' }, remove: async () => folder.remove() };

  const name = `test_${newId()}`;
  await administer(`create database ${name}`);
  return {
    env: { DATA_DIR: folder.path, DATABASE_URL: new URL(`/${name}`, POSTGRES_URL).href },
    async remove() {
      folder.remove();
      await administer(`drop database ${name} with (force)`);
    },
  };
}
