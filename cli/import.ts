import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { koreaDay } from '@/domain/koreaTime';
import type { Database, Work } from '@/server/db/database';
import { refusal } from '@/server/import/faults';
import { importLeague, type ImportReport } from '@/server/import/importLeague';
import { readMatchesFile } from '@/server/import/matchesFile';
import { rehearse, type Mover, type Rehearsal } from '@/server/import/rehearsal';
import type { SheetLog } from '@/server/import/sheet';
import { readTeamsFile } from '@/server/import/teamsFile';
import { readTextFile, type TextFile } from '@/server/import/textFile';
import { requireReason } from '@/server/record/repairs';
import { readSettings } from '@/server/settings';

import {
  hasDatabase,
  OPERATOR_LOCK_WAIT_MS,
  withCurrentDatabase,
  withDatabase,
  type Location,
} from './database';
import { IMPORT_WORDS } from './importWords';
import { print, progress, type Shell } from './shell';
import { formatTable } from './table';

interface Options {
  teams?: string;
  matches?: string;
  dryRun?: boolean;
  correct?: boolean;
  reason?: string;
}

const NO_FILES = {
  en: 'Give --teams FILE, --matches FILE or both.',
  ko: '--teams 파일과 --matches 파일 중 하나 이상을 지정하세요.',
};

const open = (name?: string): TextFile | undefined => (name === undefined ? undefined : readTextFile(name));

const runImport = (location: Location, work: Work<ImportReport>): Promise<ImportReport> =>
  withDatabase(location, (database) => database.write(work, OPERATOR_LOCK_WAIT_MS));

/** A dry run neither makes nor migrates a database. Where there is none, it tries the files on a scratch one. */
async function rehearseImport(
  location: Location,
  work: Work<ImportReport>,
): Promise<Rehearsal<ImportReport>> {
  const rehearseOn = (database: Database): Promise<Rehearsal<ImportReport>> =>
    rehearse(database, work, OPERATOR_LOCK_WAIT_MS);
  if (await hasDatabase(location)) return withCurrentDatabase(location, rehearseOn);
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'volleyrank-'));
  return withDatabase({ DATA_DIR }, rehearseOn).finally(() => rmSync(DATA_DIR, { recursive: true }));
}

function printMovers({ stdout, language }: Shell, movers: Mover[]): void {
  const words = IMPORT_WORDS[language];
  if (movers.length === 0) return print(stdout, words.noMovers);
  const { team, rank, score } = words.moverTitles;
  const table = formatTable<Mover>(
    [
      { title: team, align: 'left', cell: ({ name }) => name },
      {
        title: rank,
        align: 'right',
        cell: ({ before, after }) => `${before?.rank ?? '-'} → ${after.rank ?? '-'}`,
      },
      {
        title: score,
        align: 'right',
        cell: ({ before, after }) => `${before?.score ?? '-'} → ${after.score}`,
      },
    ],
    movers,
  );
  print(stdout, `${words.movers}\n${table}`);
}

export async function importFiles(shell: Shell, options: Options): Promise<void> {
  if (!options.teams && !options.matches) throw refusal(NO_FILES);
  const { stdout, language } = shell;
  const { dryRun = false } = options;
  const words = IMPORT_WORDS[language];
  const settings = readSettings(shell.env);
  const correctionReason = options.correct ? requireReason(options.reason ?? words.defaultReason) : undefined;
  // Read before the write begins, so that the server is held up no longer than it must be.
  const teamsFile = readTeamsFile(open(options.teams));
  const matchesFile = readMatchesFile(
    open(options.matches),
    koreaDay(Date.now()),
    progress(shell, words.reading),
  );

  const work: Work<ImportReport> = (tx) =>
    importLeague(tx, teamsFile, matchesFile, {
      correctionReason,
      listsNew: dryRun,
      onProgress: progress(shell, words.scoring),
    });
  const rehearsal = dryRun ? await rehearseImport(settings, work) : undefined;
  const { teams, matches } = rehearsal?.result ?? (await runImport(settings, work));

  function printReport(log: SheetLog, alreadyThere: number, ...sentences: (string | false)[]): void {
    for (const line of log.remarks.list(language)) print(stdout, line);
    const skips = [
      alreadyThere > 0 && words.alreadyThere(alreadyThere),
      log.skipped > 0 && words.skipped(log.skipped),
    ];
    print(stdout, [...sentences, ...skips].filter(Boolean).join(' '));
  }
  if (options.teams) printReport(teamsFile.log, teams.alreadyThere, words.addedTeams(teams.added, dryRun));
  if (options.matches) {
    const added = words.addedMatches(matches.added, dryRun, matches.firstDay, matches.lastDay);
    const corrected = matches.corrected > 0 && words.corrected(matches.corrected, dryRun);
    printReport(matchesFile.log, matches.alreadyThere, added, corrected);
  }
  if (!rehearsal) return;
  printMovers(shell, rehearsal.movers);
  print(stdout, words.dryRun);
}
