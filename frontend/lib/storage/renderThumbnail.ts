import { createThumbnailSvg } from "@roomrose/core/drawing/thumbnail";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { LIGHT_PALETTE } from "../../styles/colors";
import type { FileBytes } from "./fileStore";

export function renderThumbnail(document: SpaceDocument): FileBytes {
  return new TextEncoder().encode(createThumbnailSvg(document, LIGHT_PALETTE));
}
