import { z } from "zod";
import { toRadians } from "../../geometry/angle";

export const MAX_JSON_LENGTH = 20_000_000;
/** Applies to each list: walls, doors, windows, openings, floors, objects and sections. */
export const MAX_LIST_LENGTH = 300;
const MAX_COORDINATE_M = 1000;

const coordinateSchema = z.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M);
const sizeSchema = z.number().min(0).max(MAX_COORDINATE_M);
const positionSchema = z.tuple([coordinateSchema, coordinateSchema, coordinateSchema]);

function createListSchema<Item extends z.ZodType>(item: Item): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(item).max(MAX_LIST_LENGTH).default([]);
}

/** Radians, from a number or from an encoded Foundation `Measurement`. */
const angleSchema = z.union([
  z.number(),
  z
    .object({ value: z.number(), unit: z.object({ symbol: z.enum(["rad", "°"]) }) })
    .transform(({ value, unit }) => (unit.symbol === "rad" ? value : toRadians(value))),
]);

const curveSchema = z.object({
  /** Local x and z. */
  center: z.tuple([coordinateSchema, coordinateSchema]),
  radius: sizeSchema,
  startAngle: angleSchema,
  endAngle: angleSchema,
});

const boxSchema = z.object({
  /** Metres along local x, y and z. */
  dimensions: z.tuple([sizeSchema, sizeSchema, sizeSchema]),
  /** Local to AR world, column-major. */
  transform: z.array(coordinateSchema).length(16),
});

const surfaceSchema = boxSchema.extend({
  polygonCorners: createListSchema(positionSchema),
  // The encoding of a curve is undocumented. An unknown one must not invalidate the whole scan.
  curve: curveSchema.nullable().catch(null),
});

const objectSchema = boxSchema.extend({
  /** Swift encodes an enum case as an object with one key. */
  category: z.record(z.string(), z.unknown()).transform((cases) => Object.keys(cases).join()),
  attributes: z.record(z.string(), z.unknown()).catch({}),
});

const sectionSchema = z.object({ label: z.string(), center: positionSchema });

const capturedRoomSchema = z.object({
  walls: z.array(surfaceSchema).max(MAX_LIST_LENGTH),
  doors: createListSchema(surfaceSchema),
  windows: createListSchema(surfaceSchema),
  openings: createListSchema(surfaceSchema),
  floors: createListSchema(surfaceSchema),
  objects: createListSchema(objectSchema),
  sections: createListSchema(sectionSchema),
});

export type CapturedBox = z.infer<typeof boxSchema>;
export type CapturedSurface = z.infer<typeof surfaceSchema>;
export type CapturedObject = z.infer<typeof objectSchema>;
export type CapturedSection = z.infer<typeof sectionSchema>;
export type CapturedRoom = z.infer<typeof capturedRoomSchema>;

export interface InvalidCapture {
  readonly status: "invalid";
  /** Technical detail, not for display. */
  readonly reason: string;
}

/** Parses the JSON encoding of RoomPlan's `CapturedRoom` or `CapturedStructure`. */
export function parseCapturedRoom(
  json: string,
): { readonly status: "valid"; readonly room: CapturedRoom } | InvalidCapture {
  if (json.length > MAX_JSON_LENGTH) {
    return { status: "invalid", reason: `json length ${json.length} exceeds ${MAX_JSON_LENGTH}` };
  }
  try {
    return { status: "valid", room: capturedRoomSchema.parse(JSON.parse(json)) };
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return { status: "invalid", reason };
  }
}
