import { sql, type RawBuilder } from 'kysely';

import { isNarrow, MAX_OPPONENTS_OF_ISOLATED_TEAM } from '@/domain/narrow';
import type { NarrowRecord } from '@/types/teams';

import { announceReviewList, putBeforeCurators } from './curators';
import type { Reader, Tx } from '../db/database';
import { chunksOf, STATEMENT_ROWS, yieldToRequests } from '../util/chunks';

/** A dismissed record comes back once the team has this many times the wins that it had then. */
const WINS_TO_REOPEN = 2;

/** Those of these teams' records that are narrow, by team id. A winner's score always rises, and a loser's falls. */
export async function narrowRecords(
  { db }: Reader,
  teamIds: readonly string[],
): Promise<Map<string, NarrowRecord>> {
  const narrow = new Map<string, NarrowRecord>();
  for (const batch of chunksOf(teamIds, STATEMENT_ROWS)) {
    const { rows } = await sql<NarrowRecord & { teamId: string }>`
      select beaten."teamId",
        cast(sum(beaten.wins) as integer) as wins,
        cast(max(beaten.wins) as integer) as "winsOverOneTeam",
        cast(sum(case when opponent."opponentsMet" <= ${MAX_OPPONENTS_OF_ISOLATED_TEAM} and not exists (
          select 1 from ledger theirs
          where theirs."teamId" = opponent.id and theirs."opponentId" <> beaten."teamId"
            and theirs."opponentId" not in (select "opponentId" from ledger where "teamId" = beaten."teamId")
        ) then beaten.wins else 0 end) as integer) as "winsOverIsolatedTeams"
      from (
        select "teamId", "opponentId", count(*) as wins from ledger
        where "teamId" in (${sql.join(batch)}) and change > 0 group by "teamId", "opponentId"
      ) beaten
      join teams opponent on opponent.id = beaten."opponentId"
      group by beaten."teamId"`.execute(db);
    for (const { teamId, ...record } of rows) if (isNarrow(record)) narrow.set(teamId, record);
    if (batch.length === STATEMENT_ROWS) await yieldToRequests();
  }
  return narrow;
}

interface Listed {
  id: string;
  teamId: string;
  winsWhenClosed: number | null;
}

/** The narrow records that are listed, open or dismissed, among these teams and their opponents; for many teams, all. */
async function listedAround({ db }: Reader, teamIds: readonly string[]): Promise<Map<string, Listed>> {
  const isAround = (ids: RawBuilder<unknown>): RawBuilder<unknown> => sql`"teamId" in (
    select "opponentId" from ledger where "teamId" in (${ids})
    union all select id from teams where id in (${ids}))`;
  const { rows } = await sql<Listed>`
    select id, "teamId", "winsWhenClosed" from "reviewItems"
    where kind = 'narrow' and ${teamIds.length > STATEMENT_ROWS ? sql`true` : isAround(sql.join(teamIds))}
  `.execute(db);
  return new Map(rows.map((item) => [item.teamId, item]));
}

async function opponentsOf({ db }: Reader, teamIds: readonly string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('ledger')
    .select('opponentId')
    .distinct()
    .where('teamId', 'in', teamIds)
    .execute();
  return rows.map(({ opponentId }) => opponentId);
}

/**
 * Keeps the curators' list of narrow records right once these teams' matches have changed. Another team's
 * record can become narrow only if one of these is its opponent and has met few teams, and can stop being
 * narrow only if it is listed, so the work does not grow with the league.
 */
export async function relistNarrowRecords(
  tx: Tx,
  changed: readonly { id: string; opponentsMet: number }[],
): Promise<void> {
  if (changed.length === 0) return;
  const affected = new Set(idsOf(changed));
  const isolated = changed.filter((team) => team.opponentsMet <= MAX_OPPONENTS_OF_ISOLATED_TEAM);
  for (const batch of chunksOf(isolated, STATEMENT_ROWS))
    for (const id of await opponentsOf(tx, idsOf(batch))) affected.add(id);
  const listed = await listedAround(tx, idsOf(changed));
  const narrow = await narrowRecords(tx, [...new Set([...affected, ...listed.keys()])]);

  const outdated = [...listed.values()].filter(({ teamId, winsWhenClosed }) => {
    const record = narrow.get(teamId);
    return !record || (winsWhenClosed !== null && record.wins >= WINS_TO_REOPEN * winsWhenClosed);
  });
  for (const batch of chunksOf(outdated, STATEMENT_ROWS))
    await tx.db.deleteFrom('reviewItems').where('id', 'in', idsOf(batch)).execute();
  for (const { teamId } of outdated) listed.delete(teamId);
  if (outdated.length > 0) announceReviewList(tx);

  const unlisted = [...narrow.keys()].filter((teamId) => !listed.has(teamId));
  const living: string[] = [];
  for (const batch of chunksOf(unlisted, STATEMENT_ROWS)) {
    const teams = tx.db.selectFrom('teams').select('id').where('id', 'in', batch);
    living.push(...idsOf(await teams.where('deletedAt', 'is', null).execute()));
  }
  await putBeforeCurators(
    tx,
    living.map((teamId) => ({ kind: 'narrow', teamId })),
  );
}

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);
