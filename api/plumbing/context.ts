import type { IncomingMessage, ServerResponse } from 'node:http';

import type { FastifyBaseLogger, FastifyInstance, FastifyRequest, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Language } from '@/domain/problem';
import type { Session } from '@/server/accounts/sessions';
import type { Reader, Work } from '@/server/db/database';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The signed-in person behind a request, and their way to the database. */
export interface Caller extends Session {
  read(): Reader;
  /** Honours the request's `Idempotency-Key`, so the work's result must survive JSON. `upload` is the body of one that has a file. */
  write<T>(work: Work<T>, upload?: Buffer): Promise<T>;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not marked `public`. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}

/** Whichever of Korean and English the request lists first. */
export const languageOf = (request: FastifyRequest): Language =>
  /(?:^|,)\s*(ko|en)\b/i.exec(request.headers['accept-language'] ?? '')?.[1]?.toLowerCase() === 'ko'
    ? 'ko'
    : 'en';
