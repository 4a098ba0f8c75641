import { CallError, newIdempotencyKey, type Send } from './api/client';
import { commonWords } from './i18n/common';
import { matchWords } from './i18n/matches';
import { outboxWords } from './i18n/outbox';
import { wordsNow } from './i18n/words';
import { Outbox } from './offline/outbox';
import type { DeviceStorage } from './offline/storage';
import { showFailure } from './toast';

type Method = 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A path such as `/teams`. */
const COLLECTION = /^\/[^/]+$/;

/** A write that the server may or may not have done. */
interface Doubt {
  key: string;
  /** Doing it again would add a second record, where any other write would only set what is already set. */
  wouldAdd: boolean;
}

/** An account's writes: those that need the server's answer now, and the outbox of those that can wait. */
export class Writes {
  readonly outbox: Outbox;
  /** By URL. The next write there goes under the same key, so trying again does nothing twice. */
  private readonly doubts = new Map<string, Doubt>();

  constructor(
    storage: DeviceStorage,
    private readonly request: Send,
    private readonly onAnswered: () => void,
  ) {
    this.outbox = new Outbox(storage, request, {
      onAnswered,
      onRefused: ({ kind }, { message }) =>
        showFailure(wordsNow(outboxWords).notSent(wordsNow(matchWords).writes[kind], message)),
    });
  }

  /** Sends a write now, under an idempotency key. A failure's message is fit to show. */
  async send<Reply>(method: Method, url: string, data?: object): Promise<Reply> {
    try {
      return await this.sendWithKey<Reply>(method, url, data);
    } finally {
      // After a refusal too, which often means that the screen was out of date.
      this.onAnswered();
    }
  }

  restore(): Promise<void> {
    return this.outbox.restore();
  }

  flush(): Promise<void> {
    return this.outbox.flush();
  }

  close(): void {
    this.outbox.close();
  }

  private async sendWithKey<Reply>(method: Method, url: string, data?: object): Promise<Reply> {
    const wouldAdd = method === 'POST' && COLLECTION.test(url);
    const key = this.doubts.get(url)?.key ?? newIdempotencyKey();
    try {
      const reply = await this.request<Reply>({ method, url, data, headers: { 'Idempotency-Key': key } });
      // This write may have undone one of the others, which must then be done afresh.
      for (const [other, doubt] of this.doubts)
        if (other === url || !doubt.wouldAdd) this.doubts.delete(other);
      return reply;
    } catch (failure) {
      if (!(failure instanceof CallError)) throw failure;
      const { status, body } = failure;
      const words = wordsNow(commonWords);
      if (status === 0 || status >= 500) this.doubts.set(url, { key, wouldAdd });
      if (status === 0) throw new CallError(0, { ...body, message: `${body.message} ${words.noReply}` });
      if (body.code !== 'idempotency_key_reused') throw failure;

      // The unanswered write did arrive, and this one differs from it.
      this.doubts.delete(url);
      if (wouldAdd) throw new CallError(status, { ...body, message: words.earlierTrySaved });
      return this.sendWithKey(method, url, data);
    }
  }
}
