import type { ApiRequest, Send } from './client';

/** A fetch that is younger than this when the link returns may only be slow. */
const STALLED_AFTER_MS = 2000;

/** The reads under way. One that was sent into a dead link would wait out its whole timeout, so it can be sent again. */
export class Fetches {
  private readonly underWay = new Map<AbortController, number>();

  constructor(private readonly request: Send) {}

  readonly send: Send = async <Reply>(request: ApiRequest) => {
    for (;;) {
      const attempt = new AbortController();
      this.underWay.set(attempt, Date.now());
      try {
        return await this.request<Reply>({ ...request, signal: attempt.signal });
      } catch (error) {
        if (!attempt.signal.aborted) throw error;
      } finally {
        this.underWay.delete(attempt);
      }
    }
  };

  resendStalled(): void {
    for (const [attempt, sentAt] of this.underWay)
      setTimeout(() => this.underWay.has(attempt) && attempt.abort(), sentAt + STALLED_AFTER_MS - Date.now());
  }
}
