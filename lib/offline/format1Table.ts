import type { Entrant, Merit } from '@/domain/standings';

/*
 * A table as release 1 saved it: a line a team, fields split by tabs, numbers in base 36.
 *
 *   id  name  logoId  district  wins  score  setDifference  matchesPlayed  [earlier]
 *
 * `earlier` is left out when it equals today's figures, is one empty field when the team was unranked,
 * and is otherwise those last three figures again.
 */

function decodeTeam(line: string): Entrant {
  const fields = line.split('\t');
  const [id = '', name = '', logoId] = fields;
  const numberAt = (index: number): number => parseInt(fields[index] ?? '', 36);
  const meritAt = (index: number): Merit => ({
    score: numberAt(index),
    setDifference: numberAt(index + 1),
    matchesPlayed: numberAt(index + 2),
  });
  return {
    id,
    name,
    logoId: logoId || null,
    districtCode: String(numberAt(3)),
    division: null,
    lastPlayedDay: null,
    wins: numberAt(4),
    ...meritAt(5),
    earlier: fields[8] === '' ? null : meritAt(fields[8] === undefined ? 5 : 8),
  };
}

export const decodeFormat1Teams = (text: string): Entrant[] => text.split('\n').map(decodeTeam);
