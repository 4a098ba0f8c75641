import { runStatements, type Migration } from '../migration';

/** A code moves to the request that it was sent for, so that several can be live; the wrong tries get a table. */
export const accounts: Migration = (db) =>
  runStatements(
    db,
    `
    alter table "codeRequests" add column kind text not null default 'phone';
    alter table "codeRequests" add column "networkHash" text not null default '';
    alter table "codeRequests" add column "codeHash" text;
    update "codeRequests" set
      kind = case when contact like '%@%' then 'email' else 'phone' end,
      "codeHash" = (select "codeHash" from "signInCodes" codes where codes.contact = "codeRequests".contact);
    create index code_requests_by_network on "codeRequests" ("networkHash", "requestedAt");
    create index code_requests_by_kind on "codeRequests" (kind, "requestedAt");

    create table "wrongTries" (contact text primary key, tries integer not null, "resetsAt" text not null);
    create index wrong_tries_by_reset on "wrongTries" ("resetsAt");
    insert into "wrongTries" (contact, tries, "resetsAt")
      select contact, "wrongTries", coalesce("lockedUntil", "expiresAt") from "signInCodes" where "wrongTries" > 0;
    drop table "signInCodes";
    `,
  );
