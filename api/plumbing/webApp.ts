import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Exported files with a content hash in their name, which never change. */
const HASHED = /[.-][0-9a-f]{32}\./;

/** The web build. Helmet wraps this alone: its headers are for pages, and would slow every API call. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Upgrading would break plain HTTP on a home network; a picked logo is previewed from a blob.
      directives: { upgradeInsecureRequests: null, imgSrc: ["'self'", 'data:', 'blob:'] },
    },
  });
  await app.register(serveFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    wildcard: false,
    globIgnore: ['**/*.gz', '**/*.br'],
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header(
      'cache-control',
      HASHED.test(request.routeOptions.url ?? '') ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  });
  // Every other path is one of the app's own screens, unless it names a file of an older build.
  app.get('/*', (request, reply) =>
    HASHED.test(request.url) ? reply.code(404).send() : reply.sendFile('index.html'),
  );
}
