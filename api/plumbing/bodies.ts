import multipart from '@fastify/multipart';

import { LOGO_TOO_LARGE, MAX_LOGO_BYTES } from '@/domain/team';
import { Refusal, tooManyRequests } from '@/server/refusal';

import type { Api } from './context';
import { malformed } from './refusals';

const MAX_LEVELS = 16;
const MAX_VALUES = 1000;
/** Normalising a run of marks takes time by the square of its length. Unicode's stream-safe limit is 30. */
const ENDLESS_MARKS = /\p{M}{31}/u;

/** Up to here a photo that is too large is read to its end first, since some clients miss an early refusal. */
const MAX_FORM_BYTES = 4 * MAX_LOGO_BYTES;
/** Each is held in memory until its image has been made small. */
const UPLOADS_PER_ACCOUNT = 4;

/** Why a body of allowed size would still be too costly to check, if it would. */
function excessIn(body: unknown): Refusal | null {
  const values = [{ value: body, level: 1 }];
  for (const { value, level } of values) {
    if (typeof value === 'string' && ENDLESS_MARKS.test(value))
      return malformed('text has over 30 combining marks in a row');
    if (typeof value !== 'object' || value === null) continue;
    if (level > MAX_LEVELS) return malformed(`JSON is nested over ${MAX_LEVELS} levels deep`);
    for (const inner of Object.values(value)) {
      if (values.push({ value: inner, level: level + 1 }) > MAX_VALUES)
        return malformed(`JSON has over ${MAX_VALUES} values`);
    }
  }
  return null;
}

export function acceptJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    void parseJson(request, text, (error, body) => done(error ?? excessIn(body), body));
  });
  // Many clients label a bodiless POST as JSON or as a form, which Fastify would refuse.
  api.addHook('onRequest', async ({ headers }) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
  });
}

/** The only upload is a logo. */
export async function acceptUploads(api: Api): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: MAX_LOGO_BYTES, files: 1, parts: 10, fieldSize: 1024 },
  });

  const underWay = new Map<string, number>();
  function count(userId: string, step: number): number {
    const total = (underWay.get(userId) ?? 0) + step;
    if (total > 0) underWay.set(userId, total);
    else underWay.delete(userId);
    return total;
  }

  api.addHook('preHandler', async (request, { raw: response }) => {
    if (!request.isMultipart() || request.routeOptions.config.public || response.closed) return;
    if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw new Refusal(413, LOGO_TOO_LARGE);

    const { userId } = request.caller;
    response.once('close', () => count(userId, -1));
    if (count(userId, 1) > UPLOADS_PER_ACCOUNT) throw tooManyRequests(1000);
  });
}
