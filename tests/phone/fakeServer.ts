import { vi } from 'vitest';

import { POSITION_HEADER } from '@/domain/liveProtocol';
import { CallError } from '@/lib/api/client';

/** A `Send` whose requests wait until the test answers them. Needs fake timers. */
export function fakeServer() {
  const waiting = [];
  const urls = [];
  const settle = () => vi.advanceTimersByTimeAsync(0);
  return {
    urls,
    send: (request) =>
      new Promise((resolve, reject) => {
        urls.push(request.url);
        waiting.push({ request, resolve, reject });
      }),
    /** Answers the oldest request, as of this log position. */
    async answer(data, position = 0) {
      await settle();
      const { request, resolve } = waiting.shift();
      request.onHeaders?.({ [POSITION_HEADER]: String(position) });
      resolve(data);
      await settle();
    },
    async fail(status) {
      await settle();
      waiting.shift().reject(new CallError(status, { code: 'failed', message: 'No' }));
      await settle();
    },
  };
}
