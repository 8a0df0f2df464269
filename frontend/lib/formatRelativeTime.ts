import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";

/** A short relative time: "just now", "5 min ago", "3 h ago", "yesterday" or a date. */
export function formatRelativeTime(time: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount < 1) return "just now";
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return "yesterday";
  return format(time, time.getFullYear() === now.getFullYear() ? "d MMM" : "d MMM yyyy");
}
