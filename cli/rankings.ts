import { koreaDay } from '@/domain/koreaTime';
import { isWithin, NATIONWIDE, placeName } from '@/domain/regions';
import { placeOf, rankTeams, trendDay, type Entrant, type Place } from '@/domain/standings';
import { readDay } from '@/server/import/dates';
import { Fault } from '@/server/import/faults';
import { readRegion } from '@/server/import/regionNames';
import { readSnapshot } from '@/server/operator/snapshot';
import { loadAllEntrants } from '@/server/rankings/entrants';
import { SetupError } from '@/server/refusal';
import { readSettings } from '@/server/settings';

import { requireDatabase, withDatabase } from './database';
import { counted, print, type Shell } from './shell';
import { formatTable, type TableColumn } from './table';

type Column = TableColumn<{ team: Entrant; place: Place }>;

const signed = (value: number): string => (value > 0 ? `+${value}` : String(value));

const trendText = ({ rank, trend }: Place): string =>
  rank === null ? '' : trend === null ? 'NEW' : signed(trend);

const RANK: Column = { title: 'Rank', align: 'right', cell: ({ place }) => String(place.rank ?? '-') };
const TEAM: Column = { title: 'Team', align: 'left', cell: ({ team }) => team.name };
const SCORE: Column = { title: 'Score', align: 'right', cell: ({ team }) => String(team.score) };
const PLAYED: Column = { title: 'Played', align: 'right', cell: ({ team }) => String(team.matchesPlayed) };
const RECORD: Column = {
  title: 'W-L',
  align: 'right',
  cell: ({ team }) => `${team.wins}-${team.matchesPlayed - team.wins}`,
};
const SETS: Column = { title: 'Sets', align: 'right', cell: ({ team }) => signed(team.setDifference) };
const TREND: Column = { title: 'Week', align: 'right', cell: ({ place }) => trendText(place) };
const HOME: Column = {
  title: 'Region',
  align: 'left',
  cell: ({ team }) => placeName(team.districtCode, 'ko'),
};

/** A snapshot holds the three figures that decide a place, so it has no record and no trend. */
const SNAPSHOT_COLUMNS = [RANK, TEAM, SCORE, PLAYED, SETS, HOME];
const LIVE_COLUMNS = [RANK, TEAM, SCORE, RECORD, SETS, TREND, HOME];

function orRefuse<T>(value: T | Fault): T {
  if (value instanceof Fault) throw new SetupError(value.cause);
  return value;
}

export async function rankings(shell: Shell, region: string, on?: string): Promise<void> {
  const settings = readSettings(shell.env);
  const today = koreaDay(Date.now());
  const scopeCode = region === '' ? NATIONWIDE : orRefuse(readRegion(region));
  const day = on === undefined ? undefined : orRefuse(readDay(on, today));

  await requireDatabase(settings);
  const everyone = await withDatabase(settings, (database) =>
    readSnapshot(database, (db) => loadAllEntrants(db, day ?? trendDay(today))),
  );
  const teams = everyone.filter((team) => isWithin(team.districtCode, scopeCode));
  const standings = rankTeams(
    day ? teams.flatMap((team) => (team.earlier ? { ...team, ...team.earlier } : [])) : teams,
  );
  const rows = standings.order.map((team) => ({ team, place: placeOf(standings, team) }));

  const scope = scopeCode === NATIONWIDE ? 'Nationwide' : placeName(scopeCode, 'en');
  print(shell.stdout, `${scope}${day ? ` at the end of ${day}` : ''}: ${counted(rows.length, 'team')}`);
  if (rows.length > 0) print(shell.stdout, formatTable(day ? SNAPSHOT_COLUMNS : LIVE_COLUMNS, rows));
}
