import fc from "fast-check";
import { getVectorDirection } from "../../compass/bearing";
import { getRingGeometry } from "../../drawing/ringGeometry";
import type { TextShape } from "../../drawing/shapes";
import { estimateTextWidth } from "../../drawing/textWidth";
import { toPlanPoint } from "../../drawing/viewport";
import { ORIGIN } from "../../geometry/point";
import { angleArbitrary } from "../../testing/arbitraries";
import { getMansionAtBearing, KUA_NUMBERS } from "../charts/eightMansions";
import type { Layer } from "../layerTypes";
import { createPersonalLayer } from "../personalLayer";
import { createYearLayer } from "../yearLayer";
import { drawLayer } from "./drawLayer";

const VIEWPORT = { scale: 131, originX: 0, originY: 0 };
const kuaArbitrary = fc.constantFrom(...KUA_NUMBERS);

function drawTexts(layer: Layer, northAngleDeg: number) {
  const ring = getRingGeometry({ centre: ORIGIN, radius: 1 }, northAngleDeg, VIEWPORT);
  return drawLayer(layer, ring).filter((shape) => shape.kind === "text");
}

function doTextsOverlap(a: TextShape, b: TextShape) {
  const minDistanceX = (estimateTextWidth(a.text, a.size) + estimateTextWidth(b.text, b.size)) / 2;
  return (
    Math.abs(a.position.x - b.position.x) < minDistanceX &&
    Math.abs(a.position.y - b.position.y) < (a.size + b.size) / 2
  );
}

test("each personal label is drawn at a bearing that has that meaning", () => {
  fc.assert(
    fc.property(kuaArbitrary, angleArbitrary, (kua, northAngleDeg) => {
      const labels = drawTexts(createPersonalLayer({ name: "Partner", kua }), northAngleDeg).slice(
        0,
        8,
      );
      const meanings = labels.map(({ position }) => {
        const { bearingDeg } = getVectorDirection(toPlanPoint(position, VIEWPORT), northAngleDeg);
        return getMansionAtBearing(kua, bearingDeg).meaning;
      });
      expect(labels.map(({ text }) => text)).toEqual(meanings);
    }),
  );
});

test("no two labels overlap on a 390-point screen", () => {
  const layerArbitrary = fc.oneof(
    kuaArbitrary.map((kua) => createPersonalLayer({ name: "Partner", kua })),
    fc.integer({ min: 2020, max: 2060 }).map(createYearLayer),
  );
  fc.assert(
    fc.property(layerArbitrary, angleArbitrary, (layer, northAngleDeg) => {
      const texts = drawTexts(layer, northAngleDeg);
      const overlapping = texts.filter((a) => texts.some((b) => a !== b && doTextsOverlap(a, b)));
      expect(overlapping).toEqual([]);
    }),
  );
});
