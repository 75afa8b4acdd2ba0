/** A seeded generator (Park-Miller), so that every developer gets the same demo data. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number from 0 up to, but not including, 1. */
  getFraction(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  pickItem<T>(items: readonly T[]): T {
    const item = items[Math.floor(this.getFraction() * items.length)];
    if (item === undefined) throw new Error("items is empty");
    return item;
  }
}
