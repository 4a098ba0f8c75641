import type { Day } from '@/domain/koreaTime';
import { setsToText, type SetScore } from '@/domain/sets';

import { Fault, quote } from './faults';
import { clashOf, type KnownTeams } from './knownTeams';
import type { MatchesFile, MatchRow, TeamName } from './matchesFile';
import type { TeamsFile } from './teamsFile';
import type { Db } from '../db/schema';

export interface SoundRow extends MatchRow {
  day: Day;
  sets: SetScore[];
}

const isSound = (row: MatchRow): row is SoundRow => !(row.day instanceof Fault || row.sets instanceof Fault);

const pairOf = (oneId = '', otherId = ''): string => (oneId < otherId ? oneId + otherId : otherId + oneId);

/** The readable rows of each day in file order, the earliest day first. Notes the rows whose teams are wrong. */
function soundRowsByDay(
  { rows, faults }: MatchesFile,
  listed: TeamsFile,
  known: KnownTeams,
): [Day, SoundRow[]][] {
  function checkTeam({ name, key }: TeamName, column: 'host' | 'guest'): Fault | null {
    if (key === '') return new Fault(`The ${column} is empty.`);
    if (known.imported.has(key) || listed.teams.has(key)) return null;
    return clashOf(known, name, key) ?? new Fault(`Unknown team ${quote(name)}. List it in the teams file.`);
  }

  const days = new Map<Day, SoundRow[]>();
  for (const row of rows) {
    const { line, host, guest } = row;
    const isAlone = host.key === guest.key && host.key !== '';
    faults.add(
      line,
      checkTeam(host, 'host'),
      isAlone ? new Fault(`${quote(host.name)} cannot play itself.`) : checkTeam(guest, 'guest'),
    );
    if (!isSound(row)) continue;
    if (!days.get(row.day)?.push(row)) days.set(row.day, [row]);
  }
  return [...days].sort(([a], [b]) => (a < b ? -1 : 1));
}

interface Sifted {
  /** The rows that no earlier import brought. */
  fresh: SoundRow[];
  /** Those of them whose two teams have an imported match that day which this file lacks. */
  altered: SoundRow[];
}

/** Each imported match accounts for one row, so that a second identical row is a second match. */
async function siftDay(db: Db, day: Day, rows: SoundRow[], { imported }: KnownTeams): Promise<Sifted> {
  const earlier = await db
    .selectFrom('ledger')
    .select(['teamId', 'opponentId', 'sets'])
    .where('day', '=', day)
    .where('isHost', '=', 1)
    .where('offerId', 'is', null)
    .execute();
  if (earlier.length === 0) return { fresh: rows, altered: [] };

  const unclaimed = new Map<string, string[]>();
  for (const { teamId, opponentId, sets } of earlier) {
    const key = `${teamId} ${opponentId} ${sets}`;
    if (!unclaimed.get(key)?.push(pairOf(teamId, opponentId)))
      unclaimed.set(key, [pairOf(teamId, opponentId)]);
  }
  const idOf = ({ key }: TeamName): string | undefined => imported.get(key)?.id;
  const fresh = rows.filter(
    ({ host, guest, sets }) => !unclaimed.get(`${idOf(host)} ${idOf(guest)} ${setsToText(sets)}`)?.pop(),
  );
  const missingPairs = new Set([...unclaimed.values()].flat());
  return {
    fresh,
    altered: fresh.filter(({ host, guest }) => missingPairs.has(pairOf(idOf(host), idOf(guest)))),
  };
}

function checkOrder({ day, host, guest }: SoundRow, { imported }: KnownTeams): Fault | null {
  for (const { name, key } of [host, guest]) {
    const lastDay = imported.get(key)?.lastDay;
    if (lastDay && day < lastDay)
      return new Fault(`The date ${day} is before ${lastDay}, when ${quote(name)} already has a result.`);
  }
  return null;
}

const ALTERED = new Fault(
  'These teams have a different imported result on this day, and a confirmed result is final. If they played twice, list both matches.',
);

/** The rows to confirm, in date order and then file order. Notes every row that cannot be. */
export async function findNewMatches(
  db: Db,
  file: MatchesFile,
  listed: TeamsFile,
  known: KnownTeams,
): Promise<SoundRow[]> {
  const days: Sifted[] = [];
  let repeatsEarlierFile = false;
  for (const [day, rows] of soundRowsByDay(file, listed, known)) {
    const sifted = await siftDay(db, day, rows, known);
    repeatsEarlierFile ||= sifted.fresh.length < rows.length;
    days.push(sifted);
  }
  // In a new version of a file, a changed score is a correction, and adding it would count the match twice.
  const altered = new Set(repeatsEarlierFile ? days.flatMap((day) => day.altered) : []);
  const fresh = days.flatMap((day) => day.fresh);
  for (const row of fresh) file.faults.add(row.line, altered.has(row) ? ALTERED : checkOrder(row, known));
  return fresh;
}
