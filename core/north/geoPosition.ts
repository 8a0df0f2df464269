/** In degrees, north and east positive. Held in memory only: never stored or sent. */
export interface GeoPosition {
  readonly latitude: number;
  readonly longitude: number;
}
