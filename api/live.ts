import type { WebSocket } from 'ws';
import { z } from 'zod';

import { CLOSE, PING } from '@/domain/liveProtocol';
import { Refusal } from '@/server/refusal';
import { Hello, Watch } from '@/types/live';

import type { Api } from './plumbing/context';
import type { Gate } from './plumbing/gate';
import type { Listener } from './plumbing/listeners';
import { malformed } from './plumbing/refusals';
import type { SocketHub } from './plumbing/socketHub';

const SIGN_IN_WITHIN_MS = 5000;
const CHECK_ALIVE_MS = 30_000;
const MAX_MESSAGES_PER_CHECK = 60;

/** Drops a socket whose link has died without a word, or which talks too much. */
function dropIfDeadOrFlooding(socket: WebSocket): void {
  let hasAnswered = true;
  let messages = 0;
  const timer = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    messages = 0;
    socket.ping();
  }, CHECK_ALIVE_MS);
  const count = (): void => {
    if (++messages > MAX_MESSAGES_PER_CHECK) socket.terminate();
  };
  socket.on('pong', () => (hasAnswered = true));
  socket.on('message', count).on('ping', count).on('pong', count);
  socket.once('close', () => clearInterval(timer));
}

function closeCodeFor(error: unknown): number {
  if (error instanceof Refusal) return error.status === 401 ? CLOSE.signedOut : CLOSE.tooMany;
  return error instanceof SyntaxError || error instanceof z.ZodError ? CLOSE.malformed : CLOSE.tryAgain;
}

const closing = (socket: WebSocket) => (error: unknown) => socket.close(closeCodeFor(error));

export function liveRoutes(api: Api, gate: Gate, hub: SocketHub): void {
  async function signIn(socket: WebSocket, text: string): Promise<void> {
    const hello = Hello.parse(JSON.parse(text));
    const listener = await hub.join(socket, await gate.sessionFor(hello.token), hello);
    if (listener) socket.on('message', (data) => void receive(listener, String(data)).catch(closing(socket)));
  }

  async function receive(listener: Listener, text: string): Promise<void> {
    if (text === PING) hub.answerPing(listener);
    else if (text.startsWith('{')) await hub.watch(listener, Watch.parse(JSON.parse(text)));
  }

  // Public in name only: browsers cannot send headers here, so the token is the first message.
  api.route({
    method: 'GET',
    url: '/live',
    config: { public: true },
    schema: {
      summary: 'A WebSocket that tells of changes to the table and to reads',
      description: 'The first message is `{token}`. The API page of the docs describes the rest.',
    },
    handler() {
      throw malformed('open this route as a WebSocket');
    },
    wsHandler(socket) {
      dropIfDeadOrFlooding(socket);
      const signInTimer = setTimeout(() => socket.close(CLOSE.tooSlowToSignIn), SIGN_IN_WITHIN_MS);
      socket.once('close', () => clearTimeout(signInTimer));
      socket.once('message', (data) => {
        clearTimeout(signInTimer);
        signIn(socket, String(data)).catch(closing(socket));
      });
    },
  });
}
