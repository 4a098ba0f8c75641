import { requireCurator } from '@/server/accounts/users';
import type { Core } from '@/server/core';
import { previewRepair, repairAsCurator } from '@/server/record/curating';
import { viewMatch } from '@/server/record/matchPage';
import { IdParams } from '@/types/common';
import { MatchCorrection, MatchVoiding, PreviewQuery, RecordedMatch, RepairPreview } from '@/types/record';

import type { Api } from './plumbing/context';

export function matchRoutes(api: Api, core: Core): void {
  api.get(
    '/matches/:id',
    {
      schema: {
        summary: "A confirmed or imported match and its repairs, by its id or its offer's",
        params: IdParams,
        response: { 200: RecordedMatch },
      },
    },
    ({ caller, params }) => viewMatch(caller.read(), caller.userId, params.id),
  );

  api.get(
    '/matches/:id/preview',
    {
      schema: {
        summary: 'What correcting or voiding a match would do, for curators',
        params: IdParams,
        querystring: PreviewQuery,
        response: { 200: RepairPreview },
      },
    },
    async ({ caller, params, query }) => {
      // Checked first too, so that nobody else can take the write lock this way.
      await requireCurator(caller.read(), caller.userId);
      return core.database.write((tx) => previewRepair(tx, caller.userId, params.id, query.sets));
    },
  );

  for (const [path, summary, body] of [
    ['correct', 'Correct a match, as a curator. A void one counts again', MatchCorrection],
    ['void', 'Void a match, as a curator', MatchVoiding],
  ] as const) {
    api.post(
      `/matches/:id/${path}`,
      { schema: { summary, params: IdParams, body, response: { 200: RecordedMatch } } },
      async ({ caller, params, body: input }) => {
        await caller.write((tx) => repairAsCurator(tx, caller.userId, params.id, input));
        return viewMatch(caller.read(), caller.userId, params.id);
      },
    );
  }
}
