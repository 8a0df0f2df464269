import fc from "fast-check";
import { normalizeAngle, rotatePoint } from "../geometry/angle";
import { getRaySegment } from "../geometry/ray";
import { getSegmentMidpoint } from "../geometry/segment";
import { transformLayout } from "../plan/edits/transformLayout";
import { angleArbitrary } from "../testing/arbitraries";
import { furnishedRoomArbitrary } from "../testing/furnitureArbitraries";
import { createFurnishedLayout } from "../testing/furnitureFixtures";
import { getItemFindings, getRoomFindings } from "./findings";

const RUN_OPTIONS = { numRuns: 300 };

function summarizeFindings(layout) {
  const itemFindings = layout.furniture.flatMap((item) => getItemFindings(layout, item));
  return [...getRoomFindings(layout, null), ...itemFindings].map(({ type, item, line }) => ({
    type,
    itemId: item?.id,
    midpoint: getSegmentMidpoint(getRaySegment(line)),
  }));
}

function expectTransformedFindings(layout, transformedLayout, transformPoint) {
  const expected = summarizeFindings(layout).map((summary) => {
    const { x, y } = transformPoint(summary.midpoint);
    return { ...summary, midpoint: { x: expect.closeTo(x, 4), y: expect.closeTo(y, 4) } };
  });
  const actual = summarizeFindings(transformedLayout);
  expect(actual).toEqual(expect.arrayContaining(expected));
  expect(actual).toHaveLength(expected.length);
}

test("rotating a room rotates its findings", () => {
  fc.assert(
    fc.property(
      furnishedRoomArbitrary,
      angleArbitrary,
      ({ outline, openings, furniture }, angleDeg) => {
        const layout = createFurnishedLayout(outline, openings, furniture);
        const transformPoint = (point) => rotatePoint(point, angleDeg);
        expectTransformedFindings(layout, transformLayout(layout, transformPoint), transformPoint);
      },
    ),
    RUN_OPTIONS,
  );
});

test("mirroring a room mirrors its findings", () => {
  const mirrorPoint = ({ x, y }) => ({ x: -x, y });
  fc.assert(
    fc.property(furnishedRoomArbitrary, ({ outline, openings, furniture }) => {
      const mirroredLayout = createFurnishedLayout(
        outline.map(mirrorPoint),
        openings.map((opening) => ({ ...opening, position: mirrorPoint(opening.position) })),
        furniture.map((item) => ({
          ...item,
          centre: mirrorPoint(item.centre),
          rotationDeg: normalizeAngle(-item.rotationDeg),
        })),
      );
      expectTransformedFindings(
        createFurnishedLayout(outline, openings, furniture),
        mirroredLayout,
        mirrorPoint,
      );
    }),
    RUN_OPTIONS,
  );
});

test("the random rooms produce every type of finding", () => {
  const types = fc
    .sample(furnishedRoomArbitrary, RUN_OPTIONS)
    .flatMap(({ outline, openings, furniture }) =>
      summarizeFindings(createFurnishedLayout(outline, openings, furniture)),
    )
    .map(({ type }) => type);
  expect(new Set(types).size).toBe(9);
});
