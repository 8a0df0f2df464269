import { SearchSunLongitude } from "astronomy-engine";

const LI_CHUN_LONGITUDE_DEG = 315;
const SEARCH_WINDOW_DAYS = 7;

/** Li Chun, the start of the solar year: the instant on 3–5 February when the sun reaches 315°. */
export function getLiChun(year: number): Date {
  const firstOfFebruary = new Date(Date.UTC(year, 1, 1));
  const time = SearchSunLongitude(LI_CHUN_LONGITUDE_DEG, firstOfFebruary, SEARCH_WINDOW_DAYS);
  if (!time) throw new Error(`Li Chun is not in the first week of February for year ${year}`);
  return time.date;
}

export function getSolarYear(instant: Date): number {
  const year = instant.getUTCFullYear();
  return instant < getLiChun(year) ? year - 1 : year;
}
