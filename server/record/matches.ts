import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';

import type { Day } from '@/domain/koreaTime';
import { isSamePair, isSameResult, teamIdsOfMatch, type Sides, type StoredResult } from '@/domain/record';

import type { Reader } from '../db/database';
import type { Db, MatchFigures, MatchRow, RepairRow, Schema } from '../db/schema';
import { found } from '../refusal';

export const MATCH = { en: 'match', ko: '경기' };

/** A match's place in the order in which matches count. */
export type Place = Pick<MatchRow, 'confirmedAt' | 'number'>;

export const comparePlaces = (a: Place, b: Place): number =>
  a.confirmedAt === b.confirmedAt ? a.number - b.number : a.confirmedAt < b.confirmedAt ? -1 : 1;

/** By its own id or its offer's. The two differ for a match that a sheet brought before the app did. */
export const findMatch = ({ db }: Pick<Reader, 'db'>, id: string): Promise<MatchRow | undefined> =>
  db
    .selectFrom('matches')
    .selectAll()
    .where((eb) => eb.or([eb('id', '=', id), eb('offerId', '=', id)]))
    .executeTakeFirst();

export const loadMatch = async (reader: Pick<Reader, 'db'>, id: string): Promise<MatchRow> =>
  found(await findMatch(reader, id), MATCH);

/** A literal, since neither database uses a partial index for a parameter. */
const isVoid = (eb: ExpressionBuilder<Schema, 'matches'>): Expression<SqlBool> =>
  eb('isVoid', '=', sql.lit(1));

/** All of a team's matches, void ones included, in the order in which they count. */
export async function matchesOfTeam({ db }: Reader, teamId: string): Promise<MatchRow[]> {
  const matches = db.selectFrom('matches').selectAll();
  const counted = db.selectFrom('ledger').select('matchNumber').where('teamId', '=', teamId);
  const rows = await matches
    .where('number', 'in', counted)
    .union(matches.where(isVoid).where('hostTeamId', '=', teamId))
    .union(matches.where(isVoid).where('guestTeamId', '=', teamId))
    .execute();
  return rows.sort(comparePlaces);
}

/** Oldest first. */
export const repairsOfMatch = ({ db }: Pick<Reader, 'db'>, matchId: string): Promise<RepairRow[]> =>
  db.selectFrom('repairs').selectAll().where('matchId', '=', matchId).orderBy('revision').execute();

const MATCHES_PER_READ = 2000;

/** The matches that count from a time on, in order, a few thousand at a time. */
export async function* countedMatches(db: Db, from = ''): AsyncGenerator<MatchRow[]> {
  for (let last: Place | undefined = { confirmedAt: from, number: 0 }; last;) {
    const { confirmedAt, number } = last;
    const matches: MatchRow[] = await db
      .selectFrom('matches')
      .selectAll()
      .where((eb) => eb(eb.refTuple('confirmedAt', 'number'), '>', eb.tuple(confirmedAt, number)))
      .where('isVoid', '=', 0)
      .orderBy('confirmedAt')
      .orderBy('number')
      .limit(MATCHES_PER_READ)
      .execute();
    if (matches.length > 0) yield matches;
    last = matches[MATCHES_PER_READ - 1];
  }
}

/** Every match that two teams are recorded to have played against each other on a day, void ones included. */
async function matchesOfPair({ db }: Reader, sides: Sides, day: Day): Promise<MatchRow[]> {
  const matches = await db
    .selectFrom('matches')
    .selectAll()
    .where('playedOn', '=', day)
    .where('hostTeamId', 'in', teamIdsOfMatch(sides))
    .execute();
  return matches.filter((match) => isSamePair(match, sides)).sort(comparePlaces);
}

export type ResultOfDay = StoredResult & Pick<MatchFigures, 'playedOn'>;

/** The matches that had these teams, day and figures before a repair. */
async function matchesThatWere(reader: Reader, result: ResultOfDay): Promise<MatchRow[]> {
  const repairs = await reader.db
    .selectFrom('repairs')
    .select(['matchId', 'hostTeamId', 'guestTeamId', 'sets'])
    .where('playedOn', '=', result.playedOn)
    .execute();
  const ids = new Set(repairs.filter((was) => isSameResult(was, result)).map((was) => was.matchId));
  return Promise.all([...ids].map((id) => loadMatch(reader, id)));
}

export interface Comparison {
  /** The matches that it repeats: first those that have its figures now, then those that once had. */
  same: MatchRow[];
  /** The other matches of that pair and day. */
  different: MatchRow[];
}

/** Looks for a result in the record, void matches and earlier figures included. */
export async function compareWithRecord(reader: Reader, result: ResultOfDay): Promise<Comparison> {
  const ofPair = await matchesOfPair(reader, result, result.playedOn);
  const isSame = (match: MatchRow): boolean => isSameResult(match, result);
  return {
    same: [...ofPair.filter(isSame), ...(await matchesThatWere(reader, result))],
    different: ofPair.filter((match) => !isSame(match)),
  };
}
