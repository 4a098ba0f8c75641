import type { z } from 'zod';

import type { Tx } from '@/server/db/database';
import { listDisputes } from '@/server/matches/offerPage';
import {
  confirmResult,
  disputeResult,
  enterResult,
  reviewResult,
  viewResult,
} from '@/server/matches/results';
import { IdParams, LimitQuery, pageOf } from '@/types/common';
import { Confirmation, Dispute, MatchResult, NewResult, Offer, Review } from '@/types/matches';

import type { Api } from './plumbing/context';

export function resultRoutes(api: Api): void {
  api.post(
    '/offers/:id/result',
    {
      schema: {
        summary: 'Enter or correct a result',
        params: IdParams,
        body: NewResult,
        response: { 201: MatchResult },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send(await caller.write((tx) => enterResult(tx, caller.userId, params.id, body))),
  );

  function answerRoute<Body>(
    path: string,
    summary: string,
    body: z.ZodType<Body>,
    answer: (tx: Tx, userId: string, id: string, body: Body) => Promise<void>,
  ): void {
    api.post(
      `/results/:id/${path}`,
      { schema: { summary, params: IdParams, body, response: { 200: MatchResult } } },
      async (request) => {
        const { caller, params } = request;
        await caller.write((tx) => answer(tx, caller.userId, params.id, request.body as Body));
        return viewResult(caller.read(), params.id);
      },
    );
  }
  answerRoute('confirm', "Confirm the other team's result", Confirmation, confirmResult);
  answerRoute('dispute', "Dispute the other team's result", Dispute, disputeResult);
  answerRoute('review', 'Settle a dispute, as a curator', Review, reviewResult);

  api.get(
    '/disputes',
    {
      schema: {
        summary: "The curators' review list",
        querystring: LimitQuery,
        response: { 200: pageOf(Offer) },
      },
    },
    ({ caller, query }) => listDisputes(caller.read(), caller.userId, query.limit),
  );
}
