import type { FastifyRequest } from 'fastify';

import { APP_FORMAT_HEADER } from '@/domain/appFormat';
import { updateRequired } from '@/server/refusal';

const MAX_SESSIONS = 50_000;
/** The first app deletes a saved read that is refused, and its successor needs this one to open offline. */
const STILL_READABLE = /^\/api\/(me$|rankings)/;

/**
 * The first release of the app names no format. It is known by asking for the table without one, in a bare `en`
 * or `ko`. Its reads are then refused, so that each screen says to update. Its writes are served: it deletes a
 * queued write that is refused.
 */
export class FirstApps {
  private readonly sessions = new Set<string>();

  refuseReads({ method, url, headers, routeOptions }: FastifyRequest, tokenHash: string): void {
    if (method !== 'GET' || headers[APP_FORMAT_HEADER] || !/^(en|ko)$/.test(headers['accept-language'] ?? ''))
      return;
    if (url === '/api/rankings/table') {
      if (this.sessions.size >= MAX_SESSIONS) this.sessions.clear();
      this.sessions.add(tokenHash);
    }
    if (this.sessions.has(tokenHash) && !STILL_READABLE.test(routeOptions.url ?? '')) throw updateRequired();
  }
}
