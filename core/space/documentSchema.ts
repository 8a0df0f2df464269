import { z } from "zod";
import { FENJIN_PER_MOUNTAIN, MOUNTAIN_COUNT } from "../compass/bearing";
import { furnitureItemSchema, MAX_FURNITURE_ITEMS } from "../furniture/furnitureSchema";
import { floorPlanSchema, planElementSchema } from "../plan/planSchema";
import { fileNameSchema } from "./fileName";
import { homeSchema } from "./homeSchema";
import { nameSchema } from "./name";

/** Increment on any change to the stored shape, and add the migration to `parseDocument`. */
export const FORMAT_VERSION = 1;

export const MAX_ELEMENTS = 5000;

const timestampSchema = z.iso.datetime();
const angleSchema = z.number().min(0).lt(360);

export const spaceSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  source: z.enum(["scan", "import"]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastOpenedAt: timestampSchema,
  thumbnailPath: fileNameSchema.nullable(),
  planId: z.uuid(),
  compassMarkId: z.uuid(),
  deleted: z.boolean(),
  syncState: z.enum(["local", "synced", "conflict"]),
});

export const compassMarkSchema = z.object({
  id: z.uuid(),
  spaceId: z.uuid(),
  /** The clockwise angle from plan +y to north. */
  planNorthAngleDeg: angleSchema,
  source: z.enum(["true", "manual", "magnetic"]),
  /** East is positive: true = magnetic + declination. Never leaves the device. */
  declinationDeg: z.number().min(-180).max(180).nullable(),
  /** Rounded to a whole degree. Never leaves the device. */
  latitude: z.number().min(-90).max(90).nullable(),
  /** Null when north was set by hand and has no measured accuracy. */
  accuracyDeg: z.number().nonnegative().nullable(),
  capturedAt: timestampSchema,
  /** The saved AR world. Never leaves the device. */
  worldAnchor: z
    .object({
      /** The name of the archived world map in the file store. */
      fileName: z.string().regex(/^[0-9a-f]{64}\.worldmap$/),
      /** Plan point = AR floor point (x, -z), rotated clockwise by this angle, plus `offset`. */
      rotationDeg: z.number(),
      offset: z.object({ x: z.number(), y: z.number() }),
      /** The AR y coordinate of the floor, in metres. */
      floorHeight: z.number(),
    })
    .nullable(),
});

export const elementSchema = planElementSchema
  .extend({
    facingBearingDeg: angleSchema,
    mountainIndex: z.int().min(0).lt(MOUNTAIN_COUNT),
    fenjinIndex: z.int().min(0).lt(FENJIN_PER_MOUNTAIN),
  })
  .refine(
    ({ type, geometry }) => geometry.length === (type === "corner" ? 3 : 2),
    "geometry must have 3 points for a corner and 2 for any other type",
  );

export const spaceDocumentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** A random id for this save. */
  rev: z.uuid(),
  /** The revs that this one descends from, oldest first, ending with `rev`. */
  history: z.array(z.uuid()).min(1),
  space: spaceSchema,
  plan: floorPlanSchema,
  compassMark: compassMarkSchema,
  elements: z.array(elementSchema).max(MAX_ELEMENTS),
  furniture: z.array(furnitureItemSchema).max(MAX_FURNITURE_ITEMS),
  home: homeSchema,
});

export type Space = z.infer<typeof spaceSchema>;
export type CompassMark = z.infer<typeof compassMarkSchema>;
export type SpaceElement = z.infer<typeof elementSchema>;
export type SpaceDocument = z.infer<typeof spaceDocumentSchema>;
