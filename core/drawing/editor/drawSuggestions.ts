import { getPlanAngle } from "../../geometry/angle";
import { addPoints, type Point } from "../../geometry/point";
import { getSegmentDirection, getSegmentMidpoint } from "../../geometry/segment";
import type { SuggestedOpening } from "../../tracing/types";
import { createCirclePath, createLinePath, createPolygonPath, getPolarPoint } from "../paths";
import { createPathShape, type Shape } from "../shapes";
import { toScreenPoint, toScreenPoints, type Viewport } from "../viewport";
import { createSegmentsPath } from "./dragPreview";

const BADGE_RADIUS = 8;
/** How far the frame around the selected suggestion is from its centre line, in points. */
const FRAME_MARGIN = 13;

/** Polylines around the badge's centre, in points. A "W" would read as west. */
// prettier-ignore
const PICTOGRAMS = {
  door: [[[-2.8, 4], [-2.8, -4], [2.8, -4], [2.8, 4], [-2.8, 4]], [[0.7, 0.3], [0.9, 0.3]]],
  window: [[[-3.6, 3.6], [-3.6, -3.6], [3.6, -3.6], [3.6, 3.6], [-3.6, 3.6]], [[0, -3.6], [0, 3.6]], [[-3.6, 0], [3.6, 0]]],
};

function drawMarker({ kind, segment }: SuggestedOpening, viewport: Viewport): Shape[] {
  const centre = toScreenPoint(getSegmentMidpoint(segment), viewport);
  const pictogramPaths = PICTOGRAMS[kind].map((polyline) =>
    createLinePath(polyline.map(([x, y]) => addPoints(centre, { x, y }))),
  );
  return [
    createPathShape(createSegmentsPath([segment], viewport), {
      stroke: kind,
      strokeWidth: 10,
      strokeOpacity: 0.4,
    }),
    createPathShape(createCirclePath(centre, BADGE_RADIUS), {
      fill: kind,
      stroke: "face",
      strokeWidth: 1.5,
    }),
    createPathShape(pictogramPaths, { stroke: "face", strokeWidth: 1.2, lineCap: "square" }),
  ];
}

/** A frame and no marker, so that the user can see the printed symbol that they are asked about. */
function drawFrame({ segment }: SuggestedOpening, viewport: Viewport): Shape[] {
  const [start, end] = toScreenPoints(segment, viewport);
  const angleDeg = getPlanAngle(getSegmentDirection(segment));
  const getCorners = (point: Point, turnsDeg: readonly number[]): Point[] =>
    turnsDeg.map((turnDeg) => getPolarPoint(point, FRAME_MARGIN * Math.SQRT2, angleDeg + turnDeg));
  const path = createPolygonPath([...getCorners(end, [-45, 45]), ...getCorners(start, [135, 225])]);
  return [
    createPathShape(path, { stroke: "face", strokeWidth: 6 }),
    createPathShape(path, { stroke: "selection", strokeWidth: 3 }),
  ];
}

/** Suggestions are translucent and badged, which tells them from openings that were added. */
export function drawSuggestions(
  suggestions: readonly SuggestedOpening[],
  selected: SuggestedOpening | undefined,
  viewport: Viewport,
): Shape[] {
  const unselected = suggestions.filter((item) => item !== selected);
  return [
    ...unselected.flatMap((item) => drawMarker(item, viewport)),
    ...(selected ? drawFrame(selected, viewport) : []),
  ];
}
