import { createHash } from 'node:crypto';

/** A deterministic random number generator: SHA-256 of the seed and a counter. */
export class Random {
  private readonly seed: string;
  private drawCount = 0;

  constructor(seed: string) {
    this.seed = seed;
  }

  /** Returns an integer from 0 to `limit` - 1. */
  drawInteger(limit: number) {
    return Math.floor(this.drawFraction() * limit);
  }

  drawBoolean(probability = 0.5) {
    return this.drawFraction() < probability;
  }

  /** Returns undefined when `items` is empty. */
  pickItem<const Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  /** Returns a key of `weights` with a probability proportional to its value. */
  pickKey<Key extends string>(weights: Record<Key, number>): Key {
    const entries = Object.entries(weights) as [Key, number][];
    let remainder = this.drawFraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    for (const [key, weight] of entries) {
      remainder -= weight;
      if (remainder < 0) return key;
    }
    throw new RangeError('weights must have a positive sum');
  }

  /** Returns a version 4 UUID. */
  createId() {
    const hex = this.drawBytes().toString('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
  }

  private drawFraction() {
    return this.drawBytes().readUInt32BE() / 2 ** 32;
  }

  private drawBytes() {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
  }
}
