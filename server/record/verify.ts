import { NO_TOTALS, type Totals } from '@/domain/elo';
import { koreaDay } from '@/domain/koreaTime';
import { hasPoints, scoreFromText } from '@/domain/matchScore';
import { teamIdsOfMatch } from '@/domain/record';
import { checkSetRule, checkSets, formatOf } from '@/domain/sets';

import { ledgerRows, TOTALS } from './ledgerRows';
import { countedMatches } from './matches';
import type { Db, LedgerRow, MatchRow } from '../db/schema';

/** One lost match throws out every later one of both teams, and then their opponents'. */
const MAX_LISTED = 100;

export interface Verdict {
  matches: number;
  teams: number;
  /** The first hundred, in words. */
  differences: string[];
  differenceCount: number;
}

type Report = (difference: string) => void;

/** What the replay has reached, by team. */
interface Replayed {
  totals: Map<string, Totals>;
  lastPlayedAt: Map<string, string>;
}

function compare<Row extends object>(
  stored: Row,
  replayed: Row,
  columns: readonly (keyof Row & string)[],
): string {
  return columns
    .filter((column) => stored[column] !== replayed[column])
    .map((column) => `${column} is ${String(stored[column])}, but replays as ${String(replayed[column])}`)
    .join('; ');
}

/** Whether a match's points fit the rule that it was played under, and its times are times. */
function isPossible(match: MatchRow): boolean {
  const score = scoreFromText(match.sets);
  const playedAt = Date.parse(match.playedAt);
  return (
    !checkSetRule(match) &&
    !(hasPoints(score) && checkSets(score.sets, formatOf(score.sets), match)) &&
    !Number.isNaN(playedAt + Date.parse(match.confirmedAt)) &&
    koreaDay(playedAt) === match.playedOn
  );
}

/** `stored` has each ledger row under twice its match's number, plus one for the host's. */
function replayMatch(
  match: MatchRow,
  stored: Map<number, LedgerRow>,
  replayed: Replayed,
  report: Report,
): void {
  if (!isPossible(match)) return report(`Match ${match.id} has an impossible score or time.`);
  const { totals, lastPlayedAt } = replayed;
  const [host, guest] = teamIdsOfMatch(match).map((id) => totals.get(id));
  for (const row of ledgerRows(match, host ?? NO_TOTALS, guest ?? NO_TOTALS)) {
    totals.set(row.teamId, row);
    if (row.playedAt > (lastPlayedAt.get(row.teamId) ?? '')) lastPlayedAt.set(row.teamId, row.playedAt);
    const was = stored.get(2 * match.number + row.isHost);
    const difference = was
      ? compare(was, row, Object.keys(row) as (keyof LedgerRow)[])
      : 'the ledger has no row';
    if (difference) report(`Match ${match.id}, team ${row.teamId}: ${difference}.`);
  }
}

/** The record loses no match, and the ledger has rows for none but those that count. */
async function checkCounts(db: Db, counted: number, report: Report): Promise<void> {
  const record = await db
    .selectFrom('matches')
    .select((eb) => [eb.fn.countAll().as('count'), eb.fn.max<number | null>('number').as('last')])
    .executeTakeFirstOrThrow();
  const missing = (record.last ?? 0) - Number(record.count);
  if (missing > 0) report(`The record lacks ${missing} of its ${record.last} matches.`);
  const ledger = await db
    .selectFrom('ledger')
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  if (Number(ledger.count) !== 2 * counted)
    report(`The ledger has ${Number(ledger.count)} rows, but ${counted} matches count.`);
}

async function checkTeams(db: Db, { totals, lastPlayedAt }: Replayed, report: Report): Promise<number> {
  const columns = [...TOTALS, 'lastPlayedAt'] as const;
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name', ...columns])
    .execute();
  for (const { id, name, ...stored } of teams) {
    const replayed = { ...(totals.get(id) ?? NO_TOTALS), lastPlayedAt: lastPlayedAt.get(id) ?? null };
    const difference = compare(stored, replayed, columns);
    if (difference) report(`Team ${id} (${name}): ${difference}.`);
  }
  return teams.length;
}

/** A result is settled exactly when the record has it, and its offer then says what the record and the ledger say. */
async function checkSettledOffers(db: Db, report: Report): Promise<void> {
  const offers = await db
    .selectFrom('offers')
    .leftJoin('results', 'results.offerId', 'offers.id')
    .leftJoin('matches', 'matches.offerId', 'offers.id')
    .leftJoin('ledger as host', (join) =>
      join.onRef('host.matchNumber', '=', 'number').on('host.isHost', '=', 1),
    )
    .leftJoin('ledger as guest', (join) =>
      join.onRef('guest.matchNumber', '=', 'number').on('guest.isHost', '=', 0),
    )
    .select(['offers.id', 'status'])
    .where((eb) =>
      eb.or([
        eb('status', '=', 'confirmed'),
        eb('results.confirmedAt', 'is not', null),
        eb('number', 'is not', null),
      ]),
    )
    .where((eb) => {
      const counts = eb.and([
        eb('status', '=', 'confirmed'),
        eb('host.teamId', '=', eb.ref('offers.hostTeamId')),
        eb('guest.teamId', '=', eb.ref('offers.guestTeamId')),
        eb('host.change', '=', eb.ref('hostScoreDelta')),
        eb('guest.change', '=', eb.ref('guestScoreDelta')),
        eb('matches.setPoints', '=', eb.ref('offers.setPoints')),
        eb('matches.decidingSetPoints', '=', eb.ref('offers.decidingSetPoints')),
      ]);
      const agrees = eb.and([
        eb('results.confirmedAt', 'is not', null),
        eb('matches.playedAt', '=', eb.ref('startAt')),
        eb('matches.sets', '=', eb.ref('results.sets')),
        eb.or([counts, eb.and([eb('status', '=', 'void'), eb('isVoid', '=', 1)])]),
      ]);
      // A missing row makes the comparison null.
      return eb(agrees, 'is not', true);
    })
    .execute();
  for (const { id, status } of offers)
    report(`Offer ${id} (${status}), its result and the record do not agree.`);
}

/**
 * Replays the record from nothing and compares all that is derived from it with the outcome. While anything
 * else may be writing, give it a snapshot (`readSnapshot`).
 */
export async function verifyLedger(db: Db, onProgress?: (matches: number) => void): Promise<Verdict> {
  const verdict: Verdict = { matches: 0, teams: 0, differences: [], differenceCount: 0 };
  const report: Report = (difference) => {
    verdict.differenceCount += 1;
    if (verdict.differences.length < MAX_LISTED) verdict.differences.push(difference);
  };

  const replayed: Replayed = { totals: new Map(), lastPlayedAt: new Map() };
  for await (const matches of countedMatches(db)) {
    const numbers = matches.map((match) => match.number);
    const rows = await db.selectFrom('ledger').selectAll().where('matchNumber', 'in', numbers).execute();
    const stored = new Map(rows.map((row) => [2 * row.matchNumber + row.isHost, row]));
    for (const match of matches) replayMatch(match, stored, replayed, report);
    verdict.matches += matches.length;
    onProgress?.(verdict.matches);
  }

  await checkCounts(db, verdict.matches, report);
  verdict.teams = await checkTeams(db, replayed, report);
  await checkSettledOffers(db, report);
  return verdict;
}
