import { startOfDay } from '@/domain/koreaTime';
import { hasPoints, scoreFromText, swapScore } from '@/domain/matchScore';
import type { StoredResult } from '@/domain/record';

import { Fault, inBoth, type Wording } from './faults';
import type { KnownTeams } from './knownTeams';
import type { Difference, LikelyCorrection } from './likelyCorrections';
import type { SheetLog } from './sheet';
import { resultOf, type SheetMatch } from './sheetMatches';
import type { Reader } from '../db/database';
import type { MatchRow } from '../db/schema';
import type { Correction } from '../record/changes';
import { checkCorrectedScore } from '../record/corrections';
import { loadMatch } from '../record/matches';

const DIFFERS_IN: Record<Difference, Wording> = {
  sets: { en: 'the sets', ko: '세트 점수만' },
  date: { en: 'the date', ko: '날짜만' },
  team: { en: 'a team', ko: '팀만' },
};

export const describeResult = (day: string, result: StoredResult, known: KnownTeams): string =>
  `${day} ${known.team(result.hostTeamId).name} vs ${known.team(result.guestTeamId).name} ${result.sets}`;

/** The match keeps its host, its points where the row has only a tally, and its time where the row has none. */
function correctionOf(row: SheetMatch, match: MatchRow, difference: Difference, reason: string): Correction {
  const { host, guest, moment } = row;
  const isSwapped = host.teamId === match.guestTeamId || guest.teamId === match.hostTeamId;
  const score = isSwapped ? swapScore(scoreFromText(row.score)) : scoreFromText(row.score);
  const hasTime = moment.time !== startOfDay(moment.day);
  const timeOfDay = Date.parse(match.playedAt) - startOfDay(match.playedOn);
  return {
    kind: 'correct',
    matchId: match.id,
    reason,
    hostTeamId: (isSwapped ? guest : host).teamId,
    guestTeamId: (isSwapped ? host : guest).teamId,
    ...((difference === 'sets' || hasPoints(score)) && { score }),
    ...(difference === 'date' && { playedAt: hasTime ? moment.time : moment.time + timeOfDay }),
  };
}

/** With a reason, gives the corrections to make. Without one, notes each row as a fault that names both matches. */
export async function settleCorrections(
  reader: Reader,
  likely: readonly LikelyCorrection[],
  { log, known, reason }: { log: SheetLog; known: KnownTeams; reason?: string },
): Promise<Correction[]> {
  const corrections: Correction[] = [];
  for (const { row, matchId, difference } of likely) {
    const match = await loadMatch(reader, matchId);
    const now = describeResult(row.moment.day, resultOf(row), known);
    const notes = inBoth((language) => (match.isVoid ? { en: ', void', ko: ', 무효' }[language] : ''));
    const was = inBoth(
      (language) => `${match.id} (${describeResult(match.playedOn, match, known)}${notes[language]})`,
    );
    const differs = DIFFERS_IN[difference];
    if (reason === undefined) {
      log.faults.add(
        row.line,
        new Fault({
          en: `${now} looks like a correction of match ${was.en}: they differ only in ${differs.en}. Apply it with --correct or, if they are two matches, list both in the file.`,
          ko: `${now}: 이미 기록된 경기 ${was.ko}의 정정으로 보입니다. ${differs.ko} 다릅니다. 정정하려면 --correct 옵션을 붙이고, 서로 다른 경기라면 파일에 둘 다 적으세요.`,
        }),
      );
      continue;
    }

    const correction = correctionOf(row, match, difference, reason);
    if (correction.playedAt !== undefined) correction.playedAt = Math.min(correction.playedAt, reader.now);
    const problem = correction.score && checkCorrectedScore(match, correction.score);
    if (problem) {
      log.faults.add(
        row.line,
        new Fault({
          en: `This cannot correct match ${was.en}: ${problem.en}`,
          ko: `경기 ${was.ko}에 적용할 수 없는 정정입니다. ${problem.ko}`,
        }),
      );
    }
    row.remark = { en: `Corrects match ${was.en} to ${now}.`, ko: `정정: 경기 ${was.ko} → ${now}` };
    corrections.push(correction);
  }
  return corrections;
}
