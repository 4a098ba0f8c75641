import { toIso } from '@/domain/koreaTime';
import type { Home } from '@/types/home';

import type { Reader } from './db/database';
import { recommendOpponents } from './matches/board';
import { offersUnderWay } from './matches/teamOffers';
import { chosenMembership } from './teams/roster';
import { closingSoon } from './tournaments/listing';

export async function viewHome(reader: Reader, userId: string, chosenTeamId?: string): Promise<Home> {
  const membership = await chosenMembership(reader, userId, chosenTeamId);
  const home = {
    awaiting: [],
    joinRequests: 0,
    nextMatch: null,
    recommended: [],
    closingSoon: await closingSoon(reader, userId),
  };
  if (!membership) return home;

  const { teamId, role } = membership;
  const [offers, recommended, requests] = await Promise.all([
    offersUnderWay(reader, userId, teamId),
    recommendOpponents(reader, userId, teamId),
    reader.db
      .selectFrom('memberships')
      .select('id')
      .where('teamId', '=', teamId)
      .where('status', '=', 'pending')
      .execute(),
  ]);
  return {
    ...home,
    awaiting: offers.filter((offer) => offer.awaits),
    joinRequests: role === 'manager' ? requests.length : 0,
    nextMatch: offers.find((offer) => offer.status === 'booked' && offer.startAt > toIso(reader.now)) ?? null,
    recommended,
  };
}
