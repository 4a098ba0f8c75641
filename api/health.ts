import { z } from 'zod';

import type { Core } from '@/server/core';
import { lastChange } from '@/server/db/changes';

import type { Api } from './plumbing/context';

export function healthRoutes(api: Api, core: Core): void {
  api.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await lastChange(core.database.db);
      return { status: 'ok' as const };
    },
  );
}
