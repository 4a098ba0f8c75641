import type { AxiosRequestConfig } from 'axios';

import { NATIONWIDE } from '@/domain/regions';
import { decodeTeams } from '@/domain/tableFormat';
import { chosenTeamId, rankingScope } from '@/store/choices';
import { isOnline } from '@/store/connection';
import type { Session } from '@/store/session';
import type { LiveMessage } from '@/types/live';

import { call, CallError, type Send } from './api/client';
import { LiveSocket } from './api/liveSocket';
import { resources } from './api/resources';
import { AlertFeed } from './notifier/alertFeed';
import { RankingTable } from './offline/rankingTable';
import { Reads } from './offline/reads';
import { remember } from './offline/remember';
import { SavedTable } from './offline/savedTable';
import { accountStorage, type DeviceStorage } from './offline/storage';
import { onWake } from './platform/host';
import { Writes } from './writes';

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
  private stops: (() => void)[] = [];

  constructor(
    readonly session: Session,
    private readonly onSignedOut: () => void,
  ) {
    this.storage = accountStorage(session.userId);
    this.reads = new Reads(this.storage, this.send);
    this.rankings = new RankingTable(new SavedTable(this.storage), this.send);
    this.alerts = new AlertFeed(this.storage, this.reads);
    this.writes = new Writes(this.storage, this.send, () => this.refreshAfterWrite());
    this.live = new LiveSocket(session.token, {
      onConnect: () => this.catchUp(),
      onMessage: (message) => this.receive(message),
      // One cheap call tells a lost network from a socket that alone is blocked.
      onDisconnect: () => void this.rankings.refresh(),
      onSignedOut,
    });
  }

  readonly send: Send = async <Reply>(request: AxiosRequestConfig) => {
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
      ]),
      this.reads.restore(),
      this.writes.restore(),
    ]);
    this.stops = [
      ...remembering,
      this.reads.watch(resources.me()),
      onWake(() => this.live.connect()),
      isOnline.subscribe(() => {
        if (isOnline.get() && !this.live.isConnected) this.catchUp();
      }),
    ];
    this.alerts.start();
    this.live.connect();
    void this.rankings.refresh();
    void this.writes.flush();
  }

  async close(): Promise<void> {
    for (const stop of this.stops) stop();
    for (const part of [this.live, this.writes, this.rankings]) part.close();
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

  private catchUp(): void {
    void this.reads.invalidate();
    void this.writes.flush();
  }

  private receive(message: LiveMessage): void {
    if (message.type === 'version') return this.rankings.receiveVersion(message);
    if (message.type === 'stale') return void this.reads.invalidate(message.topics);
    this.rankings.receive(message);
    void this.reads.invalidate(decodeTeams(message.teams).map(({ id }) => `team:${id}` as const));
  }
}
