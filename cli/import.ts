import { koreaDay } from '@/domain/koreaTime';
import { grouped } from '@/domain/numbers';
import { importLeague } from '@/server/import/importLeague';
import { readMatchesFile } from '@/server/import/matchesFile';
import { readTeamsFile } from '@/server/import/teamsFile';
import { readTextFile, type TextFile } from '@/server/import/textFile';
import { prepareForBulk } from '@/server/operator/bulk';
import { SetupError } from '@/server/refusal';
import { readSettings } from '@/server/settings';

import { OPERATOR_LOCK_WAIT_MS, withDatabase } from './database';
import { counted, print, progress, type Shell } from './shell';

const open = (name?: string): TextFile | undefined => (name === undefined ? undefined : readTextFile(name));

const skipped = (count: number): string => (count > 0 ? ` Skipped ${grouped(count)} already imported.` : '');

export async function importFiles(shell: Shell, names: { teams?: string; matches?: string }): Promise<void> {
  if (!names.teams && !names.matches) throw new SetupError('Give --teams FILE, --matches FILE or both.');
  const settings = readSettings(shell.env);
  // Read before the write begins, so that the server is held up no longer than it must be.
  const teamsFile = readTeamsFile(open(names.teams));
  const matchesFile = readMatchesFile(
    open(names.matches),
    koreaDay(Date.now()),
    progress(shell, 'Reading matches'),
  );

  const { teams, matches } = await withDatabase(settings, async (database) => {
    await prepareForBulk(database);
    return database.write(
      (tx) => importLeague(tx, teamsFile, matchesFile, progress(shell, 'Scoring matches')),
      OPERATOR_LOCK_WAIT_MS,
    );
  });

  const period = matches.added > 0 ? `, from ${matches.firstDay} to ${matches.lastDay}` : '';
  if (names.teams)
    print(shell.stdout, `Imported ${counted(teams.added, 'team')}.${skipped(teams.alreadyThere)}`);
  if (names.matches)
    print(
      shell.stdout,
      `Imported ${counted(matches.added, 'match', 'matches')}${period}.${skipped(matches.alreadyThere)}`,
    );
}
