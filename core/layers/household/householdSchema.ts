import { z } from "zod";
import { nameSchema } from "../../space/name";
import { KUA_NUMBERS } from "../charts/eightMansions";

const birthSchema = z.object({
  /** The calendar date at the place of birth. */
  date: z.iso.date(),
  sex: z.enum(["female", "male"]),
  /** East is positive. Null unless `date` is near Li Chun. */
  utcOffsetMinutes: z.int().nullable(),
  /** Minutes after local midnight. Null unless Li Chun fell on `date`. */
  timeMinutes: z.int().nullable(),
});

const memberSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  kua: z.int().refine((kua) => KUA_NUMBERS.includes(kua)),
  /** Null when the user entered `kua` directly. */
  birth: birthSchema.nullable(),
});

/** Stored on the device only. It is no part of a space document, so it is never synced. */
export const householdSchema = z.object({
  formatVersion: z.literal(1),
  members: z.array(memberSchema),
  selectedMemberId: z.uuid().nullable(),
});

export type Birth = z.infer<typeof birthSchema>;
export type HouseholdMember = z.infer<typeof memberSchema>;
export type Household = z.infer<typeof householdSchema>;
