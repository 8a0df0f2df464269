import { createThumbnailSvg } from "@roomrose/core/drawing/thumbnail";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { LIGHT_PALETTE } from "../../styles/colors";
import type { FileStore } from "./fileStore";

/** Draws and saves the thumbnail of `document`, and returns a document that names it. */
export async function addThumbnail(
  document: SpaceDocument,
  files: FileStore,
): Promise<SpaceDocument> {
  const svg = createThumbnailSvg(document, LIGHT_PALETTE);
  const thumbnailPath = await files.saveFile(new TextEncoder().encode(svg), "svg");
  return { ...document, space: { ...document.space, thumbnailPath } };
}
