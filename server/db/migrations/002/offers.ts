import { sql } from 'kysely';

import { runStatements, type Migration, type OldDb } from '../migration';

const ANSWER_WITHIN_MS = 72 * 3_600_000;

async function setAnswerDeadlines(db: OldDb): Promise<void> {
  const { rows } = await sql<{ offerId: string; enteredAt: string }>`
    select "offerId", "enteredAt" from results where "confirmedAt" is null and "disputeReason" is null
  `.execute(db);
  for (const { offerId, enteredAt } of rows) {
    const dueAt = new Date(Date.parse(enteredAt) + ANSWER_WITHIN_MS).toISOString();
    await sql`update offers set "answerDueAt" = ${dueAt} where id = ${offerId}`.execute(db);
  }
}

export const offers: Migration = async (db) => {
  await runStatements(
    db,
    `
    alter table offers add column "setPoints" integer not null default 25;
    alter table offers add column "decidingSetPoints" integer not null default 15;
    alter table offers add column "arrangedElsewhere" integer not null default 0;
    alter table offers add column "repostedAs" text;
    alter table offers add column "answerDueAt" text;
    alter table offers add column "postedByUserId" text references users (id);
    alter table offers add column "bookedByUserId" text references users (id);
    alter table offers add column "bookedAt" text;
    drop index offers_by_score;
    drop index offers_by_province;
    drop index offers_by_district;
    alter table offers drop column "hostScore";
    create index offers_by_answer_due on offers (status, "answerDueAt");
    create index offers_by_poster on offers ("postedByUserId", status, "createdAt");
    create index offers_by_booker on offers ("bookedByUserId", status, "bookedAt");

    alter table results add column corrections integer not null default 0
    `,
  );
  await setAnswerDeadlines(db);
  await runStatements(db, 'drop index results_unanswered');
};
