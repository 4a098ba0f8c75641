import { koreaDay } from '@/domain/koreaTime';
import { placeOf, rankTeams } from '@/domain/standings';
import { compareCodePoints } from '@/domain/text';

import type { Database, Tx, Work } from '../db/database';
import { loadAllEntrants } from '../rankings/entrants';

const MAX_MOVERS = 10;

export interface Standing {
  rank: number | null;
  score: number;
}

export interface Mover {
  name: string;
  /** Null for a team that is not there yet. */
  before: Standing | null;
  after: Standing;
}

async function loadStandings({ db, now }: Tx): Promise<Map<string, Standing & { name: string }>> {
  const standings = rankTeams(await loadAllEntrants(db, koreaDay(now)));
  return new Map(
    standings.order.map((team) => [
      team.id,
      { name: team.name, score: team.score, rank: placeOf(standings, team).rank },
    ]),
  );
}

/** Those that change most places come first. Teams that gain or lose a rank follow, the best first. */
function topMovers(movers: Mover[]): Mover[] {
  const places = ({ before, after }: Mover): number =>
    before?.rank && after.rank ? Math.abs(before.rank - after.rank) : 0;
  const rankOf = ({ after }: Mover): number => after.rank ?? movers.length + 1;
  return movers
    .filter(
      ({ before, after }) =>
        (before?.rank ?? null) !== after.rank || (before && before.score !== after.score),
    )
    .sort((a, b) => places(b) - places(a) || rankOf(a) - rankOf(b) || compareCodePoints(a.name, b.name))
    .slice(0, MAX_MOVERS);
}

export interface Rehearsal<T> {
  result: T;
  /** In the national list. */
  movers: Mover[];
}

/** Does the work for real and then undoes it, so that what it reports cannot differ from a real run. */
export async function rehearse<T>(
  database: Database,
  work: Work<T>,
  lockWaitMs: number,
): Promise<Rehearsal<T>> {
  const undo = new Error('The rehearsal is over');
  let rehearsal: Rehearsal<T> | undefined;
  await database
    .write(async (tx) => {
      const earlier = await loadStandings(tx);
      const result = await work(tx);
      const all = [...(await loadStandings(tx))].map(([id, after]) => ({
        name: after.name,
        before: earlier.get(id) ?? null,
        after,
      }));
      rehearsal = { result, movers: topMovers(all) };
      throw undo;
    }, lockWaitMs)
    .catch((error: unknown) => {
      if (error !== undo) throw error;
    });
  return rehearsal as Rehearsal<T>;
}
