import { NATIONWIDE } from '@/domain/regions';
import { TABLE_FORMAT } from '@/domain/tableFormat';
import type { Core } from '@/server/core';
import { encodeTeamsInSteps } from '@/server/rankings/serialise';
import { updateRequired } from '@/server/refusal';
import { TableQuery, TableReply } from '@/types/live';

import type { Api } from './plumbing/context';
import type { Gate } from './plumbing/gate';
import { ROWS_PER_REQUEST, sendPage, type PageCache } from './plumbing/pageCache';

const WHOLE_TABLE_URL = `/api/rankings/table?format=${TABLE_FORMAT}`;

/** What the app stays current by, beside its socket. */
export function tableRoutes(api: Api, core: Core, gate: Gate, pages: PageCache): void {
  api.get(
    '/rankings/table',
    {
      schema: {
        summary: 'Every team in compact form, or those that changed since a version',
        querystring: TableQuery,
        response: { 200: TableReply },
      },
    },
    async ({ raw, caller, query: { format, since } }, reply) => {
      if (format !== TABLE_FORMAT) throw updateRequired();
      await core.catchUpTo(since);
      const changes = since === undefined ? undefined : core.table.changesSince(since);
      const teams = changes?.changed ?? core.table.league.standings(NATIONWIDE).order;
      const partial = changes && { from: since, removedIds: changes.removedIds };

      const page = await pages.build(
        raw,
        (stamp) => {
          gate.charge(caller, Math.floor(teams.length / ROWS_PER_REQUEST));
          return encodeTeamsInSteps(teams).then((lines) =>
            Buffer.from(JSON.stringify({ ...stamp, ...partial, teams: lines })),
          );
        },
        changes ? `${WHOLE_TABLE_URL}&since=${since}` : WHOLE_TABLE_URL,
      );
      sendPage(raw, reply.hijack().raw, page);
    },
  );
}
