import { sql, type Kysely } from 'kysely';

import type { Engine } from '../engine';

/** The tables as they were then, which today's `Schema` does not describe. */
export type OldDb = Kysely<unknown>;

/** One step from a stored format to the next. It runs inside the upgrade's one transaction. */
export type Migration = (db: OldDb, engine: Engine) => Promise<void>;

/** Runs statements in the SQL that SQLite and PostgreSQL share. Semicolons part them, so none may hold one. */
export async function runStatements(db: OldDb, statements: string): Promise<void> {
  for (const statement of statements.split(';')) if (statement.trim()) await sql.raw(statement).execute(db);
}
