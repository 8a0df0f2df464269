import { z } from "zod";
import type { Point } from "../geometry/point";
import { fileNameSchema } from "../space/fileName";
import { nameSchema } from "../space/name";

export const MAX_OUTLINE_CORNERS = 1000;
export const MAX_ROOMS = 200;

export const pointSchema: z.ZodType<Point, Point> = z.object({ x: z.number(), y: z.number() });

const regionShape = {
  /** Either winding order. Empty for an import that has not been traced. */
  outline: z.array(pointSchema).max(MAX_OUTLINE_CORNERS),
  centre: pointSchema,
  /** When false, `centre` is the area centroid and follows edits to `outline`. */
  isCentreManual: z.boolean(),
};

const roomSchema = z.object({ id: z.uuid(), name: nameSchema, ...regionShape });

export const floorPlanSchema = z.object({
  id: z.uuid(),
  spaceId: z.uuid(),
  kind: z.enum(["mesh3d", "polygon2d", "image2d"]),
  ...regionShape,
  rooms: z.array(roomSchema).max(MAX_ROOMS),
  imagePath: fileNameSchema.nullable(),
  imageSizePx: z.object({ width: z.int().positive(), height: z.int().positive() }).nullable(),
  pdfPath: fileNameSchema.nullable(),
  /** One-based. */
  pdfPage: z.int().positive().nullable(),
  meshPath: fileNameSchema.nullable(),
  scalePxPerM: z.number().positive().nullable(),
});

export const planElementSchema = z.object({
  id: z.uuid(),
  planId: z.uuid(),
  /** Null for an element of the plan's own outline. */
  roomId: z.uuid().nullable(),
  type: z.enum(["wall", "corner", "door", "window"]),
  /**
   * In counter-clockwise outline order, so the interior is on the left:
   * `[start, end]`, or `[previous vertex, vertex, next vertex]` for a corner.
   */
  geometry: z.array(pointSchema).min(2).max(3),
  label: nameSchema.nullable(),
  /** True for at most one door of a plan. */
  isMainDoor: z.boolean().optional(),
  /** True for a doorway that has no leaf. */
  isOpenPassage: z.boolean().optional(),
  /** True for a door that leads only into a cupboard. The furniture rules ignore its line. */
  isCupboardDoor: z.boolean().optional(),
});

export type Room = z.infer<typeof roomSchema>;
export type FloorPlan = z.infer<typeof floorPlanSchema>;
export type PlanElement = z.infer<typeof planElementSchema>;
export type ElementType = PlanElement["type"];
