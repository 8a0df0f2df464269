import type { Point } from "@roomrose/core/geometry/point";
import type { Polygon } from "@roomrose/core/geometry/polygon";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import type { SuggestedOpening } from "@roomrose/core/tracing/types";
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { PlanTrace } from "../../lib/imageWorker/protocol";
import { usePlanTracer } from "../plan/usePlanTracer";

/** An image never changes, and the worker page keeps its analysis, so a repeat is cheap. */
const CACHE_OPTIONS = { staleTime: Infinity, gcTime: 0 };

// Results are in plan coordinates, so each key includes the scale. A plan with no image runs none.

export function usePlanTrace(plan: FloorPlan): UseQueryResult<PlanTrace> {
  const tracer = usePlanTracer(plan);
  return useQuery({
    queryKey: ["planTrace", plan.imagePath, plan.scalePxPerM],
    queryFn: tracer ? () => tracer.tracePlan() : skipToken,
    ...CACHE_OPTIONS,
  });
}

export function useRoomTrace(plan: FloorPlan, seed?: Point): UseQueryResult<Polygon | null> {
  const tracer = usePlanTracer(plan);
  return useQuery({
    queryKey: ["roomTrace", plan.imagePath, plan.scalePxPerM, seed],
    queryFn: tracer && seed ? () => tracer.traceRoom(seed) : skipToken,
    ...CACHE_OPTIONS,
  });
}

/** Keeps the previous result while `outline` is searched, so that an edit does not cause a flicker. */
export function useSuggestedOpenings(
  plan: FloorPlan,
  outline: Polygon,
): UseQueryResult<SuggestedOpening[]> {
  const tracer = usePlanTracer(plan);
  return useQuery({
    queryKey: ["suggestedOpenings", plan.imagePath, plan.scalePxPerM, outline],
    queryFn: tracer && outline.length > 0 ? () => tracer.suggestOpenings(outline) : skipToken,
    placeholderData: keepPreviousData,
    ...CACHE_OPTIONS,
  });
}
