import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import { useMemo } from "react";
import { createPlanTracer, type PlanTracer } from "../../lib/imageWorker/planTracer";
import { useServices } from "../runtime/useRuntime";
import { useWorkerQueue } from "../runtime/useWorkerQueue";

/** Null when `plan` has no image. Results depend only on `imagePath` and `scalePxPerM`. */
export function usePlanTracer(plan: FloorPlan): PlanTracer | null {
  const queue = useWorkerQueue();
  const { files } = useServices();
  return useMemo(() => createPlanTracer({ queue, files }, plan), [queue, files, plan]);
}
