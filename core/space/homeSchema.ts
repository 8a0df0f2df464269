import { z } from "zod";

/** The inputs of the Flying Star chart. */
export const homeSchema = z.object({
  /** The wall or door whose facing is the home's facing. Null until the user confirms one. */
  facingElementId: z.uuid().nullable(),
  builtYear: z.int().nullable(),
});

export type Home = z.infer<typeof homeSchema>;

export const EMPTY_HOME: Home = { facingElementId: null, builtYear: null };
