import { rate } from '@/domain/elo';
import { analyse, periodStart, type Period } from '@/domain/insights';
import { toIso } from '@/domain/koreaTime';
import { countScore, scoreFromText } from '@/domain/matchScore';
import type { Adjustment, History, HistoryQuery, LedgerEntry } from '@/types/history';
import type { Insights } from '@/types/insights';

import type { Reader } from '../db/database';
import { toPage } from '../util/paging';

const MAX_ADJUSTMENTS = 100;
const MAX_CHART_POINTS = 500;

interface Selection {
  limit?: number;
  before?: number;
  playedSince?: string;
}

/** A team's ledger, newest first, with every term of each change. */
export async function ledgerEntries(
  { db }: Reader,
  teamId: string,
  selection: Selection,
): Promise<LedgerEntry[]> {
  let query = db
    .selectFrom('ledger')
    .innerJoin('matches', 'matches.number', 'ledger.matchNumber')
    .innerJoin('ledger as theirs', (join) =>
      join
        .onRef('theirs.teamId', '=', 'ledger.opponentId')
        .onRef('theirs.matchNumber', '=', 'ledger.matchNumber'),
    )
    .innerJoin('teams as opponent', 'opponent.id', 'ledger.opponentId')
    .select(['matches.id as matchId', 'setPoints', 'decidingSetPoints'])
    .select([
      'ledger.offerId',
      'ledger.playedAt',
      'ledger.confirmedAt',
      'ledger.sets',
      'ledger.matchesPlayed',
    ])
    .select(['ledger.scoreBefore', 'ledger.k', 'ledger.change', 'ledger.score'])
    .select(['ledger.opponentId', 'theirs.scoreBefore as opponentScoreBefore'])
    .select(['opponent.name as opponentName', 'opponent.deletedAt'])
    .where('ledger.teamId', '=', teamId)
    .orderBy('ledger.matchesPlayed', 'desc');
  if (selection.before) query = query.where('ledger.matchesPlayed', '<', selection.before);
  if (selection.playedSince) query = query.where('ledger.playedAt', '>=', selection.playedSince);
  if (selection.limit) query = query.limit(selection.limit);

  return (await query.execute()).map(({ deletedAt, ...row }) => {
    const score = scoreFromText(row.sets);
    const before = { score: row.scoreBefore, matchesPlayed: row.matchesPlayed - 1 };
    return {
      ...rate(before, row.opponentScoreBefore, countScore(score)),
      ...row,
      ...score,
      opponentDeleted: deletedAt !== null,
    };
  });
}

async function adjustmentsOf({ db }: Reader, teamId: string): Promise<Adjustment[]> {
  const rows = await db
    .selectFrom('adjustments')
    .leftJoin('matches', 'matches.id', 'adjustments.matchId')
    .leftJoin('teams as host', 'host.id', 'matches.hostTeamId')
    .leftJoin('teams as guest', 'guest.id', 'matches.guestTeamId')
    .select(['adjustments.number', 'cause', 'reason', 'change', 'at'])
    .select(['matches.id', 'playedAt', 'host.name as hostName', 'guest.name as guestName'])
    .where('teamId', '=', teamId)
    .orderBy('adjustments.number', 'desc')
    .limit(MAX_ADJUSTMENTS)
    .execute();
  return rows.map(({ id, playedAt, hostName, guestName, ...adjustment }) => ({
    ...adjustment,
    match: id && playedAt && hostName && guestName ? { id, playedAt, hostName, guestName } : null,
  }));
}

export async function viewHistory(
  reader: Reader,
  teamId: string,
  { limit, before }: HistoryQuery,
): Promise<History> {
  const [entries, adjustments] = await Promise.all([
    ledgerEntries(reader, teamId, { limit: limit + 1, before }),
    adjustmentsOf(reader, teamId),
  ]);
  return { ...toPage(entries, limit), adjustments };
}

/** Evenly spaced items, the first and the last among them. */
const thinned = <Item>(items: Item[], max: number): Item[] =>
  items.length <= max
    ? items
    : Array.from(
        { length: max },
        (_, index) => items[Math.round((index * (items.length - 1)) / (max - 1))] as Item,
      );

export async function teamInsights(reader: Reader, teamId: string, period: Period): Promise<Insights> {
  const playedSince = toIso(periodStart(period, reader.now));
  const matches = (await ledgerEntries(reader, teamId, { playedSince })).reverse();
  const figures = analyse(matches);
  const first = matches[0];
  if (!figures || !first) return { enough: false, matches: matches.length };

  const scores = matches.map((match) => ({ at: match.confirmedAt, score: match.score }));
  return {
    enough: true,
    matches: matches.length,
    ...figures,
    scores: thinned([{ at: first.playedAt, score: first.scoreBefore }, ...scores], MAX_CHART_POINTS),
  };
}
