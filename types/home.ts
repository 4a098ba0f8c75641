import { z } from 'zod';

import { BoardReach } from './live';
import { Offer, TeamOffer } from './matches';
import { TournamentBrief } from './tournaments';

export const Home = z.object({
  awaiting: z.array(TeamOffer).describe('Up to five, and none for all but the managers'),
  moreAwaiting: z.boolean(),
  joinRequests: z.number(),
  nextMatch: Offer.nullable(),
  recommended: z.array(Offer).describe('One offer each from up to three opponents'),
  closingSoon: z.array(TournamentBrief),
  moreClosingSoon: z.boolean(),
  reach: BoardReach,
});
export type Home = z.infer<typeof Home>;
