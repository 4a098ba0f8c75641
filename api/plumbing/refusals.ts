import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Problem } from '@/domain/problem';
import type { Core } from '@/server/core';
import { Refusal } from '@/server/refusal';
import type { RefusalBody } from '@/types/common';

import { languageOf } from './context';

const UNAVAILABLE: Problem = {
  code: 'storage_unavailable',
  en: 'The server cannot reach or write to its database. Try again shortly.',
  ko: '서버가 데이터베이스를 사용할 수 없습니다. 잠시 후 다시 시도하세요.',
};
const INTERNAL: Problem = {
  code: 'internal',
  en: 'Something went wrong on the server.',
  ko: '서버에 문제가 생겼습니다.',
};
const TOO_LARGE: Problem = { code: 'too_large', en: 'The request is too large.', ko: '요청이 너무 큽니다.' };

export const NO_SUCH_ROUTE: Problem = {
  code: 'not_found',
  en: 'There is no such route.',
  ko: '존재하지 않는 주소입니다.',
};

export const malformed = (detail: string, status = 400): Refusal =>
  new Refusal(status, {
    code: 'invalid_request',
    en: `The request is not valid: ${detail}`,
    ko: `잘못된 요청입니다: ${detail}`,
  });

function sendRefusal(
  request: FastifyRequest,
  reply: FastifyReply,
  { status, problem, extras }: Refusal,
): FastifyReply {
  const { retryAfterMs, ...details } = extras;
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  const body: RefusalBody = { code: problem.code, message: problem[languageOf(request)], ...details };
  return reply.code(status).type('application/json').send(JSON.stringify(body));
}

/** Gives every failure the one shape, `{code, message}`, and logs those that are the server's fault. */
export const errorHandler =
  (core: Core) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply => {
    const send = (refusal: Refusal): FastifyReply => sendRefusal(request, reply, refusal);
    if (error instanceof Refusal) return send(error);
    if (error.statusCode === 413) return send(new Refusal(413, TOO_LARGE));
    if (error.statusCode && error.statusCode < 500) return send(malformed(error.message, error.statusCode));

    // A request that outlasts a stop has lost its client, and finds the database closed.
    if (!core.isStopped) core.log.error(`${request.method} ${request.routeOptions.url}`, error);
    return send(
      core.database.engine.isOutage(error)
        ? new Refusal(503, UNAVAILABLE, { retryAfterMs: 5000 })
        : new Refusal(500, INTERNAL),
    );
  };
