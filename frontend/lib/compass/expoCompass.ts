import type { Compass } from "./compass";
import { getRecentPosition } from "./recentPosition";
import { watchDeclination } from "./watchDeclination";
import { watchSensors } from "./watchSensors";

export const expoCompass: Compass = {
  watchSensors,
  watchDeclination,
  getPosition: getRecentPosition,
};
