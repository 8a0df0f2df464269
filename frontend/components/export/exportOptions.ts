import type { ExportRequest } from "@roomrose/core/report/exportRequest";

export interface ExportOptions extends Pick<
  ExportRequest,
  "format" | "includeRing" | "includeLabels"
> {
  /** In the order in which they were chosen. */
  readonly layerIds: readonly string[];
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  format: "pdf",
  includeRing: true,
  includeLabels: true,
  layerIds: [],
};

/** A PNG holds at most one layer, the latest chosen, and only together with the ring. */
export function applyOptionChanges(
  options: ExportOptions,
  changes: Partial<ExportOptions>,
): ExportOptions {
  const merged = { ...options, ...changes };
  if (merged.format === "pdf" || merged.layerIds.length === 0) return merged;
  if (changes.includeRing === false) return { ...merged, layerIds: [] };
  return { ...merged, includeRing: true, layerIds: merged.layerIds.slice(-1) };
}
