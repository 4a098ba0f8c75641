import { startOfDay, type Day } from '@/domain/koreaTime';
import { nameKey } from '@/domain/text';
import type { NewTeam } from '@/types/teams';

import { audit, OPERATOR } from '../audit';
import { refuseFaults } from './faults';
import { clashOf, loadKnownTeams, type KnownTeams } from './knownTeams';
import type { MatchesFile, TeamName } from './matchesFile';
import { findNewMatches } from './newMatches';
import type { TeamsFile } from './teamsFile';
import type { Tx } from '../db/database';
import { confirmMatches } from '../rankings/ledger';
import { insertTeams } from '../teams/teams';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

export interface ImportReport {
  teams: { added: number; alreadyThere: number };
  matches: { added: number; alreadyThere: number; firstDay?: Day; lastDay?: Day };
}

/** A team that was imported before is left as it is: its managers may have renamed or moved it. */
function findNewTeams({ teams, faults }: TeamsFile, known: KnownTeams): NewTeam[] {
  return [...teams].flatMap(([key, { line, name, team }]) => {
    if (known.imported.has(key)) return [];
    faults.add(line, clashOf(known, name, key));
    return team ?? [];
  });
}

async function addTeams(tx: Tx, teams: NewTeam[], known: KnownTeams): Promise<void> {
  const ids = await insertTeams(tx, teams, OPERATOR);
  const names = teams.map((team, index) => ({ nameKey: nameKey(team.name), teamId: ids[index] as string }));
  for (const batch of chunksOf(names, STATEMENT_ROWS))
    await tx.db.insertInto('importedNames').values(batch).execute();
  for (const name of names) known.imported.set(name.nameKey, { id: name.teamId, lastDay: null });
}

/** Adds what is new in the two files, or refuses with every row that is at fault. */
export async function importLeague(
  tx: Tx,
  teamsFile: TeamsFile,
  matchesFile: MatchesFile,
  onProgress?: (done: number, total: number) => void,
): Promise<ImportReport> {
  const known = await loadKnownTeams(tx.db);
  const teams = findNewTeams(teamsFile, known);
  const rows = await findNewMatches(tx.db, matchesFile, teamsFile, known);
  refuseFaults([teamsFile.faults, matchesFile.faults]);

  await addTeams(tx, teams, known);
  const idOf = ({ key }: TeamName): string => known.imported.get(key)?.id ?? '';
  const matches = rows.map(({ day, host, guest, sets }) => {
    const time = startOfDay(day);
    return {
      hostTeamId: idOf(host),
      guestTeamId: idOf(guest),
      sets,
      offerId: null,
      playedAt: time,
      confirmedAt: time,
    };
  });
  await confirmMatches(tx, matches, (done) => onProgress?.(done, matches.length));

  const report: ImportReport = {
    teams: { added: teams.length, alreadyThere: teamsFile.teams.size - teams.length },
    matches: {
      added: rows.length,
      alreadyThere: matchesFile.rows.length - rows.length,
      firstDay: rows[0]?.day,
      lastDay: rows.at(-1)?.day,
    },
  };
  if (teams.length + rows.length > 0) await audit(tx, OPERATOR, 'import', '', report);
  return report;
}
