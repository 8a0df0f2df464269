import { areParallel, intersectLines } from "../../geometry/line";
import { addPoints, getDistance, scalePoint, type Point } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import {
  getDistanceToSegment,
  getProjectionRatio,
  getRightNormal,
  getSegmentLength,
  type Segment,
} from "../../geometry/segment";
import { getElementPosition, getElementSegment } from "../elementGeometry";
import type { PlanLayout } from "../layout";
import type { PlanElement } from "../planSchema";
import {
  createIdentity,
  createOutlineNode,
  readOutlineNodes,
  writeOutlineNodes,
  type OutlineNode,
} from "./outlineNodes";

// These edits can produce a crossing outline, so that a drag can preview it. Check the result
// with `findLayoutProblem` before keeping it.

const CONTACT_DISTANCE_M = 1e-6;
/** A neighbour closer to parallel than this would have to stretch too far to meet a moved wall. */
const MIN_JOINT_ANGLE_DEG = 25;

/** A wall's two ends, between the far ends of its two neighbours. */
type WallPath = readonly [before: Point, start: Point, end: Point, after: Point];

/** The region's nodes, starting with the one that holds `element`. */
function readNodesFrom(layout: PlanLayout, element: PlanElement): OutlineNode[] {
  const nodes = readOutlineNodes(layout, element.roomId);
  const index = nodes.findIndex(({ corner, wall }) => [corner.id, wall.id].includes(element.id));
  if (index < 0) throw new Error(`element ${element.id} is not a wall or corner of the layout`);
  return rotateNodes(nodes, index);
}

function editNodes(
  layout: PlanLayout,
  element: PlanElement,
  rearrange: (nodes: OutlineNode[]) => OutlineNode[],
): PlanLayout {
  return writeOutlineNodes(layout, element.roomId, rearrange(readNodesFrom(layout, element)));
}

function rotateNodes(nodes: readonly OutlineNode[], firstIndex: number): OutlineNode[] {
  return [...nodes.slice(firstIndex), ...nodes.slice(0, firstIndex)];
}

/** Joins the two walls at the first node. The labelled wall, or else the longer one, remains. */
function removeFirstNode([removed, ...nodes]: readonly OutlineNode[]): OutlineNode[] {
  const previous = nodes[nodes.length - 1];
  const isRemovedLonger =
    getDistance(removed.point, nodes[0].point) > getDistance(previous.point, removed.point);
  const walls = isRemovedLonger ? [removed.wall, previous.wall] : [previous.wall, removed.wall];
  const wall = walls.find(({ label }) => label !== null) ?? walls[0];
  const openings = [...previous.openings, ...removed.openings];
  return [...nodes.slice(0, -1), { ...previous, wall, openings }];
}

/** Removes walls that have shrunk to a point, and any corner that this leaves in a straight wall. */
function removeCollapsedWalls(nodes: OutlineNode[]): OutlineNode[] {
  const walls = getPolygonEdges(nodes.map(({ point }) => point));
  const index = walls.findIndex((wall) => getSegmentLength(wall) < CONTACT_DISTANCE_M);
  if (index < 0 || nodes.length <= 3) return nodes;

  const [collapsed, next, ...rest] = rotateNodes(nodes, index);
  const merged = [{ ...next, openings: [...collapsed.openings, ...next.openings] }, ...rest];
  const chord: Segment = [rest[rest.length - 1].point, rest[0].point];
  const isStraight = getDistanceToSegment(next.point, chord) < CONTACT_DISTANCE_M;
  return removeCollapsedWalls(isStraight ? removeFirstNode(merged) : merged);
}

/** Moving `corner` onto a neighbouring corner merges the two. */
export function moveCorner(layout: PlanLayout, corner: PlanElement, point: Point): PlanLayout {
  return editNodes(layout, corner, ([node, ...rest]) =>
    removeCollapsedWalls([{ ...node, point }, ...rest]),
  );
}

export function deleteCorner(layout: PlanLayout, corner: PlanElement): PlanLayout {
  return editNodes(layout, corner, removeFirstNode);
}

/** Splits `wall` at `point`, which must lie on it. The longer part keeps the id and label. */
export function insertCorner(layout: PlanLayout, wall: PlanElement, point: Point): PlanLayout {
  const segment = getElementSegment(wall);
  const splitRatio = getProjectionRatio(point, segment);
  const isBeforeSplit = (opening: PlanElement): boolean =>
    getProjectionRatio(getElementPosition(opening), segment) < splitRatio;
  const [firstWall, secondWall] =
    splitRatio >= 0.5 ? [wall, createIdentity()] : [createIdentity(), wall];

  return editNodes(layout, wall, ([node, ...rest]) => [
    { ...node, wall: firstWall, openings: node.openings.filter(isBeforeSplit) },
    {
      point,
      corner: createIdentity(),
      wall: secondWall,
      openings: node.openings.filter((opening) => !isBeforeSplit(opening)),
    },
    ...rest,
  ]);
}

export function getWallPath(layout: PlanLayout, wall: PlanElement): WallPath {
  const points = readNodesFrom(layout, wall).map(({ point }) => point);
  return [points[points.length - 1], points[0], points[1], points[2]];
}

interface Joint {
  readonly point: Point;
  /** True when the neighbour stays as it is, and a new wall joins it to `point`. */
  readonly isStep: boolean;
}

/** Where each end of the wall goes when it moves outward by `distance`. */
function getJoints([before, start, end, after]: WallPath, distance: number): Joint[] {
  const offset = scalePoint(getRightNormal([start, end]), distance);
  const moved: Segment = [addPoints(start, offset), addPoints(end, offset)];
  const neighbours: Segment[] = [
    [before, start],
    [end, after],
  ];
  return neighbours.map((neighbour, index) => {
    const isStep = areParallel(neighbour, moved, MIN_JOINT_ANGLE_DEG);
    return { isStep, point: isStep ? moved[index] : intersectLines(moved, neighbour) };
  });
}

/** The three walls that `moveWall` would change, without the cost of rebuilding the layout. */
export function getMovedWallPath(path: WallPath, distance: number): Point[] {
  const [before, start, end, after] = path;
  const [startJoint, endJoint] = getJoints(path, distance);
  return [
    startJoint.isStep ? start : before,
    startJoint.point,
    endJoint.point,
    endJoint.isStep ? end : after,
  ];
}

/**
 * Moves `wall` outward by `distance` metres. Its neighbours stretch to meet it, so no wall changes
 * its bearing. A neighbour in line with it stays, and a new wall joins the two.
 */
export function moveWall(layout: PlanLayout, wall: PlanElement, distance: number): PlanLayout {
  if (Math.abs(distance) < CONTACT_DISTANCE_M) return layout;
  const [startJoint, endJoint] = getJoints(getWallPath(layout, wall), distance);
  return editNodes(layout, wall, ([start, end, ...rest]) => {
    const startNodes = startJoint.isStep
      ? [
          { ...start, wall: createIdentity(), openings: [] },
          { ...start, corner: createIdentity(), point: startJoint.point },
        ]
      : [{ ...start, point: startJoint.point }];
    const endNodes = endJoint.isStep
      ? [createOutlineNode(endJoint.point), end]
      : [{ ...end, point: endJoint.point }];
    return removeCollapsedWalls([...startNodes, ...endNodes, ...rest]);
  });
}
