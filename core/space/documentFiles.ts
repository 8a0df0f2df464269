import type { FloorPlan } from "../plan/planSchema";
import type { Space, SpaceDocument } from "./documentSchema";

interface FileReferences {
  readonly space: Pick<Space, "thumbnailPath">;
  readonly plan: Pick<FloorPlan, "imagePath" | "pdfPath" | "meshPath">;
}

/** The files that are synced with a space. */
export function getSyncedFileNames({ space, plan }: FileReferences): string[] {
  return [space.thumbnailPath, plan.imagePath, plan.pdfPath, plan.meshPath].filter(
    (fileName) => fileName !== null,
  );
}

/** The synced files plus the device-only world map. */
export function getLocalFileNames(document: SpaceDocument): string[] {
  const { worldAnchor } = document.compassMark;
  return [...getSyncedFileNames(document), ...(worldAnchor ? [worldAnchor.fileName] : [])];
}
