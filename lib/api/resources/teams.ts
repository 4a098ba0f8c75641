import type { Page } from '@/types/common';
import type { Offer } from '@/types/matches';
import type { Team } from '@/types/teams';

import { withQuery } from '../client';
import type { Resource } from './resource';

/** Ids come from links, so they are escaped. */
export const teamPath = (id: string): string => `/teams/${encodeURIComponent(id)}`;

export const teamResources = {
  team: (id: string): Resource<Team> => ({ path: teamPath(id), topics: [`team:${id}`] }),
  disputes: (limit: number): Resource<Page<Offer>> => ({
    path: withQuery('/disputes', { limit }),
    topics: ['disputes'],
  }),
};
