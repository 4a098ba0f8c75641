import { teamInsights, viewHistory } from '@/server/record/history';
import { loadManagedTeam, loadTeam } from '@/server/teams/teams';
import { IdParams } from '@/types/common';
import { History, HistoryQuery } from '@/types/history';
import { InsightQuery, Insights } from '@/types/insights';

import type { Api } from './plumbing/context';

export function historyRoutes(api: Api): void {
  api.get(
    '/teams/:id/history',
    {
      schema: {
        summary: "A team's ledger, newest first",
        params: IdParams,
        querystring: HistoryQuery,
        response: { 200: History },
      },
    },
    async ({ caller, params, query }) => {
      const team = await loadTeam(caller.read(), params.id);
      return viewHistory(caller.read(), team.id, query);
    },
  );

  api.get(
    '/teams/:id/insights',
    {
      schema: {
        summary: 'The Insight Report, for managers',
        params: IdParams,
        querystring: InsightQuery,
        response: { 200: Insights },
      },
    },
    async ({ caller, params, query }) => {
      const team = await loadManagedTeam(caller.read(), caller.userId, params.id);
      return teamInsights(caller.read(), team.id, query.period);
    },
  );
}
