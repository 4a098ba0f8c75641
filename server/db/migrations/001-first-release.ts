import { runStatements, type Migration } from './migration';

const tables = (binary: string): string => `
  create table users (
    id text primary key,
    "authId" text not null,
    contact text,
    nickname text,
    position text not null,
    "yearsPlayed" integer not null,
    "provinceCode" text,
    "districtCode" text,
    vbti text,
    role text not null,
    "createdAt" text not null,
    deleted integer not null
  );
  create unique index users_one_per_contact on users (contact);

  create table "signInCodes" (
    contact text primary key,
    "codeHash" text,
    "expiresAt" text not null,
    "wrongTries" integer not null,
    "lockedUntil" text
  );
  create index codes_by_expiry on "signInCodes" ("expiresAt");

  create table "codeRequests" (id text primary key, contact text not null, "requestedAt" text not null);
  create index code_requests_by_contact on "codeRequests" (contact);
  create index code_requests_by_time on "codeRequests" ("requestedAt");

  create table sessions (
    "tokenHash" text primary key,
    "userId" text not null references users (id),
    "lastUsedAt" text not null
  );
  create index sessions_by_user on sessions ("userId");
  create index sessions_by_use on sessions ("lastUsedAt");

  create table "idempotencyKeys" (
    "userId" text not null references users (id),
    key text not null,
    "requestHash" text not null,
    result text not null,
    "createdAt" text not null,
    primary key ("userId", key)
  );
  create index keys_by_time on "idempotencyKeys" ("createdAt");

  create table changes (seq integer primary key, kind text not null, body text not null, at text not null);
  create index changes_by_kind on changes (kind, seq);
  create index changes_by_time on changes (at);

  create table "auditLog" (
    id text primary key,
    "actorId" text references users (id),
    action text not null,
    "subjectId" text not null,
    detail text not null,
    at text not null
  );

  create table teams (
    id text primary key,
    name text not null,
    "nameKey" text,
    "logoId" text,
    "provinceCode" text not null,
    "districtCode" text not null,
    intro text not null,
    score integer not null,
    "matchesPlayed" integer not null,
    wins integer not null,
    losses integer not null,
    "setsWon" integer not null,
    "setsLost" integer not null,
    "pointsFor" integer not null,
    "pointsAgainst" integer not null,
    "createdBy" text references users (id),
    "createdAt" text not null,
    "deletedAt" text
  );
  create unique index teams_one_per_name on teams ("nameKey");

  create table "importedNames" ("nameKey" text primary key, "teamId" text not null references teams (id));

  create table logos (
    "teamId" text primary key references teams (id),
    "logoId" text not null,
    image ${binary} not null
  );

  create table memberships (
    id text primary key,
    "teamId" text not null references teams (id),
    "userId" text not null references users (id),
    role text not null,
    status text not null,
    "requestedAt" text not null,
    "joinedAt" text,
    "leftAt" text
  );
  create unique index memberships_one_current on memberships ("teamId", "userId")
    where status in ('pending', 'active');
  create index memberships_by_team on memberships ("teamId", status);
  create index memberships_by_user on memberships ("userId", status);

  create table offers (
    id text primary key,
    "hostTeamId" text not null references teams (id),
    "guestTeamId" text references teams (id),
    "invitedTeamId" text references teams (id),
    "hostScore" integer not null,
    "startAt" text not null,
    venue text not null,
    "provinceCode" text not null,
    "districtCode" text not null,
    format text not null,
    note text not null,
    status text not null,
    "createdAt" text not null,
    "cancelledBy" text references teams (id),
    "lateCancel" integer not null
  );
  create index offers_by_start on offers (status, "startAt");
  create index offers_by_score on offers (status, "hostScore", "startAt");
  create index offers_by_province on offers (status, "provinceCode", "hostScore", "startAt");
  create index offers_by_district on offers (status, "districtCode", "hostScore", "startAt");
  create index offers_by_host on offers ("hostTeamId", status, "startAt");
  create index offers_by_guest on offers ("guestTeamId", status, "startAt");
  create index offers_by_invited on offers ("invitedTeamId", status, "startAt");
  create index offers_by_canceller on offers ("cancelledBy", "lateCancel");

  create table results (
    id text primary key,
    "offerId" text not null references offers (id),
    sets text not null,
    "enteredBy" text not null references teams (id),
    "enteredByUserId" text not null references users (id),
    "enteredAt" text not null,
    "confirmedAt" text,
    "disputeReason" text,
    "hostScoreDelta" integer,
    "guestScoreDelta" integer
  );
  create unique index results_one_per_offer on results ("offerId");
  create index results_unanswered on results ("enteredAt")
    where "confirmedAt" is null and "disputeReason" is null;

  create table appearances (
    id text primary key,
    "offerId" text not null references offers (id),
    "userId" text not null references users (id),
    "teamId" text not null references teams (id)
  );
  create unique index appearances_one_per_side on appearances ("offerId", "teamId", "userId");
  create index appearances_by_user on appearances ("userId");

  create table ledger (
    "matchNumber" integer not null,
    "teamId" text not null references teams (id),
    "opponentId" text not null references teams (id),
    "isHost" integer not null,
    "offerId" text references offers (id),
    "playedAt" text not null,
    "confirmedAt" text not null,
    day text not null,
    sets text not null,
    "scoreBefore" integer not null,
    "opponentScoreBefore" integer not null,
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
    primary key ("teamId", "matchesPlayed")
  );
  create unique index ledger_one_per_side on ledger ("matchNumber", "isHost");
  create unique index ledger_once_per_offer on ledger ("offerId", "isHost") where "offerId" is not null;
  create index ledger_by_day on ledger (day, "teamId");

  create table tournaments (
    id text primary key,
    name text not null,
    organiser text not null,
    venue text not null,
    "provinceCode" text not null,
    "eventStart" text not null,
    "eventEnd" text not null,
    "entryStart" text not null,
    "entryEnd" text not null,
    divisions text not null,
    fee integer,
    published integer not null,
    "updatedBy" text not null references users (id),
    "rulesText" text not null
  );
  create index tournaments_by_event on tournaments ("eventEnd", "eventStart");
  create index tournaments_by_deadline on tournaments ("entryEnd");

  create table follows (
    "userId" text not null references users (id),
    "tournamentId" text not null references tournaments (id),
    "remindedFor" text not null,
    primary key ("userId", "tournamentId")
  );
  create index follows_by_tournament on follows ("tournamentId", "remindedFor");

  create table alerts (
    "userId" text not null references users (id),
    id integer not null,
    kind text not null,
    subject text not null,
    "targetId" text not null,
    deadline text,
    "createdAt" text not null,
    read integer not null,
    primary key ("userId", id)
  );
  create index alerts_by_time on alerts ("createdAt", "userId", id)
`;

export const firstRelease: Migration = (db, engine) => runStatements(db, tables(engine.binaryType));
