import { scalePoint } from "../../geometry/point";
import { getSegmentLength, type Segment } from "../../geometry/segment";
import { getImagePlacement } from "../imagePlacement";
import type { PlanLayout } from "../layout";
import { transformLayout } from "./transformLayout";

/** Rescales the plan and its image so that `line`, in plan coordinates, is `lengthM` long. */
export function setPlanScale(layout: PlanLayout, line: Segment, lengthM: number): PlanLayout {
  const factor = lengthM / getSegmentLength(line);
  const placement = getImagePlacement(layout.plan);
  const scaled = transformLayout(layout, (point) => scalePoint(point, factor));
  return {
    ...scaled,
    plan: { ...scaled.plan, scalePxPerM: placement && placement.pxPerM / factor },
  };
}
