import type { SpaceDocument } from "../space/documentSchema";
import { deriveReductionId, getContentRev } from "./conflict";

interface LostFiles {
  /** Files that neither this device nor the server has. */
  readonly fileNames: readonly string[];
  readonly rev: string;
  /** The rev that the server holds, or null. */
  readonly serverRev: string | null;
}

/**
 * Removes references to files that left the server before this device downloaded them, so that the
 * rest of the edit can sync. The new rev descends only from `serverRev`: a device that still has an
 * unsent ancestor, and its files, then resolves a conflict instead of losing them.
 */
export function removeLostFiles(
  document: SpaceDocument,
  { fileNames, rev, serverRev }: LostFiles,
): SpaceDocument {
  const { history, space, plan } = document;
  const keepFile = (fileName: string | null): string | null =>
    fileName !== null && fileNames.includes(fileName) ? null : fileName;
  const ancestorCount = serverRev === null ? 0 : history.indexOf(serverRev) + 1;
  return {
    ...document,
    rev,
    history: [
      ...history.slice(0, ancestorCount),
      deriveReductionId(getContentRev(document), rev),
      rev,
    ],
    space: { ...space, thumbnailPath: keepFile(space.thumbnailPath) },
    plan: {
      ...plan,
      imagePath: keepFile(plan.imagePath),
      pdfPath: keepFile(plan.pdfPath),
      meshPath: keepFile(plan.meshPath),
    },
  };
}
