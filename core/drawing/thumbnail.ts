import type { SpaceDocument } from "../space/documentSchema";
import { drawFace } from "./drawRing";
import { drawScene, getSceneRing, type Scene } from "./drawScene";
import { getRingBounds, getRingPlacement } from "./ringGeometry";
import { createSvgDocument, serializeShapes } from "./serializeSvg";
import type { DrawingPalette } from "./shapes";
import { createSquareView } from "./viewport";

/** Displayed at a third of this size, which thins the strokes in proportion. */
const THUMBNAIL_SIZE = 240;
const GENERIC_FONTS = {
  sans: "sans-serif",
  sansBold: "sans-serif",
  serif: "serif",
  userText: "sans-serif",
};

/** An SVG with no text, so that it needs no font. With no outline, the face is transparent. */
export function createThumbnailSvg(document: SpaceDocument, palette: DrawingPalette): string {
  const scene: Scene = {
    layout: document,
    roomId: null,
    northAngleDeg: document.compassMark.planNorthAngleDeg,
    labelLanguage: null,
    showFenjin: false,
  };
  const view = createSquareView(
    getRingBounds(getRingPlacement(document.plan, null)),
    THUMBNAIL_SIZE,
  );
  const face =
    document.plan.outline.length > 0 ? [drawFace(getSceneRing(scene, view.viewport))] : [];
  const markup = serializeShapes([...face, ...drawScene(scene, view)], {
    palette,
    fontFamilies: GENERIC_FONTS,
  });
  return createSvgDocument(THUMBNAIL_SIZE, THUMBNAIL_SIZE, markup);
}
