import type { Day } from '@/domain/koreaTime';
import { scoreFromText } from '@/domain/matchScore';

import { refuseFaults, type Wording } from './faults';
import { KnownTeams } from './knownTeams';
import { findLikelyCorrections } from './likelyCorrections';
import { importTeams } from './listedTeams';
import { resultOf, type MatchesFile, type SheetMatch } from './matchesFile';
import { findRecorded } from './recordedMatches';
import { soundRowsByDay } from './rowTeams';
import { describeResult, settleCorrections } from './sheetCorrections';
import type { TeamsFile } from './teamsFile';
import { audit, OPERATOR } from '../audit';
import type { Tx } from '../db/database';
import { changeRecord } from '../record/changeRecord';
import type { RecordChange } from '../record/changes';

/** Past this many, new rows are listed by their lines alone. */
const MAX_DESCRIBED_ROWS = 100;
const NEW_MATCH: Wording = { en: 'New.', ko: '새 경기입니다.' };

export interface ImportOptions {
  /** With a reason, rows that look like corrections are applied. Without one, they are refused. */
  correctionReason?: string;
  /** Whether the remarks also list the new rows. */
  listsNew?: boolean;
  onProgress?: (done: number) => void;
}

export interface ImportReport {
  teams: { added: number; alreadyThere: number };
  matches: { added: number; corrected: number; alreadyThere: number; firstDay?: Day; lastDay?: Day };
}

/** Made one at a time, so that a large file's matches are never all in memory in full. */
function* changesOf(repairs: RecordChange[], added: SheetMatch[], now: number): Generator<RecordChange> {
  yield* repairs;
  for (const { host, guest, score, moment } of added) {
    yield {
      kind: 'add',
      hostTeamId: host.teamId,
      guestTeamId: guest.teamId,
      score: scoreFromText(score),
      // A match of today that was played ahead of its time must not come after results confirmed later.
      playedAt: Math.min(moment.time, now),
    };
  }
}

function listRows({ rows, log }: MatchesFile, known: KnownTeams, listsNew = false): void {
  let described = 0;
  for (const row of rows) {
    if (row.remark) log.remarks.add(row.line, row.remark);
    if (row.remark || !listsNew || row.host.teamId === row.guest.teamId) continue;
    described += 1;
    const text = described <= MAX_DESCRIBED_ROWS && describeResult(row.moment.day, resultOf(row), known);
    log.remarks.add(row.line, text ? { en: `New: ${text}.`, ko: `새 경기: ${text}` } : NEW_MATCH);
  }
}

/**
 * Adds what is new in the two files, and leaves a remark in their logs on every row that it does not add.
 * If any row is at fault it refuses, which undoes the write.
 */
export async function importLeague(
  tx: Tx,
  teamsFile: TeamsFile,
  matchesFile: MatchesFile,
  { correctionReason, listsNew, onProgress }: ImportOptions = {},
): Promise<ImportReport> {
  const known = await KnownTeams.load(tx.db);
  const teams = await importTeams(tx, teamsFile, known);
  const days = soundRowsByDay(matchesFile, known, teams);
  const { listed, completions } = await findRecorded(tx.db, days);
  const alreadyThere = listed.size;
  const likely = await findLikelyCorrections(tx.db, days, listed, known);
  const corrections = await settleCorrections(tx, likely, {
    log: matchesFile.log,
    known,
    reason: correctionReason,
  });
  refuseFaults([teamsFile.log.faults, matchesFile.log.faults]);
  listRows(matchesFile, known, listsNew);

  const added = [...days.values()].flatMap((rows) => rows.filter((row) => !row.remark));
  await changeRecord(tx, changesOf([...completions, ...corrections], added, tx.now), onProgress);

  const report: ImportReport = {
    teams: { added: teams.added, alreadyThere: teams.alreadyThere },
    matches: {
      added: added.length,
      corrected: corrections.length,
      alreadyThere,
      firstDay: added[0]?.moment.day,
      lastDay: added.at(-1)?.moment.day,
    },
  };
  if (teams.added + added.length + corrections.length + completions.length > 0) {
    const correctedIds = corrections.map(({ matchId }) => matchId);
    await audit(tx, OPERATOR, 'import', '', { ...report, correctedIds, reason: correctionReason });
  }
  return report;
}
