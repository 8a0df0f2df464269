export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The item with the lowest score, or undefined when `items` is empty. Ties keep the first. */
export function findMinimum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score < bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}
