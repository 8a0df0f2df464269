import { getRegionName } from "../plan/describeRegion";
import { getRegionIds } from "../plan/regions";
import { getReading } from "../reading/reading";
import type { Reading, ReadyReading } from "../reading/readingTypes";
import { getElementsInReadingOrder } from "../reading/subjects";
import type { SpaceDocument, SpaceElement } from "../space/documentSchema";

export interface ReportEntry {
  /** One-based, and unique within the report. */
  readonly number: number;
  readonly element: SpaceElement;
  readonly reading: ReadyReading;
}

export interface ReportRegion {
  readonly roomId: string | null;
  readonly name: string;
  readonly entries: readonly ReportEntry[];
}

/** Throws for a space that has only magnetic north, whose readings must not be exported. */
export function requireReadyReading(reading: Reading): ReadyReading {
  if (reading.status === "blocked") {
    throw new Error('Cannot export with compassMark.source "magnetic"');
  }
  return reading;
}

export function getRegionEntries(
  document: SpaceDocument,
  roomId: string | null,
  firstNumber = 1,
): ReportEntry[] {
  return getElementsInReadingOrder(document, roomId).map((element, index) => {
    const reading = getReading(document, { kind: "element", elementId: element.id });
    return { number: firstNumber + index, element, reading: requireReadyReading(reading) };
  });
}

/** The region `roomId` and, when that is the whole plan, each of its rooms. */
export function getReportRegions(document: SpaceDocument, roomId: string | null): ReportRegion[] {
  const regions: ReportRegion[] = [];
  let nextNumber = 1;
  for (const regionId of getRegionIds(document.plan, roomId)) {
    const entries = getRegionEntries(document, regionId, nextNumber);
    regions.push({ roomId: regionId, name: getRegionName(document.plan, regionId), entries });
    nextNumber += entries.length;
  }
  return regions;
}
