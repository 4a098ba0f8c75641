import type { WebSocket } from 'ws';

import type { TeamChanges } from '@/domain/league';
import { CLOSE } from '@/domain/liveProtocol';
import { encodeTeams } from '@/domain/tableFormat';
import { storedSession, type Session } from '@/server/accounts/sessions';
import type { Core } from '@/server/core';
import type { LiveMessage } from '@/types/live';

const SOCKETS_PER_ACCOUNT = 20;
/** A reader this far behind is dropped. It reconnects and refetches. */
const MAX_UNSENT_BYTES = 512 * 1024;
/** A bigger change is announced by its version alone, and phones fetch the compressed table. */
const MAX_TEAMS_PER_MESSAGE = 1000;

/** The signed-in sockets of this process, and what each is told. */
export class SocketHub {
  private readonly byUser = new Map<string, Map<WebSocket, Session>>();

  constructor(private readonly core: Core) {
    core.on('table', (from, changes) => this.send(this.tableMessage(from, changes), this.sockets()));
    core.on('stale', ({ topics, userIds }) => this.send({ type: 'stale', topics }, this.sockets(userIds)));
    core.on('sessions', (userId) => this.closeEndedSessions(userId));
    core.on('reset', () => {
      for (const socket of this.sockets()) socket.close(CLOSE.tryAgain);
    });
  }

  join(socket: WebSocket, session: Session): void {
    const own = this.byUser.get(session.userId) ?? new Map<WebSocket, Session>();
    if (own.size >= SOCKETS_PER_ACCOUNT) return socket.close(CLOSE.tooMany);
    this.byUser.set(session.userId, own.set(socket, session));
    socket.once('close', () => {
      own.delete(socket);
      if (own.size === 0) this.byUser.delete(session.userId);
    });
    this.sendVersion(socket);
    // A sign-out that was heard while the token was being checked found no socket to close.
    this.closeIfEnded(socket, session);
  }

  sendVersion(socket: WebSocket): void {
    this.send({ type: 'version', ...this.core.table.stamp }, [socket]);
  }

  private tableMessage(from: number, { changed, removedIds }: TeamChanges): LiveMessage {
    const { stamp } = this.core.table;
    if (changed.length + removedIds.length > MAX_TEAMS_PER_MESSAGE) return { type: 'version', ...stamp };
    return { type: 'table', from, ...stamp, teams: encodeTeams(changed), removedIds: [...removedIds] };
  }

  private *sockets(userIds: Iterable<string> = this.byUser.keys()): Generator<WebSocket> {
    for (const userId of new Set(userIds)) yield* this.byUser.get(userId)?.keys() ?? [];
  }

  private send(message: LiveMessage, sockets: Iterable<WebSocket>): void {
    const bytes = Buffer.from(JSON.stringify(message));
    for (const socket of sockets) {
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else socket.send(bytes, { binary: false });
    }
  }

  private closeEndedSessions(userId: string): void {
    for (const [socket, session] of this.byUser.get(userId) ?? []) this.closeIfEnded(socket, session);
  }

  private closeIfEnded(socket: WebSocket, { tokenHash }: Session): void {
    storedSession(this.core.database.reader(), tokenHash).then(
      (stored) => stored ?? socket.close(CLOSE.signedOut),
      () => socket.close(CLOSE.tryAgain),
    );
  }
}
