/** The newest stretch of a log, in memory: what came after a position, for as long as all of it is held. */
export class Trail<Item extends { position: number }> {
  private items: Item[] = [];
  private size = 0;

  /** `start` is the position before the first item. */
  constructor(
    public start: number,
    private readonly maxSize: number,
    private readonly sizeOf: (item: Item) => number,
  ) {}

  get end(): number {
    return this.items.at(-1)?.position ?? this.start;
  }

  add(item: Item): void {
    this.items.push(item);
    this.size += this.sizeOf(item);
    while (this.size > this.maxSize) {
      const oldest = this.items.shift() as Item;
      this.size -= this.sizeOf(oldest);
      this.start = oldest.position;
    }
  }

  /** Undefined for a position that is too old, or that this log never had. */
  after(position: number): Item[] | undefined {
    if (position === this.start) return this.items.slice();
    const index = this.items.findLastIndex((item) => item.position <= position);
    return this.items[index]?.position === position ? this.items.slice(index + 1) : undefined;
  }
}
