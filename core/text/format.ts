export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Such as "1 door" or "2 windows". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Such as `["1 door", "2 windows"]`. A noun whose count is 0 is omitted. */
export function formatCounts<Noun extends string>(
  nouns: readonly Noun[],
  getCount: (noun: Noun) => number,
): string[] {
  return nouns.flatMap((noun) => {
    const count = getCount(noun);
    return count === 0 ? [] : [formatCount(count, noun)];
  });
}

/** Such as "Zi, Gui or Chou". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[], conjunction: "and" | "or"): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} ${conjunction} ${items[items.length - 1]}`;
}
