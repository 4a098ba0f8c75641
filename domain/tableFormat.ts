import { DIVISIONS } from './division';
import { STARTING_SCORE } from './elo';
import { packNumbers, unpackNumbers } from './packedNumbers';
import type { Entrant, Merit } from './standings';

/*
 * The national table as it travels to the phone and is kept there. The first line names the format. Then
 * comes a line a team, with four fields split by tabs (names hold no control characters):
 *
 *   id  name  logoId  numbers
 *
 * The numbers are packed: district, division, day last played, wins, score above the start, set difference
 * and matches. Then come the changes in matches, score and set difference since the week-ago snapshot: a
 * single 0 if there are none, and nothing if the team was unranked then. Two copies of 50,000 teams, which an
 * atomic switch needs, so fit Android's 6 MB of storage.
 */

/** Raise this with any change to a line, the order of `DIVISIONS` included. */
export const TABLE_FORMAT = 2;

const HEADING = `format ${TABLE_FORMAT}`;

/** Text in another format, or damaged. It is never read as if it were right. */
export class UnreadableTable extends Error {}

function sinceSnapshot({ score, setDifference, matchesPlayed, earlier }: Entrant): number[] {
  if (!earlier) return [];
  const changes = [
    matchesPlayed - earlier.matchesPlayed,
    score - earlier.score,
    setDifference - earlier.setDifference,
  ];
  return changes.some((change) => change !== 0) ? changes : [0];
}

/** One team's line, for `joinLines`. */
export function encodeTeam(team: Entrant): string {
  const numbers = packNumbers([
    Number(team.districtCode),
    team.division ? DIVISIONS.indexOf(team.division) + 1 : 0,
    team.lastPlayedDay ?? 0,
    team.wins,
    team.score - STARTING_SCORE,
    team.setDifference,
    team.matchesPlayed,
    ...sinceSnapshot(team),
  ]);
  return `${team.id}\t${team.name}\t${team.logoId ?? ''}\t${numbers}`;
}

/** How many numbers a line has: for a team unranked a week ago, one unchanged since, and one that changed. */
const NUMBER_COUNTS = [7, 8, 10];

function decodeTeam(line: string): Entrant {
  const fields = line.split('\t');
  const [id = '', name = '', logoId, packed = ''] = fields;
  const numbers = unpackNumbers(packed) ?? [];
  if (fields.length !== 4 || !NUMBER_COUNTS.includes(numbers.length))
    throw new UnreadableTable('A line of the ranking table is damaged');

  const at = (index: number): number => numbers[index] ?? 0;
  const [score, setDifference, matchesPlayed] = [at(4) + STARTING_SCORE, at(5), at(6)];
  const earlier: Merit = {
    score: score - at(8),
    setDifference: setDifference - at(9),
    matchesPlayed: matchesPlayed - at(7),
  };
  return {
    id,
    name,
    logoId: logoId || null,
    districtCode: String(at(0)),
    division: DIVISIONS[at(1) - 1] ?? null,
    lastPlayedDay: at(2) || null,
    wins: at(3),
    score,
    setDifference,
    matchesPlayed,
    earlier: numbers.length > 7 ? earlier : null,
  };
}

export const joinLines = (lines: readonly string[]): string => [HEADING, ...lines].join('\n');

export const encodeTeams = (teams: readonly Entrant[]): string => joinLines(teams.map(encodeTeam));

/** Throws `UnreadableTable` for anything but this format. */
export function decodeTeams(text: string): Entrant[] {
  const lines = text.split('\n');
  if (lines.shift() !== HEADING) throw new UnreadableTable(`The ranking table is not in ${HEADING}`);
  return lines.map(decodeTeam);
}

/** The ETag of every ranking read. The time tells apart equal versions before and after a restore. */
export const tableTag = ({ version, updatedAt }: { version: number; updatedAt: string }): string =>
  `W/"${TABLE_FORMAT}-${version.toString(36)}-${Date.parse(updatedAt).toString(36)}"`;
