import { getPolygonArea, getPolygonCentroid } from "../geometry/polygon";
import { convertPixelToPlan, convertPlanToPixel, getImagePlacement } from "../plan/imagePlacement";
import { createEmptyLayout, type PlanLayout } from "../plan/layout";
import { setRegionOutline } from "../plan/outline";
import { PHOTO_SIZE, projectSheet } from "../testing/photoFixtures";
import { createTestDocument, toPoints } from "../testing/planFixtures";
import { NO_ADJUSTMENT, turnAdjustment, type Adjustment } from "./adjustment";
import { getFraming } from "./framing";
import { denormalizeQuad } from "./quad";
import { reframePlan } from "./reframePlan";

// prettier-ignore
const OUTLINE_PX = toPoints([[300, 200], [600, 200], [650, 400], [300, 450]]);
const CROPPED = { ...NO_ADJUSTMENT, crop: { min: { x: 0.2, y: 0.2 }, max: { x: 0.7, y: 0.8 } } };

function createTracedLayout(outlinePx = OUTLINE_PX, scalePxPerM: number | null = null) {
  const layout = createEmptyLayout({ kind: "image2d", imageSizePx: PHOTO_SIZE });
  const plan = { ...layout.plan, scalePxPerM };
  const outline = outlinePx.map((pixel) => convertPixelToPlan(pixel, getImagePlacement(plan)!));
  return setRegionOutline({ ...layout, plan }, null, outline);
}

function applyAdjustment(layout: PlanLayout, adjustment: Adjustment) {
  const source = { size: PHOTO_SIZE, isScalable: true };
  return reframePlan(layout, {
    from: getFraming(source, NO_ADJUSTMENT, 1000),
    to: getFraming(source, adjustment, 1000),
  });
}

function getWallBearings(layout: PlanLayout, planNorthAngleDeg: number) {
  const { elements } = createTestDocument({
    layout,
    north: { planNorthAngleDeg, source: "manual" },
  });
  return elements.filter(({ type }) => type === "wall").map((wall) => wall.facingBearingDeg);
}

test("a crop keeps each corner on the same point of the drawing", () => {
  const { plan } = applyAdjustment(createTracedLayout(), CROPPED).layout;
  const pixel = convertPlanToPixel(plan.outline[0], getImagePlacement(plan)!);
  expect(pixel).toEqual({ x: expect.closeTo(200), y: expect.closeTo(100) });
});

test("a crop and a turn change no bearing", () => {
  const layout = createTracedLayout();
  const reframed = applyAdjustment(layout, turnAdjustment(CROPPED));
  const northDeg = reframed.convertPlanAngle(30);

  expect(northDeg).toBeCloseTo(120);
  expect(getWallBearings(reframed.layout, northDeg)).toEqual(getWallBearings(layout, 30));
});

test("a crop keeps the area of a plan that has a scale", () => {
  const layout = createTracedLayout(OUTLINE_PX, 40);
  const { plan } = applyAdjustment(layout, CROPPED).layout;
  expect(getPolygonArea(plan.outline)).toBeCloseTo(getPolygonArea(layout.plan.outline), 4);
});

describe("straightening an outline that was traced on the slanted photo", () => {
  const corners = projectSheet({ width: 4, height: 3 }, { tiltDeg: 30, tiltAxisDeg: 40 });
  const traced = createTracedLayout([...denormalizeQuad(corners, PHOTO_SIZE)]);
  const { layout } = applyAdjustment(traced, { ...NO_ADJUSTMENT, corners });

  test("squares its walls", () => {
    expect(getWallBearings(layout, 0).sort((a, b) => a - b)).toEqual([0, 90, 180, 270]);
  });

  test("moves the centre to the new centroid", () => {
    expect(layout.plan.centre).toEqual(getPolygonCentroid(layout.plan.outline));
  });
});
