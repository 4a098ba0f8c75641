import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { LiveSocket } from '@/lib/api/liveSocket';
import { isOnline } from '@/store/connection';

vi.mock('@/lib/platform/server', () => ({ SERVER_ORIGIN: 'https://volleyrank.example' }));

let sockets;
let listener;

beforeEach(() => {
  vi.useFakeTimers();
  sockets = [];
  vi.stubGlobal(
    'WebSocket',
    class {
      constructor(url) {
        sockets.push(Object.assign(this, { url, openedAt: Date.now(), send: vi.fn(), close: vi.fn() }));
      }
    },
  );
  listener = {
    hello: () => ({ token: 'secret' }),
    onConnect: vi.fn(),
    onMessage: vi.fn(),
    onUnreachable: vi.fn(),
    onSignedOut: vi.fn(),
  };
  new LiveSocket(listener).connect();
});

afterEach(() => vi.useRealTimers());

const answer = () => sockets.at(-1).onmessage({ data: '{"type":"version"}' });

it('sends the token as its first message, never in the address', () => {
  sockets[0].onopen();
  expect([sockets[0].url, sockets[0].send.mock.calls]).toEqual([
    'wss://volleyrank.example/api/live',
    [['{"token":"secret"}']],
  ]);
});

it('backs off with jitter up to 20 seconds, and starts again after an answer', () => {
  function nextWait() {
    const closedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    vi.advanceTimersToNextTimer();
    return sockets.at(-1).openedAt - closedAt;
  }
  const random = vi.spyOn(Math, 'random').mockReturnValue(1);
  expect(Array.from({ length: 8 }, nextWait)).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 20_000, 20_000]);
  answer();
  random.mockReturnValue(0);
  expect([nextWait(), nextWait()]).toEqual([250, 500]);
});

it('takes an unanswered heartbeat for offline, and reconnects', () => {
  answer();
  vi.advanceTimersByTime(15_000);
  expect([sockets[0].send.mock.lastCall, isOnline.get()]).toEqual([['ping'], true]);
  vi.advanceTimersByTime(9000);
  expect([isOnline.get(), sockets.length]).toEqual([false, 2]);
  answer();
  expect([isOnline.get(), listener.onConnect.mock.calls.length]).toEqual([true, 2]);
});

it('spreads its return over the time that a busy server named, and reports only a failed attempt', () => {
  sockets[0].onmessage({ data: '{"type":"version","reconnectMs":6000}' });
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const closedAt = Date.now();

  sockets[0].onclose({ code: 1001 });
  vi.advanceTimersToNextTimer();
  expect([sockets[1].openedAt - closedAt, listener.onUnreachable.mock.calls.length]).toEqual([5375, 0]);
  sockets[1].onclose({ code: 1006 });
  expect(listener.onUnreachable).toHaveBeenCalledOnce();
});
