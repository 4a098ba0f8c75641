import { listBoard, recommendOffers } from '@/server/matches/board';
import { bookOffer, cancelOffer, postOffer } from '@/server/matches/booking';
import { viewOffer } from '@/server/matches/offerPage';
import { listTeamOffers } from '@/server/matches/teamOffers';
import { chosenMembership } from '@/server/teams/roster';
import { IdParams, LimitQuery, listOf, pageOf } from '@/types/common';
import { AsTeam, BoardQuery, ForTeam, NewOffer, Offer, OfferDetail, TeamOffer } from '@/types/matches';

import type { Api } from './plumbing/context';

const STEPS = [
  { path: 'book', summary: 'Book an offer', take: bookOffer },
  { path: 'cancel', summary: 'Cancel an offer or a booking, or decline a proposal', take: cancelOffer },
];

export function offerRoutes(api: Api): void {
  api.get(
    '/offers',
    {
      schema: {
        summary: 'The Match Board, closest score first',
        querystring: BoardQuery,
        response: { 200: pageOf(Offer) },
      },
    },
    ({ caller, query }) => listBoard(caller.read(), caller.userId, query),
  );

  api.get(
    '/offers/recommended',
    {
      schema: {
        summary: 'Offers recommended for my team',
        querystring: ForTeam,
        response: { 200: listOf(Offer) },
      },
    },
    async ({ caller, query }) => {
      const membership = await chosenMembership(caller.read(), caller.userId, query.teamId);
      return {
        items: membership ? await recommendOffers(caller.read(), caller.userId, membership.teamId) : [],
      };
    },
  );

  api.get(
    '/teams/:id/offers',
    {
      schema: {
        summary: "A team's offers and matches, for its members; `limit` counts those that are over",
        params: IdParams,
        querystring: LimitQuery,
        response: { 200: pageOf(TeamOffer) },
      },
    },
    async ({ caller, params, query }) => {
      await chosenMembership(caller.read(), caller.userId, params.id);
      return listTeamOffers(caller.read(), caller.userId, params.id, query.limit);
    },
  );

  api.post(
    '/offers',
    {
      schema: {
        summary: 'Post an offer, or propose a match to one team',
        body: NewOffer,
        response: { 201: OfferDetail },
      },
    },
    async ({ caller, body }, reply) => {
      const id = await caller.write((tx) => postOffer(tx, caller.userId, body));
      return reply.code(201).send(await viewOffer(caller.read(), caller.userId, id));
    },
  );

  api.get(
    '/offers/:id',
    { schema: { summary: 'Match Detail', params: IdParams, response: { 200: OfferDetail } } },
    ({ caller, params }) => viewOffer(caller.read(), caller.userId, params.id),
  );

  for (const { path, summary, take } of STEPS) {
    api.post(
      `/offers/:id/${path}`,
      { schema: { summary, params: IdParams, body: AsTeam, response: { 200: OfferDetail } } },
      async ({ caller, params, body }) => {
        await caller.write((tx) => take(tx, caller.userId, params.id, body.teamId));
        return viewOffer(caller.read(), caller.userId, params.id);
      },
    );
  }
}
