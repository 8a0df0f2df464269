import type { Point } from "../../geometry/point";
import { containsPoint, createMask, setPixel, type Mask } from "./mask";

const NEIGHBOUR_OFFSETS = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];

interface PathNode extends Point {
  readonly previous: PathNode | null;
  readonly length: number;
}

function listPixels(last: PathNode): Point[] {
  const pixels: Point[] = [];
  for (let node: PathNode | null = last; node; node = node.previous) {
    pixels.push({ x: node.x, y: node.y });
  }
  return pixels.reverse();
}

/**
 * The pixels of the shortest 4-connected path from `start` through `passable` to `target`, or null
 * when there is none of at most `maxLength` steps.
 */
export function findShortestPath(
  passable: Mask,
  start: Point,
  target: Mask,
  maxLength: number,
): Point[] | null {
  const visited = createMask(passable);
  const queue: PathNode[] = [
    { x: Math.floor(start.x), y: Math.floor(start.y), previous: null, length: 0 },
  ];
  for (const node of queue) {
    if (containsPoint(target, node)) return listPixels(node);
    if (node.length + 1 > maxLength) continue;
    for (const { x, y } of NEIGHBOUR_OFFSETS) {
      const next = { x: node.x + x, y: node.y + y, previous: node, length: node.length + 1 };
      const canEnter = containsPoint(passable, next) || containsPoint(target, next);
      if (!canEnter || containsPoint(visited, next)) continue;
      setPixel(visited, next);
      queue.push(next);
    }
  }
  return null;
}
