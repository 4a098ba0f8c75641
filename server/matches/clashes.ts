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
  const starts = startTimes.map(Date.parse);
  const [asHost, asGuest] = (['hostTeamId', 'guestTeamId'] as const).map((column) =>
    db
      .selectFrom('offers')
      .select([`${column} as teamId`, 'startAt'])
      .where(column, 'in', [...new Set(teamIds)])
      .where('status', 'in', AGREED)
      .where('startAt', '>', toIso(Math.min(...starts) - OVERLAP))
      .where('arrangedElsewhere', '=', 0)
      .execute(),
  );
  const matches = (await Promise.all([asHost, asGuest])).flatMap((rows) => rows ?? []);
  return (teamId, startAt) =>
    matches.some(
      (match) => match.teamId === teamId && overlaps(Date.parse(match.startAt), Date.parse(startAt)),
    );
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
