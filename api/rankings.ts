import { dayNumber } from '@/domain/dormancy';
import { startOfDay } from '@/domain/koreaTime';
import type { Core } from '@/server/core';
import { rankingJson, scopeCodeOf } from '@/server/rankings/serialise';
import { Ranking, RankingQuery } from '@/types/rankings';

import type { Api } from './plumbing/context';
import type { Gate } from './plumbing/gate';
import { ROWS_PER_REQUEST, sendPage, type PageCache } from './plumbing/pageCache';

/** A page is built once for each version. After that, `createApp` answers from the cache. */
export function rankingRoutes(api: Api, core: Core, gate: Gate, pages: PageCache): void {
  api.get(
    '/rankings',
    {
      schema: {
        summary: 'A ranking, whole or in part',
        querystring: RankingQuery,
        response: { 200: Ranking },
      },
    },
    async ({ raw, caller, query }, reply) => {
      const { offset, limit = Infinity, division } = query;
      const { league, today } = core.table;
      const standings = league.standings(scopeCodeOf(query), division || null);
      const teams = standings.order.slice(offset, offset + limit);
      const page = await pages.build(raw, (stamp) => {
        gate.charge(caller, Math.floor(teams.length / ROWS_PER_REQUEST));
        return rankingJson(stamp, standings, teams, dayNumber(startOfDay(today)));
      });
      sendPage(raw, reply.hijack().raw, page);
    },
  );
}
