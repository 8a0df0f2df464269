import { getPolygonEdges } from "../../geometry/polygon";
import type { Segment } from "../../geometry/segment";
import { fitSide, getSideSegment } from "../polygon/side";
import { splitContour } from "../polygon/splitContour";
import { simplifyContour, traceContours } from "../raster/contours";
import type { Mask } from "../raster/mask";

/** Above the staircase error of a digitised line, and below the width of the thinnest wall. */
const ROUGH_TOLERANCE = 1.3;
/** In squared pixels. A step of 2 pixels is kept if it is about 25 pixels long. */
const FACE_COST = 50;

/** The edges of every wall, down to its smallest stub. With +y down, the wall is on the right. */
export function findRoughFaces(walls: Mask): Segment[] {
  return traceContours(walls).flatMap((contour) =>
    getPolygonEdges(simplifyContour(contour, ROUGH_TOLERANCE)),
  );
}

/** Fewer and slower to find than the rough faces, but fitted to a fraction of a pixel. */
export function findExactFaces(walls: Mask): Segment[] {
  return traceContours(walls)
    .flatMap((contour) => splitContour(contour, FACE_COST))
    .map((stretch) => getSideSegment(fitSide(stretch)));
}
