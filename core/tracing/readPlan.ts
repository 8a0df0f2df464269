import { findBuilding } from "./outline/findBuilding";
import { refineBuilding, type Home } from "./outline/home";
import { findBoldStrokes } from "./outline/thinWings";
import { createFrame, scaleFrame, toPicturePoint, type Frame } from "./picture/frame";
import { toGreyscale } from "./picture/greyscale";
import { extractInk } from "./picture/ink";
import { locateDrawing } from "./picture/locateDrawing";
import { invertRaster, isLightOnDark } from "./picture/polarity";
import { resampleInk } from "./picture/resampleInk";
import { findComponents, getExtent, type Component } from "./raster/components";
import type { Raster } from "./raster/raster";
import type { RgbaPicture } from "./types";
import { createDrawing, type Drawing } from "./walls/strokes";
import { LONG_WALL_EXTENT } from "./walls/wallLayers";

/** Larger pictures are averaged down first; a plan on half of one still fills its frame. */
const MAX_PICTURE_SIDE = 2100;
/** A building that spans less of its frame is traced again in a frame of its own. */
const MIN_BUILDING_SHARE = 0.75;
/** Shorter strokes are letters. */
const MIN_STROKE_EXTENT = 20;

export interface FramedPlan {
  readonly frame: Frame;
  readonly drawing: Drawing;
  readonly building: Home;
}

function readFrame(ink: Raster, frame: Frame): FramedPlan | null {
  const drawing = createDrawing(resampleInk(ink, frame), Math.max(1, 1 / frame.pixelSize));
  const building = findBuilding(drawing);
  return building && { frame, drawing, building: refineBuilding(building, drawing.ink) };
}

/** A frame around the outline, the long walls and `strokes`, or null unless it is much smaller. */
function findCloserFrame(
  { frame, building }: FramedPlan,
  strokes: readonly Component[] = [],
): Frame | null {
  const longWalls = findComponents(building.layers.mainWalls).filter(
    (wall) => getExtent(wall) >= LONG_WALL_EXTENT,
  );
  const corners = [...longWalls, ...strokes].flatMap(({ left, top, right, bottom }) => [
    { x: left, y: top },
    { x: right, y: bottom },
  ]);
  const outline = building.balconyOutlines?.included ?? building.outline;
  const points = [...outline, ...corners].map((point) => toPicturePoint(frame, point));
  const closeFrame = createFrame(points, frame.angleDeg);
  return closeFrame.pixelSize < MIN_BUILDING_SHARE * frame.pixelSize ? closeFrame : null;
}

/** In a wide frame, some of a small building's walls are no more than bold strokes. */
function findThinWalls({ building }: FramedPlan): Component[] {
  return findComponents(findBoldStrokes(building)).filter(
    (stroke) => getExtent(stroke) >= MIN_STROKE_EXTENT,
  );
}

function readDarkOnLight(grey: Raster): FramedPlan | null {
  const ink = extractInk(grey);
  const wideFrame = locateDrawing(ink);
  const widePlan = wideFrame && readFrame(ink, wideFrame);
  if (!widePlan || !findCloserFrame(widePlan)) return widePlan;
  const zoomIn = (plan: FramedPlan, strokes?: readonly Component[]): FramedPlan => {
    const frame = findCloserFrame(plan, strokes);
    return (frame && readFrame(ink, frame)) ?? plan;
  };
  const plan = zoomIn(widePlan, findThinWalls(widePlan));
  // Beside walls that are not solid, dimension lines are bold too.
  return plan.building.layers.style === "solid" ? plan : zoomIn(plan);
}

/** Finds the building in a picture, or returns null when it shows none. */
export function readPlan(picture: RgbaPicture): FramedPlan | null {
  const factor = Math.ceil(Math.max(picture.width, picture.height) / MAX_PICTURE_SIDE);
  const grey = toGreyscale(picture, factor);
  const plan = readDarkOnLight(isLightOnDark(grey) ? invertRaster(grey) : grey);
  return plan && { ...plan, frame: scaleFrame(plan.frame, factor) };
}
