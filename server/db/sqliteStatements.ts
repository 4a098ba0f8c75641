import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';

/** In characters of SQL: room for every query of the server, and for a few inserts of 500 rows. */
const MAX_KEPT_LENGTH = 300_000;
/** After one of these, a kept `select *` may give other columns. */
const CHANGES_SCHEMA = /^\s*(create|alter|drop)\b/i;

/** The driver builds an object in nearly twice the time that it takes to build an array and name its values here. */
function withRowsBuiltHere(statement: Sqlite.Statement): SqliteStatement {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  function toRow(values: unknown): object {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  }
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      // A statement can run only once at a time, and the kept one must stay free.
      yield* statement.database.prepare(statement.source).iterate(parameters);
    },
  };
}

/** Kysely prepares each query afresh, which costs more than running most of them. */
export function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  let keptLength = 0;
  return {
    close: () => connection.close(),
    prepare(text) {
      const kept = statements.get(text);
      if (kept) return kept;
      const changesSchema = CHANGES_SCHEMA.test(text);
      keptLength += text.length;
      if (changesSchema || keptLength > MAX_KEPT_LENGTH) {
        statements.clear();
        keptLength = text.length;
      }
      const prepared = connection.prepare(text);
      const statement = prepared.reader ? withRowsBuiltHere(prepared) : prepared;
      if (!changesSchema) statements.set(text, statement);
      return statement;
    },
  };
}
