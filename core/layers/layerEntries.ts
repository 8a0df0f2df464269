import type { ReadyReading } from "../reading/readingTypes";
import type { Layer, LayerEntry } from "./layerTypes";

/** The entries that `layer` adds to `reading`. */
export function getLayerEntries(layer: Layer, reading: ReadyReading): LayerEntry[] {
  const { mountain, bearingDeg, details } = reading;
  const isSector = bearingDeg === null;
  return isSector
    ? layer.getEntries({ facing: null, location: mountain })
    : layer.getEntries({ facing: mountain, location: details.location?.mountain ?? null });
}
