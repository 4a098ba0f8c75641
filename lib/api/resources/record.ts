import type { Period } from '@/domain/insights';
import type { History } from '@/types/history';
import type { Insights } from '@/types/insights';
import type { RecordedMatch, RepairPreview } from '@/types/record';

import { withQuery } from '../client';
import type { Resource } from './resource';
import { teamPath } from './teams';

export const matchPath = (id: string): string => `/matches/${encodeURIComponent(id)}`;

export const recordResources = {
  history: (id: string, limit: number): Resource<History> => ({
    path: withQuery(`${teamPath(id)}/history`, { limit }),
    topics: [`team:${id}`],
  }),
  insights: (id: string, period: Period): Resource<Insights> => ({
    path: withQuery(`${teamPath(id)}/insights`, { period }),
    topics: [`team:${id}`],
  }),
  /** By the match's id or its offer's. */
  match: (id: string): Resource<RecordedMatch> => ({ path: matchPath(id), topics: [`match:${id}`] }),
  /** What correcting a match to these sets would do; with none, what voiding it would. */
  repairPreview: ({ id, host, guest }: RecordedMatch, sets?: string): Resource<RepairPreview> => ({
    path: withQuery(`${matchPath(id)}/preview`, { sets }),
    topics: [`match:${id}`, `team:${host.id}`, `team:${guest.id}`],
  }),
};
