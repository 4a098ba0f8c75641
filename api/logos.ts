import type { FastifyRequest } from 'fastify';

import { LOGO_TOO_LARGE } from '@/domain/team';
import type { Core } from '@/server/core';
import { errorCode } from '@/server/db/engine';
import { Refusal } from '@/server/refusal';
import { loadLogo, LOGO_TYPE, prepareLogo, saveLogo } from '@/server/teams/logos';
import { viewTeam } from '@/server/teams/teamPage';
import { loadManagedTeam } from '@/server/teams/teams';
import { Id, IdParams } from '@/types/common';
import { Team } from '@/types/teams';

import type { Api } from './plumbing/context';
import { malformed } from './plumbing/refusals';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file) return await file.toBuffer();
  } catch (error) {
    if (errorCode(error) === 'FST_REQ_FILE_TOO_LARGE') throw new Refusal(413, LOGO_TOO_LARGE);
  }
  throw malformed('send the logo as the one file of a multipart form');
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
      // Checked here as well as in the write, so that no stranger's image is ever decoded.
      await loadManagedTeam(caller.read(), caller.userId, params.id);
      const image = await prepareLogo(await readUpload(request));
      await caller.write((tx) => saveLogo(tx, caller.userId, params.id, image));
      return viewTeam(caller.read(), core.table.league, caller.userId, params.id);
    },
  );

  api.get(
    '/teams/:id/logo/:logoId',
    { config: { public: true }, schema: { summary: 'A logo', params: IdParams.extend({ logoId: Id }) } },
    async ({ params }, reply) => {
      const image = await loadLogo(core.store.reader(), params.id, params.logoId);
      return reply
        .type(LOGO_TYPE)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('x-content-type-options', 'nosniff')
        .send(image);
    },
  );
}
