import { blockAccount, unblockAccount } from '@/server/moderation/blocks';
import { removeTeam, resetTeam } from '@/server/moderation/remedies';
import { dismissItem, fileReport } from '@/server/moderation/reports';
import { listForReview } from '@/server/moderation/reviewList';
import { viewTeamCase } from '@/server/moderation/teamCase';
import { IdParams, LimitQuery, Nothing, pageOf } from '@/types/common';
import {
  NewReport,
  Reasoned,
  Report,
  ReviewItem,
  TeamCase,
  TeamRemoval,
  TeamReset,
} from '@/types/moderation';

import type { Api } from './plumbing/context';

function listRoutes(api: Api): void {
  api.post(
    '/reports',
    { schema: { summary: 'Report a team or a match', body: NewReport, response: { 201: Report } } },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await caller.write((tx) => fileReport(tx, caller.userId, body))),
  );

  api.get(
    '/reports',
    {
      schema: {
        summary: "The curators' list: disputes, reports, narrow records and results that differ",
        querystring: LimitQuery,
        response: { 200: pageOf(ReviewItem) },
      },
    },
    ({ caller, query }) => listForReview(caller.read(), caller.userId, query.limit),
  );

  api.post(
    '/reports/:id/dismiss',
    {
      schema: {
        summary: "Take an item off the curators' list",
        params: IdParams,
        response: { 204: Nothing },
      },
    },
    async ({ caller, params }, reply) => {
      await caller.write((tx) => dismissItem(tx, caller.userId, params.id));
      return reply.code(204).send();
    },
  );
}

function teamCaseRoutes(api: Api): void {
  const onTeam = { params: IdParams, response: { 200: TeamCase } };

  api.get(
    '/teams/:id/case',
    { schema: { ...onTeam, summary: 'A team and its people, for a curator to act on' } },
    ({ caller, params }) => viewTeamCase(caller.read(), caller.userId, params.id),
  );

  api.post(
    '/teams/:id/reset',
    { schema: { ...onTeam, summary: "Reset a team's name, logo or intro, as a curator", body: TeamReset } },
    async ({ caller, params, body }) => {
      await caller.write((tx) => resetTeam(tx, caller.userId, params.id, body));
      return viewTeamCase(caller.read(), caller.userId, params.id);
    },
  );

  api.post(
    '/teams/:id/remove',
    {
      schema: {
        ...onTeam,
        summary: 'Remove a team and perhaps void its matches, as a curator',
        body: TeamRemoval,
      },
    },
    async ({ caller, params, body }) => {
      await caller.write((tx) => removeTeam(tx, caller.userId, params.id, body));
      return viewTeamCase(caller.read(), caller.userId, params.id);
    },
  );
}

function blockRoutes(api: Api): void {
  const onAccount = { params: IdParams, response: { 204: Nothing } };

  api.put(
    '/users/:id/block',
    { schema: { ...onAccount, summary: 'Block an account, as a curator', body: Reasoned } },
    async ({ caller, params, body }, reply) => {
      await caller.write((tx) => blockAccount(tx, caller.userId, params.id, body));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/users/:id/block',
    { schema: { ...onAccount, summary: 'Lift a block, as a curator' } },
    async ({ caller, params }, reply) => {
      await caller.write((tx) => unblockAccount(tx, caller.userId, params.id));
      return reply.code(204).send();
    },
  );
}

export function reportRoutes(api: Api): void {
  listRoutes(api);
  teamCaseRoutes(api);
  blockRoutes(api);
}
