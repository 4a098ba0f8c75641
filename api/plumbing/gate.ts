import type { IncomingMessage } from 'node:http';

import type { FastifyRequest } from 'fastify';

import { APP_FORMAT_HEADER, MIN_APP_FORMAT } from '@/domain/appFormat';
import { MINUTE } from '@/domain/koreaTime';
import { signedOut, storedSession, type Session } from '@/server/accounts/sessions';
import type { Core } from '@/server/core';
import type { Work } from '@/server/db/database';
import { onceForKey } from '@/server/db/idempotency';
import { tooManyRequests } from '@/server/refusal';
import { digest } from '@/server/util/ids';
import { RateLimit } from '@/server/util/rateLimit';

import type { Caller } from './context';
import { FirstApps } from './firstApps';

const BEARER = /^bearer /i;

function tokenOf({ headers: { authorization = '' } }: IncomingMessage): string {
  return BEARER.test(authorization) ? authorization.slice('bearer '.length) : '';
}

/** A program that names no format follows the docs, and is served. */
export const isFromOldApp = ({ headers }: IncomingMessage): boolean =>
  Number(headers[APP_FORMAT_HEADER] || NaN) < MIN_APP_FORMAT;

/** Lets in signed-in people, each up to their account's rate limit. */
export class Gate {
  private readonly limit: RateLimit;
  private readonly firstApps = new FirstApps();

  constructor(
    private readonly core: Core,
    requestsPerMinute: number,
  ) {
    this.limit = new RateLimit(requestsPerMinute, MINUTE);
  }

  /** The quick check, from memory alone. False decides nothing: `admit` then gives the answer. */
  admitsAtOnce(request: IncomingMessage): boolean {
    if (isFromOldApp(request)) return false;
    const now = this.core.database.clock();
    const session = this.core.sessions.peek(tokenOf(request), now);
    return session !== undefined && this.limit.take(session.userId, now) === 0;
  }

  async sessionFor(token: string): Promise<Session> {
    const session = token ? await this.core.sessions.find(token) : undefined;
    if (!session) throw signedOut();
    this.charge(session, 1);
    return session;
  }

  /** Counts so many requests against the account, or refuses if it has none left. */
  charge({ userId }: Session, requests: number): void {
    const wait = requests > 0 ? this.limit.take(userId, this.core.database.clock(), requests) : 0;
    if (wait > 0) throw tooManyRequests(wait);
  }

  async admit(request: FastifyRequest): Promise<Caller> {
    const session = await this.sessionFor(tokenOf(request.raw));
    this.firstApps.refuseReads(request, session.tokenHash);
    return {
      ...session,
      read: () => this.core.database.reader(),
      write: (work, upload) => this.writeAs(session, request, work, upload),
    };
  }

  private writeAs<T>(
    { userId, tokenHash }: Session,
    request: FastifyRequest,
    work: Work<T>,
    upload?: Buffer,
  ): Promise<T> {
    const key = request.headers['idempotency-key'];
    return this.core.writeAndCatchUp(async (tx) => {
      // The account may have been deleted while this write waited for its turn.
      if (!(await storedSession(tx, tokenHash))) throw signedOut();
      if (!key) return work(tx);
      const content = upload ? digest(upload) : request.body;
      const requestHash = digest(JSON.stringify([request.method, request.url, content]));
      return onceForKey(tx, { userId, key: String(key), requestHash }, work);
    });
  }
}
