import { isOnline } from '@/store/connection';
import { createSignal } from '@/store/signal';

import { READ_KEYS, TABLE_KEYS, type DeviceStorage } from './storage';
import type { CallError, Send } from '../api/client';
import { commonWords } from '../i18n/common';
import { wordsNow } from '../i18n/words';

/** A key for each write, so that no save can overwrite another's, even from a second browser tab. */
export const OUTBOX_KEYS = 'outbox:';
const RETRY_MS = 10_000;

export interface Write {
  kind: 'offer' | 'result' | 'confirm' | 'dispute';
  url: string;
  body: object;
  /** What to call it while it waits: a venue, or the two teams. */
  title: string;
  /** The match that it concerns, unless it creates one. */
  offerId?: string;
}

export interface WaitingWrite extends Write {
  /** Sorts in the order of writing, and is sent as the `Idempotency-Key`. */
  key: string;
}

export interface OutboxListener {
  /** The server took a write or refused it; either way, what is on screen may be out of date. */
  onAnswered(): void;
  /** A write was refused after its form had closed. */
  onRefused(write: Write, error: CallError): void;
}

interface Submitter {
  resolve(outcome: 'sent' | 'waiting'): void;
  reject(error: CallError): void;
}

/** Writes that may wait for a signal. Each is stored before it is sent, and sent in order until answered. */
export class Outbox {
  readonly waiting = createSignal<readonly WaitingWrite[]>([]);
  private readonly submitters = new Map<string, Submitter>();
  private isFlushing = false;
  private isClosed = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly send: Send,
    private readonly listener: OutboxListener,
  ) {}

  async restore(): Promise<void> {
    this.waiting.set(await this.storage.readAll<WaitingWrite>(OUTBOX_KEYS));
  }

  /** Rejects if the server refuses at once, so that the form can keep what was typed. */
  async submit(write: Write): Promise<'sent' | 'waiting'> {
    const key = this.nextKey();
    if (!(await this.storage.write(OUTBOX_KEYS + key, { ...write, key }, [READ_KEYS, TABLE_KEYS]))) {
      throw new Error(wordsNow(commonWords).storageFull);
    }
    this.waiting.set([...this.waiting.get(), { ...write, key }]);
    const outcome = isOnline.get()
      ? new Promise<'sent' | 'waiting'>((resolve, reject) => this.submitters.set(key, { resolve, reject }))
      : 'waiting';
    void this.flush();
    return outcome;
  }

  async flush(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    while (await this.sendFirst());
    this.isFlushing = false;

    for (const submitter of this.submitters.values()) submitter.resolve('waiting');
    this.submitters.clear();
    if (this.waiting.get().length > 0 && !this.isClosed)
      this.retryTimer = setTimeout(() => void this.flush(), RETRY_MS);
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  /** Never earlier than the last key, even if the device's clock is put back. */
  private nextKey(): string {
    const order = Math.max(Date.now(), parseInt(this.waiting.get().at(-1)?.key ?? '0', 10) + 1);
    return `${order}-${Math.random().toString(36).slice(2)}`;
  }

  /** Says whether the server answered, and so whether to go on to the next. */
  private async sendFirst(): Promise<boolean> {
    const [write] = this.waiting.get();
    if (!write || this.isClosed) return false;
    const { key, url, body } = write;
    const error = await this.send({
      method: 'POST',
      url,
      data: body,
      headers: { 'Idempotency-Key': key },
    }).then(
      () => undefined,
      (failure: CallError) => failure,
    );
    if (error && !error.isRefusal) return false;

    await this.storage.remove([OUTBOX_KEYS + key]);
    this.waiting.set(this.waiting.get().slice(1));
    this.listener.onAnswered();
    const submitter = this.submitters.get(key);
    this.submitters.delete(key);
    if (!error) submitter?.resolve('sent');
    else if (submitter) submitter.reject(error);
    else this.listener.onRefused(write, error);
    return true;
  }
}
