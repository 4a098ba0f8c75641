import type { Entrant, Merit } from './standings';

/*
 * The national table as it travels to the phone and is kept there: a line a team, fields split by
 * tabs (names hold no control characters), numbers in base 36.
 *
 *   id  name  logoId  district  wins  score  setDifference  matchesPlayed  [earlier]
 *
 * `earlier` is left out when it equals today's figures, is one empty field when the team was
 * unranked, and is otherwise those last three figures again. Two copies of 50,000 teams, which an
 * atomic switch needs, then fit Android's 6 MB of storage.
 */

const RADIX = 36;

const encodeNumber = (value: number): string => value.toString(RADIX);
const decodeNumber = (text = ''): number => parseInt(text, RADIX);

const encodeMerit = ({ score, setDifference, matchesPlayed }: Merit): string =>
  `${encodeNumber(score)}\t${encodeNumber(setDifference)}\t${encodeNumber(matchesPlayed)}`;

const decodeMerit = (fields: readonly string[], start: number): Merit => ({
  score: decodeNumber(fields[start]),
  setDifference: decodeNumber(fields[start + 1]),
  matchesPlayed: decodeNumber(fields[start + 2]),
});

function encodeTeam(team: Entrant): string {
  const merit = encodeMerit(team);
  const earlier = team.earlier ? encodeMerit(team.earlier) : '';
  const district = encodeNumber(Number(team.districtCode));
  const line = `${team.id}\t${team.name}\t${team.logoId ?? ''}\t${district}\t${encodeNumber(team.wins)}\t${merit}`;
  return earlier === merit ? line : `${line}\t${earlier}`;
}

function decodeTeam(line: string): Entrant {
  const fields = line.split('\t');
  const [id = '', name = '', logoId, district, wins] = fields;
  const merit = decodeMerit(fields, 5);
  if (Number.isNaN(merit.matchesPlayed)) throw new Error('A line of the ranking table is incomplete');
  return {
    id,
    name,
    logoId: logoId || null,
    districtCode: String(decodeNumber(district)),
    wins: decodeNumber(wins),
    score: merit.score,
    setDifference: merit.setDifference,
    matchesPlayed: merit.matchesPlayed,
    earlier: fields[8] === undefined ? merit : fields[8] === '' ? null : decodeMerit(fields, 8),
  };
}

export const encodeTeams = (teams: readonly Entrant[]): string => teams.map(encodeTeam).join('\n');

export const decodeTeams = (text: string): Entrant[] => (text ? text.split('\n').map(decodeTeam) : []);

/** The ETag of every ranking read. The time tells apart equal versions before and after a restore. */
export const tableTag = ({ version, updatedAt }: { version: number; updatedAt: string }): string =>
  `W/"${encodeNumber(version)}-${encodeNumber(Date.parse(updatedAt))}"`;
