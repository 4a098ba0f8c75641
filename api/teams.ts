import type { Core } from '@/server/core';
import { teamHistory, teamInsights } from '@/server/rankings/history';
import { deleteTeam } from '@/server/teams/deletion';
import { editTeam } from '@/server/teams/editing';
import { editMembership, requestToJoin } from '@/server/teams/joining';
import { viewTeam } from '@/server/teams/teamPage';
import { createTeam, loadManagedTeam, loadTeam } from '@/server/teams/teams';
import { IdParams, listOf, Nothing } from '@/types/common';
import { InsightQuery, Insights } from '@/types/insights';
import { LedgerEntry } from '@/types/rankings';
import { Membership, MembershipEdit, NewTeam, Team, TeamEdit } from '@/types/teams';

import type { Api, Caller } from './plumbing/context';
import { reportRoutes } from './reports';

export function teamRoutes(api: Api, core: Core): void {
  const view = (caller: Caller, id: string): Promise<Team> =>
    viewTeam(caller.read(), core.table.league, caller.userId, id);

  reportRoutes(api);

  api.post(
    '/teams',
    { schema: { summary: 'Create a team, as its manager', body: NewTeam, response: { 201: Team } } },
    async ({ caller, body }, reply) => {
      const id = await caller.write((tx) => createTeam(tx, caller.userId, body));
      return reply.code(201).send(await view(caller, id));
    },
  );

  api.get(
    '/teams/:id',
    { schema: { summary: 'A Team Page', params: IdParams, response: { 200: Team } } },
    ({ caller, params }) => view(caller, params.id),
  );

  api.patch(
    '/teams/:id',
    {
      schema: {
        summary: 'Edit a team; a curator may change its division',
        params: IdParams,
        body: TeamEdit,
        response: { 200: Team },
      },
    },
    async ({ caller, params, body }) => {
      await caller.write((tx) => editTeam(tx, caller.userId, params.id, body));
      return view(caller, params.id);
    },
  );

  api.delete(
    '/teams/:id',
    { schema: { summary: 'Delete a team', params: IdParams, response: { 204: Nothing } } },
    async ({ caller, params }, reply) => {
      await caller.write((tx) => deleteTeam(tx, caller.userId, params.id));
      return reply.code(204).send();
    },
  );

  api.get(
    '/teams/:id/history',
    {
      schema: {
        summary: "A team's ledger, newest first",
        params: IdParams,
        response: { 200: listOf(LedgerEntry) },
      },
    },
    async ({ caller, params }) => {
      const team = await loadTeam(caller.read(), params.id);
      return { items: await teamHistory(caller.read(), team.id) };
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

  api.post(
    '/teams/:id/members',
    { schema: { summary: 'Request to join', params: IdParams, response: { 201: Membership } } },
    async ({ caller, params }, reply) =>
      reply.code(201).send(await caller.write((tx) => requestToJoin(tx, caller.userId, params.id))),
  );

  api.patch(
    '/members/:id',
    {
      schema: {
        summary: 'Approve, reject, promote, remove or leave',
        params: IdParams,
        body: MembershipEdit,
        response: { 200: Membership },
      },
    },
    ({ caller, params, body }) => caller.write((tx) => editMembership(tx, caller.userId, params.id, body)),
  );
}
