import Papa from 'papaparse';

import { divisionName } from '@/domain/division';
import { placeName, provinceOf, regionName } from '@/domain/regions';
import type { Entrant, Place } from '@/domain/standings';

import { formatTable, type TableColumn } from './table';

export interface RankedTeam extends Place {
  team: Entrant;
  isDormant: boolean;
}

/** A snapshot holds the three figures that decide a place, and so has no record, trend or dormancy. */
interface Column {
  isLiveOnly?: boolean;
  isSnapshotOnly?: boolean;
}

const fits = (column: Column, isSnapshot: boolean): boolean =>
  !(isSnapshot ? column.isLiveOnly : column.isSnapshotOnly);

/** With a plain minus, which scripts can read. */
const signed = (value: number): string => (value > 0 ? `+${value}` : String(value));

const divisionOf = ({ team }: RankedTeam): string => (team.division ? divisionName(team.division, 'ko') : '');

const TEXT_COLUMNS: (Column & TableColumn<RankedTeam>)[] = [
  { title: 'Rank', align: 'right', cell: ({ rank }) => String(rank ?? '-') },
  { title: 'Team', align: 'left', cell: ({ team }) => team.name },
  { title: 'Score', align: 'right', cell: ({ team }) => String(team.score) },
  { title: 'Played', align: 'right', isSnapshotOnly: true, cell: ({ team }) => String(team.matchesPlayed) },
  {
    title: 'W-L',
    align: 'right',
    isLiveOnly: true,
    cell: ({ team }) => `${team.wins}-${team.matchesPlayed - team.wins}`,
  },
  { title: 'Sets', align: 'right', cell: ({ team }) => signed(team.setDifference) },
  {
    title: 'Week',
    align: 'right',
    isLiveOnly: true,
    cell: ({ rank, trend }) => (rank === null ? '' : trend === null ? 'NEW' : signed(trend)),
  },
  { title: 'Region', align: 'left', cell: ({ team }) => placeName(team.districtCode, 'ko') },
];

const DIVISION: TableColumn<RankedTeam> = { title: 'Division', align: 'left', cell: divisionOf };

/** Aligned text. A league with no divisions has no column for them. */
export function rankingTable(rows: readonly RankedTeam[], isSnapshot: boolean): string {
  const columns = TEXT_COLUMNS.filter((column) => fits(column, isSnapshot));
  return formatTable(rows.some(divisionOf) ? [...columns, DIVISION] : columns, rows);
}

/** Figures are plain numbers, one to a column: Excel would read `3-1` as a date and `+3` as a formula. */
const CSV_COLUMNS: (Column & { title: string; cell: (row: RankedTeam) => string | number | null })[] = [
  { title: 'rank', cell: ({ rank }) => rank },
  { title: 'name', cell: ({ team }) => team.name },
  { title: 'province', cell: ({ team }) => regionName(provinceOf(team.districtCode), 'ko') },
  { title: 'district', cell: ({ team }) => regionName(team.districtCode, 'ko') },
  { title: 'division', cell: divisionOf },
  { title: 'score', cell: ({ team }) => team.score },
  { title: 'matchesPlayed', cell: ({ team }) => team.matchesPlayed },
  { title: 'wins', isLiveOnly: true, cell: ({ team }) => team.wins },
  { title: 'losses', isLiveOnly: true, cell: ({ team }) => team.matchesPlayed - team.wins },
  { title: 'setDifference', cell: ({ team }) => team.setDifference },
  { title: 'trend', isLiveOnly: true, cell: ({ trend }) => trend },
  { title: 'dormant', isLiveOnly: true, cell: (row) => Number(row.isDormant) },
];

/** Without this mark, Korean Excel reads UTF-8 as CP949. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Text that Excel would not leave as text: the start of a formula, in the full-width forms that it accepts
 * in East Asia too, or something that it takes for a number, a time or a date. It gets an apostrophe.
 */
const NOT_PLAIN_TEXT = /^[=+\-@＝＋－＠]|^[\d\s.,:/%()년월일-]+$|^[\d.]+e[+-]?\d+$/i;

export function rankingCsv(rows: readonly RankedTeam[], isSnapshot: boolean): string {
  const columns = CSV_COLUMNS.filter((column) => fits(column, isSnapshot));
  const lines = [
    columns.map(({ title }) => title),
    ...rows.map((row) => columns.map(({ cell }) => cell(row))),
  ];
  return `${BYTE_ORDER_MARK}${Papa.unparse(lines, { escapeFormulae: NOT_PLAIN_TEXT })}\r\n`;
}
