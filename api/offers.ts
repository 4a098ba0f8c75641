import { savePlayerList } from '@/server/matches/appearances';
import { bookOffer, cancelOffer, postOffer, repostOffer } from '@/server/matches/booking';
import { viewOffer } from '@/server/matches/offerPage';
import { recordPlayedMatch } from '@/server/matches/playedElsewhere';
import { listTeamOffers } from '@/server/matches/teamOffers';
import { loadViewer } from '@/server/matches/viewer';
import { found } from '@/server/refusal';
import { IdParams, LimitQuery } from '@/types/common';
import {
  AsTeam,
  Cancellation,
  NewOffer,
  OfferDetail,
  PlayedMatch,
  PlayerList,
  TeamOffers,
} from '@/types/matches';

import type { Api } from './plumbing/context';

export function offerRoutes(api: Api): void {
  api.get(
    '/teams/:id/offers',
    {
      schema: {
        summary: "A team's offers and matches, for its members",
        params: IdParams,
        querystring: LimitQuery,
        response: { 200: TeamOffers },
      },
    },
    async ({ caller, params, query }) => {
      const viewer = await loadViewer(caller.read(), caller.userId, params.id);
      return listTeamOffers(caller.read(), found(viewer, { en: 'team', ko: '팀' }), query.limit);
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

  api.post(
    '/offers/played',
    {
      schema: {
        summary: 'Record a match that was arranged elsewhere, for the other team to confirm',
        body: PlayedMatch,
        response: { 201: OfferDetail },
      },
    },
    async ({ caller, body }, reply) => {
      const id = await caller.write((tx) => recordPlayedMatch(tx, caller.userId, body));
      return reply.code(201).send(await viewOffer(caller.read(), caller.userId, id));
    },
  );

  api.post(
    '/offers/:id/book',
    { schema: { summary: 'Book an offer', params: IdParams, body: AsTeam, response: { 200: OfferDetail } } },
    async ({ caller, params, body }) => {
      await caller.write((tx) => bookOffer(tx, caller.userId, params.id, body.teamId));
      return viewOffer(caller.read(), caller.userId, params.id);
    },
  );

  api.post(
    '/offers/:id/cancel',
    {
      schema: {
        summary: 'Cancel an offer or a booking, or decline a proposal',
        params: IdParams,
        body: Cancellation,
        response: { 200: OfferDetail },
      },
    },
    async ({ caller, params, body }) => {
      await caller.write((tx) => cancelOffer(tx, caller.userId, params.id, body));
      return viewOffer(caller.read(), caller.userId, params.id);
    },
  );

  api.post(
    '/offers/:id/repost',
    {
      schema: {
        summary: 'Put a cancelled match on the board as a new offer',
        params: IdParams,
        body: AsTeam,
        response: { 201: OfferDetail },
      },
    },
    async ({ caller, params, body }, reply) => {
      const id = await caller.write((tx) => repostOffer(tx, caller.userId, params.id, body.teamId));
      return reply.code(201).send(await viewOffer(caller.read(), caller.userId, id));
    },
  );

  api.post(
    '/offers/:id/players',
    {
      schema: {
        summary: "List my team's players, after entering or answering the result",
        params: IdParams,
        body: PlayerList,
        response: { 200: OfferDetail },
      },
    },
    async ({ caller, params, body }) => {
      await caller.write((tx) => savePlayerList(tx, caller.userId, params.id, body));
      return viewOffer(caller.read(), caller.userId, params.id);
    },
  );
}
