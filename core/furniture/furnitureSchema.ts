import { z } from "zod";
import { pointSchema } from "../plan/planSchema";
import { nameSchema } from "../space/name";

export const MAX_FURNITURE_ITEMS = 500;

export const furnitureItemSchema = z.object({
  id: z.uuid(),
  kind: z.enum(["bed", "desk", "sofa", "chair", "diningTable", "stove"]),
  centre: pointSchema,
  /** Side to side, in metres. */
  width: z.number().positive(),
  /** Back to front, in metres. */
  depth: z.number().positive(),
  /**
   * The plan angle of the back-to-front axis: headboard to foot, or backrest to knees.
   * The front of a desk is the side where one sits.
   */
  rotationDeg: z.number().min(0).lt(360),
  label: nameSchema.nullable(),
  /** True for a round or oval dining table, which has no corners. */
  isRound: z.boolean().optional(),
});

export type FurnitureItem = z.infer<typeof furnitureItemSchema>;
export type FurnitureKind = FurnitureItem["kind"];
