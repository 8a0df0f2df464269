import type { SpaceSummary } from "../../lib/storage/spaceRepository";

/** Ignores case, accents and character width. */
function normalizeForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[’‘]/g, "'")
    .toLowerCase();
}

/** The summaries whose name contains every word of `query`. */
export function filterSummaries(
  summaries: readonly SpaceSummary[],
  query: string,
): readonly SpaceSummary[] {
  const words = normalizeForSearch(query).match(/\S+/g);
  if (!words) return summaries;
  return summaries.filter((summary) => {
    const name = normalizeForSearch(summary.name);
    return words.every((word) => name.includes(word));
  });
}
