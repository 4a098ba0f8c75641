import { sql } from 'kysely';

import { nameKey } from '@/domain/text';

import { runStatements, type Migration, type OldDb } from '../migration';

const TABLES = `
  alter table teams add column division text;
  alter table teams add column "contactUrl" text;
  alter table teams add column "opponentsMet" integer not null default 0;
  alter table teams add column "playedUnderName" integer not null default 0;
  alter table teams add column "playedFromHome" integer not null default 0;
  alter table teams add column "removedByCurator" integer not null default 0;

  create table "reservedNames" (
    "nameKey" text primary key,
    "teamId" text not null references teams (id),
    barred integer not null
  );
  create index reserved_names_by_team on "reservedNames" ("teamId");

  create table "teamChanges" (
    "teamId" text not null references teams (id),
    kind text not null,
    former text not null,
    "changedAt" text not null,
    primary key ("teamId", kind, former)
  );

  create table "dailyCounts" (
    "userId" text not null references users (id),
    action text not null,
    day text not null,
    used integer not null,
    primary key ("userId", action)
  );

  update teams set
    "playedUnderName" = 1,
    "playedFromHome" = 1,
    "opponentsMet" = (select count(distinct "opponentId") from ledger where "teamId" = teams.id)
  where "matchesPlayed" > 0;

  insert into "reservedNames" ("nameKey", "teamId", barred)
    select "nameKey", id, 0 from teams where "deletedAt" is not null and "nameKey" is not null;
  update teams set "nameKey" = null where "deletedAt" is not null`;

/**
 * Format 1 kept no former names, but two things remember some: the names that teams were imported under,
 * and the alerts of confirmed results, which name the reader's opponent. A name now in use stays where it is.
 */
async function reserveFormerNames(db: OldDb): Promise<void> {
  const { rows } = await sql<{ name: string; teamId: string }>`
    select "nameKey" as name, "teamId" from "importedNames"
      where exists (select 1 from ledger where ledger."teamId" = "importedNames"."teamId")
    union
    select alerts.subject, ledger."teamId" from alerts
      join ledger on ledger."offerId" = alerts."targetId"
      where alerts.kind = 'resultConfirmed' and not exists (
        select 1 from memberships
        where memberships."userId" = alerts."userId" and memberships."teamId" = ledger."teamId"
          and memberships."joinedAt" is not null)`.execute(db);
  const inUse = await sql<{ nameKey: string | null }>`select "nameKey" from teams`.execute(db);
  const taken = new Set(inUse.rows.map((team) => team.nameKey));

  for (const { name, teamId } of rows) {
    if (taken.has(nameKey(name))) continue;
    await sql`insert into "reservedNames" ("nameKey", "teamId", barred)
              values (${nameKey(name)}, ${teamId}, 0) on conflict do nothing`.execute(db);
  }
}

export const teams: Migration = async (db) => {
  await runStatements(db, TABLES);
  await reserveFormerNames(db);
};
