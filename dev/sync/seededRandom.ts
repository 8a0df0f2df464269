import { hash } from "node:crypto";

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** From 0 up to, but not including, `limit`. */
  drawInteger(limit: number): number {
    return hash("sha1", `${this.seed} ${this.drawCount++}`, "buffer").readUInt32BE() % limit;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)];
  }

  /** Picks a key with a probability proportional to its integer weight. */
  drawWeighted<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    return this.drawItem(keys.flatMap((key) => Array<Key>(weights[key]).fill(key)));
  }
}
