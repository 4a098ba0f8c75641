import type { Period } from '@/domain/insights';
import type { Day } from '@/domain/koreaTime';
import type { Me } from '@/types/accounts';
import type { Alert } from '@/types/alerts';
import type { List, Page } from '@/types/common';
import type { Home } from '@/types/home';
import type { Insights } from '@/types/insights';
import type { Topic } from '@/types/live';
import type { BoardQuery, MyMatch, Offer, OfferDetail, TeamOffer } from '@/types/matches';
import type { LedgerEntry } from '@/types/rankings';
import type { Team } from '@/types/teams';
import type { MonthQuery, Tournament, TournamentBrief, TournamentQuery } from '@/types/tournaments';

import { withQuery } from './client';

/** Something the app reads: where it is, what makes it stale and, for the compiler alone, its type. */
export interface Resource<Data> {
  path: string;
  topics: Topic[];
  type?: Data;
}

/** Ids come from links, so they are escaped. */
export const teamPath = (id: string): string => `/teams/${encodeURIComponent(id)}`;
export const offerPath = (id: string): string => `/offers/${encodeURIComponent(id)}`;
export const tournamentPath = (id: string): string => `/tournaments/${encodeURIComponent(id)}`;

export const resources = {
  me: (): Resource<Me> => ({ path: '/me', topics: ['me'] }),
  myMatches: (limit: number): Resource<Page<MyMatch>> => ({
    path: withQuery('/me/matches', { limit }),
    topics: ['offers'],
  }),
  home: (teamId?: string): Resource<Home> => ({
    path: withQuery('/home', { teamId }),
    topics: ['offers', 'tournaments', `team:${teamId}`],
  }),
  alerts: (): Resource<List<Alert>> => ({ path: '/notifications', topics: ['alerts'] }),

  team: (id: string): Resource<Team> => ({ path: teamPath(id), topics: [`team:${id}`] }),
  history: (id: string): Resource<List<LedgerEntry>> => ({
    path: `${teamPath(id)}/history`,
    topics: [`team:${id}`],
  }),
  insights: (id: string, period: Period): Resource<Insights> => ({
    path: withQuery(`${teamPath(id)}/insights`, { period }),
    topics: [`team:${id}`],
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
  disputes: (limit: number): Resource<Page<Offer>> => ({
    path: withQuery('/disputes', { limit }),
    topics: ['disputes'],
  }),

  tournaments: (query: TournamentQuery): Resource<Page<TournamentBrief>> => ({
    path: withQuery('/tournaments', query),
    topics: ['tournaments'],
  }),
  eventDays: (query: MonthQuery): Resource<List<Day>> => ({
    path: withQuery('/tournaments/days', query),
    topics: ['tournaments'],
  }),
  followed: (): Resource<List<TournamentBrief>> => ({
    path: '/tournaments/followed',
    topics: ['tournaments'],
  }),
  tournament: (id: string): Resource<Tournament> => ({ path: tournamentPath(id), topics: ['tournaments'] }),
};
