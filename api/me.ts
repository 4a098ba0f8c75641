import { deleteAccount } from '@/server/accounts/deletion';
import { editProfile, viewMe } from '@/server/accounts/users';
import { matchesPlayedBy } from '@/server/matches/appearances';
import { Me, ProfileEdit } from '@/types/accounts';
import { LimitQuery, Nothing, pageOf } from '@/types/common';
import { MyMatch } from '@/types/matches';

import type { Api } from './plumbing/context';

export function meRoutes(api: Api): void {
  api.get('/me', { schema: { summary: 'My account and memberships', response: { 200: Me } } }, ({ caller }) =>
    viewMe(caller.read(), caller.userId),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Edit my profile', body: ProfileEdit, response: { 200: Me } } },
    async ({ caller, body }) => {
      await caller.write((tx) => editProfile(tx, caller.userId, body));
      return viewMe(caller.read(), caller.userId);
    },
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete my account', response: { 204: Nothing } } },
    async ({ caller }, reply) => {
      await caller.write((tx) => deleteAccount(tx, caller.userId));
      return reply.code(204).send();
    },
  );

  api.get(
    '/me/matches',
    {
      schema: {
        summary: 'The matches I played in',
        querystring: LimitQuery,
        response: { 200: pageOf(MyMatch) },
      },
    },
    ({ caller, query }) => matchesPlayedBy(caller.read(), caller.userId, query.limit),
  );
}
