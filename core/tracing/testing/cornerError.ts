import { getDistance } from "../../geometry/point";
import type { Polygon } from "../../geometry/polygon";
import { traceOutline, type PlanAnalysis } from "../tracer";

/** The greatest distance from an expected corner to a traced one, or Infinity if their counts differ. */
export function getCornerError(analysis: PlanAnalysis, expected: Polygon): number {
  const corners = traceOutline(analysis).polygon ?? [];
  if (corners.length !== expected.length) return Infinity;
  return Math.max(
    ...expected.map((corner) => Math.min(...corners.map((point) => getDistance(point, corner)))),
  );
}
