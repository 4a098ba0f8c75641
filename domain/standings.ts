import type { Division } from './division';
import { addDays, type Day } from './koreaTime';
import { isWithin } from './regions';
import { compareCodePoints } from './text';

/** The three figures that decide a place, in the order that they count. */
export interface Merit {
  score: number;
  setDifference: number;
  matchesPlayed: number;
}

/** All that a ranking knows of a team. */
export interface Entrant extends Merit {
  id: string;
  name: string;
  logoId: string | null;
  districtCode: string;
  division: Division | null;
  /** The day number of its latest match, for `isDormant`; null until it has one. */
  lastPlayedDay: number | null;
  wins: number;
  /** The team in the snapshot that trends compare with; null if it was unranked then. */
  earlier: Merit | null;
}

/** One list: the country, a province or a district, of one division or of everybody. */
export interface Standings {
  /** Best first, then the unranked by name. */
  order: readonly Entrant[];
  /** The earlier merits of those same teams, best first. */
  earlier: readonly Merit[];
}

export interface Place {
  /** Null until the team has a confirmed match. */
  rank: number | null;
  /** Places gained since the snapshot; null when new or unranked. */
  trend: number | null;
}

/** The last figure needed to read a team's order among those on its score. Matches come after set difference. */
export type TieBreak = 'setDifference' | 'matches';

/** Clubs play weekly, so a one-day arrow would be flat six days in seven. */
export const TREND_DAYS = 7;

/** Past this many arrivals and departures, building a list again is quicker than moving each team. */
export const MAX_MOVES = 200;

/** The day whose closing snapshot today's trends compare with. */
export const trendDay = (today: Day): Day => addDays(today, -TREND_DAYS);

export const isRanked = (merit: Merit): boolean => merit.matchesPlayed > 0;

/** Negative when `a` ranks above `b`; 0 when they share a rank. */
export const compareMerit = (a: Merit, b: Merit): number =>
  Number(isRanked(b)) - Number(isRanked(a)) ||
  b.score - a.score ||
  b.setDifference - a.setDifference ||
  a.matchesPlayed - b.matchesPlayed;

/** The id decides only while two teams swap names within one batch of changes. */
const compareEntrants = (a: Entrant, b: Entrant): number =>
  compareMerit(a, b) || compareCodePoints(a.name, b.name) || compareCodePoints(a.id, b.id);

/** How many items of a sorted list come strictly before `target`. */
function countBefore<T>(sorted: readonly T[], target: T, compare: (a: T, b: T) => number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sorted[middle] as T, target) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Drops one equal item for each that leaves. Not by identity: tied merits stand in for each other. */
function withoutEach<T>(sorted: readonly T[], leaving: readonly T[], compare: (a: T, b: T) => number): T[] {
  const dropped = new Uint8Array(sorted.length);
  let index = -1;
  for (const item of leaving.slice().sort(compare)) {
    index = Math.max(index + 1, countBefore(sorted, item, compare));
    dropped[index] = 1;
  }
  return sorted.filter((_, place) => !dropped[place]);
}

/** Finds each place by halving, so that most of a long list is copied without being compared. */
function withEach<T>(sorted: readonly T[], joining: readonly T[], compare: (a: T, b: T) => number): T[] {
  const next: T[] = [];
  let copied = 0;
  for (const item of joining.slice().sort(compare)) {
    for (const place = countBefore(sorted, item, compare); copied < place; copied += 1)
      next.push(sorted[copied] as T);
    next.push(item);
  }
  return next.concat(sorted.slice(copied));
}

function replaceSorted<T>(
  sorted: readonly T[],
  leaving: readonly T[],
  joining: readonly T[],
  compare: (a: T, b: T) => number,
): readonly T[] {
  if (leaving.length + joining.length > MAX_MOVES) {
    return withEach(withoutEach(sorted, leaving, compare), joining, compare);
  }
  const next = sorted.slice();
  for (const item of leaving) next.splice(countBefore(next, item, compare), 1);
  for (const item of joining) next.splice(countBefore(next, item, compare), 0, item);
  return next;
}

const earlierMerits = (teams: readonly Entrant[]): Merit[] =>
  teams.map((team) => team.earlier).filter((merit) => merit !== null);

export const rankTeams = (teams: readonly Entrant[]): Standings => ({
  order: teams.slice().sort(compareEntrants),
  earlier: earlierMerits(teams).sort(compareMerit),
});

/** Whether a team is in a list: its home is in the scope, and it plays in the division, if one is named. */
export const isListedIn = (team: Entrant, scopeCode: string, division: Division | null): boolean =>
  (division === null || team.division === division) && isWithin(team.districtCode, scopeCode);

/** A region's or a division's list: the same order, over the teams that belong there now. */
export function narrowTo(standings: Standings, scopeCode: string, division: Division | null): Standings {
  const order = standings.order.filter((team) => isListedIn(team, scopeCode, division));
  return { order, earlier: earlierMerits(order).sort(compareMerit) };
}

/** The list after some teams left it and others joined. A changed team does both. */
export function replaceTeams(
  standings: Standings,
  leaving: readonly Entrant[],
  joining: readonly Entrant[],
): Standings {
  const [gone, come] = [earlierMerits(leaving).sort(compareMerit), earlierMerits(joining).sort(compareMerit)];
  // A result leaves the past as it was, which spares copying that list.
  const isSamePast =
    gone.length === come.length &&
    gone.every((merit, index) => compareMerit(merit, come[index] as Merit) === 0);
  return {
    order: replaceSorted(standings.order, leaving, joining, compareEntrants),
    earlier: isSamePast ? standings.earlier : replaceSorted(standings.earlier, gone, come, compareMerit),
  };
}

/** One more than the number of better teams, which makes ties read 1, 1, 3. */
export const rankAmong = (merits: readonly Merit[], merit: Merit): number =>
  countBefore(merits, merit, compareMerit) + 1;

export function placeOf(standings: Standings, team: Entrant): Place {
  if (!isRanked(team)) return { rank: null, trend: null };
  const rank = rankAmong(standings.order, team);
  return { rank, trend: team.earlier && rankAmong(standings.earlier, team.earlier) - rank };
}

/** The team's row in the list, counted from 0. */
export const indexOfTeam = (standings: Standings, team: Entrant): number =>
  countBefore(standings.order, team, compareEntrants);

/** The closest team with a better rank, if there is one. */
export const nextAbove = (standings: Standings, team: Entrant): Entrant | undefined =>
  standings.order[rankAmong(standings.order, team) - 2];

/** The best and the worst of the ranked teams that lie between two merits, both included. */
function endsOfRun({ order }: Standings, best: Merit, worst: Merit): [first?: Entrant, last?: Entrant] {
  const isNoWorse = (merit: Merit, limit: Merit): number => compareMerit(merit, limit) || -1;
  return [order[countBefore(order, best, compareMerit)], order[countBefore(order, worst, isNoWorse) - 1]];
}

/** Whether another team in the list has the same rank. */
export function sharesRank(standings: Standings, team: Entrant): boolean {
  const [first, last] = endsOfRun(standings, team, team);
  return isRanked(team) && first !== last;
}

/**
 * Null for a team alone on its score. All the teams on one score and set difference get the same answer,
 * so that the order of any two can be read from their rows.
 */
export function tieBreakOf(standings: Standings, team: Entrant): TieBreak | null {
  const index = indexOfTeam(standings, team);
  const isLevel = (other?: Entrant): boolean => other?.score === team.score && isRanked(other);
  if (!isRanked(team) || !(isLevel(standings.order[index - 1]) || isLevel(standings.order[index + 1])))
    return null;
  const [first, last] = endsOfRun(
    standings,
    { ...team, matchesPlayed: 1 },
    { ...team, matchesPlayed: Infinity },
  );
  return first?.matchesPlayed === last?.matchesPlayed ? 'setDifference' : 'matches';
}
