import { mat3, type ReadonlyMat3 } from "gl-matrix";
import { addPoints, getCrossProduct, subtractPoints, type Point } from "../geometry/point";
import type { Quad } from "./quad";

/** A projective transform of the plane, as a column-major 3×3 matrix. */
export type Homography = ReadonlyMat3;

/** The homography that maps the corners of the unit square to the corners of `quad`. */
export function createQuadHomography(quad: Quad): Homography {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const rightEdge = subtractPoints(topRight, bottomRight);
  const bottomEdge = subtractPoints(bottomLeft, bottomRight);
  // Zero for a parallelogram, whose homography is affine.
  const skew = subtractPoints(addPoints(topLeft, bottomRight), addPoints(topRight, bottomLeft));
  const determinant = getCrossProduct(rightEdge, bottomEdge);
  const getColumn = (corner: Point, perspective: number): [number, number, number] => [
    corner.x * (1 + perspective) - topLeft.x,
    corner.y * (1 + perspective) - topLeft.y,
    perspective,
  ];
  return [
    ...getColumn(topRight, getCrossProduct(skew, bottomEdge) / determinant),
    ...getColumn(bottomLeft, getCrossProduct(rightEdge, skew) / determinant),
    topLeft.x,
    topLeft.y,
    1,
  ];
}

export function invertHomography(homography: Homography): Homography {
  // A plain array keeps double precision; `mat3.create()` is single precision.
  const inverse = mat3.invert([0, 0, 0, 0, 0, 0, 0, 0, 0], homography);
  if (!inverse) throw new Error(`homography [${Array.from(homography).join(", ")}] is singular`);
  return inverse;
}

export function applyHomography(matrix: Homography, { x, y }: Point): Point {
  const weight = matrix[2] * x + matrix[5] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[3] * y + matrix[6]) / weight,
    y: (matrix[1] * x + matrix[4] * y + matrix[7]) / weight,
  };
}
