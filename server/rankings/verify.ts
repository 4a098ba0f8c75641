import { NO_TOTALS, type Totals } from '@/domain/elo';
import { checkSets, formatOf, setsFromText } from '@/domain/sets';

import { ledgerRows, TOTALS } from './ledger';
import type { Db, LedgerRow } from '../db/schema';

const ROWS_PER_READ = 5000;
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

/** The stored rows of each match in order of confirmation, a few thousand at a time. */
async function* storedMatches(db: Db): AsyncGenerator<Map<number, LedgerRow[]>> {
  const ledger = db.selectFrom('ledger').selectAll().orderBy('matchNumber').limit(ROWS_PER_READ);
  for (let from: number | undefined; ;) {
    const rows = await (from === undefined ? ledger : ledger.where('matchNumber', '>=', from)).execute();
    const matches = new Map<number, LedgerRow[]>();
    for (const row of rows) matches.set(row.matchNumber, [...(matches.get(row.matchNumber) ?? []), row]);

    // A full read may end between the two rows of a match, so the next one starts with that match.
    from = rows[ROWS_PER_READ - 1]?.matchNumber;
    if (from !== undefined) matches.delete(from);
    yield matches;
    if (from === undefined) return;
  }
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

function replayMatch(number: number, rows: LedgerRow[], totals: Map<string, Totals>, report: Report): void {
  const host = rows.find((row) => row.isHost === 1);
  const guest = rows.find((row) => row.isHost === 0);
  if (!host || !guest || rows.length > 2)
    return report(`Match ${number} does not have one row for each side.`);

  const sets = setsFromText(host.sets);
  const [playedAt, confirmedAt] = [Date.parse(host.playedAt), Date.parse(host.confirmedAt)];
  if (checkSets(sets, formatOf(sets)) || Number.isNaN(playedAt + confirmedAt))
    return report(`Match ${number} has an impossible score or time.`);

  const { teamId: hostTeamId, opponentId: guestTeamId, offerId } = host;
  const replayed = ledgerRows(
    { hostTeamId, guestTeamId, sets, offerId, playedAt, confirmedAt },
    number,
    totals.get(hostTeamId) ?? NO_TOTALS,
    totals.get(guestTeamId) ?? NO_TOTALS,
  );
  for (const row of replayed) {
    totals.set(row.teamId, row);
    const difference = compare(row.isHost ? host : guest, row, Object.keys(row) as (keyof LedgerRow)[]);
    if (difference) report(`Match ${number}, team ${row.teamId}: ${difference}.`);
  }
}

async function checkOpenOffers(db: Db, report: Report): Promise<void> {
  const stale = await db
    .selectFrom('offers')
    .innerJoin('teams', 'teams.id', 'offers.hostTeamId')
    .select(['offers.id', 'hostScore', 'score'])
    .where('status', '=', 'open')
    .whereRef('hostScore', '!=', 'score')
    .execute();
  for (const { id, hostScore, score } of stale)
    report(`Offer ${id}: hostScore is ${hostScore}, but its host has ${score}.`);
}

/** An offer is confirmed exactly when its result is, and when the ledger has that same match. */
async function checkConfirmations(db: Db, report: Report): Promise<void> {
  const offers = await db
    .selectFrom('offers')
    .leftJoin('results', 'results.offerId', 'offers.id')
    .leftJoin('ledger as host', (join) =>
      join.onRef('host.offerId', '=', 'offers.id').on('host.isHost', '=', 1),
    )
    .leftJoin('ledger as guest', (join) =>
      join.onRef('guest.offerId', '=', 'offers.id').on('guest.isHost', '=', 0),
    )
    .select(['offers.id', 'status'])
    .where((eb) =>
      eb.or([
        eb('status', '=', 'confirmed'),
        eb('results.confirmedAt', 'is not', null),
        eb('host.offerId', 'is not', null),
      ]),
    )
    .where((eb) =>
      eb(
        eb.and([
          eb('status', '=', 'confirmed'),
          eb('host.teamId', '=', eb.ref('hostTeamId')),
          eb('guest.teamId', '=', eb.ref('guestTeamId')),
          eb('host.playedAt', '=', eb.ref('startAt')),
          eb('host.sets', '=', eb.ref('results.sets')),
          eb('host.confirmedAt', '=', eb.ref('results.confirmedAt')),
          eb('host.change', '=', eb.ref('hostScoreDelta')),
          eb('guest.change', '=', eb.ref('guestScoreDelta')),
        ]),
        // A missing row makes the comparison null.
        'is not',
        true,
      ),
    )
    .execute();
  for (const { id, status } of offers)
    report(`Offer ${id} (${status}), its result and the ledger do not agree.`);
}

/**
 * Replays every match from nothing and compares all that is stored with the outcome. While anything
 * else may be writing, give it a snapshot (`readSnapshot`).
 */
export async function verifyLedger(db: Db, onProgress?: (matches: number) => void): Promise<Verdict> {
  const verdict: Verdict = { matches: 0, teams: 0, differences: [], differenceCount: 0 };
  const report: Report = (difference) => {
    verdict.differenceCount += 1;
    if (verdict.differences.length < MAX_LISTED) verdict.differences.push(difference);
  };

  const totals = new Map<string, Totals>();
  let lastNumber = 0;
  for await (const matches of storedMatches(db)) {
    for (const [number, rows] of matches) {
      if (number !== lastNumber + 1) report(`The ledger goes from match ${lastNumber} to match ${number}.`);
      replayMatch(number, rows, totals, report);
      lastNumber = number;
    }
    verdict.matches += matches.size;
    onProgress?.(verdict.matches);
  }

  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name', ...TOTALS])
    .execute();
  verdict.teams = teams.length;
  for (const team of teams) {
    const difference = compare<Totals>(team, totals.get(team.id) ?? NO_TOTALS, TOTALS);
    if (difference) report(`Team ${team.id} (${team.name}): ${difference}.`);
  }
  await checkOpenOffers(db, report);
  await checkConfirmations(db, report);
  return verdict;
}
