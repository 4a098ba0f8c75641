import type { Period } from '@/domain/insights';
import type { List } from '@/types/common';
import type { Insights } from '@/types/insights';
import type { LedgerEntry } from '@/types/rankings';

import { withQuery } from '../client';
import type { Resource } from './resource';
import { teamPath } from './teams';

export const recordResources = {
  history: (id: string): Resource<List<LedgerEntry>> => ({
    path: `${teamPath(id)}/history`,
    topics: [`team:${id}`],
  }),
  insights: (id: string, period: Period): Resource<Insights> => ({
    path: withQuery(`${teamPath(id)}/insights`, { period }),
    topics: [`team:${id}`],
  }),
};
