import { createTournament, editTournament } from '@/server/tournaments/editing';
import { follow, unfollow } from '@/server/tournaments/follows';
import {
  eventDays,
  followedTournaments,
  listTournaments,
  viewTournament,
} from '@/server/tournaments/listing';
import { Day, IdParams, listOf, Nothing, pageOf } from '@/types/common';
import {
  MonthQuery,
  NewTournament,
  Tournament,
  TournamentBrief,
  TournamentEdit,
  TournamentQuery,
} from '@/types/tournaments';

import type { Api } from './plumbing/context';

const FOLLOWING = [
  { method: 'PUT', summary: 'Follow a tournament', apply: follow },
  { method: 'DELETE', summary: 'Unfollow a tournament', apply: unfollow },
] as const;

export function tournamentRoutes(api: Api): void {
  api.get(
    '/tournaments',
    {
      schema: {
        summary: 'Tournaments by event date',
        querystring: TournamentQuery,
        response: { 200: pageOf(TournamentBrief) },
      },
    },
    ({ caller, query }) => listTournaments(caller.read(), caller.userId, query),
  );

  api.get(
    '/tournaments/days',
    {
      schema: {
        summary: "A month's event days, for the calendar",
        querystring: MonthQuery,
        response: { 200: listOf(Day) },
      },
    },
    async ({ caller, query }) => ({ items: await eventDays(caller.read(), caller.userId, query) }),
  );

  api.get(
    '/tournaments/followed',
    {
      schema: {
        summary: 'Those I follow whose entry has not closed',
        response: { 200: listOf(TournamentBrief) },
      },
    },
    async ({ caller }) => ({ items: await followedTournaments(caller.read(), caller.userId) }),
  );

  api.post(
    '/tournaments',
    {
      schema: {
        summary: 'Add a tournament, as a curator',
        body: NewTournament,
        response: { 201: Tournament },
      },
    },
    async ({ caller, body }, reply) => {
      const id = await caller.write((tx) => createTournament(tx, caller.userId, body));
      return reply.code(201).send(await viewTournament(caller.read(), caller.userId, id));
    },
  );

  api.get(
    '/tournaments/:id',
    { schema: { summary: 'A tournament', params: IdParams, response: { 200: Tournament } } },
    ({ caller, params }) => viewTournament(caller.read(), caller.userId, params.id),
  );

  api.patch(
    '/tournaments/:id',
    {
      schema: {
        summary: 'Edit or publish, as a curator',
        params: IdParams,
        body: TournamentEdit,
        response: { 200: Tournament },
      },
    },
    async ({ caller, params, body }) => {
      await caller.write((tx) => editTournament(tx, caller.userId, params.id, body));
      return viewTournament(caller.read(), caller.userId, params.id);
    },
  );

  for (const { method, summary, apply } of FOLLOWING) {
    api.route({
      method,
      url: '/tournaments/:id/follow',
      schema: { summary, params: IdParams, response: { 204: Nothing } },
      async handler({ caller, params }, reply) {
        await caller.write((tx) => apply(tx, caller.userId, params.id));
        return reply.code(204).send();
      },
    });
  }
}
