import type { List, Page } from '@/types/common';
import type { Home } from '@/types/home';
import type { BoardQuery, MyMatch, Offer, OfferDetail, TeamOffer } from '@/types/matches';

import { withQuery } from '../client';
import type { Resource } from './resource';
import { teamPath } from './teams';

/** Ids come from links, so they are escaped. */
export const offerPath = (id: string): string => `/offers/${encodeURIComponent(id)}`;

export const offerResources = {
  myMatches: (limit: number): Resource<Page<MyMatch>> => ({
    path: withQuery('/me/matches', { limit }),
    topics: ['offers'],
  }),
  home: (teamId?: string): Resource<Home> => ({
    path: withQuery('/home', { teamId }),
    topics: ['offers', 'tournaments', `team:${teamId}`],
  }),
  board: (query: BoardQuery): Resource<Page<Offer>> => ({
    path: withQuery('/offers', query),
    topics: ['board', 'offers'],
  }),
  recommended: (teamId: string): Resource<List<Offer>> => ({
    path: withQuery('/offers/recommended', { teamId }),
    topics: ['board'],
  }),
  teamOffers: (id: string, limit: number): Resource<Page<TeamOffer>> => ({
    path: withQuery(`${teamPath(id)}/offers`, { limit }),
    topics: ['offers'],
  }),
  offer: (id: string): Resource<OfferDetail> => ({
    path: offerPath(id),
    topics: ['board', 'offers', 'disputes'],
  }),
};
