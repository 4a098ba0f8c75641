import type { WebSocket } from 'ws';

import { CLOSE } from '@/domain/liveProtocol';
import { encodeTeams, TABLE_FORMAT } from '@/domain/tableFormat';
import { storedSession, type Session } from '@/server/accounts/sessions';
import type { Core } from '@/server/core';
import { staleTopics, type News } from '@/server/live/news';
import type { Hello, LiveContent, LiveMessage, Topic, Watch } from '@/types/live';

import { Listeners, type Listener, type Untold } from './listeners';
import { Turns } from './turns';

const SOCKETS_PER_ACCOUNT = 20;
/** A reader this far behind is dropped. It reconnects and catches up. */
const MAX_UNSENT_BYTES = 512 * 1024;
/** A bigger change is announced by its version alone, and phones fetch it compressed. */
const MAX_TEAMS_PER_MESSAGE = 100;

/** When many phones are to do one thing, each is given this much of the time over which they spread it. */
const MS_PER_PHONE = { refetch: 10, fetchBoard: 3, fetchTable: 3, reconnect: 3 };
const MAX_SPREAD_MS = 120_000;
/** So few phones need not wait. */
const MIN_CROWD = 50;

const spreadFor = (phones: number, task: keyof typeof MS_PER_PHONE): number =>
  phones < MIN_CROWD ? 0 : Math.min(MAX_SPREAD_MS, phones * MS_PER_PHONE[task]);

/** The signed-in sockets of this process, and what each is told, and when. */
export class SocketHub {
  private readonly listeners = new Listeners();
  private readonly turns = new Turns<Listener>((listener) => this.tell(listener));
  /** By the version that a listener holds, which most share. Kept until the log moves on. */
  private readonly tableMessages = new Map<number | undefined, Buffer>();
  private tableMessagesAt = { version: 0, position: 0 };

  constructor(private readonly core: Core) {
    core.on('table', (news) => {
      for (const listener of this.listeners.all) {
        // One account can rename a team many times a second, but a result takes two.
        if (news === 'scores' && listener.wantsScoresAtOnce) this.turns.atOnce(listener);
        else this.turns.inTime(listener);
      }
    });
    core.on('stale', (news) => this.spread(news));
    core.on('sessions', (userId) => this.listeners.ofUser(userId).forEach((one) => this.closeIfEnded(one)));
    core.on('reset', () => {
      for (const { socket } of this.listeners.all) socket.close(CLOSE.tryAgain);
    });
  }

  /** Answers the first message with all that the phone has missed. Undefined if the socket is not taken. */
  async join(socket: WebSocket, session: Session, hello: Hello): Promise<Listener | undefined> {
    await this.core.catchUpTo(Math.max(hello.version ?? 0, hello.watch?.since ?? 0));
    if (socket.readyState !== socket.OPEN) return undefined;
    if (this.listeners.ofUser(session.userId).length >= SOCKETS_PER_ACCOUNT)
      return void socket.close(CLOSE.tooMany);

    const listener: Listener = {
      socket,
      session,
      readsLines: hello.tableFormat === TABLE_FORMAT,
      interest: undefined,
      wantsScoresAtOnce: true,
      version: hello.version ?? this.core.table.stamp.version,
      untold: undefined,
    };
    this.listeners.add(listener);
    socket.once('close', () => {
      this.listeners.remove(listener);
      this.turns.cancel(listener);
    });
    if (hello.watch) this.startWatch(listener, hello.watch);
    this.tellStale(listener);
    // Phones arrive spread out already, so one that is far behind fetches without waiting.
    this.send(listener, this.tableMessage(listener, 0));
    listener.version = this.core.table.stamp.version;
    // A sign-out that was heard while the token was being checked found no socket to close.
    this.closeIfEnded(listener);
    return listener;
  }

  async watch(listener: Listener, watch: Watch): Promise<void> {
    await this.core.catchUpTo(watch.since);
    if (!this.listeners.all.has(listener)) return;
    this.startWatch(listener, watch);
    this.tell(listener);
  }

  answerPing(listener: Listener): void {
    this.tellStale(listener);
    this.tellTable(listener);
  }

  private startWatch(listener: Listener, { topics, board, since, showsRankings = false }: Watch): void {
    const { recent } = this.core;
    const interest = {
      userId: listener.session.userId,
      topics: new Set(topics),
      board: board && { ...board, offerIds: new Set(board.offerIds) },
    };
    this.listeners.setInterest(listener, interest);
    listener.wantsScoresAtOnce = showsRankings;

    const unheard = recent.after(since ?? recent.end);
    // A recent position that the log never had means a restore, which every phone meets together.
    const isRestored = !unheard && (since ?? 0) > recent.start;
    listener.untold = {
      changedAt: {},
      ...listener.untold,
      spreadMs: isRestored ? spreadFor(this.listeners.all.size, 'refetch') : 0,
      answer: unheard ? 'complete' : 'missed',
    };
    for (const news of unheard ?? []) this.note(listener, staleTopics(news, interest), news.position, 0);
  }

  private spread(news: News): void {
    const audience = this.listeners.audienceOf(news);
    // On a busy server another offer is seldom far behind, and a Board that waits takes both in one fetch.
    const spreadMs = news.offer
      ? spreadFor(this.listeners.all.size, 'fetchBoard')
      : spreadFor(audience.size, 'refetch');
    for (const [listener, topics] of audience) {
      this.turns.atOnce(listener);
      if (news.hasLeft && news.offer && listener.interest?.board) {
        (this.note(listener, [], news.position, spreadMs).goneOfferIds ??= []).push(news.offer.id);
        continue;
      }
      this.note(listener, topics, news.position, spreadMs);
      // It will fetch its offers and then watch again. More news of the board before that would tell it nothing.
      if (topics.includes('board')) this.listeners.mute(listener, 'board');
    }
  }

  private note(listener: Listener, topics: readonly Topic[], position: number, spreadMs: number): Untold {
    const untold = (listener.untold ??= { changedAt: {}, spreadMs });
    untold.spreadMs = Math.min(untold.spreadMs, spreadMs);
    for (const topic of topics) untold.changedAt[topic] = position;
    return untold;
  }

  /** Topics first: each message's position says that nothing before it is left untold. */
  private tell(listener: Listener): void {
    this.tellStale(listener);
    if (listener.version !== this.core.table.stamp.version) this.tellTable(listener);
  }

  private tellStale(listener: Listener): void {
    if (!listener.untold) return;
    const { spreadMs, ...untold } = listener.untold;
    listener.untold = undefined;
    const topics = Object.keys(untold.changedAt) as Topic[];
    this.send(listener, this.encode({ type: 'stale', topics, ...untold }, spreadMs));
  }

  /** Built once for all the listeners that hold the same version. */
  private tellTable(listener: Listener): void {
    const [{ version }, position] = [this.core.table.stamp, this.core.recent.end];
    if (version !== this.tableMessagesAt.version || position !== this.tableMessagesAt.position) {
      this.tableMessages.clear();
      this.tableMessagesAt = { version, position };
    }

    const from = listener.readsLines ? listener.version : undefined;
    const bytes =
      this.tableMessages.get(from) ??
      this.tableMessage(listener, spreadFor(this.listeners.all.size, 'fetchTable'));
    this.tableMessages.set(from, bytes);
    listener.version = version;
    this.send(listener, bytes);
  }

  private tableMessage(listener: Listener, spreadMs: number): Buffer {
    const { table } = this.core;
    const from = listener.version;
    if (from === table.stamp.version || !listener.readsLines)
      return this.encode({ type: 'version', ...table.stamp });
    const changes = table.changesSince(from, MAX_TEAMS_PER_MESSAGE);
    if (!changes) return this.encode({ type: 'version', ...table.stamp }, spreadMs);
    const { changed, removedIds } = changes;
    return this.encode({
      type: 'table',
      from,
      ...table.stamp,
      teams: encodeTeams(changed),
      removedIds: [...removedIds],
    });
  }

  private encode(content: LiveContent, spreadMs = 0): Buffer {
    const message: LiveMessage = {
      ...content,
      position: this.core.recent.end,
      spreadMs: spreadMs || undefined,
      reconnectMs: spreadFor(this.listeners.all.size, 'reconnect') || undefined,
    };
    return Buffer.from(JSON.stringify(message));
  }

  private send({ socket }: Listener, bytes: Buffer): void {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(bytes, { binary: false });
  }

  private closeIfEnded({ socket, session }: Listener): void {
    storedSession(this.core.database.reader(), session.tokenHash).then(
      (stored) => stored ?? socket.close(CLOSE.signedOut),
      () => socket.close(CLOSE.tryAgain),
    );
  }
}
