import { CLOSE, PING } from '@/domain/liveProtocol';
import { isOnline } from '@/store/connection';
import type { Hello, LiveMessage, Watch } from '@/types/live';

import { SERVER_ORIGIN } from '../platform/server';

const PING_AFTER_MS = 15_000;
const ANSWER_WITHIN_MS = 8000;
const FIRST_RETRY_MS = 500;
const MAX_RETRY_MS = 20_000;
const MAX_SPREAD_MS = 12_000;
/** About how long a server takes to start. A crowd that tries sooner only has to try again. */
const RESTART_MS = 2000;

export interface LiveListener {
  /** The first message on each new socket. */
  hello(): Hello;
  onConnect(): void;
  onMessage(message: LiveMessage): void;
  /** An attempt to connect has failed. */
  onUnreachable(): void;
  onSignedOut(): void;
}

/** The socket to the server, kept up for as long as someone is signed in. */
export class LiveSocket {
  isConnected = false;
  private socket: WebSocket | undefined;
  /** One timer serves in turn for the retry, the next ping and the wait for an answer. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  /** Grows with the number of phones that the server holds. */
  private reconnectMs = 0;

  constructor(private readonly listener: LiveListener) {}

  connect(): void {
    this.close();
    const socket = new WebSocket(`${SERVER_ORIGIN.replace(/^http/, 'ws')}/api/live`);
    socket.onopen = () => socket.send(JSON.stringify(this.listener.hello()));
    socket.onmessage = ({ data }) => this.receive(JSON.parse(data as string) as LiveMessage);
    socket.onclose = ({ code }) => (code === CLOSE.signedOut ? this.listener.onSignedOut() : this.retry());
    this.socket = socket;
    this.after(ANSWER_WITHIN_MS, () => this.retry());
  }

  send(watch: Watch): void {
    if (this.isConnected) this.socket?.send(JSON.stringify(watch));
  }

  close(): void {
    clearTimeout(this.timer);
    this.isConnected = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private receive(message: LiveMessage): void {
    const isFirst = !this.isConnected;
    this.isConnected = true;
    this.failures = 0;
    this.reconnectMs = message.reconnectMs ?? 0;
    isOnline.set(true);
    this.after(PING_AFTER_MS, () => this.ping());
    if (isFirst) this.listener.onConnect();
    this.listener.onMessage(message);
  }

  /** A dead link leaves a socket open and silent, so only an unanswered ping reveals it. */
  private ping(): void {
    this.socket?.send(PING);
    this.after(ANSWER_WITHIN_MS, () => {
      isOnline.set(false);
      this.retry();
    });
  }

  /** Backs off with jitter, so that a restarted server is not met by every phone at once. */
  private retry(): void {
    const wasConnected = this.isConnected;
    this.close();
    const ceiling = Math.min(MAX_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures);
    this.failures += 1;
    const spreadMs = Math.min(MAX_SPREAD_MS, this.reconnectMs);
    const soonestMs = ceiling / 2 + Math.min(RESTART_MS, spreadMs);
    this.after(soonestMs + (ceiling / 2 + spreadMs) * Math.random(), () => this.connect());
    if (!wasConnected) this.listener.onUnreachable();
  }

  private after(delayMs: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }
}
