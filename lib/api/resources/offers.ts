import type { Page } from '@/types/common';
import type { Home } from '@/types/home';
import type { Board, BoardQuery, MyMatch, Offer, OfferDetail, TeamOffers } from '@/types/matches';

import { withQuery } from '../client';
import { BOARD_UPKEEP, HOME_UPKEEP } from './offerLists';
import type { Resource } from './resource';
import { teamPath } from './teams';

/** Ids come from links, so they are escaped. */
export const offerPath = (id: string): string => `/offers/${encodeURIComponent(id)}`;

/** A match that is opened from a list starts as that row. What only its page has is unknown until it is read. */
export type KnownOffer = Offer & Partial<OfferDetail>;

export const offerResources = {
  myMatches: (limit: number): Resource<Page<MyMatch>> => ({
    path: withQuery('/me/matches', { limit }),
    topics: ['offers'],
  }),
  home: (teamId?: string): Resource<Home> => ({
    path: withQuery('/home', { teamId }),
    topics: ['board', 'offers', 'tournaments', `team:${teamId}`],
    ...HOME_UPKEEP,
  }),
  board: (query: Omit<BoardQuery, 'recommended'>): Resource<Board> => ({
    path: withQuery('/offers', { ...query, recommended: 'true' }),
    topics: ['board', 'offers', `team:${query.teamId}`],
    ...BOARD_UPKEEP,
  }),
  teamOffers: (id: string, limit: number): Resource<TeamOffers> => ({
    path: withQuery(`${teamPath(id)}/offers`, { limit }),
    topics: ['offers'],
  }),
  offer: (id: string): Resource<KnownOffer> => ({ path: offerPath(id), topics: [`match:${id}`, 'offers'] }),
};
