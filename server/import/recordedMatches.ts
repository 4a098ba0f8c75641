import type { Day } from '@/domain/koreaTime';
import { scoreFromText, hasPoints } from '@/domain/matchScore';
import { isSameResult, scoreSeenBy, type Sides, type StoredResult } from '@/domain/record';

import type { Wording } from './faults';
import { resultOf, type MatchesByDay, type SheetMatch } from './sheetMatches';
import type { Db, MatchRow } from '../db/schema';
import type { Completion } from '../record/changes';

const REMARKS = {
  imported: { en: 'Skipped: already imported.', ko: '건너뜀: 이미 가져온 경기입니다.' },
  inApp: { en: 'Skipped: already confirmed in the app.', ko: '건너뜀: 앱에서 이미 확정된 경기입니다.' },
  voided: {
    en: 'Skipped: already recorded, and since voided.',
    ko: '건너뜀: 이미 기록된 뒤 무효 처리된 경기입니다.',
  },
  corrected: {
    en: 'Skipped: already recorded, and since corrected.',
    ko: '건너뜀: 이미 기록된 뒤 정정된 경기입니다.',
  },
  completed: {
    en: 'Already imported as a tally, and now given its points.',
    ko: '세트 스코어만 있던 경기에 세트별 점수를 채웁니다.',
  },
} satisfies Record<string, Wording>;

/** A match of the record as it is, or as it was before a repair. */
type Version = StoredResult & Pick<MatchRow, 'number'>;

export type RecordedMatch = Version & Pick<MatchRow, 'id' | 'offerId' | 'isVoid'>;

/** Those that count come first, so that a row is paired with a void one only if it must be. */
export const matchesOfDay = (db: Db, day: Day): Promise<RecordedMatch[]> =>
  db
    .selectFrom('matches')
    .select(['number', 'id', 'offerId', 'hostTeamId', 'guestTeamId', 'sets', 'isVoid'])
    .where('playedOn', '=', day)
    .orderBy('isVoid')
    .orderBy('number')
    .execute();

const earlierVersionsOfDay = (db: Db, day: Day): Promise<Version[]> =>
  db
    .selectFrom('repairs')
    .innerJoin('matches', 'matches.id', 'repairs.matchId')
    .select(['number', 'repairs.hostTeamId', 'repairs.guestTeamId', 'repairs.sets'])
    .where('repairs.playedOn', '=', day)
    .orderBy('number')
    .execute();

const pairKey = ({ hostTeamId, guestTeamId }: Sides): string =>
  hostTeamId < guestTeamId ? hostTeamId + guestTeamId : guestTeamId + hostTeamId;

const isTallyAlone = (sets: string): boolean => !hasPoints(scoreFromText(sets));

/** Points are paired with points first, since a tally would agree with any of several matches. */
const PASSES: readonly ((row: SheetMatch, version: Version) => boolean)[] = [
  (row, version) => !isTallyAlone(row.score) && !isTallyAlone(version.sets),
  (row) => !isTallyAlone(row.score),
  () => true,
];

/** Each match accounts for one row at most, so that a second identical row is a second match. */
function pairUp<Each extends Version>(
  rows: readonly SheetMatch[],
  versions: readonly Each[],
  listed: Set<number>,
  onPair: (row: SheetMatch, version: Each) => Wording,
): void {
  if (versions.length === 0) return;
  const byPair = new Map<string, Each[]>();
  for (const version of versions) {
    if (!byPair.get(pairKey(version))?.push(version)) byPair.set(pairKey(version), [version]);
  }
  for (const isInPass of PASSES) {
    for (const row of rows) {
      if (row.remark) continue;
      const result = resultOf(row);
      const same = byPair
        .get(pairKey(result))
        ?.find((each) => !listed.has(each.number) && isSameResult(each, result) && isInPass(row, each));
      if (!same) continue;
      listed.add(same.number);
      row.remark = onPair(row, same);
    }
  }
}

export interface Recorded {
  /** The numbers of the record's matches that the file lists. */
  listed: Set<number>;
  completions: Completion[];
}

/** Gives a remark to each row whose match the record already has. */
export async function findRecorded(db: Db, days: MatchesByDay): Promise<Recorded> {
  const listed = new Set<number>();
  const completions: Completion[] = [];

  function onPair(row: SheetMatch, match: RecordedMatch): Wording {
    if (match.isVoid) return REMARKS.voided;
    if (!isTallyAlone(match.sets) || isTallyAlone(row.score))
      return match.offerId ? REMARKS.inApp : REMARKS.imported;
    const { sets } = scoreSeenBy(match.hostTeamId, resultOf(row));
    completions.push({ kind: 'addPoints', matchId: match.id, sets });
    return REMARKS.completed;
  }

  for (const [day, rows] of days) pairUp(rows, await matchesOfDay(db, day), listed, onPair);
  // Only now, since a match whose date was corrected may be listed as it is on a later day.
  for (const [day, rows] of days) {
    if (rows.some((row) => !row.remark))
      pairUp(rows, await earlierVersionsOfDay(db, day), listed, () => REMARKS.corrected);
  }
  return { listed, completions };
}
