/**
 * Counts uses per key in fixed windows, in this process. It is synchronous so that ranking reads,
 * which are answered before Fastify sees them, share one count with every other route.
 */
export class RateLimit {
  private readonly counts = new Map<string, { used: number; endsAt: number }>();
  private nextSweep = 0;

  constructor(
    private readonly limit: number,
    private readonly windowMs: number,
  ) {}

  /** Counts one use. Gives 0 if it is allowed, else the milliseconds until one will be. */
  take(key: string, now: number): number {
    if (now >= this.nextSweep) this.sweep(now);
    const count = this.counts.get(key);
    if (!count || now >= count.endsAt) {
      this.counts.set(key, { used: 1, endsAt: now + this.windowMs });
      return 0;
    }
    count.used += 1;
    return count.used > this.limit ? count.endsAt - now : 0;
  }

  private sweep(now: number): void {
    for (const [key, { endsAt }] of this.counts) if (now >= endsAt) this.counts.delete(key);
    this.nextSweep = now + this.windowMs;
  }
}
