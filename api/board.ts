import { viewHome } from '@/server/home';
import { listBoard } from '@/server/matches/board';
import { LiveBoard } from '@/server/matches/liveBoard';
import { recommendOffers } from '@/server/matches/recommendations';
import { loadViewer } from '@/server/matches/viewer';
import { listOf } from '@/types/common';
import { Home } from '@/types/home';
import { Board, BoardQuery, ForTeam, Offer } from '@/types/matches';

import type { Api } from './plumbing/context';

/** The reads that draw on the open offers. */
export function boardRoutes(api: Api): void {
  const board = new LiveBoard();

  api.get(
    '/home',
    { schema: { summary: 'What Home shows', querystring: ForTeam, response: { 200: Home } } },
    async ({ caller, query }) =>
      viewHome(caller.read(), await board.current(caller.read()), caller.userId, query.teamId),
  );

  api.get(
    '/offers',
    {
      schema: {
        summary: 'The Match Board, closest score first',
        querystring: BoardQuery,
        response: { 200: Board },
      },
      // Each offer went through its schema when it was loaded, and need not again for every reader.
      serializerCompiler: () => (reply) => JSON.stringify(reply),
    },
    async ({ caller, query }) =>
      listBoard(caller.read(), await board.current(caller.read()), caller.userId, query),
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
      const reader = caller.read();
      const viewer = await loadViewer(reader, caller.userId, query.teamId);
      return {
        items: viewer ? (await recommendOffers(reader, await board.current(reader), viewer)).offers : [],
      };
    },
  );
}
