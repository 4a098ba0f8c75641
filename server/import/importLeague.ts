import type { Day } from '@/domain/koreaTime';
import { scoreFromText } from '@/domain/matchScore';

import { refuseFaults, type Wording } from './faults';
import { KnownTeams } from './knownTeams';
import { findLikelyCorrections } from './likelyCorrections';
import { importTeams } from './listedTeams';
import type { MatchesFile } from './matchesFile';
import { findRecorded } from './recordedMatches';
import { soundRowsByDay } from './rowTeams';
import { describeResult, settleCorrections } from './sheetCorrections';
import { resultOf, type MatchesByDay, type SheetMatch } from './sheetMatches';
import type { TeamsFile } from './teamsFile';
import { audit, OPERATOR } from '../audit';
import type { Tx } from '../db/database';
import { changeRecord } from '../record/changeRecord';
import type { Completion, Correction, RecordChange } from '../record/changes';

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

function* newRows(days: MatchesByDay): Generator<SheetMatch> {
  for (const [, rows] of days) yield* rows.filter((row) => !row.remark);
}

/** Made one at a time, so that a large file's matches are never all in memory in full. */
function* changesOf(repairs: RecordChange[], days: MatchesByDay, now: number): Generator<RecordChange> {
  yield* repairs;
  for (const { host, guest, score, moment } of newRows(days)) {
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

interface Plan {
  days: MatchesByDay;
  completions: Completion[];
  corrections: Correction[];
  report: ImportReport;
}

/** Adds the new teams, and works out what each row of the results is. */
async function planImport(
  tx: Tx,
  teamsFile: TeamsFile,
  matchesFile: MatchesFile,
  { correctionReason: reason, listsNew }: ImportOptions,
): Promise<Plan> {
  const known = await KnownTeams.load(tx.db);
  const teams = await importTeams(tx, teamsFile, known);
  const days = soundRowsByDay(matchesFile, known, teams);
  const { listed, completions } = await findRecorded(tx.db, days);
  const alreadyThere = listed.size;
  const likely = await findLikelyCorrections(tx.db, days, listed, known);
  const corrections = await settleCorrections(tx, likely, { log: matchesFile.log, known, reason });
  refuseFaults([teamsFile.log.faults, matchesFile.log.faults]);
  listRows(matchesFile, known, listsNew);

  const matches: ImportReport['matches'] = { added: 0, corrected: corrections.length, alreadyThere };
  for (const { moment } of newRows(days)) {
    matches.added += 1;
    matches.firstDay ??= moment.day;
    matches.lastDay = moment.day;
  }
  const report = { teams: { added: teams.added, alreadyThere: teams.alreadyThere }, matches };
  return { days, completions, corrections, report };
}

/**
 * Adds what is new in the two files, and leaves a remark in their logs on every row that it does not add.
 * If any row is at fault it refuses, which undoes the write.
 */
export async function importLeague(
  tx: Tx,
  teamsFile: TeamsFile,
  matchesFile: MatchesFile,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const { days, completions, corrections, report } = await planImport(tx, teamsFile, matchesFile, options);
  await changeRecord(tx, changesOf([...completions, ...corrections], days, tx.now), options.onProgress);

  if (report.teams.added + report.matches.added + corrections.length + completions.length > 0) {
    const correctedIds = corrections.map(({ matchId }) => matchId);
    await audit(tx, OPERATOR, 'import', '', { ...report, correctedIds, reason: options.correctionReason });
  }
  return report;
}
