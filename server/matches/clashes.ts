import { toIso } from '@/domain/koreaTime';
import { AGREED, OVERLAP, overlaps, sidesOf } from '@/domain/offer';
import type { Offer } from '@/types/matches';

import { announceToReaders, completeOffers } from './offerRecords';
import type { Reader, Tx } from '../db/database';

/** Whether a team has a match within two hours of a start. */
export type IsBusy = (teamId: string, startAt: string) => boolean;

/** Answers for these teams and starts. A match arranged elsewhere has no time of day, and blocks nothing. */
export async function loadClashes(
  { db }: Reader,
  teamIds: readonly string[],
  startTimes: readonly string[],
): Promise<IsBusy> {
  const earliest = toIso(Math.min(...startTimes.map(Date.parse)) - OVERLAP);
  const startsOf = new Map<string | null, number[]>();
  for (const column of ['hostTeamId', 'guestTeamId'] as const) {
    const matches = await db
      .selectFrom('offers')
      .select([`${column} as teamId`, 'startAt'])
      .where(column, 'in', [...new Set(teamIds)])
      .where('status', 'in', AGREED)
      .where('startAt', '>', earliest)
      .where('arrangedElsewhere', '=', 0)
      .execute();
    for (const { teamId, startAt } of matches)
      startsOf.set(teamId, [...(startsOf.get(teamId) ?? []), Date.parse(startAt)]);
  }
  return (teamId, startAt) =>
    startsOf.get(teamId)?.some((start) => overlaps(start, Date.parse(startAt))) ?? false;
}

/** Booking or cancelling a match changes whether its teams' open offers near that time can be booked. */
export async function announceNearbyOffers(tx: Tx, match: Offer): Promise<void> {
  const start = Date.parse(match.startAt);
  const rows = await tx.db
    .selectFrom('offers')
    .selectAll()
    .where('hostTeamId', 'in', sidesOf(match))
    .where('status', '=', 'open')
    .where('startAt', '>', toIso(start - OVERLAP))
    .where('startAt', '<', toIso(start + OVERLAP))
    .execute();
  for (const offer of await completeOffers(tx, rows)) announceToReaders(tx, offer);
}
