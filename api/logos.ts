import type { FastifyRequest } from 'fastify';

import { LOGO_TOO_LARGE } from '@/domain/team';
import type { Core } from '@/server/core';
import { Refusal } from '@/server/refusal';
import { requireAllowance } from '@/server/teams/allowance';
import { loadLogo, LOGO_TYPE, prepareLogo, removeLogo, saveLogo } from '@/server/teams/logos';
import { viewTeam } from '@/server/teams/teamPage';
import { loadManagedTeam } from '@/server/teams/teams';
import { Id, IdParams } from '@/types/common';
import { LogoRemoval, Team } from '@/types/teams';

import type { Api } from './plumbing/context';
import { malformed } from './plumbing/refusals';

/** Asks the stream whether it was cut: the plugin's own error is missed when the limit falls between two chunks. */
async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ throwFileSizeLimit: false }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw new Refusal(413, LOGO_TOO_LARGE);
  if (!bytes) throw malformed('send the logo as the one file of a multipart form');
  return bytes;
}

export function logoRoutes(api: Api, core: Core): void {
  api.post(
    '/teams/:id/logo',
    {
      schema: {
        summary: 'Upload a logo: one JPEG or PNG file',
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: Team },
      },
    },
    async (request) => {
      const { caller, params } = request;
      // Checked here as well as in the write, so that no image is decoded only to be refused.
      await loadManagedTeam(caller.read(), caller.userId, params.id);
      await requireAllowance(caller.read(), caller.userId, 'teamEdits');
      const image = await prepareLogo(await readUpload(request));
      await caller.write((tx) => saveLogo(tx, caller.userId, params.id, image), image);
      return viewTeam(caller.read(), core.table.league, caller.userId, params.id);
    },
  );

  api.delete(
    '/teams/:id/logo',
    { schema: { summary: 'Remove the logo', params: IdParams, body: LogoRemoval, response: { 200: Team } } },
    async ({ caller, params, body }) => {
      await caller.write((tx) => removeLogo(tx, caller.userId, params.id, body));
      return viewTeam(caller.read(), core.table.league, caller.userId, params.id);
    },
  );

  api.get(
    '/teams/:id/logo/:logoId',
    { config: { public: true }, schema: { summary: 'A logo', params: IdParams.extend({ logoId: Id }) } },
    async ({ params }, reply) => {
      const image = await loadLogo(core.database.reader(), params.id, params.logoId);
      return reply
        .type(LOGO_TYPE)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('x-content-type-options', 'nosniff')
        .send(image);
    },
  );
}
