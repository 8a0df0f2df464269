import { createLinePath, formatPoint } from "../../drawing/paths";
import { toScreenPoint, type Viewport } from "../../drawing/viewport";
import { getPlanAngle } from "../../geometry/angle";
import { getBoxPoint, type Box } from "../../geometry/box";
import type { Point } from "../../geometry/point";

type Pair = readonly [number, number];

/** Creates SVG path data from the local coordinates of a box, in metres. */
export interface SymbolPen {
  readonly createRectangle: (xRange: Pair, yRange: Pair, cornerRadius: number) => string;
  readonly createEllipse: (centre: Pair, radiusX: number, radiusY?: number) => string;
  readonly createLine: (...points: Pair[]) => string;
}

export function createSymbolPen(box: Box, viewport: Viewport): SymbolPen {
  const toScreen = ([x, y]: Pair): Point => toScreenPoint(getBoxPoint(box, x, y), viewport);
  const formatLocal = (x: number, y: number): string => formatPoint(toScreen([x, y]));
  const rotationDeg = getPlanAngle(box.front).toFixed(2);

  function createRoundedPath([left, right]: Pair, [back, front]: Pair, [x, y]: Pair): string {
    const radii = formatPoint({ x: x * viewport.scale, y: y * viewport.scale });
    const arc = `A${radii} ${rotationDeg} 0 0 `;
    return (
      `M${formatLocal(right - x, back)}${arc}${formatLocal(right, back + y)}` +
      `L${formatLocal(right, front - y)}${arc}${formatLocal(right - x, front)}` +
      `L${formatLocal(left + x, front)}${arc}${formatLocal(left, front - y)}` +
      `L${formatLocal(left, back + y)}${arc}${formatLocal(left + x, back)}Z`
    );
  }

  return {
    createRectangle(xRange, yRange, cornerRadius) {
      const shorterSide = Math.min(xRange[1] - xRange[0], yRange[1] - yRange[0]);
      const radius = Math.max(0, Math.min(cornerRadius, shorterSide / 2));
      return createRoundedPath(xRange, yRange, [radius, radius]);
    },
    createEllipse: ([x, y], radiusX, radiusY = radiusX) =>
      createRoundedPath([x - radiusX, x + radiusX], [y - radiusY, y + radiusY], [radiusX, radiusY]),
    createLine: (...points) => createLinePath(points.map(toScreen)),
  };
}
