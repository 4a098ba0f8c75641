import type { Send } from './api/client';
import { commonWords } from './i18n/common';
import { matchWords } from './i18n/matches';
import { wordsNow } from './i18n/words';
import { Outbox } from './offline/outbox';
import type { DeviceStorage } from './offline/storage';
import { showFailure } from './toast';

/** An account's writes: those that need the server's answer now, and the outbox of those that can wait. */
export class Writes {
  readonly outbox: Outbox;

  constructor(
    storage: DeviceStorage,
    private readonly request: Send,
    private readonly onAnswered: () => void,
  ) {
    this.outbox = new Outbox(storage, request, {
      onAnswered,
      onRefused: ({ kind }, { message }) =>
        showFailure(wordsNow(commonWords).notSent(wordsNow(matchWords).writes[kind], message)),
    });
  }

  async send<Reply>(method: 'POST' | 'PUT' | 'PATCH' | 'DELETE', url: string, data?: object): Promise<Reply> {
    try {
      return await this.request<Reply>({ method, url, data });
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
}
