import type { Page } from '@/types/common';
import type { ReviewItem } from '@/types/moderation';

import { matchSummaries } from './matchSummaries';
import { narrowRecords } from './narrow';
import { teamsWithAStake } from './neutral';
import { requireCurator } from '../accounts/users';
import type { Reader } from '../db/database';
import { toPage } from '../util/paging';

type Entry = Omit<ReviewItem, 'matches' | 'narrowRecord' | 'mostBeaten' | 'isOwnTeam'> & {
  otherMatchId?: string | null;
};

/** Oldest first. */
async function disputes({ db }: Reader, limit: number): Promise<Entry[]> {
  const rows = await db
    .selectFrom('offers')
    .innerJoin('results', 'results.offerId', 'offers.id')
    .innerJoin('teams', 'teams.id', 'offers.hostTeamId')
    .select(['offers.id', 'hostTeamId as teamId', 'name as teamName', 'disputeReason as reason'])
    .select('enteredAt as createdAt')
    .where('status', '=', 'disputed')
    .orderBy('startAt')
    .orderBy('offers.id')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, kind: 'dispute', matchId: row.id, reporter: null }));
}

/** Newest first. Two results no longer differ once either is void. */
async function openItems({ db }: Reader, limit: number): Promise<Entry[]> {
  const rows = await db
    .selectFrom('reviewItems')
    .innerJoin('teams', 'teams.id', 'reviewItems.teamId')
    .leftJoin('users', 'users.id', 'reviewItems.reporterId')
    .selectAll('reviewItems')
    .select(['name as teamName', 'nickname'])
    .where('closedAt', 'is', null)
    .where((eb) => {
      const voided = eb
        .selectFrom('matches')
        .select('matches.id')
        .where('matches.id', 'in', [eb.ref('matchId'), eb.ref('otherMatchId')])
        .where('isVoid', '=', 1);
      return eb.or([eb('kind', '<>', 'differs'), eb.not(eb.exists(voided))]);
    })
    .orderBy('reviewItems.createdAt', 'desc')
    .orderBy('reviewItems.id')
    .limit(limit)
    .execute();
  return rows.map(({ reporterId, nickname, ...row }) => ({
    ...row,
    reporter: reporterId === null ? null : { userId: reporterId, nickname },
  }));
}

async function mostBeatenBy(
  { db }: Reader,
  teamIds: string[],
): Promise<Map<string, ReviewItem['mostBeaten']>> {
  if (teamIds.length === 0) return new Map();
  const leastFirst = await db
    .selectFrom('ledger')
    .innerJoin('teams', 'teams.id', 'ledger.opponentId')
    .select(['teamId', 'teams.id', 'name'])
    .where('teamId', 'in', teamIds)
    .where('change', '>', 0)
    .groupBy(['teamId', 'teams.id', 'name'])
    .orderBy((eb) => eb.fn.countAll())
    .orderBy('teams.id')
    .execute();
  return new Map(leastFirst.map(({ teamId, ...opponent }) => [teamId, opponent]));
}

const matchIdsOf = ({ matchId, otherMatchId }: Entry): string[] =>
  [matchId, otherMatchId].flatMap((id) => id ?? []);

/** All that waits for a curator. Disputes come first, since each holds up a result. */
export async function listForReview(
  reader: Reader,
  userId: string,
  limit: number,
): Promise<Page<ReviewItem>> {
  await requireCurator(reader, userId);
  const { items, more } = toPage(
    [...(await disputes(reader, limit + 1)), ...(await openItems(reader, limit + 1))],
    limit,
  );
  const narrowIds = items.filter(({ kind }) => kind === 'narrow').map(({ teamId }) => teamId);
  const [summaries, narrow, mostBeaten, ownIds] = await Promise.all([
    matchSummaries(reader, items.flatMap(matchIdsOf)),
    narrowRecords(reader, narrowIds),
    mostBeatenBy(reader, narrowIds),
    teamsWithAStake(reader, userId),
  ]);

  function complete(item: Entry): ReviewItem {
    const matches = matchIdsOf(item).flatMap((id) => summaries.get(id) ?? []);
    const isOwnTeam =
      ownIds.has(item.teamId) || (matches[0]?.teams.some(({ id }) => ownIds.has(id)) ?? false);
    const isNarrow = item.kind === 'narrow';
    return {
      ...item,
      matches,
      isOwnTeam,
      reporter: isOwnTeam ? null : item.reporter,
      narrowRecord: (isNarrow && narrow.get(item.teamId)) || null,
      mostBeaten: (isNarrow && mostBeaten.get(item.teamId)) || null,
    };
  }
  return { items: items.map(complete), more };
}
