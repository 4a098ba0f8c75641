import { runStatements, type Migration } from '../migration';

const TABLES = `
  create table "reviewItems" (
    id text primary key,
    kind text not null,
    "teamId" text not null references teams (id),
    "matchId" text,
    "otherMatchId" text,
    "reporterId" text references users (id),
    reason text,
    "winsWhenClosed" integer,
    "createdAt" text not null,
    "closedAt" text
  );
  create index review_items_by_team on "reviewItems" ("teamId", kind);
  create index review_items_by_reporter on "reviewItems" ("reporterId");
  create index review_items_by_closing on "reviewItems" ("closedAt", "createdAt");
  create index users_by_role on users (role) where role = 'curator';

  create table "heldContacts" (
    "userId" text primary key references users (id),
    "contactDigest" text not null,
    "heldAt" text not null,
    "blockedAt" text
  );
  create index held_contacts_by_digest on "heldContacts" ("contactDigest")`;

/** The records that are already narrow, each dated by its team's last result. */
const NARROW_RECORDS = `
  insert into "reviewItems" (id, kind, "teamId", "createdAt")
  select 'narrow-' || beaten."teamId", 'narrow', beaten."teamId", max(beaten."lastAt")
  from (
    select "teamId", "opponentId", count(*) as wins, max("confirmedAt") as "lastAt"
    from ledger where change > 0 group by "teamId", "opponentId"
  ) beaten
  join teams opponent on opponent.id = beaten."opponentId"
  where beaten."teamId" in (select id from teams where "deletedAt" is null)
  group by beaten."teamId"
  having sum(beaten.wins) >= 6 and (
    2 * max(beaten.wins) > sum(beaten.wins)
    or 2 * sum(case when opponent."opponentsMet" <= 3 and not exists (
      select 1 from ledger theirs
      where theirs."teamId" = opponent.id and theirs."opponentId" <> beaten."teamId"
        and theirs."opponentId" not in (select "opponentId" from ledger where "teamId" = beaten."teamId")
    ) then beaten.wins else 0 end) > sum(beaten.wins))`;

export const moderation: Migration = (db) => runStatements(db, `${TABLES};${NARROW_RECORDS}`);
