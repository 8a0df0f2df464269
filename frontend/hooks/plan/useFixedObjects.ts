import type { PlanLayout } from "@roomrose/core/plan/layout";
import { locateFixedObjects } from "@roomrose/core/scan/roomplan/storedScan";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useMemo } from "react";
import { useStoredScan } from "../queries/scanQueries";

/** `document` with the `fixedObjects` of its depth scan, once the scan's file has been read. */
export function useFixedObjects(document: SpaceDocument): SpaceDocument & PlanLayout {
  const scan = useStoredScan(document.plan.meshPath);
  return useMemo(
    () => (scan ? { ...document, fixedObjects: locateFixedObjects(scan, document) } : document),
    [document, scan],
  );
}
