import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import { useMemo } from "react";
import { createPlanTracer, type PlanTracer } from "../lib/imageWorker/planTracer";
import { useServices } from "./useRuntime";
import { useWorkerQueue } from "./useWorkerQueue";

/** Null when `plan` has no image. Results depend only on `imagePath` and `scalePxPerM`. */
export function usePlanTracer(plan: FloorPlan): PlanTracer | null {
  const queue = useWorkerQueue();
  const { files } = useServices();
  return useMemo(() => createPlanTracer({ queue, files }, plan), [queue, files, plan]);
}
