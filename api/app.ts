import { createServer } from 'node:http';

import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { MAX_SOCKET_MESSAGE_BYTES, POSITION_HEADER } from '@/domain/liveProtocol';
import type { Core } from '@/server/core';
import { Refusal, updateRequired } from '@/server/refusal';
import type { Settings } from '@/server/settings';

import { authRoutes } from './auth';
import { boardRoutes } from './board';
import { healthRoutes } from './health';
import { historyRoutes } from './history';
import { liveRoutes } from './live';
import { logoRoutes } from './logos';
import { matchRoutes } from './matches';
import { meRoutes } from './me';
import { notificationRoutes } from './notifications';
import { offerRoutes } from './offers';
import { acceptJson, acceptUploads } from './plumbing/bodies';
import { compressReads } from './plumbing/compression';
import type { Api } from './plumbing/context';
import { Gate, isFromOldApp } from './plumbing/gate';
import { describeApi } from './plumbing/openapi';
import { PageCache, sendPage } from './plumbing/pageCache';
import { errorHandler, NO_SUCH_ROUTE } from './plumbing/refusals';
import { SocketHub } from './plumbing/socketHub';
import { validatorCompiler } from './plumbing/validation';
import { serveWebApp } from './plumbing/webApp';
import { rankingRoutes } from './rankings';
import { reportRoutes } from './reports';
import { resultRoutes } from './results';
import { tableRoutes } from './table';
import { teamRoutes } from './teams';
import { tournamentRoutes } from './tournaments';

const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
/** Longer than the minute for which proxies usually keep a connection, so they close first. */
const KEEP_ALIVE_MS = 72_000;

async function registerApi(
  api: Api,
  core: Core,
  settings: Settings,
  gate: Gate,
  pages: PageCache,
): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  // Replies are parsed by their schemas, which drops every field that a schema does not name.
  api.setSerializerCompiler(serializerCompiler);
  compressReads(api);
  acceptJson(api);
  await acceptUploads(api);
  await describeApi(api);

  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (isFromOldApp(request.raw)) throw updateRequired();
    if (request.routeOptions.config.public) return;
    request.caller = await gate.admit(request);
    // Taken before the route reads anything, so the reply holds every change up to it.
    reply.header(POSITION_HEADER, core.recent.end);
  });

  healthRoutes(api, core);
  authRoutes(api, core, settings);
  meRoutes(api);
  rankingRoutes(api, core, gate, pages);
  tableRoutes(api, core, gate, pages);
  teamRoutes(api, core);
  historyRoutes(api);
  reportRoutes(api);
  logoRoutes(api, core);
  boardRoutes(api);
  offerRoutes(api);
  resultRoutes(api);
  matchRoutes(api, core);
  tournamentRoutes(api);
  notificationRoutes(api);
  liveRoutes(api, gate, new SocketHub(core));
  api.all('/*', { config: { public: true }, schema: { hide: true } }, refuseUnknownRoute);
}

function refuseUnknownRoute(): never {
  throw new Refusal(404, NO_SUCH_ROUTE);
}

/** The HTTP and WebSocket server: the API under `/api`, and the web build, if given, everywhere else. */
export async function createApp(core: Core, settings: Settings, webRoot?: string): Promise<FastifyInstance> {
  const gate = new Gate(core, settings.RATE_LIMIT);
  const pages = new PageCache(core);

  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: (_address, hop) => hop < settings.TRUST_PROXY,
    // A request that arrives on an open connection during a stop is served, not refused in Fastify's words.
    return503OnClosing: false,
    frameworkErrors: errorHandler(core),
    serverFactory(route) {
      // A ranking page that is already built, for a session that is already known, skips the router.
      const server = createServer(
        { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_MS },
        (request, response) => {
          const page = request.method === 'GET' && server.listening ? pages.ready(request) : undefined;
          if (page && gate.admitsAtOnce(request)) sendPage(request, response, page);
          else route(request, response);
        },
      );
      // Without this, a client that stops reading would hold its reply in memory for good.
      return server.setTimeout(REQUEST_TIMEOUT_MS);
    },
  });
  app.setErrorHandler(errorHandler(core));
  app.setNotFoundHandler(refuseUnknownRoute);
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(
    (api) => registerApi(api.withTypeProvider<ZodTypeProvider>(), core, settings, gate, pages),
    {
      prefix: '/api',
    },
  );
  if (webRoot) await app.register((web) => serveWebApp(web, webRoot));
  return app;
}
