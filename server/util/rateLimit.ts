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

  /** Gives 0 and counts `cost` uses if any are left; else gives the milliseconds until some will be. */
  take(key: string, now: number, cost = 1): number {
    if (this.isOver(this.nextSweep, now)) this.sweep(now);
    const count = this.counts.get(key);
    if (!count || this.isOver(count.endsAt, now)) {
      this.counts.set(key, { used: cost, endsAt: now + this.windowMs });
      return 0;
    }
    if (count.used >= this.limit) return count.endsAt - now;
    count.used += cost;
    return 0;
  }

  /** A window that has not begun is over too: the clock has stepped back, and nobody waits for it to return. */
  private isOver(endsAt: number, now: number): boolean {
    return now >= endsAt || now < endsAt - this.windowMs;
  }

  private sweep(now: number): void {
    for (const [key, { endsAt }] of this.counts) if (this.isOver(endsAt, now)) this.counts.delete(key);
    this.nextSweep = now + this.windowMs;
  }
}
