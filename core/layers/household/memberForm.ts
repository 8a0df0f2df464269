import { z } from "zod";
import { nameSchema } from "../../space/name";
import { getKua } from "../charts/eightMansions";
import {
  formatTime,
  formatUtcOffset,
  MAX_UTC_OFFSET_MINUTES,
  parseInteger,
  parseTime,
  parseUtcOffset,
} from "./birthInput";
import { findLiChunTime, getBirthSolarYear, getLocalInstant, isNearLiChun } from "./birthYear";
import type { Birth, HouseholdMember } from "./householdSchema";

const MIN_BIRTH_YEAR = 1900;
const MAX_BIRTH_YEAR = 2200;

const formValuesSchema = z.object({
  name: nameSchema,
  method: z.enum(["birthDate", "kua"]),
  day: z.string(),
  month: z.string(),
  year: z.string(),
  sex: z.enum(["female", "male"]).nullable(),
  utcOffset: z.string(),
  time: z.string(),
  kua: z.int().nullable(),
});

export type MemberFormValues = z.input<typeof formValuesSchema>;
export type MemberDetails = Omit<HouseholdMember, "id">;

type DateFields = Pick<MemberFormValues, "day" | "month" | "year">;

interface FieldError {
  readonly field: keyof MemberFormValues;
  readonly message: string;
}

export const EMPTY_MEMBER_FORM: MemberFormValues = {
  name: "",
  method: "birthDate",
  day: "",
  month: "",
  year: "",
  sex: null,
  utcOffset: "",
  time: "",
  kua: null,
};

function parseDate(values: DateFields): Pick<Birth, "date"> | FieldError {
  const day = parseInteger(values.day, 1, 31);
  if (day === null) return { field: "day", message: "Enter a day from 1 to 31." };
  const month = parseInteger(values.month, 1, 12);
  if (month === null) return { field: "month", message: "Enter a month from 1 to 12." };
  const year = parseInteger(values.year, MIN_BIRTH_YEAR, MAX_BIRTH_YEAR);
  if (year === null) return { field: "year", message: "Enter a year such as 1985." };

  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCDate() !== day) return { field: "day", message: `That month has no day ${day}.` };
  return { date: date.toISOString().slice(0, 10) };
}

/** Reads the offset and the time only where they decide the solar year of `date`. */
function parseClock(
  values: MemberFormValues,
  date: string,
): Pick<Birth, "utcOffsetMinutes" | "timeMinutes"> | FieldError {
  if (!isNearLiChun(date)) return { utcOffsetMinutes: null, timeMinutes: null };
  const utcOffsetMinutes = parseUtcOffset(values.utcOffset);
  if (utcOffsetMinutes === null) {
    return { field: "utcOffset", message: "Enter the hours from UTC, such as +8, -5 or +5:30." };
  }

  const liChunMinutes = findLiChunTime(date, utcOffsetMinutes);
  if (liChunMinutes === null) return { utcOffsetMinutes, timeMinutes: null };
  const timeMinutes = parseTime(values.time);
  if (timeMinutes === null) {
    const message = `The year turned at ${formatTime(liChunMinutes)} that day. Enter a time such as 14:30.`;
    return { field: "time", message };
  }
  return { utcOffsetMinutes, timeMinutes };
}

function parseMember(values: MemberFormValues, now: Date): MemberDetails | FieldError {
  const { name, method, sex, kua } = values;
  if (method === "kua") {
    if (kua === null) return { field: "kua", message: "Choose a Kua number." };
    return { name, kua, birth: null };
  }

  const parsedDate = parseDate(values);
  if ("field" in parsedDate) return parsedDate;
  const { date } = parsedDate;
  if (getLocalInstant(date, 0, MAX_UTC_OFFSET_MINUTES) > now) {
    return { field: "year", message: "That date is in the future." };
  }
  const clock = parseClock(values, date);
  if ("field" in clock) return clock;
  if (sex === null) return { field: "sex", message: "Choose one, or enter a Kua number instead." };

  const birth = { date, sex, ...clock };
  return { name, kua: getKua(getBirthSolarYear(birth), sex), birth };
}

export function createMemberFormSchema(now: Date): z.ZodType<MemberDetails, MemberFormValues> {
  return formValuesSchema.transform((values, context) => {
    const result = parseMember(values, now);
    if (!("field" in result)) return result;
    context.addIssue({ code: "custom", path: [result.field], message: result.message });
    return z.NEVER;
  });
}

/** True when the form has to show its time and time zone fields. */
export function needsBirthTime(values: DateFields): boolean {
  const parsedDate = parseDate(values);
  return "date" in parsedDate && isNearLiChun(parsedDate.date);
}

export function toMemberFormValues({ name, kua, birth }: MemberDetails): MemberFormValues {
  if (!birth) return { ...EMPTY_MEMBER_FORM, name, kua, method: "kua" };
  const [year, month, day] = birth.date.split("-");
  const { sex, timeMinutes, utcOffsetMinutes } = birth;
  const time = timeMinutes === null ? "" : formatTime(timeMinutes);
  const utcOffset = utcOffsetMinutes === null ? "" : formatUtcOffset(utcOffsetMinutes);
  return { name, kua, method: "birthDate", year, month, day, sex, time, utcOffset };
}
