import type { Page } from '@/types/common';
import type { ReviewItem, TeamCase } from '@/types/moderation';
import type { Team } from '@/types/teams';

import { withQuery } from '../client';
import type { Resource } from './resource';

/** Ids come from links, so they are escaped. */
export const teamPath = (id: string): string => `/teams/${encodeURIComponent(id)}`;

export const teamResources = {
  team: (id: string): Resource<Team> => ({ path: teamPath(id), topics: [`team:${id}`] }),
  reviewList: (limit: number): Resource<Page<ReviewItem>> => ({
    path: withQuery('/reports', { limit }),
    topics: ['reports', 'disputes'],
  }),
  teamCase: (id: string): Resource<TeamCase> => ({
    path: `${teamPath(id)}/case`,
    topics: ['reports', `team:${id}`],
  }),
};
