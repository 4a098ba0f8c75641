/** Requests are served between slices, so a crowd being told holds none of them up for longer. */
const SLICE_MS = 40;
const TICK_MS = 50;
/** 1,000 a second: at once on a quiet server, and within ten seconds however many phones it can hold. */
const UNHURRIED_PER_TICK = 50;

/** Two queues of those who are owed a turn. One turn serves for everything that has come up by then. */
export class Turns<Item> {
  private readonly urgent = new Set<Item>();
  private readonly unhurried = new Set<Item>();
  private isDraining = false;
  private isTicking = false;

  constructor(private readonly takeTurn: (item: Item) => void) {}

  atOnce(item: Item): void {
    this.urgent.add(item);
    if (this.isDraining) return;
    this.isDraining = true;
    setImmediate(() => this.drain());
  }

  inTime(item: Item): void {
    this.unhurried.add(item);
    if (this.isTicking) return;
    this.isTicking = true;
    setTimeout(() => this.tick(), TICK_MS).unref();
  }

  cancel(item: Item): void {
    this.urgent.delete(item);
    this.unhurried.delete(item);
  }

  private drain(): void {
    const pauseAt = performance.now() + SLICE_MS;
    for (const item of this.urgent) {
      if (performance.now() > pauseAt) return void setImmediate(() => this.drain());
      this.cancel(item);
      this.takeTurn(item);
    }
    this.isDraining = false;
  }

  private tick(): void {
    let left = UNHURRIED_PER_TICK;
    for (const item of this.unhurried) {
      if (this.isDraining || left-- === 0) return void setTimeout(() => this.tick(), TICK_MS).unref();
      this.cancel(item);
      this.takeTurn(item);
    }
    this.isTicking = false;
  }
}
