import type { Totals } from '@/domain/elo';
import { teamIdsOfMatch } from '@/domain/record';

import {
  isSameTotals,
  ledgerRows,
  TOTALS,
  totalsBefore,
  type CountedMatch,
  type LedgerPair,
  type ReworkedTeam,
} from './ledgerRows';
import { comparePlaces, type Place } from './matches';
import { pacer } from './pace';
import type { Db, LedgerRow, MatchRow } from '../db/schema';
import { chunksOf, STATEMENT_ROWS } from '../util/chunks';

/** One match as the ledger has it, and as it should count from now on. */
export interface Edit {
  before: MatchRow | null;
  after: MatchRow;
}

export interface Ripple {
  teams: Map<string, ReworkedTeam>;
  /** The ledger rows that are new, or differ from what is stored. */
  rows: LedgerRow[];
  /** The matches from the app whose changes of score are new or differ. */
  results: LedgerPair[];
  /** False if it spread too far to be followed to its end. */
  isWhole: boolean;
}

interface Step {
  match: CountedMatch;
  stored: LedgerPair | null;
  /** The match no longer counts at this place. */
  isRemoval: boolean;
}

interface Head {
  totals: Totals;
  /** The place of the team's last match. */
  last: Place | null;
}

async function loadHeads(db: Db, teamIds: readonly string[]): Promise<Map<string, Head>> {
  const heads = new Map<string, Head>();
  for (const ids of chunksOf(teamIds, STATEMENT_ROWS)) {
    const teams = await db
      .selectFrom('teams')
      .leftJoin('ledger', (join) =>
        join
          .onRef('ledger.teamId', '=', 'teams.id')
          .onRef('ledger.matchesPlayed', '=', 'teams.matchesPlayed'),
      )
      .select(['id', 'matchNumber', 'confirmedAt', ...TOTALS.map((column) => `teams.${column}` as const)])
      .where('id', 'in', ids)
      .execute();
    for (const { id, matchNumber, confirmedAt, ...totals } of teams)
      heads.set(id, { totals, last: confirmedAt ? { confirmedAt, number: matchNumber ?? 0 } : null });
  }
  return heads;
}

/** Both rows of each match that a team has in the ledger from a place on, in order. */
async function storedMatches(db: Db, teamId: string, from: Place, firstCount = 1): Promise<LedgerPair[]> {
  const rows = await db
    .selectFrom('ledger as own')
    .innerJoin('ledger', (join) =>
      join
        .on((eb) => eb('ledger.teamId', 'in', [eb.ref('own.teamId'), eb.ref('own.opponentId')]))
        .onRef('ledger.matchNumber', '=', 'own.matchNumber'),
    )
    .selectAll('ledger')
    .where('own.teamId', '=', teamId)
    .where('own.matchesPlayed', '>=', firstCount)
    .where((eb) =>
      eb(eb.refTuple('own.confirmedAt', 'own.matchNumber'), '>=', eb.tuple(from.confirmedAt, from.number)),
    )
    .orderBy('own.matchesPlayed')
    .orderBy('ledger.isHost', 'desc')
    .execute();
  return [...chunksOf(rows, 2)] as LedgerPair[];
}

const matchOf = ([host]: LedgerPair): CountedMatch => ({
  number: host.matchNumber,
  offerId: host.offerId,
  hostTeamId: host.teamId,
  guestTeamId: host.opponentId,
  sets: host.sets,
  playedAt: host.playedAt,
  confirmedAt: host.confirmedAt,
});

const sideOf = (teamId: string, [host, guest]: LedgerPair): LedgerRow =>
  host.teamId === teamId ? host : guest;

const isUnchanged = (row: LedgerRow, stored: LedgerRow): boolean =>
  isSameTotals(row, stored) && row.scoreBefore === stored.scoreBefore;

/** Plays matches again in order, taking in a team's later matches only once its totals differ from the ledger's. */
class Rework {
  readonly teams = new Map<string, ReworkedTeam>();
  readonly rows: LedgerRow[] = [];
  readonly results: LedgerPair[] = [];
  /** The matches that are waiting or done. */
  readonly seen = new Set<number>();
  /** The latest first, so that the next one is popped. */
  readonly waiting: Step[] = [];

  constructor(
    private readonly db: Db,
    private readonly heads: ReadonlyMap<string, Head>,
  ) {}

  enqueue(step: Step): void {
    let [low, high] = [0, this.waiting.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (comparePlaces((this.waiting[middle] as Step).match, step.match) > 0) low = middle + 1;
      else high = middle;
    }
    this.waiting.splice(low, 0, step);
    this.seen.add(step.match.number);
  }

  async take({ match, stored, isRemoval }: Step): Promise<void> {
    if (!stored) for (const teamId of teamIdsOfMatch(match)) await this.follow(teamId, match);
    if (isRemoval) return;

    const totalsOf = (teamId: string): Totals =>
      this.teams.get(teamId)?.after ?? totalsBefore(sideOf(teamId, stored as LedgerPair));
    const rows = ledgerRows(match, totalsOf(match.hostTeamId), totalsOf(match.guestTeamId));
    if (match.offerId && rows.some((row, side) => row.change !== stored?.[side]?.change))
      this.results.push(rows);

    for (const row of rows) {
      const was = stored && sideOf(row.teamId, stored);
      if (!was || !isUnchanged(row, was)) this.rows.push(row);
      if (was && !isSameTotals(row, was)) await this.follow(row.teamId, match, was.matchesPlayed);
      const team = this.teams.get(row.teamId);
      if (team) team.after = row;
    }
  }

  /** Starts keeping a team's totals from a place on. `firstCount` spares the reading of its earlier rows. */
  private async follow(teamId: string, from: Place, firstCount?: number): Promise<void> {
    if (this.teams.has(teamId)) return;
    const head = this.heads.get(teamId);
    if (head && (!head.last || comparePlaces(head.last, from) < 0))
      return void this.teams.set(teamId, { before: head.totals, after: head.totals });

    const pairs = await storedMatches(this.db, teamId, from, firstCount);
    const [first, last] = [pairs[0], pairs.at(-1)];
    if (!first || !last) throw new Error(`Team ${teamId} is missing, or its ledger is incomplete`);
    this.teams.set(teamId, { before: sideOf(teamId, last), after: totalsBefore(sideOf(teamId, first)) });
    for (const stored of pairs)
      if (!this.seen.has(stored[0].matchNumber))
        this.enqueue({ match: matchOf(stored), stored, isRemoval: false });
  }
}

/**
 * Works out what some edits do to the ledger, and writes nothing. Only matches that a changed team goes on to play
 * are read, and rounding soon stops the spread. It gives up once it reaches more than `maxMatches`.
 */
export async function planRipple(db: Db, edits: readonly Edit[], maxMatches = Infinity): Promise<Ripple> {
  const steps = edits.flatMap(({ before, after }): Step[] => [
    ...(before && !before.isVoid ? [{ match: before, stored: null, isRemoval: true }] : []),
    ...(after.isVoid ? [] : [{ match: after, stored: null, isRemoval: false }]),
  ]);
  const teamIds = new Set(steps.flatMap((step) => teamIdsOfMatch(step.match)));
  const rework = new Rework(db, await loadHeads(db, [...teamIds]));
  for (const step of steps) rework.enqueue(step);

  const pace = pacer();
  while (rework.waiting.length > 0 && rework.seen.size <= maxMatches) {
    await rework.take(rework.waiting.pop() as Step);
    await pace();
  }
  return {
    teams: rework.teams,
    rows: rework.rows,
    results: rework.results,
    isWhole: rework.waiting.length === 0,
  };
}
