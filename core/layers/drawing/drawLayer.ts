import { MOUNTAIN_SPAN_DEG } from "../../compass/bearing";
import { TRIGRAM_SPAN_DEG, TRIGRAMS } from "../../compass/trigrams";
import { createRingSectorPath, getRingPoint, type RingGeometry } from "../../drawing/ringGeometry";
import { createPathShape, type DrawingColor, type Shape } from "../../drawing/shapes";
import type { Layer, LayerKind, LayerTone } from "../layerTypes";
import { drawLayerLabel, TONE_DRAWING_COLORS } from "./drawLayerLabel";

/** The base text size, relative to the radius of the face: 11 points on a 390-point screen. */
const TEXT_SIZE_RATIO = 0.084;
const MAX_TEXT_SIZE = 15;
const MARKER_TEXT_SCALE = 0.95;
const MARKER_RADIUS_RATIO = 0.84;
const SECTOR_OPACITY = 0.17;
const TONE_FILLS: Partial<Record<LayerTone, DrawingColor>> = {
  favourable: "favourableFill",
  unfavourable: "caution",
};

interface LabelLayout {
  /** The distance from the centre, relative to the radius of the face. */
  readonly radiusRatio: number;
  /** The text size of each row that is drawn, relative to the base size. */
  readonly rowScales: readonly number[];
}

const LABEL_LAYOUTS: Record<LayerKind, LabelLayout> = {
  personal: { radiusRatio: 0.77, rowScales: [1] },
  stars: { radiusRatio: 0.82, rowScales: [1.25, 0.95] },
  // Further in, to leave room for the markers.
  year: { radiusRatio: 0.49, rowScales: [1.25, 0.9] },
};

function drawSectors(layer: Layer, ring: RingGeometry, tone: LayerTone): Shape {
  const paths = TRIGRAMS.filter(({ index }) => layer.squares[index].entry.tone === tone).map(
    ({ index }) =>
      createRingSectorPath(
        ring,
        [0, ring.directionBand[1]],
        index * TRIGRAM_SPAN_DEG,
        TRIGRAM_SPAN_DEG,
      ),
  );
  const color = TONE_DRAWING_COLORS[tone];
  return createPathShape(paths, {
    fill: TONE_FILLS[tone],
    fillOpacity: SECTOR_OPACITY,
    stroke: color,
    strokeWidth: 1,
    strokeOpacity: 0.45,
  });
}

function drawMarkedMountains({ markers }: Layer, ring: RingGeometry): Shape {
  const paths = markers.map(({ mountain }) =>
    createRingSectorPath(
      ring,
      [0, ring.directionBand[1]],
      mountain.index * MOUNTAIN_SPAN_DEG,
      MOUNTAIN_SPAN_DEG,
    ),
  );
  return createPathShape(paths, {
    fill: TONE_FILLS.unfavourable,
    fillOpacity: SECTOR_OPACITY,
    stroke: "unfavourable",
    strokeWidth: 1,
    dash: "4 3",
  });
}

/** Shades each sector by its tone and labels it. Drawn over the plan. */
export function drawLayer(layer: Layer, ring: RingGeometry): Shape[] {
  const unit = Math.min(MAX_TEXT_SIZE, ring.faceRadius * TEXT_SIZE_RATIO);
  const { radiusRatio, rowScales } = LABEL_LAYOUTS[layer.kind];

  const squareLabels = layer.squares.flatMap(({ palace, rows, entry }, index) => {
    const radius = palace.code === "C" ? 0 : ring.faceRadius * radiusRatio;
    return drawLayerLabel({
      centre: getRingPoint(ring, radius, index * TRIGRAM_SPAN_DEG),
      tone: entry.tone,
      rows: rows
        .slice(0, rowScales.length)
        .map((text, rowIndex) => ({ text, size: unit * rowScales[rowIndex] })),
      unit,
    });
  });
  const markerLabels = layer.markers.flatMap(({ mountain, names }) =>
    drawLayerLabel({
      centre: getRingPoint(
        ring,
        ring.faceRadius * MARKER_RADIUS_RATIO,
        mountain.index * MOUNTAIN_SPAN_DEG,
      ),
      tone: "unfavourable",
      rows: names.map((text) => ({ text, size: unit * MARKER_TEXT_SCALE })),
      unit,
    }),
  );

  return [
    drawSectors(layer, ring, "neutral"),
    drawSectors(layer, ring, "unfavourable"),
    drawSectors(layer, ring, "favourable"),
    drawMarkedMountains(layer, ring),
    ...squareLabels,
    ...markerLabels,
  ];
}
