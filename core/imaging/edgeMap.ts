import type { Point } from "../geometry/point";
import type { RgbaPicture } from "../tracing/types";

/** A Sobel response; a sharp step of 7 grey levels gives 28. */
const MIN_GRADIENT = 28;

/** Each array has one element for each pixel, row by row. */
interface Gradients {
  readonly width: number;
  readonly x: Int16Array;
  readonly y: Int16Array;
}

export interface EdgeMap extends Gradients {
  /** 1 where the gradient is a local maximum. */
  readonly isEdge: Uint8Array;
}

/** Sobel gradients of the green channel, which approximates luminance. */
function computeGradients({ data, width, height }: RgbaPicture): Gradients {
  const x = new Int16Array(width * height);
  const y = new Int16Array(width * height);
  const stride = width * 4;
  for (let row = 1; row < height - 1; row++) {
    for (let index = row * width + 1; index < (row + 1) * width - 1; index++) {
      const centre = index * 4 + 1;
      const falling = data[centre + stride + 4] - data[centre - stride - 4];
      const rising = data[centre - stride + 4] - data[centre + stride - 4];
      x[index] = falling + rising + 2 * (data[centre + 4] - data[centre - 4]);
      y[index] = falling - rising + 2 * (data[centre + stride] - data[centre - stride]);
    }
  }
  return { width, x, y };
}

function getMagnitude({ x, y }: Gradients, index: number): number {
  return Math.sqrt(x[index] * x[index] + y[index] * y[index]);
}

/** The index offset of the next pixel across the edge at `index`. */
function getCrossingStride({ x, y, width }: Gradients, index: number): number {
  return Math.abs(x[index]) > Math.abs(y[index]) ? 1 : width;
}

export function findEdges(picture: RgbaPicture): EdgeMap {
  const { width, height } = picture;
  const edges = { ...computeGradients(picture), isEdge: new Uint8Array(width * height) };
  for (let index = width; index < (height - 1) * width; index++) {
    const peak = getMagnitude(edges, index);
    if (peak < MIN_GRADIENT) continue;
    const stride = getCrossingStride(edges, index);
    if (peak > getMagnitude(edges, index - stride) && peak >= getMagnitude(edges, index + stride)) {
      edges.isEdge[index] = 1;
    }
  }
  return edges;
}

/** The unit gradient. */
export function getEdgeNormal(edges: EdgeMap, index: number): Point {
  const magnitude = getMagnitude(edges, index);
  return { x: edges.x[index] / magnitude, y: edges.y[index] / magnitude };
}

/** Sub-pixel: the vertex of the parabola through three magnitudes across the edge. */
export function getEdgePosition(edges: EdgeMap, index: number): Point {
  const stride = getCrossingStride(edges, index);
  const before = getMagnitude(edges, index - stride);
  const after = getMagnitude(edges, index + stride);
  const shift = (after - before) / (2 * (2 * getMagnitude(edges, index) - before - after));
  return {
    x: (index % edges.width) + 0.5 + (stride === 1 ? shift : 0),
    y: Math.floor(index / edges.width) + 0.5 + (stride === 1 ? 0 : shift),
  };
}
