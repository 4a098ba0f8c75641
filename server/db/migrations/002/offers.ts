import { runStatements, type Migration } from '../migration';

export const offers: Migration = (db) =>
  runStatements(
    db,
    `
    alter table offers add column "setPoints" integer not null default 25;
    alter table offers add column "decidingSetPoints" integer not null default 15;
    alter table offers add column "arrangedElsewhere" integer not null default 0;
    alter table offers add column "repostedAs" text;
    alter table offers add column "postedByUserId" text references users (id);
    alter table offers add column "bookedByUserId" text references users (id);
    alter table offers add column "bookedAt" text;
    create index offers_by_poster on offers ("postedByUserId", "createdAt");
    create index offers_by_booker on offers ("bookedByUserId", "bookedAt");

    alter table results add column corrections integer not null default 0
    `,
  );
