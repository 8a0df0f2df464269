import type { GeoPosition } from "@roomrose/core/north/geoPosition";
import type { SensorSample } from "@roomrose/core/north/sensorSample";

export type Unsubscribe = () => void;

export interface Compass {
  /** About 30 Hz. Needs no permission. */
  watchSensors(listener: (sample: SensorSample) => void): Unsubscribe;
  /** East is positive. Never calls `listener` without location permission or a recent fix. */
  watchDeclination(listener: (declinationDeg: number) => void): Unsubscribe;
  /** Resolves to null without location permission or a recent fix. */
  getPosition(): Promise<GeoPosition | null>;
}
