import { getClosestBoundary, type MountainBoundary } from "./bearing";
import { getMountainTrigram } from "./trigrams";

/** Schools use 1.5°, 2.5° or 3° on each side. All of them treat the narrowest band as void. */
const VOID_HALF_WIDTH_DEG = 1.5;

export interface VoidLine {
  /** A major line (大空亡) separates two trigrams; a minor one (小空亡), two mountains of one. */
  readonly kind: "major" | "minor";
  readonly boundary: MountainBoundary;
}

/** The void line within `VOID_HALF_WIDTH_DEG` of `bearingDeg`, or null. */
export function findVoidLine(bearingDeg: number): VoidLine | null {
  const boundary = getClosestBoundary(bearingDeg);
  if (boundary.distanceDeg > VOID_HALF_WIDTH_DEG) return null;
  const [firstTrigram, secondTrigram] = boundary.mountainIndexes.map(getMountainTrigram);
  return { kind: firstTrigram === secondTrigram ? "minor" : "major", boundary };
}
