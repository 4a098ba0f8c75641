import type { Day } from '@/domain/koreaTime';
import type { List, Page } from '@/types/common';
import type { MonthQuery, Tournament, TournamentBrief, TournamentQuery } from '@/types/tournaments';

import { withQuery } from '../client';
import type { Resource } from './resource';

/** Ids come from links, so they are escaped. */
export const tournamentPath = (id: string): string => `/tournaments/${encodeURIComponent(id)}`;

export const tournamentResources = {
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
