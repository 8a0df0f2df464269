import type { Point } from "../../geometry/point";
import type { Polygon } from "../../geometry/polygon";
import { findMinimum } from "../../math/scalar";
import type { Building } from "../outline/building";
import { fitPolygon } from "../polygon/fitPolygon";
import {
  countOverlap,
  drawComponents,
  fillHoles,
  findComponentAt,
  keepLargestComponent,
  type Component,
} from "../raster/components";
import { countPixels, uniteMasks, type Mask } from "../raster/mask";
import { closeMask, dilateMask, erodeMask } from "../raster/morphology";
import { closeOpenings } from "../walls/closeOpenings";
import { findFaceLines } from "../walls/hollowWalls";
import type { Drawing } from "../walls/strokes";
import { attachAlcoves, type FloorArea } from "./alcoves";
import { findCaptions } from "./captions";
import { findCupboards } from "./cupboards";
import { splitFloor } from "./floor";
import { findLinePartitions } from "./linePartitions";
import { splitAtNecks } from "./necks";
import { reopenPassages } from "./passages";
import { splitIntoZones } from "./zones";

/** Where an outer opening stayed unclosed, the room ends this far inside the outline. */
const OUTLINE_INSET_PER_THICKNESS = 0.4;
/** With too few doors to measure, a home is taken to cover about 100 m². */
const DEFAULT_DOOR_WIDTH = { min: 44, perHomeWidth: 0.097 };
const MAX_LINE_BREAK = 5;
/** A tap on a wall or a label counts for a room this near. */
const MAX_TAP_DISTANCE = 12;
/** Narrower things that jut into a room, such as wall stubs and door leaves, are part of it. */
const MAX_INTRUSION_WIDTH = 20;
/** Small rooms keep finer detail. */
const ROOM_DETAIL = { max: 14, perSideLength: 1 / 6 };

export interface FloorAreas {
  readonly cupboards: readonly Component[];
  /** The building's rooms, then any other walled rooms, then balconies, which only lines enclose. */
  readonly roomGroups: readonly (readonly FloorArea[])[];
}

function guessDoorWidth(footprint: Mask): number {
  const { min, perHomeWidth } = DEFAULT_DOOR_WIDTH;
  return Math.max(min, perHomeWidth * Math.sqrt(countPixels(footprint)));
}

export function findFloorAreas(
  drawing: Drawing,
  { layers, footprint }: Building,
  allWalls: Mask,
): FloorAreas {
  const { thickness } = layers;
  // The lines of a hollow reading include its filled cavities, which hide symbols.
  const lines =
    layers.style === "hollow"
      ? uniteMasks(drawing.thinLines, findFaceLines(drawing))
      : layers.lines;
  const interior = erodeMask(footprint, OUTLINE_INSET_PER_THICKNESS * thickness);
  const closedWalls = reopenPassages(
    interior,
    allWalls,
    closeOpenings({ walls: allWalls, thickness }, lines, guessDoorWidth(footprint)),
  );
  const linePartitions = findLinePartitions(interior, lines, allWalls, closedWalls);
  const captions = findCaptions(drawing, allWalls);
  const rooms = splitFloor(interior, uniteMasks(closedWalls.mask, linePartitions))
    .flatMap((area) => splitAtNecks(area, interior, closedWalls.doorWidth))
    .flatMap((area) => splitIntoZones(area, interior, closedWalls.doorWidth, captions));
  const insideLines = fillHoles(closeMask(uniteMasks(lines, closedWalls.mask), MAX_LINE_BREAK));
  const outdoorAreas = splitFloor(insideLines, uniteMasks(footprint, closedWalls.mask), "outdoors");
  const besideBuilding = dilateMask(footprint, MAX_LINE_BREAK);
  // A larger area is the paper inside a sheet's border.
  const maxArea = countPixels(footprint);
  const roomGroups = [
    attachAlcoves(rooms, closedWalls),
    splitFloor(fillHoles(closedWalls.mask), closedWalls.mask),
    outdoorAreas.filter((area) => countOverlap(area, besideBuilding) > 0),
  ].map((areas) => areas.filter(({ area }) => area <= maxArea));
  return { cupboards: findCupboards(drawing, rooms, allWalls, closedWalls, captions), roomGroups };
}

function getDistanceToArea(point: Point, { runs }: Component): number {
  return runs.reduce(
    (distance, { y, start, end }) =>
      Math.min(distance, Math.max(Math.abs(y + 0.5 - point.y), start - point.x, point.x - end)),
    Infinity,
  );
}

function findTappedArea({ cupboards, roomGroups }: FloorAreas, tap: Point): FloorArea | undefined {
  return (
    findComponentAt(cupboards, tap) ??
    roomGroups
      .map((areas) => findMinimum(areas, (area) => getDistanceToArea(tap, area)))
      .find((area) => area && getDistanceToArea(tap, area) <= MAX_TAP_DISTANCE)
  );
}

export function findRoom(allWalls: Mask, floorAreas: FloorAreas, tap: Point): Polygon | null {
  const tapped = findTappedArea(floorAreas, tap);
  if (!tapped) return null;
  const floor = drawComponents([tapped, ...(tapped.alcoves ?? [])], allWalls);
  const room = keepLargestComponent(closeMask(floor, MAX_INTRUSION_WIDTH));
  const detail = Math.min(ROOM_DETAIL.max, ROOM_DETAIL.perSideLength * Math.sqrt(tapped.area));
  return fitPolygon(room, allWalls, { detail, recessDepth: detail });
}
