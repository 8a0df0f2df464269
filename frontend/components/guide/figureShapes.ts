import { FENJIN_PER_MOUNTAIN } from "@roomrose/core/compass/bearing";
import { getFenjin } from "@roomrose/core/compass/fenjin";
import { MOUNTAINS } from "@roomrose/core/compass/mountains";
import { createRadialPaths, drawRays } from "@roomrose/core/drawing/drawRays";
import { drawFace, drawRing } from "@roomrose/core/drawing/drawRing";
import { drawRingLabels } from "@roomrose/core/drawing/drawRingLabels";
import { drawSelectedSector } from "@roomrose/core/drawing/drawSelection";
import {
  createArrowPath,
  createCirclePath,
  createLinePath,
  createSectorPath,
} from "@roomrose/core/drawing/paths";
import {
  getRingGeometry,
  getRingPoint,
  type RingGeometry,
} from "@roomrose/core/drawing/ringGeometry";
import {
  createPathShape,
  type DrawingColor,
  type Shape,
  type TextShape,
} from "@roomrose/core/drawing/shapes";
import { createViewport } from "@roomrose/core/drawing/viewport";
import { addPoints, ORIGIN, type Point } from "@roomrose/core/geometry/point";
import type { LabelLanguage } from "@roomrose/core/settings/settingsSchema";
import { FIGURE_SIZE } from "../canvas/ShapeFigure";

export const DIVISIONS_FIGURE_HEIGHT = 226;

const FIGURE_CENTRE = { x: FIGURE_SIZE / 2, y: FIGURE_SIZE / 2 };
const FACE_RADIUS = 120;
/** Larger than in most places, so that the labels fit between the arrows. */
const EXAMPLE_DECLINATION_DEG = 20;

function createRing(centre: Point, faceRadius: number, northAngleDeg: number): RingGeometry {
  return getRingGeometry(
    { centre: ORIGIN, radius: faceRadius },
    northAngleDeg,
    createViewport(ORIGIN, centre, 1),
  );
}

export function drawCaption(text: string, position: Point, fill: DrawingColor): TextShape {
  return { kind: "text", text, position, fill, size: 12, font: "sansBold" };
}

export function drawMountainFigure(mountainIndex: number, labelLanguage: LabelLanguage): Shape[] {
  const ring = createRing(FIGURE_CENTRE, FACE_RADIUS, 0);
  const characterShape: TextShape = {
    ...drawCaption(MOUNTAINS[mountainIndex].character, ring.centre, "ringText"),
    font: "serif",
    size: 46,
  };
  return [
    drawFace(ring),
    ...drawRays(ring, false),
    ...drawSelectedSector(ring, mountainIndex),
    ...drawRing(ring, mountainIndex),
    ...drawRingLabels(ring, labelLanguage),
    createPathShape(createCirclePath(ring.centre, 42), {
      fill: "ringBand",
      stroke: "brass",
      strokeWidth: 3,
    }),
    characterShape,
  ];
}

/** A close-up of Gui, which has a minor void line on one side and a major one on the other. */
export function drawDivisionsFigure(labelLanguage: LabelLanguage): Shape[] {
  const { index, startDeg, endDeg } = MOUNTAINS[1];
  const ring = createRing({ x: FIGURE_CENTRE.x, y: 608 }, 450, -(startDeg + endDeg) / 2);
  const numbers = Array.from({ length: FENJIN_PER_MOUNTAIN }, (_, fenjinIndex) => {
    const { centreDeg, isUsable } = getFenjin(index, fenjinIndex);
    const position = getRingPoint(ring, ring.fenjinBand[1] + 12, centreDeg);
    return drawCaption(String(fenjinIndex), position, isUsable ? "wall" : "secondary");
  });
  const voidLines = createRadialPaths(
    ring,
    [ring.faceRadius - 28, ring.fenjinBand[1] + 20],
    [startDeg, endDeg],
  );
  return [
    drawFace(ring),
    ...drawRing(ring),
    ...drawRingLabels(ring, labelLanguage),
    createPathShape(voidLines, { stroke: "face", strokeWidth: 5 }),
    createPathShape(voidLines, { stroke: "selection", strokeWidth: 2, dash: "6 4" }),
    ...numbers,
    drawCaption("Minor void line", getRingPoint(ring, ring.faceRadius - 42, startDeg), "selection"),
    drawCaption("Major void line", getRingPoint(ring, ring.faceRadius - 42, endDeg), "selection"),
  ];
}

export function drawEmptyRing(labelLanguage: LabelLanguage): Shape[] {
  const ring = createRing(FIGURE_CENTRE, FACE_RADIUS, 0);
  return [drawFace(ring), ...drawRing(ring), ...drawRingLabels(ring, labelLanguage)];
}

export function drawNorthFigure(labelLanguage: LabelLanguage): Shape[] {
  const centre = FIGURE_CENTRE;
  const arrowLength = FACE_RADIUS - 6;
  const leaderOffsets = [
    { x: 8, y: -46 },
    { x: 34, y: -18 },
  ];
  const arrowStyle = { strokeWidth: 3, lineCap: "round" } as const;
  return [
    ...drawEmptyRing(labelLanguage),
    createPathShape(createSectorPath(centre, [0, 76], [0, EXAMPLE_DECLINATION_DEG]), {
      fill: "brass",
      fillOpacity: 0.45,
    }),
    createPathShape(createLinePath(leaderOffsets.map((offset) => addPoints(centre, offset))), {
      stroke: "door",
      strokeWidth: 1,
    }),
    createPathShape(createArrowPath(centre, arrowLength, EXAMPLE_DECLINATION_DEG), {
      ...arrowStyle,
      stroke: "selection",
    }),
    createPathShape(createArrowPath(centre, arrowLength, 0), {
      ...arrowStyle,
      stroke: "northMarker",
    }),
    createPathShape(createCirclePath(centre, 5), { fill: "brassDark" }),
    drawCaption("True north", addPoints(centre, { x: -40, y: -74 }), "northMarker"),
    drawCaption("Magnetic", addPoints(centre, { x: 60, y: -68 }), "selection"),
    drawCaption("north", addPoints(centre, { x: 48, y: -54 }), "selection"),
    drawCaption("Declination", addPoints(centre, { x: 68, y: -12 }), "door"),
    drawCaption("true = magnetic + declination", addPoints(centre, { x: 0, y: 36 }), "wall"),
  ];
}
