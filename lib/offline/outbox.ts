import { isOnline } from '@/store/connection';
import { createSignal } from '@/store/signal';
import type { RefusalBody } from '@/types/common';

import { READ_KEYS, TABLE_KEYS, type DeviceStorage } from './storage';
import { newIdempotencyKey, type CallError, type Send } from '../api/client';
import { commonWords } from '../i18n/common';
import type { matchWords } from '../i18n/matches';
import { wordsNow } from '../i18n/words';

/** A key for each write, so that no save can overwrite another's, even from a second browser tab. */
export const OUTBOX_KEYS = 'outbox:';
const RETRY_MS = 10_000;
/** After so many faults of the server, a write stops holding up those about other matches. */
const MAX_FAULTS_IN_TURN = 2;

export interface Write<Body = object> {
  kind: keyof (typeof matchWords)['en']['writes'];
  url: string;
  body: Body;
  /** What to call it while it waits: a venue, or the two teams. */
  title: string;
  /** The match that it concerns, unless it creates one. */
  offerId?: string;
  /** The screen of its form, if that is neither New offer nor the match's Result Entry. */
  formPath?: string;
}

export interface WaitingWrite<Body = object> extends Write<Body> {
  /** The time of writing, then a random part. It sorts in order, and is sent as the `Idempotency-Key`. */
  key: string;
  /** Set until it first leaves the device. Without it, the server may have it already. */
  isUntried?: boolean;
  /** Why the server put it off last time, and how often a fault was the cause. */
  delay?: { message: string; faults: number };
  /** The server said no. It is not sent again, and stays until it is replaced or removed. */
  refusal?: RefusalBody;
}

export interface OutboxListener {
  /** The server took a write or refused it; either way, what is on screen may be out of date. */
  onAnswered(): void;
  /** A write was refused after its form had closed. */
  onRefused(write: WaitingWrite, error: CallError): void;
}

interface Submitter {
  resolve(stillWaiting: WaitingWrite | undefined): void;
  reject(error: CallError): void;
}

/** Writes that may wait for a signal. Each is stored before it is sent, and sent in order until answered. */
export class Outbox {
  /** Waiting and refused writes, oldest first. */
  readonly waiting = createSignal<readonly WaitingWrite[]>([]);
  private readonly submitters = new Map<string, Submitter>();
  private flushing: Promise<void> | undefined;
  private underWay: { key: string; done: Promise<unknown> } | undefined;
  private lastOrder = 0;
  private isClosed = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly send: Send,
    private readonly listener: OutboxListener,
  ) {}

  async restore(): Promise<void> {
    this.waiting.set(await this.storage.readAll<WaitingWrite>(OUTBOX_KEYS));
    this.lastOrder = parseInt(this.waiting.get().at(-1)?.key ?? '0', 10);
  }

  /**
   * Gives the write back if it has to wait. Rejects if the server refuses at once, so that the form can keep
   * what was typed. It takes the place of `replacedKey`, unless the server may have that one already.
   */
  async submit(write: Write, replacedKey?: string): Promise<WaitingWrite | undefined> {
    const entry = { ...write, key: this.nextKey(), isUntried: true };
    if (!(await this.store(entry))) throw new Error(wordsNow(commonWords).storageFull);
    const replaced = this.find(replacedKey);
    if (replaced?.isUntried && !replaced.refusal) await this.remove(replaced.key);

    this.waiting.set([...this.waiting.get(), entry]);
    const outcome = isOnline.get()
      ? new Promise<WaitingWrite | undefined>((resolve, reject) =>
          this.submitters.set(entry.key, { resolve, reject }),
        )
      : entry;
    void this.flush();
    const stillWaiting = await outcome;
    if (replaced?.refusal) await this.remove(replaced.key);
    return stillWaiting;
  }

  /** Withdraws a waiting write or dismisses a refused one. False if the server has taken it meanwhile. */
  async discard(key: string): Promise<boolean> {
    if (this.underWay?.key === key) await this.underWay.done;
    if (!this.find(key)) return false;
    await this.remove(key);
    return true;
  }

  flush(): Promise<void> {
    return (this.flushing ??= Promise.resolve().then(() => this.sendAll()));
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  /** Never earlier than the last key, even if the device's clock is put back. */
  private nextKey(): string {
    this.lastOrder = Math.max(Date.now(), this.lastOrder + 1);
    return `${this.lastOrder}-${newIdempotencyKey()}`;
  }

  private find(key?: string): WaitingWrite | undefined {
    return this.waiting.get().find((write) => write.key === key);
  }

  private store(write: WaitingWrite): Promise<boolean> {
    return this.storage.write(OUTBOX_KEYS + write.key, write, [READ_KEYS, TABLE_KEYS]);
  }

  private async update(write: WaitingWrite): Promise<void> {
    this.waiting.set(this.waiting.get().map((other) => (other.key === write.key ? write : other)));
    await this.store(write);
  }

  private async remove(key: string): Promise<void> {
    this.waiting.set(this.waiting.get().filter((write) => write.key !== key));
    await this.storage.remove([OUTBOX_KEYS + key]);
  }

  /** The oldest write to send, apart from those passed over and later ones about their matches. */
  private next(passed: readonly WaitingWrite[] = []): WaitingWrite | undefined {
    const isHeld = ({ key, offerId }: WaitingWrite): boolean =>
      passed.some((other) => other.key === key || (offerId !== undefined && other.offerId === offerId));
    return this.isClosed ? undefined : this.waiting.get().find((write) => !write.refusal && !isHeld(write));
  }

  private async sendAll(): Promise<void> {
    clearTimeout(this.retryTimer);
    const passed: WaitingWrite[] = [];
    let write = (await this.isWorthTrying()) ? this.next() : undefined;
    while (write) {
      const done = this.attempt(write);
      this.underWay = { key: write.key, done };
      const step = await done;
      this.underWay = undefined;
      if (step === 'pass') passed.push(write);
      write = step === 'stop' ? undefined : this.next(passed);
    }
    this.flushing = undefined;

    for (const [key, submitter] of this.submitters) submitter.resolve(this.find(key));
    this.submitters.clear();
    if (this.next()) this.retryTimer = setTimeout(() => void this.flush(), RETRY_MS);
  }

  /** A write that has waited is not sent blind: while it is untried, it can be withdrawn or replaced for certain. */
  private async isWorthTrying(): Promise<boolean> {
    const first = this.next();
    if (!first?.isUntried || this.submitters.has(first.key)) return true;
    return this.send({ url: '/health' }).then(
      () => true,
      ({ status }: CallError) => status > 0,
    );
  }

  private async attempt({ isUntried, ...write }: WaitingWrite): Promise<'next' | 'pass' | 'stop'> {
    const { key, url, body } = write;
    if (isUntried) await this.update(write);
    const error = await this.send({
      method: 'POST',
      url,
      data: body,
      headers: { 'Idempotency-Key': key },
    }).then(
      () => undefined,
      (failure: CallError) => failure,
    );
    if (error && !error.isRefusal) return this.putOff(write, error);

    const submitter = this.submitters.get(key);
    this.submitters.delete(key);
    if (error && !submitter) await this.update({ ...write, delay: undefined, refusal: error.body });
    else await this.remove(key);
    this.listener.onAnswered();
    if (!error) submitter?.resolve(undefined);
    else if (submitter) submitter.reject(error);
    else this.listener.onRefused(write, error);
    return 'next';
  }

  private async putOff(write: WaitingWrite, { status, message }: CallError): Promise<'pass' | 'stop'> {
    if (status === 0 || status === 401) return 'stop';
    const faults = (write.delay?.faults ?? 0) + (status >= 500 ? 1 : 0);
    await this.update({ ...write, delay: { message, faults } });
    return status >= 500 && faults >= MAX_FAULTS_IN_TURN ? 'pass' : 'stop';
  }
}
