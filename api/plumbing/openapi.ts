import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '@/package.json';
import { RefusalBody } from '@/types/common';

import type { Api } from './context';

/** Serves an OpenAPI document made from the routes' own schemas. Register it before the routes. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'VolleyRank', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          security: rest.route.config?.public ? [] : [{ session: [] }],
          response: { ...(schema?.response as object | undefined), default: RefusalBody },
        },
      }),
  });
  api.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () => api.swagger());
}
