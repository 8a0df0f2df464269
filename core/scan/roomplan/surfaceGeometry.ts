import { vec3 } from "gl-matrix";
import { toRadians } from "../../geometry/angle";
import { getDistance, type Point } from "../../geometry/point";
import { getPathSegments, type Segment } from "../../geometry/segment";
import { findMinimum } from "../../math/scalar";
import { toVector3 } from "../../north/orientation";
import { toFloorPoint } from "../floor";
import type { Vector3 } from "../frame";
import type { CapturedBox, CapturedSurface } from "./capturedRoom";

/** One chord per mountain, so that each part of a curved wall has its own reading. */
const MAX_CHORD_ANGLE_RAD = toRadians(15);
const ARC_POSITION_TOLERANCE_M = 0.3;

function transformToWorld({ transform }: CapturedBox, local: Vector3): Vector3 {
  return toVector3(vec3.transformMat4([], local, transform));
}

export function getFloorPoint(box: CapturedBox, local: Vector3 = [0, 0, 0]): Point {
  return toFloorPoint(transformToWorld(box, local));
}

export function getFloorPolygon(floor: CapturedSurface): Point[] {
  return floor.polygonCorners.map((corner) => getFloorPoint(floor, corner));
}

/** World y of the lower and upper edges of an upright box. */
export function getVerticalExtent(box: CapturedBox): { bottom: number; top: number } {
  const [, centre] = transformToWorld(box, [0, 0, 0]);
  const halfHeight = box.dimensions[1] / 2;
  return { bottom: centre - halfHeight, top: centre + halfHeight };
}

/** The world y of the floor: the median foot of `walls`, which must not be empty. */
export function getFloorHeight(walls: readonly CapturedSurface[]): number {
  const bottoms = walls.map((wall) => getVerticalExtent(wall).bottom).sort((a, b) => a - b);
  return bottoms[Math.floor((bottoms.length - 1) / 2)];
}

export function getSurfaceSegment(surface: CapturedSurface): Segment {
  const halfWidth = surface.dimensions[0] / 2;
  return [getFloorPoint(surface, [-halfWidth, 0, 0]), getFloorPoint(surface, [halfWidth, 0, 0])];
}

/** One segment for a straight wall, or the chords of a curved one. */
export function getWallSegments(wall: CapturedSurface): Segment[] {
  if (!wall.curve) return [getSurfaceSegment(wall)];
  const { center, radius, startAngle, endAngle } = wall.curve;
  const fullTurn = 2 * Math.PI;
  const sweep = (((endAngle - startAngle) % fullTurn) + fullTurn) % fullTurn;

  const getArcPoint = (ratio: number, zSign: number): Point => {
    const angle = startAngle + sweep * ratio;
    const x = center[0] + radius * Math.cos(angle);
    return getFloorPoint(wall, [x, 0, center[1] + zSign * radius * Math.sin(angle)]);
  };
  const getOffset = (zSign: number): number =>
    getDistance(getArcPoint(0.5, zSign), getFloorPoint(wall));

  // The direction of the angles is undocumented, but the arc has to pass its wall's origin.
  const zSign = findMinimum([1, -1], getOffset) ?? 1;
  const sagitta = radius * (1 - Math.cos(sweep / 2));
  if (sweep === 0 || getOffset(zSign) > sagitta + ARC_POSITION_TOLERANCE_M) {
    return [getSurfaceSegment(wall)];
  }
  const chordCount = Math.ceil(sweep / MAX_CHORD_ANGLE_RAD);
  return getPathSegments(
    Array.from({ length: chordCount + 1 }, (_, index) => getArcPoint(index / chordCount, zSign)),
  );
}
