import { z } from 'zod';

import { Offer, TeamOffer } from './matches';
import { TournamentBrief } from './tournaments';

export const Home = z.object({
  awaiting: z.array(TeamOffer).describe('Empty for all but the managers'),
  joinRequests: z.number(),
  nextMatch: Offer.nullable(),
  recommended: z.array(Offer).describe('One offer each from up to three opponents'),
  closingSoon: z.array(TournamentBrief),
});
export type Home = z.infer<typeof Home>;
