import type { Shape } from "../../drawing/shapes";
import {
  clampToBounds,
  expandBounds,
  getBounds,
  getBoundsCentre,
  isPointInBounds,
  padBounds,
  type Bounds,
} from "../../geometry/bounds";
import { clipPolygon } from "../../geometry/clipPolygon";
import { scalePoint, type Point } from "../../geometry/point";
import { getSegmentLength, getSegmentMidpoint, type Segment } from "../../geometry/segment";
import type { LengthUnit } from "../../settings/settingsSchema";
import { formatLength } from "../../units/length";
import { getViewCentre } from "../camera";
import { toWorldPoint } from "../floor";
import { getGuidedWalls, type GuidedScan } from "../guidedScan";
import { projectPoint, projectSegment } from "../projection";
import type { TrackedView } from "../trackedView";
import { drawTag, getTagSize } from "./drawSurfaces";
import { getNextOpening, getNextWall } from "./nextMark";

/** In screen coordinates. */
export interface OverlayArea {
  /** The part of the view that the header, its banners and the panel leave uncovered. */
  readonly visibleBounds: Bounds;
  readonly ringBounds: Bounds | null;
}

interface TagOptions extends OverlayArea {
  readonly hasReticle: boolean;
  readonly unit: LengthUnit;
}

interface LengthTag {
  readonly text: string;
  readonly position: Point;
}

/** The constraints on the centre of one tag. */
interface TagLimits {
  readonly allowed: Bounds;
  readonly excluded: readonly Bounds[];
}

const RETICLE_CLEARANCE = 28;
const TAG_MARGIN = 4;

export function getTagBounds({ text, position }: LengthTag): Bounds {
  const { width, height } = getTagSize(text);
  return padBounds(getBounds([position]), { x: width / 2, y: height / 2 });
}

function getTagLimits(text: string, visible: Bounds, obstacles: readonly Bounds[]): TagLimits {
  const { width, height } = getTagSize(text);
  const padding = { x: width / 2 + TAG_MARGIN, y: height / 2 + TAG_MARGIN };
  return {
    allowed: padBounds(visible, scalePoint(padding, -1)),
    excluded: obstacles.map((obstacle) => padBounds(obstacle, padding)),
  };
}

/** The edge of an excluded area is clear. */
function isClear(position: Point, { allowed, excluded }: TagLimits): boolean {
  const { x, y } = position;
  return (
    isPointInBounds(position, allowed) &&
    excluded.every(({ min, max }) => x <= min.x || x >= max.x || y <= min.y || y >= max.y)
  );
}

/** The nearest clear position that is at `start` or straight above it. */
function findPositionAbove({ x, y }: Point, limits: TagLimits): Point | undefined {
  return [y, ...limits.excluded.map(({ min }) => min.y).filter((top) => top < y)]
    .sort((a, b) => b - a)
    .map((candidateY) => ({ x, y: candidateY }))
    .find((position) => isClear(position, limits));
}

/** The nearest clear position that is at `start` or straight to the left of it. */
function findPositionBeside({ x, y }: Point, limits: TagLimits): Point | undefined {
  return [x, ...limits.excluded.map(({ min }) => min.x).filter((left) => left < x)]
    .sort((a, b) => b - a)
    .map((candidateX) => ({ x: candidateX, y }))
    .find((position) => isClear(position, limits));
}

/** Above the reticle or, where a banner covers that, beside it, or else inside the ring. */
function placeLiveTag(centre: Point, ring: Bounds | null, limits: TagLimits): Point | undefined {
  // In landscape, the side panel starts just right of the reticle.
  const { x } = clampToBounds(centre, limits.allowed);
  const ringCentres = ring ? [getBoundsCentre(ring)] : [];
  return (
    findPositionAbove({ x, y: centre.y }, limits) ??
    findPositionBeside({ x, y: limits.allowed.min.y }, limits) ??
    ringCentres.find((position) => isPointInBounds(position, limits.allowed))
  );
}

/** On the visible part of the wall's foot, nearest its middle, or else higher up the wall. */
function placeWallTag(view: TrackedView, wall: Segment, limits: TagLimits): Point | undefined {
  const [start, end, middle] = [...wall, getSegmentMidpoint(wall)].map((point) =>
    toWorldPoint(point, view.floorHeight),
  );
  const visibleFoot = clipPolygon(projectSegment(view, start, end) ?? [], limits.allowed);
  const screenMiddle = projectPoint(view, middle);
  if (!screenMiddle || visibleFoot.length === 0) return undefined;
  const footPoint = clampToBounds(screenMiddle, getBounds(visibleFoot));
  // Clipping can leave `footPoint` a rounding error outside `limits.allowed`.
  return findPositionAbove(clampToBounds(footPoint, limits.allowed), limits);
}

/** The length being marked, then each wall's. A tag that has no clear position is omitted. */
export function placeLengthTags(
  view: TrackedView,
  scan: GuidedScan,
  { visibleBounds, ringBounds, hasReticle, unit }: TagOptions,
): LengthTag[] {
  const centre = getViewCentre(view);
  const obstacles: Bounds[] = [];
  if (hasReticle) obstacles.push(expandBounds(getBounds([centre]), RETICLE_CLEARANCE));
  if (ringBounds) obstacles.push(ringBounds);
  const tags: LengthTag[] = [];

  function addTag(segment: Segment, placeTag: (limits: TagLimits) => Point | undefined): void {
    const text = formatLength(getSegmentLength(segment), unit);
    const position = placeTag(getTagLimits(text, visibleBounds, obstacles));
    if (!position) return;
    tags.push({ text, position });
    obstacles.push(getTagBounds({ text, position }));
  }

  const liveSegment = getNextOpening(view, scan) ?? getNextWall(view, scan);
  if (liveSegment) addTag(liveSegment, (limits) => placeLiveTag(centre, ringBounds, limits));
  for (const wall of getGuidedWalls(scan))
    addTag(wall, (limits) => placeWallTag(view, wall, limits));
  return tags;
}

export function drawLengthTags(tags: readonly LengthTag[]): Shape[] {
  return tags.flatMap(({ text, position }) => drawTag(text, position));
}
