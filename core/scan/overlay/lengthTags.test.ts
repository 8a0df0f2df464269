import fc from "fast-check";
import { getBoundsCorners, isPointInBounds } from "../../geometry/bounds";
import { createTestView, TEST_VIEW_SIZE } from "../../testing/cameraFixtures";
import { L_SHAPED_OUTLINE, toPoints } from "../../testing/planFixtures";
import { toWorldPoint } from "../floor";
import { EMPTY_GUIDED_SCAN } from "../guidedScan";
import { projectPoint } from "../projection";
import { placeRingAhead } from "./floorRing";
import { getTagBounds, placeLengthTags } from "./lengthTags";
import { projectFloorRing } from "./projectFloorRing";

const PANEL_TOP = 660;
/** From the origin, its 2 m far wall is straight ahead. */
const CORRIDOR = {
  ...EMPTY_GUIDED_SCAN,
  // prettier-ignore
  corners: toPoints([[-1, -1], [1, -1], [1, 4], [-1, 4]]),
  isClosed: true,
};

function createOptions(view, headerHeight = 140) {
  const ring = placeRingAhead(view, [444, PANEL_TOP], 0);
  return {
    unit: "m",
    hasReticle: true,
    visibleBounds: { min: { x: 0, y: headerHeight }, max: { x: view.width, y: PANEL_TOP } },
    ringBounds: projectFloorRing(view, ring, { labelLanguage: "pinyin", showFenjin: false }).bounds,
  };
}

const doOverlap = (a, b) =>
  a.min.x < b.max.x && b.min.x < a.max.x && a.min.y < b.max.y && b.min.y < a.max.y;
const findFarWallTag = (view, options = createOptions(view)) =>
  placeLengthTags(view, CORRIDOR, options).find(({ text }) => parseFloat(text) === 2);

const placementArbitrary = fc
  .record({
    yawDeg: fc.integer({ min: 0, max: 359 }),
    pitchDeg: fc.integer({ min: -70, max: -10 }),
    headerHeight: fc.integer({ min: 100, max: 440 }),
    isClosed: fc.boolean(),
  })
  .map(({ yawDeg, pitchDeg, headerHeight, isClosed }) => {
    const view = createTestView(yawDeg, pitchDeg, { x: 2.6, y: 2.7 });
    const options = createOptions(view, headerHeight);
    const scan = { ...EMPTY_GUIDED_SCAN, corners: L_SHAPED_OUTLINE, isClosed };
    return { ...options, tagBounds: placeLengthTags(view, scan, options).map(getTagBounds) };
  });

test("every tag is between the header and the panel", () => {
  fc.assert(
    fc.property(placementArbitrary, ({ tagBounds, visibleBounds }) => {
      const corners = tagBounds.flatMap(getBoundsCorners);
      expect(corners.filter((corner) => !isPointInBounds(corner, visibleBounds))).toEqual([]);
    }),
  );
});

test("no tag overlaps the ring or another tag while there is room beside the reticle", () => {
  const placements = placementArbitrary.filter(({ visibleBounds }) => visibleBounds.min.y < 390);
  fc.assert(
    fc.property(placements, ({ tagBounds, ringBounds }) => {
      const overlapping = tagBounds.filter((bounds, index) =>
        [ringBounds, ...tagBounds.slice(0, index)].some((other) => doOverlap(bounds, other)),
      );
      expect(overlapping).toEqual([]);
    }),
  );
});

describe("the length being marked is shown", () => {
  const view = createTestView(0, -45);
  const scan = { ...EMPTY_GUIDED_SCAN, corners: [{ x: -3, y: 1.5 }] };
  const listLengths = (options) =>
    placeLengthTags(view, scan, options).map(({ text }) => parseFloat(text));

  test("under a header of any height", () => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 480 }), (headerHeight) => {
        expect(listLengths(createOptions(view, headerHeight))).toEqual([3]);
      }),
    );
  });

  test.each([140, 400])("beside a side panel, under a header of %d points", (headerHeight) => {
    const options = createOptions(view, headerHeight);
    options.visibleBounds.max.x = view.width / 2 + 10;
    expect(listLengths(options)).toEqual([3]);
  });
});

describe("a wall's tag", () => {
  const projectMiddle = (view) => projectPoint(view, toWorldPoint({ x: 0, y: 4 }, 0));

  test("is at the middle of its foot when nothing covers that", () => {
    const view = createTestView(0, -32);
    const { x, y } = findFarWallTag(view).position;
    expect(x).toBeCloseTo(projectMiddle(view).x);
    expect(y).toBeCloseTo(projectMiddle(view).y);
  });

  test("moves up the wall when the ring covers its foot", () => {
    const view = createTestView(0, -12);
    const options = createOptions(view);
    expect(isPointInBounds(projectMiddle(view), options.ringBounds)).toBe(true);
    expect(findFarWallTag(view, options).position.y).toBeLessThan(options.ringBounds.min.y);
  });

  test("moves along its foot when the middle is out of view", () => {
    const view = createTestView(-22, -32);
    expect(projectMiddle(view).x).toBeGreaterThan(TEST_VIEW_SIZE.width);
    expect(findFarWallTag(view).position.x).toBeLessThan(TEST_VIEW_SIZE.width);
  });
});
