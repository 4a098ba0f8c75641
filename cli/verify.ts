import { verifyLedger } from '@/server/record/verify';
import { SetupError } from '@/server/refusal';
import { readSettings } from '@/server/settings';

import { readDatabase } from './database';
import { counted, print, progress, type Shell } from './shell';

export async function verify(shell: Shell): Promise<void> {
  const settings = readSettings(shell.env);
  const { matches, teams, differences, differenceCount } = await readDatabase(settings, (db) =>
    verifyLedger(db, progress(shell, 'Replaying matches')),
  );

  const replayed = `Replayed ${counted(matches, 'match', 'matches')} of ${counted(teams, 'team')}`;
  if (differenceCount > 0)
    throw new SetupError(
      [...differences, `${replayed}: ${counted(differenceCount, 'difference')}.`].join('\n'),
    );
  print(shell.stdout, `${replayed}: everything agrees.`);
}
