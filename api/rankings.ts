import type { FastifyReply, FastifyRequest } from 'fastify';

import { dayNumber } from '@/domain/dormancy';
import { NATIONWIDE } from '@/domain/regions';
import type { Core } from '@/server/core';
import { compactTableJson, rankingJson, scopeCodeOf } from '@/server/rankings/serialise';
import { CompactTable, Ranking, RankingQuery, type TableStamp } from '@/types/rankings';

import type { Api } from './plumbing/context';
import type { Gate } from './plumbing/gate';
import { sendPage, type PageCache } from './plumbing/pageCache';

/** Building a page counts as a request for each so many rows, which bounds the work and memory one account can take. */
const ROWS_PER_REQUEST = 1000;

/** These routes build a page once for each version. After that, `createApp` answers from the cache. */
export function rankingRoutes(api: Api, core: Core, gate: Gate, pages: PageCache): void {
  async function answer(
    { raw, caller }: FastifyRequest,
    reply: FastifyReply,
    rows: number,
    serialise: (stamp: TableStamp) => Promise<Buffer>,
  ): Promise<void> {
    const page = await pages.build(raw, (stamp) => {
      gate.charge(caller, Math.floor(rows / ROWS_PER_REQUEST));
      return serialise(stamp);
    });
    sendPage(raw, reply.hijack().raw, page);
  }

  api.get(
    '/rankings',
    {
      schema: {
        summary: 'A ranking, whole or in part',
        querystring: RankingQuery,
        response: { 200: Ranking },
      },
    },
    (request, reply) => {
      const { offset, limit = Infinity, division } = request.query;
      const standings = core.table.league.standings(scopeCodeOf(request.query), division || null);
      const today = dayNumber(core.database.reader().now);
      const teams = standings.order.slice(offset, offset + limit);
      return answer(request, reply, teams.length, (stamp) => rankingJson(stamp, standings, teams, today));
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
    (request, reply) => {
      const { order } = core.table.league.standings(NATIONWIDE);
      return answer(request, reply, order.length, (stamp) => compactTableJson(stamp, order));
    },
  );
}
