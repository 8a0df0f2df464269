import { getVectorDirection, MOUNTAIN_SPAN_DEG } from "@roomrose/core/compass/bearing";
import { MOUNTAINS } from "@roomrose/core/compass/mountains";
import { drawBackedText } from "@roomrose/core/drawing/drawBadge";
import { drawRing } from "@roomrose/core/drawing/drawRing";
import { drawRingLabels } from "@roomrose/core/drawing/drawRingLabels";
import type { Scene, SceneOverlay } from "@roomrose/core/drawing/drawScene";
import { drawFacingArrow, drawSelectedElement } from "@roomrose/core/drawing/drawSelection";
import { createCirclePath, createLinePath, createSectorPath } from "@roomrose/core/drawing/paths";
import { createRingSectorPath, getRingPoint } from "@roomrose/core/drawing/ringGeometry";
import { createPathShape } from "@roomrose/core/drawing/shapes";
import { toScreenPoint, toScreenPoints } from "@roomrose/core/drawing/viewport";
import { addPoints, subtractPoints } from "@roomrose/core/geometry/point";
import { drawLayer } from "@roomrose/core/layers/drawing/drawLayer";
import { createPersonalLayer } from "@roomrose/core/layers/personalLayer";
import { getElementPosition, getFacingVector } from "@roomrose/core/plan/elementGeometry";
import { getRegionElements } from "@roomrose/core/plan/elements";
import { drawCaption } from "./figureShapes";

/** A loop through the example room, in metres. */
const WALK_PATH = [
  { x: 2.4, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: 4.1 },
  { x: 4.2, y: 4.1 },
  { x: 4.2, y: 3.2 },
];

/** Shows which way the first door of `scene` faces, and where it lies. */
export function createFacingOverlay({ layout, northAngleDeg, labelLanguage }: Scene): SceneOverlay {
  const [door] = getRegionElements(layout.elements, null, "door");
  const position = getElementPosition(door);
  const facing = getVectorDirection(getFacingVector(door), northAngleDeg);
  const location = getVectorDirection(subtractPoints(position, layout.plan.centre), northAngleDeg);
  return (ring, { viewport }) => {
    const ray = createLinePath([
      ring.centre,
      getRingPoint(ring, ring.faceRadius, location.bearingDeg),
    ]);
    const doorPoint = toScreenPoint(position, viewport);
    const sector = createRingSectorPath(
      ring,
      [0, ring.faceRadius],
      location.mountainIndex * MOUNTAIN_SPAN_DEG,
      MOUNTAIN_SPAN_DEG,
    );
    const captions = [
      drawCaption(
        `Faces ${MOUNTAINS[facing.mountainIndex].name}`,
        addPoints(doorPoint, { x: -46, y: 22 }),
        "selection",
      ),
      drawCaption(
        `Lies in ${MOUNTAINS[location.mountainIndex].name}`,
        addPoints(ring.centre, { x: 40, y: -16 }),
        "favourable",
      ),
    ];
    return [
      ...drawRing(ring, facing.mountainIndex),
      ...(labelLanguage ? drawRingLabels(ring, labelLanguage) : []),
      createPathShape(sector, { fill: "favourable", fillOpacity: 0.2 }),
      createPathShape(ray, { stroke: "favourable", strokeWidth: 2, dash: "5 4" }),
      ...drawSelectedElement(door, viewport),
      ...captions.flatMap(drawBackedText),
    ];
  };
}

export const drawWalkOverlay: SceneOverlay = (_ring, { viewport }) => {
  const points = toScreenPoints(WALK_PATH, viewport);
  const phone = points[points.length - 1];
  return [
    createPathShape(createSectorPath(phone, [0, viewport.scale * 1.2], [140, 220]), {
      fill: "selection",
      fillOpacity: 0.22,
    }),
    createPathShape(createLinePath(points), {
      stroke: "selection",
      strokeWidth: 3.5,
      dash: "0.1 8",
      lineCap: "round",
    }),
    ...drawFacingArrow(phone, 180),
    createPathShape(createCirclePath(phone, 6), {
      fill: "selection",
      stroke: "face",
      strokeWidth: 2,
    }),
  ];
};

export const drawExampleLayer: SceneOverlay = (ring) =>
  drawLayer(createPersonalLayer({ name: "", kua: 1 }), ring);
