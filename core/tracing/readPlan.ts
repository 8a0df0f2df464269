import { findBuilding } from "./outline/findBuilding";
import { refineBuilding, type Home } from "./outline/home";
import { createFrame, resampleInk, scaleFrame, toPicturePoint, type Frame } from "./picture/frame";
import { toGreyscale } from "./picture/greyscale";
import { extractInk } from "./picture/ink";
import { locateDrawing } from "./picture/locateDrawing";
import { invertRaster, isLightOnDark } from "./picture/polarity";
import { findComponents, getExtent } from "./raster/components";
import type { Raster } from "./raster/raster";
import type { RgbaPicture } from "./types";
import { createDrawing, type Drawing } from "./walls/strokes";
import { LONG_WALL_EXTENT } from "./walls/wallLayers";

/** Larger pictures are averaged down first; a plan on half of one still fills its frame. */
const MAX_PICTURE_SIDE = 2100;
/** A building that spans less of its frame is traced again in a frame of its own. */
const MIN_BUILDING_SHARE = 0.75;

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

/** A frame around the outline and any long walls beyond it, such as those of another storey. */
function frameBuilding({ frame, building }: FramedPlan): Frame {
  const wallCorners = findComponents(building.layers.mainWalls)
    .filter((wall) => getExtent(wall) >= LONG_WALL_EXTENT)
    .flatMap(({ left, top, right, bottom }) => [
      { x: left, y: top },
      { x: right, y: bottom },
    ]);
  const points = [...building.outline, ...wallCorners].map((point) => toPicturePoint(frame, point));
  return createFrame(points, frame.angleDeg);
}

function readDarkOnLight(grey: Raster): FramedPlan | null {
  const ink = extractInk(grey);
  const wideFrame = locateDrawing(ink);
  const widePlan = wideFrame && readFrame(ink, wideFrame);
  if (!widePlan) return null;
  const closeFrame = frameBuilding(widePlan);
  const isSmall = closeFrame.pixelSize < MIN_BUILDING_SHARE * wideFrame.pixelSize;
  return (isSmall ? readFrame(ink, closeFrame) : null) ?? widePlan;
}

/** Finds the building in a picture, or returns null when it shows none. */
export function readPlan(picture: RgbaPicture): FramedPlan | null {
  const factor = Math.ceil(Math.max(picture.width, picture.height) / MAX_PICTURE_SIDE);
  const grey = toGreyscale(picture, factor);
  const plan = readDarkOnLight(isLightOnDark(grey) ? invertRaster(grey) : grey);
  return plan && { ...plan, frame: scaleFrame(plan.frame, factor) };
}
