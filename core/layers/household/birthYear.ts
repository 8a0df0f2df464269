import { getLiChun, getSolarYear } from "../charts/solarYear";
import { MAX_UTC_OFFSET_MINUTES, MIN_UTC_OFFSET_MINUTES } from "./birthInput";
import type { Birth } from "./householdSchema";

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;

/** `date` is an ISO date, which `Date.parse` reads as UTC in every device time zone. */
export function getLocalInstant(date: string, timeMinutes: number, utcOffsetMinutes: number): Date {
  return new Date(Date.parse(date) + (timeMinutes - utcOffsetMinutes) * MS_PER_MINUTE);
}

/** The minutes from the local midnight that starts `date` to the Li Chun of its calendar year. */
function getMinutesToLiChun(date: string, utcOffsetMinutes: number): number {
  const liChun = getLiChun(new Date(date).getUTCFullYear());
  return (liChun.getTime() - getLocalInstant(date, 0, utcOffsetMinutes).getTime()) / MS_PER_MINUTE;
}

/** True when Li Chun falls on `date` in at least one time zone. */
export function isNearLiChun(date: string): boolean {
  return (
    getMinutesToLiChun(date, MAX_UTC_OFFSET_MINUTES) >= 0 &&
    getMinutesToLiChun(date, MIN_UTC_OFFSET_MINUTES) < MINUTES_PER_DAY
  );
}

/** The local time of Li Chun in minutes after midnight, or null when it falls on another date. */
export function findLiChunTime(date: string, utcOffsetMinutes: number): number | null {
  const minutes = getMinutesToLiChun(date, utcOffsetMinutes);
  return minutes >= 0 && minutes < MINUTES_PER_DAY ? minutes : null;
}

/** The time and the offset are null only where no value of theirs could change the year. */
export function getBirthSolarYear({ date, timeMinutes, utcOffsetMinutes }: Birth): number {
  return getSolarYear(getLocalInstant(date, timeMinutes ?? 0, utcOffsetMinutes ?? 0));
}
