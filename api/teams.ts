import type { Core } from '@/server/core';
import { deleteTeam } from '@/server/teams/deletion';
import { editTeam } from '@/server/teams/editing';
import { editMembership, requestToJoin } from '@/server/teams/joining';
import { viewTeam } from '@/server/teams/teamPage';
import { createTeam } from '@/server/teams/teams';
import { IdParams, Nothing } from '@/types/common';
import { Membership, MembershipEdit, NewTeam, Team, TeamEdit } from '@/types/teams';

import type { Api, Caller } from './plumbing/context';

export function teamRoutes(api: Api, core: Core): void {
  const view = (caller: Caller, id: string): Promise<Team> =>
    viewTeam(caller.read(), core.table.league, caller.userId, id);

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
