import { sql } from 'kysely';

import { runStatements, type Migration, type OldDb } from '../migration';

const TABLES = `
  create table matches (
    number integer primary key,
    id text not null,
    "offerId" text references offers (id),
    source text not null,
    "hostTeamId" text not null references teams (id),
    "guestTeamId" text not null references teams (id),
    sets text not null,
    "setPoints" integer not null,
    "decidingSetPoints" integer not null,
    "playedAt" text not null,
    "playedOn" text not null,
    "confirmedAt" text not null,
    "isVoid" integer not null
  );
  create unique index matches_one_per_id on matches (id);
  create unique index matches_one_per_offer on matches ("offerId") where "offerId" is not null;
  create index matches_in_order on matches ("confirmedAt", number);
  create index matches_by_day on matches ("playedOn", "hostTeamId");
  create index void_matches_by_host on matches ("hostTeamId") where "isVoid" = 1;
  create index void_matches_by_guest on matches ("guestTeamId") where "isVoid" = 1;

  create table repairs (
    "matchId" text not null references matches (id),
    revision integer not null,
    kind text not null,
    reason text not null,
    "sameMatchId" text references matches (id),
    "repairedAt" text not null,
    "hostTeamId" text not null references teams (id),
    "guestTeamId" text not null references teams (id),
    sets text not null,
    "playedAt" text not null,
    "playedOn" text not null,
    "isVoid" integer not null,
    primary key ("matchId", revision)
  );
  create index repairs_by_day on repairs ("playedOn");

  create table adjustments (
    "teamId" text not null references teams (id),
    number integer not null,
    cause text not null,
    "matchId" text references matches (id),
    reason text not null,
    change integer not null,
    at text not null,
    primary key ("teamId", number)
  );
  create index adjustments_in_order on adjustments (number);

  alter table "importedNames" add column "baseKey" text;
  alter table "importedNames" add column label text not null default '';
  alter table "importedNames" add column "districtCode" text;
  update "importedNames" set "districtCode" = (select "districtCode" from teams where id = "teamId");

  alter table teams add column "lastPlayedAt" text;
  update teams set "lastPlayedAt" = (select max("playedAt") from ledger where "teamId" = teams.id)
`;

interface OldMatch {
  matchNumber: number;
  teamId: string;
  opponentId: string;
  offerId: string | null;
  sets: string;
  playedAt: string;
  confirmedAt: string;
}

const MATCHES_PER_STEP = 500;
const KOREA_OFFSET = 9 * 3_600_000;

const dayOf = (time: string): string => new Date(Date.parse(time) + KOREA_OFFSET).toISOString().slice(0, 10);

/**
 * Format 1 counted matches as they arrived, and format 2 counts them by time of confirmation. A match that
 * arrived after a later one of its teams' takes that one's time, so that no score changes.
 */
async function keepItsPlace(db: OldDb, match: OldMatch, latest: Map<string, string>): Promise<string> {
  const teamIds = [match.teamId, match.opponentId];
  const time = teamIds.map((id) => latest.get(id) ?? '').reduce((a, b) => (a > b ? a : b), match.confirmedAt);
  for (const id of teamIds) latest.set(id, time);
  if (time !== match.confirmedAt) {
    await sql`update ledger set "confirmedAt" = ${time}, day = ${dayOf(time)}
      where "matchNumber" = ${match.matchNumber}`.execute(db);
    await sql`update results set "confirmedAt" = ${time} where "offerId" = ${match.offerId}`.execute(db);
  }
  return time;
}

/** The ledger's host rows become the record. Format 1 knew only sets to 25, with a deciding set to 15. */
export const record: Migration = async (db) => {
  await runStatements(db, TABLES);
  const latest = new Map<string, string>();
  for (let after = 0; ;) {
    const { rows } = await sql<OldMatch>`
      select "matchNumber", "teamId", "opponentId", "offerId", sets, "playedAt", "confirmedAt" from ledger
      where "matchNumber" > ${after} and "isHost" = 1
      order by "matchNumber" limit ${MATCHES_PER_STEP}`.execute(db);
    if (rows.length === 0) return;

    const values = [];
    for (const match of rows) {
      const { matchNumber, offerId, teamId, opponentId, sets, playedAt } = match;
      const origin = offerId ? [offerId, offerId, 'booked'] : [`m${matchNumber}`, null, 'sheet'];
      const times = [playedAt, dayOf(playedAt), await keepItsPlace(db, match, latest)];
      values.push(
        sql`(${sql.join([matchNumber, ...origin, teamId, opponentId, sets, 25, 15, ...times, 0])})`,
      );
      after = matchNumber;
    }
    await sql`insert into matches values ${sql.join(values)}`.execute(db);
  }
};
