import type { Size } from "@roomrose/core/geometry/size";
import { createViewProjection } from "@roomrose/core/scan/camera";
import type { DevicePose, Vector3 } from "@roomrose/core/scan/frame";
import { projectPolygon } from "@roomrose/core/scan/projection";
import { buildSolidTree, sortBackToFront } from "./depthOrder";
import { FLOOR_FACES } from "./floor";
import { FURNITURE_SOLIDS } from "./furniture";
import type { Face } from "./shapes";
import { INNER_WALL_SOLID, OUTER_WALL_FACES } from "./walls";

const CEILING_COLOR = "#EFEAE1";
const SOLID_TREE = buildSolidTree([INNER_WALL_SOLID, ...FURNITURE_SOLIDS]);

function isFacingEye({ normal, vertices: [[x, y, z]] }: Face, eye: Vector3): boolean {
  if (!normal) return true;
  return normal[0] * (eye[0] - x) + normal[1] * (eye[1] - y) + normal[2] * (eye[2] - z) > 0;
}

/** Paints the room, back to front, as seen from `pose` in room coordinates. */
export function drawRoom(context: CanvasRenderingContext2D, pose: DevicePose, size: Size): void {
  const view = { ...size, viewProjection: createViewProjection(pose, size) };
  const solidFaces = sortBackToFront(SOLID_TREE, pose.position).flatMap(({ faces }) => faces);

  context.fillStyle = CEILING_COLOR;
  context.fillRect(0, 0, size.width, size.height);
  for (const face of [...FLOOR_FACES, ...OUTER_WALL_FACES, ...solidFaces]) {
    const points = isFacingEye(face, pose.position) ? projectPolygon(view, face.vertices) : [];
    if (points.length === 0) continue;
    context.beginPath();
    for (const { x, y } of points) context.lineTo(x, y);
    context.fillStyle = face.color;
    context.fill();
  }
}
