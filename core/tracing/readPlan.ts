import { findBuilding } from "./outline/findBuilding";
import { findCloserFrame, findThinWalls, hasSmallOutline, isCutOff } from "./outline/framing";
import { refineBuilding, type Home } from "./outline/home";
import { scaleFrame, type Frame } from "./picture/frame";
import { toGreyscale } from "./picture/greyscale";
import { extractInk } from "./picture/ink";
import { locateDrawing } from "./picture/locateDrawing";
import { invertRaster, isLightOnDark } from "./picture/polarity";
import { resampleInk } from "./picture/resampleInk";
import type { Component } from "./raster/components";
import type { Raster } from "./raster/raster";
import type { RgbaPicture } from "./types";
import { createDrawing, type Drawing } from "./walls/strokes";

/** Larger pictures are averaged down first; a plan on half of one still fills its frame. */
const MAX_PICTURE_SIDE = 2100;
/** A frame's margins hold all of a drawing that is less than this much longer than its heavy parts. */
const MIN_WHOLE_FRAME_RATIO = 1.2;

export interface FramedPlan {
  readonly frame: Frame;
  readonly drawing: Drawing;
  readonly building: Home;
}

function readFrame(ink: Raster, frame: Frame): FramedPlan | null {
  const drawing = createDrawing(resampleInk(ink, frame), Math.max(1, 1 / frame.pixelSize));
  const building = findBuilding(drawing);
  if (!building) return null;
  return { frame, drawing, building: refineBuilding(building, drawing.ink) };
}

/** A wing that is drawn in faint lines can reach beyond the frame of the heavy parts. */
function readWideFrame(ink: Raster): FramedPlan | null {
  const frames = locateDrawing(ink);
  const plan = frames && readFrame(ink, frames.heavy);
  if (!plan || plan.building.isConfident) return plan;
  const isLarger = frames.whole.pixelSize >= MIN_WHOLE_FRAME_RATIO * frames.heavy.pixelSize;
  const wholePlan = isLarger && isCutOff(plan.building) ? readFrame(ink, frames.whole) : null;
  return wholePlan?.building.isConfident ? wholePlan : plan;
}

function zoomIn(ink: Raster, plan: FramedPlan, strokes?: readonly Component[]): FramedPlan {
  const frame = findCloserFrame(plan.frame, plan.building, strokes);
  return (frame && readFrame(ink, frame)) ?? plan;
}

function readDarkOnLight(grey: Raster): FramedPlan | null {
  const ink = extractInk(grey);
  const widePlan = readWideFrame(ink);
  if (!widePlan || !hasSmallOutline(widePlan.building)) return widePlan;
  const plan = zoomIn(ink, widePlan, findThinWalls(widePlan.building));
  // Beside walls that are not solid, dimension lines are bold too.
  return plan.building.layers.style === "solid" ? plan : zoomIn(ink, plan);
}

/** Finds the building in a picture, or returns null when it shows none. */
export function readPlan(picture: RgbaPicture): FramedPlan | null {
  const factor = Math.ceil(Math.max(picture.width, picture.height) / MAX_PICTURE_SIDE);
  const grey = toGreyscale(picture, factor);
  const plan = readDarkOnLight(isLightOnDark(grey) ? invertRaster(grey) : grey);
  return plan && { ...plan, frame: scaleFrame(plan.frame, factor) };
}
