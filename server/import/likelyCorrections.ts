import { addDays, type Day } from '@/domain/koreaTime';
import { hasPoints, isSameScore, scoreFromText } from '@/domain/matchScore';
import { isSamePair, isSameResult, scoreSeenBy, teamIdsOfMatch, type StoredResult } from '@/domain/record';

import type { KnownTeams } from './knownTeams';
import { matchesOfDay, type RecordedMatch } from './recordedMatches';
import { resultOf, type MatchesByDay, type SheetMatch } from './sheetMatches';
import type { Db } from '../db/schema';

const MAX_DAYS_APART = 7;

/** -1, 1, -2, 2 and so on: the nearest day is the likeliest. */
const NEARBY_DAYS = Array.from({ length: MAX_DAYS_APART }, (_, index) => [-index - 1, index + 1]).flat();

export type Difference = 'sets' | 'date' | 'team';

export interface LikelyCorrection {
  row: SheetMatch;
  matchId: string;
  difference: Difference;
}

/** A day's matches that the file does not list, under each of their teams. */
type Unlisted = Map<string, RecordedMatch[]>;

/** Duplicates and matches between two merged teams are void for good: bringing one back would count it wrongly. */
async function loadUnlisted(db: Db, day: Day, listed: ReadonlySet<number>): Promise<Unlisted> {
  const matches = (await matchesOfDay(db, day)).filter(({ number }) => !listed.has(number));
  const duplicates = matches.some((match) => match.isVoid)
    ? await db
        .selectFrom('repairs')
        .select('matchId')
        .where('playedOn', '=', day)
        .where('kind', '=', 'duplicate')
        .execute()
    : [];
  const unlisted: Unlisted = new Map();
  for (const match of matches) {
    const isDuplicate = match.isVoid && duplicates.some(({ matchId }) => matchId === match.id);
    if (isDuplicate || match.hostTeamId === match.guestTeamId) continue;
    for (const teamId of teamIdsOfMatch(match)) {
      if (!unlisted.get(teamId)?.push(match)) unlisted.set(teamId, [match]);
    }
  }
  return unlisted;
}

const differsInOneTeam = (result: StoredResult, match: StoredResult): boolean =>
  teamIdsOfMatch(result).some(
    (id) =>
      teamIdsOfMatch(match).includes(id) && isSameScore(scoreSeenBy(id, result), scoreSeenBy(id, match)),
  );

/**
 * Whether the same points were recorded for the two clubs' other sides, as happens when a sheet was first
 * imported without its divisions.
 */
function wasUnderNamesakes(row: SheetMatch, match: RecordedMatch, known: KnownTeams): boolean {
  const isNamesake = (side: 'host' | 'guest'): boolean =>
    known.sharing(row[side]).some(({ teamId }) => teamId === match[`${side}TeamId`]);
  return (
    match.sets === row.score &&
    hasPoints(scoreFromText(row.score)) &&
    isNamesake('host') &&
    isNamesake('guest')
  );
}

/**
 * Pairs new rows with matches that the record has, the file does not list, and that differ from them only in
 * the sets, only in the date by up to a week, or only in one team.
 */
export async function findLikelyCorrections(
  db: Db,
  days: MatchesByDay,
  listed: Set<number>,
  known: KnownTeams,
): Promise<LikelyCorrection[]> {
  const corrections: LikelyCorrection[] = [];
  const loaded = new Map<Day, Unlisted>();

  for (const [day, rows] of days) {
    const fresh = new Set(rows.filter((row) => !row.remark));
    if (fresh.size === 0) continue;
    const earliest = addDays(day, -MAX_DAYS_APART);
    for (const old of loaded.keys()) if (old < earliest) loaded.delete(old);

    const pair = async (
      difference: Difference,
      offset: number,
      isLike: (result: StoredResult, match: RecordedMatch, row: SheetMatch) => boolean,
      teamIdsOf = (row: SheetMatch): string[] => [row.host.teamId, row.guest.teamId],
    ): Promise<void> => {
      const otherDay = addDays(day, offset);
      const unlisted = loaded.get(otherDay) ?? (await loadUnlisted(db, otherDay, listed));
      loaded.set(otherDay, unlisted);
      if (unlisted.size === 0) return;
      for (const row of fresh) {
        const match = teamIdsOf(row)
          .flatMap((teamId) => unlisted.get(teamId) ?? [])
          .find((each) => !listed.has(each.number) && isLike(resultOf(row), each, row));
        if (!match) continue;
        listed.add(match.number);
        fresh.delete(row);
        corrections.push({ row, matchId: match.id, difference });
      }
    };
    await pair('sets', 0, isSamePair);
    for (const offset of NEARBY_DAYS) await pair('date', offset, isSameResult);
    await pair('team', 0, differsInOneTeam);
    await pair(
      'team',
      0,
      (_, match, row) => wasUnderNamesakes(row, match, known),
      (row) => known.sharing(row.host).map(({ teamId }) => teamId),
    );
  }
  return corrections;
}
