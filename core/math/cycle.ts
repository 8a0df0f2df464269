/** Wraps `index`, which may be negative or past the end. `items` must not be empty. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[((index % items.length) + items.length) % items.length];
}
