import { z } from "zod";

export const settingsSchema = z.object({
  labelLanguage: z.enum(["traditional", "simplified", "pinyin", "code"]),
  showFenjin: z.boolean(),
  unit: z.enum(["m", "ft"]),
  driftRepair: z.boolean(),
  /** East is positive. Used only when the device provides no declination. */
  declinationOverrideDeg: z.number().min(-180).max(180).nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type LabelLanguage = Settings["labelLanguage"];
export type LengthUnit = Settings["unit"];

export const DEFAULT_SETTINGS: Settings = {
  labelLanguage: "traditional",
  showFenjin: true,
  unit: "m",
  driftRepair: true,
  declinationOverrideDeg: null,
};
