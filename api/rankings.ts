import { NATIONWIDE } from '@/domain/regions';
import type { Core } from '@/server/core';
import { compactTableJson, rankingJson, scopeCodeOf } from '@/server/rankings/serialise';
import { CompactTable, Ranking, RankingQuery } from '@/types/rankings';

import type { Api } from './plumbing/context';
import { sendPage, type PageCache } from './plumbing/pageCache';

/** These routes build a page once for each version. After that, `createApp` answers from the cache. */
export function rankingRoutes(api: Api, core: Core, pages: PageCache): void {
  api.get(
    '/rankings',
    {
      schema: {
        summary: 'A ranking, whole or in part',
        querystring: RankingQuery,
        response: { 200: Ranking },
      },
    },
    async ({ raw, query }, reply) => {
      const standings = core.table.league.standings(scopeCodeOf(query));
      const page = await pages.build(raw, (stamp) => rankingJson(stamp, standings, query));
      sendPage(raw, reply.hijack().raw, page);
    },
  );

  api.get(
    '/rankings/table',
    {
      schema: {
        summary: 'Every team in compact form, from which the app derives each scope',
        response: { 200: CompactTable },
      },
    },
    async ({ raw }, reply) => {
      const page = await pages.build(raw, (stamp) =>
        compactTableJson(stamp, core.table.league.standings(NATIONWIDE)),
      );
      sendPage(raw, reply.hijack().raw, page);
    },
  );
}
