import { sql } from 'kysely';

import type { Db, Schema } from '../db/schema';
import { SetupError } from '../refusal';
import { STATEMENT_ROWS } from '../util/chunks';

type Table = Exclude<keyof Schema, 'schemaVersion'>;

/** A SQLite database's tables, each after those that it refers to. */
export async function tablesInOrder(sqlite: Db): Promise<Table[]> {
  const { rows } = await sql<{ name: Table; refersTo: Table | null }>`
    select tables.name, keys."table" as "refersTo"
    from sqlite_schema tables left join pragma_foreign_key_list(tables.name) keys
    where tables.type = 'table' and tables.name != 'schemaVersion' and tables.name not like 'sqlite%'`.execute(
    sqlite,
  );
  const ordered = new Set<Table>();
  function add(table: Table): void {
    for (const { name, refersTo } of rows)
      if (name === table && refersTo && refersTo !== table) add(refersTo);
    ordered.add(table);
  }
  for (const { name } of rows) add(name);
  return [...ordered];
}

export async function countRows(db: Db, table: Table): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function copyTable(
  from: Db,
  to: Db,
  table: Table,
  onRows?: (count: number) => void,
): Promise<void> {
  const batch: Schema[Table][] = [];
  const flush = async (): Promise<void> => {
    onRows?.(batch.length);
    if (batch.length > 0) await to.insertInto(table).values(batch.splice(0)).execute();
  };
  for await (const row of from.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) === STATEMENT_ROWS) await flush();
  }
  await flush();
  if ((await countRows(to, table)) !== (await countRows(from, table)))
    throw new SetupError(`The copy of ${table} is incomplete. Nothing was copied.`);
}
