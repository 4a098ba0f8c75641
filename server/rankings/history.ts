import { rate } from '@/domain/elo';
import { analyse, periodStart, type Period } from '@/domain/insights';
import { toIso } from '@/domain/koreaTime';
import { countSets, setsFromText } from '@/domain/sets';
import type { Insights } from '@/types/insights';
import type { LedgerEntry } from '@/types/rankings';

import type { Reader } from '../db/database';

/** A team's ledger, newest first, with every term of each change. */
export async function teamHistory({ db }: Reader, teamId: string, limit?: number): Promise<LedgerEntry[]> {
  const query = db
    .selectFrom('ledger')
    .innerJoin('teams as opponent', 'opponent.id', 'ledger.opponentId')
    .select([
      'ledger.matchesPlayed',
      'ledger.score',
      'offerId',
      'playedAt',
      'confirmedAt',
      'opponentId',
      'sets',
    ])
    .select([
      'scoreBefore',
      'opponentScoreBefore',
      'k',
      'change',
      'opponent.name as opponentName',
      'opponent.deletedAt',
    ])
    .where('teamId', '=', teamId)
    .orderBy('ledger.matchesPlayed', 'desc');
  const rows = await (limit ? query.limit(limit) : query).execute();

  return rows.map(({ deletedAt, ...row }) => {
    const sets = setsFromText(row.sets);
    const before = { score: row.scoreBefore, matchesPlayed: row.matchesPlayed - 1 };
    return {
      ...rate(before, row.opponentScoreBefore, countSets(sets)),
      ...row,
      sets,
      opponentDeleted: deletedAt !== null,
    };
  });
}

export async function teamInsights(reader: Reader, teamId: string, period: Period): Promise<Insights> {
  const since = toIso(periodStart(period, reader.now));
  const matches = (await teamHistory(reader, teamId)).filter((match) => match.playedAt >= since).reverse();
  const figures = analyse(matches);
  const first = matches[0];
  if (!figures || !first) return { enough: false, matches: matches.length };

  const scores = matches.map((match) => ({ at: match.confirmedAt, score: match.score }));
  return {
    enough: true,
    matches: matches.length,
    ...figures,
    scores: [{ at: first.playedAt, score: first.scoreBefore }, ...scores],
  };
}
