import { runStatements, type Migration } from '../migration';

const COLUMNS = `"teamId", "matchNumber", "opponentId", "isHost", "offerId", "playedAt", "confirmedAt", day, sets,
  "scoreBefore", k, change, score, "matchesPlayed", wins, losses, "setsWon", "setsLost", "pointsFor", "pointsAgainst"`;

/** Puts each team's rows together, under a key that no repair changes, and leaves out the opponent's score. */
export const ledger: Migration = (db, { storedInKeyOrder }) =>
  runStatements(
    db,
    `
    create table "ledgerByTeam" (
      "teamId" text not null references teams (id),
      "matchNumber" integer not null,
      "opponentId" text not null references teams (id),
      "isHost" integer not null,
      "offerId" text references offers (id),
      "playedAt" text not null,
      "confirmedAt" text not null,
      day text not null,
      sets text not null,
      "scoreBefore" integer not null,
      k integer not null,
      change integer not null,
      score integer not null,
      "matchesPlayed" integer not null,
      wins integer not null,
      losses integer not null,
      "setsWon" integer not null,
      "setsLost" integer not null,
      "pointsFor" integer not null,
      "pointsAgainst" integer not null,
      primary key ("teamId", "matchNumber")
    ) ${storedInKeyOrder};
    insert into "ledgerByTeam" select ${COLUMNS} from ledger order by "teamId", "matchNumber";
    drop table ledger;
    alter table "ledgerByTeam" rename to ledger;
    create unique index ledger_one_per_side on ledger ("matchNumber", "isHost");
    create index ledger_in_order on ledger ("teamId", "matchesPlayed");
    create index ledger_by_day on ledger (day, "teamId")
    `,
  );
