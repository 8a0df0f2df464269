import type { Point } from "@roomrose/core/geometry/point";
import type { Polygon } from "@roomrose/core/geometry/polygon";
import type { Segment } from "@roomrose/core/geometry/segment";
import {
  convertPixelToPlan,
  convertPlanToPixel,
  getImagePlacement,
} from "@roomrose/core/plan/imagePlacement";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import type { SuggestedOpening } from "@roomrose/core/tracing/types";
import type { FileStore } from "../storage/fileStore";
import type { MethodName, MethodParams, MethodResult, PlanTrace } from "./protocol";
import type { WorkerQueue } from "./workerQueue";

/**
 * Traces one plan image in the worker page. Arguments and results are in plan coordinates.
 * Each method rejects with a `WorkerError` when the page fails, and can then be called again.
 */
export interface PlanTracer {
  /** Faster than `tracePlan`, which also finds the inner walls. */
  traceOutline(): Promise<Polygon | null>;
  tracePlan(): Promise<PlanTrace>;
  /** The room around `tap`, or null when no walls enclose it. */
  traceRoom(tap: Point): Promise<Polygon | null>;
  suggestOpenings(polygon: Polygon): Promise<SuggestedOpening[]>;
}

interface Dependencies {
  readonly queue: WorkerQueue;
  readonly files: FileStore;
  readonly signal?: AbortSignal;
}

/** Returns null when `plan` has no image. */
export function createPlanTracer(
  { queue, files, signal }: Dependencies,
  plan: FloorPlan,
): PlanTracer | null {
  const { imagePath } = plan;
  const placement = getImagePlacement(plan);
  if (!imagePath || !placement) return null;
  const file = { id: imagePath, readBytes: () => files.readFile(imagePath) };
  const toPixel = (point: Point): Point => convertPlanToPixel(point, placement);
  const toPlan = (pixel: Point): Point => convertPixelToPlan(pixel, placement);
  const toPlanSegment = ([start, end]: Segment): Segment => [toPlan(start), toPlan(end)];
  const toPlanPolygon = (polygon: Polygon | null): Polygon | null => polygon && polygon.map(toPlan);
  const sendRequest = <Name extends MethodName>(
    method: Name,
    params: MethodParams<Name>,
  ): Promise<MethodResult<Name>> =>
    queue.enqueue({
      signal,
      slot: "plan",
      file,
      run: (session) => session.request(method, params),
    });

  return {
    traceOutline: async () => toPlanPolygon(await sendRequest("traceOutline", null)),
    async tracePlan() {
      const { outline, wallLines } = await sendRequest("tracePlan", null);
      return {
        outline: {
          polygon: toPlanPolygon(outline.polygon),
          balconyOutlines: outline.balconyOutlines && {
            included: outline.balconyOutlines.included.map(toPlan),
            excluded: outline.balconyOutlines.excluded.map(toPlan),
          },
          isConfident: outline.isConfident,
        },
        wallLines: wallLines.map(toPlanSegment),
      };
    },
    traceRoom: async (tap) => toPlanPolygon(await sendRequest("traceRoom", toPixel(tap))),
    async suggestOpenings(polygon) {
      const openings = await sendRequest("suggestOpenings", polygon.map(toPixel));
      return openings.map((opening) => ({ ...opening, segment: toPlanSegment(opening.segment) }));
    },
  };
}
