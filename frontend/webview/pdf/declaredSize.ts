import { MAX_SCAN_PIXELS, MIN_LARGE_SCAN_PIXELS } from "@roomrose/core/imaging/limits";
import type { PageKind } from "./classifyPages";

/** The size of the first image dictionary in `pdfText`, inline or not, or 0 when it has none. */
export function readDeclaredPixelCount(pdfText: string): number {
  const width = /\/W(?:idth)?\s+(\d+)/.exec(pdfText)?.[1] ?? 0;
  const height = /\/H(?:eight)?\s+(\d+)/.exec(pdfText)?.[1] ?? 0;
  return Number(width) * Number(height);
}

/** One kind for all pages, from the largest image. A stream's dictionary is never compressed. */
export function classifyUnparsedFile(fileText: string): PageKind {
  const pixelCounts = fileText.split("endobj").map(readDeclaredPixelCount);
  if (pixelCounts.some((pixelCount) => pixelCount > MAX_SCAN_PIXELS.other)) return "oversizedScan";
  const hasLargeScan = pixelCounts.some((pixelCount) => pixelCount >= MIN_LARGE_SCAN_PIXELS);
  return hasLargeScan ? "largeScanWithDeviceFonts" : "plain";
}
