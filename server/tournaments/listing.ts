import type { SelectQueryBuilder } from 'kysely';

import { addDays, daysOfMonth, firstOfMonth, koreaDay, lastOfMonth, type Day } from '@/domain/koreaTime';
import { entryStatus } from '@/domain/tournament';
import type { Page } from '@/types/common';
import type { MonthQuery, Tournament, TournamentBrief, TournamentQuery } from '@/types/tournaments';

import { isCurator } from '../accounts/users';
import type { Reader } from '../db/database';
import type { Schema, TournamentRow } from '../db/schema';
import { found } from '../refusal';
import { toPage } from '../util/paging';

const CLOSING_SOON_DAYS = 7;
const MAX_CLOSING_SOON = 3;
/** iOS keeps only an app's 64 soonest scheduled notifications. */
const MAX_FOLLOWED = 60;

const BRIEF = [
  'id',
  'name',
  'organiser',
  'venue',
  'provinceCode',
  'eventStart',
  'eventEnd',
  'entryStart',
  'entryEnd',
  'published',
] as const;
type BriefRow = Pick<TournamentRow, (typeof BRIEF)[number]>;
type BriefQuery = SelectQueryBuilder<Schema, 'tournaments', BriefRow>;

const selectAll = ({ db }: Reader): BriefQuery => db.selectFrom('tournaments').select(BRIEF);
const selectPublished = (reader: Reader): BriefQuery => selectAll(reader).where('published', '=', 1);

async function toBriefs(
  reader: Reader,
  userId: string,
  rows: readonly BriefRow[],
): Promise<TournamentBrief[]> {
  if (rows.length === 0) return [];
  const follows = await followedIds(reader, userId).execute();
  const followed = new Set(follows.map((follow) => follow.tournamentId));
  const today = koreaDay(reader.now);
  return rows.map((row) => ({
    ...row,
    published: row.published === 1,
    status: entryStatus(row, today),
    following: followed.has(row.id),
  }));
}

/** Only curators see drafts. */
function filtered(reader: Reader, seesDrafts: boolean, filter: Omit<TournamentQuery, 'limit'>): BriefQuery {
  const today = koreaDay(reader.now);
  let query = seesDrafts ? selectAll(reader) : selectPublished(reader);
  if (filter.from) query = query.where('eventEnd', '>=', filter.from);
  if (filter.to) query = query.where('eventStart', '<=', filter.to);
  if (filter.provinceCode) query = query.where('provinceCode', '=', filter.provinceCode);
  if (filter.status === 'upcoming') query = query.where('entryStart', '>', today);
  if (filter.status === 'open') query = query.where('entryStart', '<=', today).where('entryEnd', '>=', today);
  return filter.status === 'closed' ? query.where('entryEnd', '<', today) : query;
}

export async function listTournaments(
  reader: Reader,
  userId: string,
  query: TournamentQuery,
): Promise<Page<TournamentBrief>> {
  const rows = await filtered(reader, await isCurator(reader, userId), query)
    .orderBy('eventStart')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return toPage(await toBriefs(reader, userId, rows), query.limit);
}

/** Every day of a month on which some tournament is played, however many the month's list has. */
export async function eventDays(
  reader: Reader,
  userId: string,
  { month, ...filter }: MonthQuery,
): Promise<Day[]> {
  const from = firstOfMonth(month);
  const to = lastOfMonth(month);
  const events = await filtered(reader, await isCurator(reader, userId), { ...filter, from, to })
    .clearSelect()
    .select(['eventStart', 'eventEnd'])
    .distinct()
    .execute();
  return daysOfMonth(month).filter((day) =>
    events.some((event) => event.eventStart <= day && day <= event.eventEnd),
  );
}

const followedIds = (
  { db }: Reader,
  userId: string,
): SelectQueryBuilder<Schema, 'follows', { tournamentId: string }> =>
  db.selectFrom('follows').select('tournamentId').where('userId', '=', userId);

/** Entries that close within a week. Those that the person follows come first, so that others crowd none out. */
export async function closingSoonPage(reader: Reader, userId: string): Promise<Page<TournamentBrief>> {
  const rows = await filtered(reader, false, { status: 'open' })
    .where('entryEnd', '<=', addDays(koreaDay(reader.now), CLOSING_SOON_DAYS))
    .orderBy((eb) => eb('id', 'in', followedIds(reader, userId)), 'desc')
    .orderBy('entryEnd')
    .orderBy('id')
    .limit(MAX_CLOSING_SOON + 1)
    .execute();
  return toPage(await toBriefs(reader, userId, rows), MAX_CLOSING_SOON);
}

/** The followed tournaments whose deadlines come next: what the phone schedules reminders for. */
export async function followedTournaments(reader: Reader, userId: string): Promise<TournamentBrief[]> {
  const rows = await selectPublished(reader)
    .where('id', 'in', followedIds(reader, userId))
    .where('entryEnd', '>=', koreaDay(reader.now))
    .orderBy('entryEnd')
    .limit(MAX_FOLLOWED)
    .execute();
  return toBriefs(reader, userId, rows);
}

export async function viewTournament(reader: Reader, userId: string, id: string): Promise<Tournament> {
  const rows = await filtered(reader, await isCurator(reader, userId), {})
    .select(['divisions', 'fee', 'rulesText', 'updatedBy'])
    .where('id', '=', id)
    .execute();
  const row = found(rows[0], { en: 'tournament', ko: '대회' });
  const [brief] = (await toBriefs(reader, userId, rows)) as [TournamentBrief];
  return { ...row, ...brief, divisions: JSON.parse(row.divisions) as string[] };
}
