import { divisionName, type Division } from '@/domain/division';
import { dayNumber, isDormant } from '@/domain/dormancy';
import { koreaDay } from '@/domain/koreaTime';
import { NATIONWIDE, placeName } from '@/domain/regions';
import { isListedIn, placeOf, rankTeams, trendDay } from '@/domain/standings';
import { readDay } from '@/server/import/dates';
import { divisionOfLabel } from '@/server/import/divisionLabels';
import { orRefuse } from '@/server/import/faults';
import { readRegion } from '@/server/import/regionNames';
import { loadAllEntrants } from '@/server/rankings/entrants';
import { SetupError } from '@/server/refusal';
import { readSettings } from '@/server/settings';

import { readDatabase } from './database';
import { rankingCsv, rankingTable, type RankedTeam } from './rankingColumns';
import { counted, print, type Shell } from './shell';

interface Options {
  on?: string;
  division?: string;
  csv?: boolean;
}

function readDivision(label: string): Division {
  const division = divisionOfLabel(label);
  if (division) return division;
  throw new SetupError(
    `Unknown division ${JSON.stringify(label)}. Write men, women or mixed (남자부, 여자부, 혼성부).`,
  );
}

export async function rankings(shell: Shell, region: string, options: Options = {}): Promise<void> {
  const settings = readSettings(shell.env);
  const now = Date.now();
  const today = koreaDay(now);
  const scopeCode = region === '' ? NATIONWIDE : orRefuse(readRegion(region));
  const division = options.division === undefined ? null : readDivision(options.division);
  const day = options.on === undefined ? undefined : orRefuse(readDay(options.on, today));

  const everyone = await readDatabase(settings, (db) => loadAllEntrants(db, day ?? trendDay(today)));
  const teams = everyone.filter((team) => isListedIn(team, scopeCode, division));
  const standings = rankTeams(
    day ? teams.flatMap((team) => (team.earlier ? { ...team, ...team.earlier } : [])) : teams,
  );
  const rows = standings.order.map((team): RankedTeam => ({
    team,
    ...placeOf(standings, team),
    isDormant: isDormant(team.lastPlayedDay, dayNumber(now)),
  }));
  const isSnapshot = day !== undefined;
  if (options.csv) return void shell.stdout.write(rankingCsv(rows, isSnapshot));

  const title = [
    scopeCode === NATIONWIDE ? 'Nationwide' : placeName(scopeCode, 'en'),
    division && `, ${divisionName(division, 'en')}`,
    day && ` at the end of ${day}`,
  ].join('');
  print(shell.stdout, `${title}: ${counted(rows.length, 'team')}`);
  if (rows.length > 0) print(shell.stdout, rankingTable(rows, isSnapshot));
}
