import { getUnitVector } from "@roomrose/core/geometry/angle";
import { addPoints, scalePoint, type Point } from "@roomrose/core/geometry/point";
import { toWorldPoint } from "@roomrose/core/scan/floor";
import type { Vector3 } from "@roomrose/core/scan/frame";
import { ROOM_OBJECTS, type RoomObject } from "../room/roomLayout";
import { createBox, type BoxSpec, type Face, type Range, type Solid } from "./shapes";

const WALNUT = "#70503A";
const OAK = "#CDA574";
const LINEN = "#F8F3E9";
const TEAL = "#56787D";
const OCHRE = "#D6A04A";
const CLAY = "#BE6F50";
const CHARCOAL = "#3B3735";

function createLegs(halfWidth: number, halfDepth: number, height: number): BoxSpec[] {
  const getEnds = (half: number): Range[] => [
    [-half, -half + 0.04],
    [half - 0.04, half],
  ];
  return getEnds(halfWidth).flatMap((across) =>
    getEnds(halfDepth).map((forward): BoxSpec => [across, forward, [0, height], WALNUT]),
  );
}

function createBooks(left: number, bottom: number, count: number): BoxSpec[] {
  const colors = [TEAL, LINEN, CLAY, OCHRE, CHARCOAL];
  return Array.from({ length: count }, (_, index) => [
    [left + index * 0.05, left + index * 0.05 + 0.045],
    [-0.1, 0.11],
    [bottom, bottom + 0.24 + 0.04 * Math.sin(index * 2.3 + count)],
    colors[(index * 2 + count) % colors.length],
  ]);
}

// prettier-ignore
const PARTS: Record<RoomObject["category"], readonly BoxSpec[]> = {
  bed: [
    [[-0.8, 0.8], [-1.05, -0.97], [0.1, 1.1], WALNUT],
    ...createLegs(0.78, 1.03, 0.1),
    [[-0.8, 0.8], [-0.97, 1.05], [0.1, 0.28], WALNUT],
    [[-0.76, 0.76], [-0.97, -0.4], [0.28, 0.5], LINEN],
    [[-0.78, 0.78], [-0.4, -0.15], [0.28, 0.55], "#FFFDF8"],
    [[-0.78, 0.78], [-0.15, 0.4], [0.28, 0.53], "#E6DAC4"],
    [[-0.79, 0.79], [0.4, 0.88], [0.28, 0.545], TEAL],
    [[-0.78, 0.78], [0.88, 1.02], [0.28, 0.53], "#E6DAC4"],
    [[-0.68, -0.05], [-0.95, -0.75], [0.5, 0.8], "#FFFDF8"],
    [[0.05, 0.68], [-0.95, -0.75], [0.5, 0.8], "#FFFDF8"],
    [[-0.24, 0.24], [-0.75, -0.63], [0.5, 0.74], OCHRE],
  ],
  sofa: [
    ...createLegs(0.76, 0.38, 0.12),
    [[-0.8, 0.8], [-0.42, -0.24], [0.12, 0.82], "#D3C6B1"],
    [[-0.8, -0.66], [-0.24, 0.42], [0.12, 0.6], "#D3C6B1"],
    [[0.66, 0.8], [-0.24, 0.42], [0.12, 0.6], "#D3C6B1"],
    [[-0.66, 0.66], [-0.24, 0.4], [0.12, 0.3], "#C2B49D"],
    [[-0.65, -0.01], [-0.24, 0.42], [0.3, 0.45], "#E2D7C4"],
    [[0.01, 0.65], [-0.24, 0.42], [0.3, 0.45], "#E2D7C4"],
    [[-0.62, -0.26], [-0.24, -0.12], [0.45, 0.76], CLAY],
    [[0.26, 0.62], [-0.24, -0.12], [0.45, 0.76], TEAL],
  ],
  table: [
    ...createLegs(0.62, 0.27, 0.71),
    [[-0.65, 0.65], [-0.3, 0.3], [0.71, 0.75], OAK],
    [[-0.17, 0.17], [-0.08, 0.16], [0.75, 0.762], "#C9CCD0"],
    [[-0.17, 0.17], [-0.095, -0.08], [0.75, 0.98], CHARCOAL],
    [[0.34, 0.54], [-0.12, 0.16], [0.75, 0.785], CLAY],
    [[-0.45, -0.38], [0, 0.07], [0.75, 0.84], LINEN],
  ],
  chair: [
    ...createLegs(0.22, 0.22, 0.42),
    [[-0.23, 0.23], [-0.23, 0.23], [0.42, 0.48], OCHRE],
    [[-0.22, -0.18], [-0.22, -0.18], [0.48, 0.62], WALNUT],
    [[0.18, 0.22], [-0.22, -0.18], [0.48, 0.62], WALNUT],
    [[-0.23, 0.23], [-0.23, -0.17], [0.62, 0.88], OCHRE],
  ],
  storage: [
    [[-0.45, -0.42], [-0.15, 0.15], [0, 1.14], OAK],
    [[0.42, 0.45], [-0.15, 0.15], [0, 1.14], OAK],
    [[-0.42, 0.42], [-0.15, -0.13], [0, 1.14], WALNUT],
    ...[0.03, 0.39, 0.75, 1.11].map((bottom): BoxSpec => [[-0.42, 0.42], [-0.13, 0.15], [bottom, bottom + 0.03], OAK]),
    ...createBooks(-0.41, 0.06, 11),
    ...createBooks(0.01, 0.42, 8),
    ...createBooks(-0.41, 0.78, 9),
  ],
};

// prettier-ignore
const BEDSIDE_TABLE: readonly BoxSpec[] = [
  ...createLegs(0.19, 0.17, 0.22),
  [[-0.21, 0.21], [-0.19, 0.19], [0.22, 0.5], OAK],
  [[-0.05, 0.05], [0.19, 0.205], [0.38, 0.4], CHARCOAL],
  [[-0.045, 0.045], [-0.045, 0.045], [0.5, 0.68], CLAY],
  [[-0.11, 0.11], [-0.11, 0.11], [0.68, 0.88], "#FFF3D1"],
];

const POT_HEIGHT_M = 0.34;
const PLANT_RADIUS_M = 0.3;
const LEAF_COUNT = 22;
const GOLDEN_ANGLE_DEG = 137.5;

/** A blade that rises from the pot and arches outwards. Later leaves are taller and lighter. */
function createLeaf(centre: Point, index: number): Face {
  const age = index / LEAF_COUNT;
  const outward = getUnitVector(index * GOLDEN_ANGLE_DEG);
  const sideways = getUnitVector(index * GOLDEN_ANGLE_DEG + 90);
  const createEdge = (side: number): Vector3[] =>
    [0, 0.2, 0.4, 0.6, 0.8, 1].map((ratio) => {
      const rib = scalePoint(outward, PLANT_RADIUS_M * (1 - 0.6 * age) * ratio ** 1.5);
      const edge = scalePoint(sideways, side * 0.05 * Math.sin(Math.PI * ratio ** 1.4));
      const height = POT_HEIGHT_M + (0.35 + 0.6 * age) * ratio;
      return toWorldPoint(addPoints(centre, addPoints(rib, edge)), height);
    });
  return {
    vertices: [...createEdge(1), ...createEdge(-1).reverse()],
    color: `hsl(${135 - 25 * age} 32% ${25 + 16 * age}%)`,
  };
}

function createPlant(centre: Point): Solid[] {
  const placement = { centre, facingDeg: 0 };
  const pot: Range = [-0.13, 0.13];
  const crown: Range = [-PLANT_RADIUS_M, PLANT_RADIUS_M];
  return [
    createBox([pot, pot, [0, POT_HEIGHT_M], CLAY], placement),
    {
      ...createBox([crown, crown, [POT_HEIGHT_M, 1.3], CLAY], placement),
      faces: Array.from({ length: LEAF_COUNT }, (_, index) => createLeaf(centre, index)),
    },
  ];
}

export const FURNITURE_SOLIDS: readonly Solid[] = [
  ...ROOM_OBJECTS.flatMap((item) => PARTS[item.category].map((part) => createBox(part, item))),
  ...BEDSIDE_TABLE.map((part) => createBox(part, { centre: { x: 0.22, y: 2.5 }, facingDeg: 90 })),
  ...createPlant({ x: 4.4, y: 4.66 }),
];
