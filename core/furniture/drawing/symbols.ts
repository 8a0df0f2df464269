import { clampNumber } from "../../math/scalar";
import type { FurnitureItem, FurnitureKind } from "../furnitureSchema";
import { MIN_DOUBLE_BED_WIDTH_M } from "../thresholds";
import type { SymbolPen } from "./symbolPen";

// The numbers in this file are the proportions of the drawings, in metres.

/** SVG path data for each material of a plan symbol, from the bottom up. */
export interface PlanSymbol {
  readonly wood?: readonly string[];
  readonly fabric?: readonly string[];
  /** Opaque objects on top, such as pillows. */
  readonly objects?: readonly string[];
  readonly lines?: readonly string[];
}

type SymbolFactory = (item: FurnitureItem, pen: SymbolPen) => PlanSymbol;

/** Splits the range from `-halfLength` to `halfLength` into `count` ranges, `gap` apart. */
function splitRange(halfLength: number, count: number, gap: number): [number, number][] {
  const pitch = (halfLength * 2 + gap) / count;
  return Array.from({ length: count }, (_, index) => {
    const start = -halfLength + index * pitch;
    return [start, start + pitch - gap];
  });
}

export function createOutlinePath(item: FurnitureItem, pen: SymbolPen): string {
  const [x, y] = [item.width / 2, item.depth / 2];
  if (item.isRound) return pen.createEllipse([0, 0], x, y);
  const isUpholstered = item.kind === "sofa" || item.kind === "chair";
  return pen.createRectangle([-x, x], [-y, y], isUpholstered ? 0.12 : 0.04);
}

const createBedSymbol: SymbolFactory = ({ width, depth }, pen) => {
  const [x, y] = [width / 2, depth / 2];
  const getY = (ratio: number): number => -y + depth * ratio;
  const pillows = splitRange(x * 0.84, width < MIN_DOUBLE_BED_WIDTH_M ? 1 : 2, 0.1).map((xRange) =>
    pen.createRectangle(xRange, [getY(0.09), getY(0.26)], 0.09),
  );
  const foldedSheet = pen.createRectangle([-x, x], [getY(0.32), getY(0.42)], 0.02);
  return {
    wood: [pen.createRectangle([-x, x], [-y, getY(0.05)], 0.03)],
    fabric: [pen.createRectangle([-x, x], [getY(0.32), y], 0.04)],
    objects: [...pillows, foldedSheet],
    lines: [0.8, 0.84].map((ratio) => pen.createLine([-x, getY(ratio)], [x, getY(ratio)])),
  };
};

const createSeatSymbol: SymbolFactory = (item, pen) => {
  const { width, depth } = item;
  const innerX = width / 2 - Math.min(0.18, width * 0.17);
  const seatBackY = -depth / 2 + Math.min(0.26, depth * 0.28);
  const cushionCount = clampNumber(Math.round(innerX / 0.3), 1, 6);
  return {
    fabric: [createOutlinePath(item, pen)],
    objects: splitRange(innerX, cushionCount, 0).map((xRange) =>
      pen.createRectangle(xRange, [seatBackY, depth / 2], 0.07),
    ),
  };
};

const createDeskSymbol: SymbolFactory = (item, pen) => {
  const y = item.depth / 2;
  const screenX = Math.min(0.28, item.width * 0.3);
  const keyboardX = screenX * 0.72;
  const screen = pen.createRectangle([-screenX, screenX], [-y * 0.55, -y * 0.55 + 0.06], 0.03);
  const keyboard = pen.createRectangle([-keyboardX, keyboardX], [y * 0.15, y * 0.62], 0.02);
  return { wood: [createOutlinePath(item, pen)], objects: [screen, keyboard] };
};

const createTableSymbol: SymbolFactory = (item, pen) => {
  const bowlRadius = Math.min(item.width, item.depth, 1.2) * 0.17;
  return {
    wood: [createOutlinePath(item, pen)],
    objects: [pen.createEllipse([0, 0], bowlRadius)],
    lines: [pen.createEllipse([0, 0], bowlRadius * 0.55)],
  };
};

const createStoveSymbol: SymbolFactory = ({ width, depth }, pen) => {
  const [x, y] = [width / 2, depth / 2];
  const burnerRadius = Math.min(x, y) * 0.3;
  const createBurners = (radius: number): string[] =>
    [-0.46, 0.46].flatMap((xRatio) =>
      [-0.55, 0.2].map((yRatio) => pen.createEllipse([x * xRatio, y * yRatio], radius)),
    );
  return {
    wood: [pen.createRectangle([-x, x], [y * 0.66, y], 0.03)],
    fabric: createBurners(burnerRadius),
    lines: [
      ...createBurners(burnerRadius * 0.4),
      ...[-0.6, -0.2, 0.2, 0.6].map((ratio) => pen.createEllipse([x * ratio, y * 0.83], y * 0.07)),
    ],
  };
};

export const SYMBOL_FACTORIES: Record<FurnitureKind, SymbolFactory> = {
  bed: createBedSymbol,
  desk: createDeskSymbol,
  sofa: createSeatSymbol,
  chair: createSeatSymbol,
  diningTable: createTableSymbol,
  stove: createStoveSymbol,
};
