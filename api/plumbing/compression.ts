import type { IncomingMessage } from 'node:http';
import { gzipSync } from 'node:zlib';

import type { Api } from './context';

/** A shorter reply fits one packet as it is. */
const MIN_LENGTH = 1000;
/** A list of offers shrinks to a fifth at this level, in less time than a trip to the thread pool takes. */
const FASTEST = { level: 1 };

export const takesGzip = (request: IncomingMessage): boolean =>
  /\bgzip(?!\s*;\s*q=0(\.0*)?\s*(,|$))/.test(request.headers['accept-encoding'] ?? '');

/** Compresses the JSON that reads answer with. Ranking pages keep their own compressed bytes. */
export function compressReads(api: Api): void {
  api.addHook('onSend', (request, reply, payload, done) => {
    const isLong = typeof payload === 'string' && payload.length >= MIN_LENGTH;
    if (!isLong || request.method !== 'GET' || !takesGzip(request.raw)) return done(null, payload);
    reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
    done(null, gzipSync(payload, FASTEST));
  });
}
