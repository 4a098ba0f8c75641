import type { Db, MatchRow } from '@/server/db/schema';
import { findTeam } from '@/server/operator/teamNames';
import { matchesOfTeam } from '@/server/record/matches';
import { readSettings } from '@/server/settings';
import { chunksOf, STATEMENT_ROWS } from '@/server/util/chunks';

import { readDatabase } from './database';
import { counted, print, type Shell } from './shell';
import { formatTable, type TableColumn } from './table';

export async function loadTeamNames(db: Db, teamIds: readonly string[]): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const ids of chunksOf([...new Set(teamIds)], STATEMENT_ROWS)) {
    const teams = await db.selectFrom('teams').select(['id', 'name']).where('id', 'in', ids).execute();
    for (const { id, name } of teams) names.set(id, name);
  }
  return names;
}

const column = (title: string, cell: (match: MatchRow) => string): TableColumn<MatchRow> => ({
  title,
  align: 'left',
  cell,
});

/** In the order in which they count, with the sets as `correct` takes them. */
export async function matches({ env, stdout }: Shell, typedTeam: string): Promise<void> {
  const { team, rows, names } = await readDatabase(readSettings(env), async (db) => {
    const found = await findTeam({ db }, typedTeam, { orDeleted: true });
    const played = await matchesOfTeam({ db, now: Date.now() }, found.id);
    const teamIds = played.flatMap((match) => [match.hostTeamId, match.guestTeamId]);
    return { team: found, rows: played, names: await loadTeamNames(db, teamIds) };
  });

  const voidCount = rows.filter((match) => match.isVoid).length;
  const count = counted(rows.length - voidCount, 'match', 'matches');
  print(stdout, `${team.name}: ${count}${voidCount > 0 ? `, and ${voidCount} void` : ''}`);
  const columns = [
    column('Match', (match) => match.id),
    column('Date', (match) => match.playedOn),
    column('Host', (match) => names.get(match.hostTeamId) ?? ''),
    column('Guest', (match) => names.get(match.guestTeamId) ?? ''),
    column('Sets', (match) => match.sets),
    column('From', (match) => (match.offerId ? 'app' : 'sheet')),
    column('', (match) => (match.isVoid ? 'void' : '')),
  ];
  if (rows.length > 0) print(stdout, formatTable(columns, rows));
}
