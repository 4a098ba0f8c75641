import { MINUTE } from '@/domain/koreaTime';
import { NATIONWIDE } from '@/domain/regions';
import { TABLE_FORMAT } from '@/domain/tableFormat';
import { chosenTeamId, rankingDivision, rankingScope } from '@/store/choices';
import { isOnline } from '@/store/connection';
import type { Session } from '@/store/session';
import type { LiveMessage } from '@/types/live';

import { call, CallError, type ApiRequest, type Send } from './api/client';
import { Fetches } from './api/fetches';
import { LiveSocket } from './api/liveSocket';
import { resources } from './api/resources';
import { watchOf, WatchSender } from './api/watchSender';
import { AlertFeed } from './notifier/alertFeed';
import { RankingTable } from './offline/rankingTable';
import { Reads } from './offline/reads';
import { remember } from './offline/remember';
import { SavedTable } from './offline/savedTable';
import { accountStorage, type DeviceStorage } from './offline/storage';
import { onWake } from './platform/host';
import { Writes } from './writes';

/** Time alone changes some reads, as when a match starts. After a longer sleep they are fetched again. */
const MAX_AGE_ON_WAKING = 5 * MINUTE;

/**
 * Everything that belongs to the person signed in: their cache, outbox, socket and alerts. It is made
 * at sign-in and thrown away at sign-out, so nothing of one account can reach the next.
 */
export class Account {
  readonly reads: Reads;
  readonly rankings: RankingTable;
  readonly writes: Writes;
  readonly alerts: AlertFeed;
  private readonly storage: DeviceStorage;
  private readonly live: LiveSocket;
  private readonly fetches: Fetches;
  private readonly watches: WatchSender;
  private stops: (() => void)[] = [];

  constructor(
    readonly session: Session,
    private readonly onSignedOut: () => void,
  ) {
    this.storage = accountStorage(session.userId);
    this.fetches = new Fetches(this.send);
    this.reads = new Reads(this.storage, this.fetches.send);
    this.rankings = new RankingTable(new SavedTable(this.storage), this.fetches.send);
    this.alerts = new AlertFeed(this.storage, this.reads);
    this.writes = new Writes(this.storage, this.send, () => this.refreshAfterWrite());
    this.watches = new WatchSender(
      () => watchOf(this.reads.watched(), this.rankings.watchers.get() > 0),
      (watch) => this.live.send(watch),
    );
    this.live = new LiveSocket({
      hello: () => ({
        token: session.token,
        tableFormat: TABLE_FORMAT,
        version: this.rankings.versionToResume,
        watch: this.watches.take(),
      }),
      onConnect: () => this.resume(),
      onMessage: (message) => this.receive(message),
      // One cheap call tells a lost network from a socket that alone is blocked.
      onUnreachable: () => void this.rankings.refresh(),
      onSignedOut,
    });
  }

  readonly send: Send = async <Reply>(request: ApiRequest) => {
    try {
      return await call<Reply>(request, this.session.token);
    } catch (error) {
      if (error instanceof CallError && error.status === 401) this.onSignedOut();
      throw error;
    }
  };

  /** Resolves once what the device holds is ready to show. The network is not waited for. */
  async open(): Promise<void> {
    const [remembering] = await Promise.all([
      Promise.all([
        remember(this.storage, 'team', chosenTeamId, null),
        remember(this.storage, 'scope', rankingScope, NATIONWIDE),
        remember(this.storage, 'division', rankingDivision, null),
      ]),
      this.reads.restore(),
      this.writes.restore(),
    ]);
    this.stops = [
      ...remembering,
      this.reads.watch(resources.me()),
      this.reads.watchCount.subscribe(() => this.watches.changed()),
      this.rankings.watchers.subscribe(() => this.watches.changed()),
      onWake(() => this.wake()),
      isOnline.subscribe(() => isOnline.get() && this.comeOnline()),
    ];
    this.alerts.start();
    this.live.connect();
    void this.rankings.refresh();
    void this.writes.flush();
  }

  async close(): Promise<void> {
    for (const stop of this.stops) stop();
    for (const part of [this.live, this.watches, this.writes, this.reads, this.rankings]) part.close();
    await this.alerts.stop();
    this.storage.close();
  }

  /** Changes to the table come by socket, when there is one. */
  refreshTableIfCutOff(): void {
    if (!this.live.isConnected) void this.rankings.refresh();
  }

  private refreshAfterWrite(): void {
    void this.reads.invalidate();
    this.refreshTableIfCutOff();
  }

  /** The old socket may have died in silence, and a new one says what was missed. */
  private wake(): void {
    this.live.connect();
    this.fetches.resendStalled();
    this.reads.refreshUnsure(MAX_AGE_ON_WAKING);
  }

  /** Picks up what a lost link cut short. What changed meanwhile comes by socket. */
  private resume(): void {
    this.reads.refreshUnsure();
    void this.writes.flush();
  }

  private comeOnline(): void {
    this.fetches.resendStalled();
    if (this.live.isConnected) return this.resume();
    // The socket may be blocked for good, so nothing waits for it.
    this.live.connect();
    void this.reads.invalidate();
    void this.rankings.refresh();
    void this.writes.flush();
  }

  private receive(message: LiveMessage): void {
    if (message.type === 'table') this.rankings.receive(message);
    else if (message.type === 'version') this.rankings.receiveVersion(message, message.spreadMs);
    else {
      if (message.answer) this.watches.answered();
      this.reads.receiveStale(message);
    }
    this.reads.receivePosition(message.position, this.watches.isSettled);
  }
}
