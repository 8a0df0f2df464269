import fc from "fast-check";
import { rotatePoint } from "../../geometry/angle";
import { getDistance } from "../../geometry/point";
import { getPolygonArea, type Polygon } from "../../geometry/polygon";
import { angleArbitrary, outlineArbitrary } from "../../testing/arbitraries";
import { L_SHAPED_OUTLINE, RECTANGLE_OUTLINE, toPoints } from "../../testing/planFixtures";
import {
  convertToLayout,
  createCapturedFloor,
  createCapturedSurface,
  createCapturedWalls,
} from "../../testing/roomPlanFixtures";

type Coordinates = [x1: number, y1: number, x2: number, y2: number];

function createWalls(...coordinates: Coordinates[]) {
  return coordinates.map((item) => createCapturedSurface(...item));
}

function getOutline(walls: object[], floors: object[] = []) {
  return convertToLayout({ walls, floors }).plan.outline;
}

function expectVertices(actual: Polygon, expected: Polygon) {
  expect(actual).toHaveLength(expected.length);
  for (const vertex of expected) {
    expect(Math.min(...actual.map((point) => getDistance(point, vertex)))).toBeLessThan(0.001);
  }
}

const [bottomWall, rightWall, topWall, leftWall] = createCapturedWalls(RECTANGLE_OUTLINE);

describe("closed walls", () => {
  test("give the unmirrored outline at any rotation and in any order", () => {
    const orderArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });
    fc.assert(
      fc.property(angleArbitrary, orderArbitrary, (angleDeg, order) => {
        const expected = L_SHAPED_OUTLINE.map((point) => rotatePoint(point, angleDeg));
        const walls = createCapturedWalls(expected);
        expectVertices(getOutline(order.map((index) => walls[index])), expected);
      }),
    );
  });

  test("keep the area of any simple outline", () => {
    fc.assert(
      fc.property(outlineArbitrary, (expected) => {
        const outline = getOutline(createCapturedWalls(expected));
        expect(getPolygonArea(outline) / getPolygonArea(expected)).toBeCloseTo(1, 2);
      }),
    );
  });

  test("are preferred to a floor that is only their bounding rectangle", () => {
    // prettier-ignore
    const floor = createCapturedFloor(toPoints([[0, 0], [5.4, 0], [5.4, 5], [0, 5]]));
    expectVertices(getOutline(createCapturedWalls(L_SHAPED_OUTLINE), [floor]), L_SHAPED_OUTLINE);
  });
});

describe("a rectangle is recovered", () => {
  test.each([
    ["from walls in line", [...createWalls([0, 0, 1, 0], [1, 0, 4, 0]), rightWall]],
    ["from both faces of one wall", [bottomWall, rightWall, ...createWalls([1, -0.15, 3, -0.15])]],
    ["across a gap in a wall", [...createWalls([0, 0, 1, 0], [3, 0, 4, 0]), rightWall]],
    ["from walls that overshoot a corner", createWalls([0, 0, 4.2, 0], [4, -0.2, 4, 3])],
    ["from walls that stop short of a corner", createWalls([0, 0, 3, 0], [4, 1, 4, 3])],
    ["from the unequal arms of a U", createWalls([0, 0, 2, 0])],
    ["around a free-standing partition", [bottomWall, rightWall, ...createWalls([2, 0, 2, 1.5])]],
    ["with a partition beside a missing wall", [bottomWall, ...createWalls([3, 0, 3, 1.5])]],
    ["without a stray wall outside it", [bottomWall, rightWall, ...createWalls([6, 0, 6, 2])]],
  ])("%s", (_, walls) => {
    expectVertices(getOutline([topWall, leftWall, ...walls]), RECTANGLE_OUTLINE);
  });
});

describe("open walls", () => {
  test.each([0, 1, 2, 3, 4, 5])("give the L shape without wall %i", (droppedIndex) => {
    const walls = createCapturedWalls(L_SHAPED_OUTLINE).filter(
      (_, index) => index !== droppedIndex,
    );
    expectVertices(getOutline(walls), L_SHAPED_OUTLINE);
  });

  test("are closed along the floor polygon", () => {
    // prettier-ignore
    const expected = toPoints([[0, 0], [4, 0], [5, 1.5], [4, 3], [0, 3]]);
    const outline = getOutline([bottomWall, topWall, leftWall], [createCapturedFloor(expected)]);
    expectVertices(outline, expected);
  });
});

describe("a curved wall", () => {
  // A quarter circle over the 4 m top wall. Local +z points into the room, towards the centre.
  const radius = 2 * Math.SQRT2;
  const expectedArea = 12 + (radius ** 2 / 2) * (Math.PI / 2 - 1);
  const toMeasurement = (value: number) => ({ value, unit: { symbol: "°" } });

  function getCurvedOutline(curve: object) {
    return getOutline([bottomWall, rightWall, leftWall, { ...topWall, curve }]);
  }

  test.each([
    ["radians towards +z", -0.75 * Math.PI, -0.25 * Math.PI],
    ["radians towards -z", 0.25 * Math.PI, 0.75 * Math.PI],
    ["measurements in degrees", toMeasurement(225), toMeasurement(315)],
  ])("follows its arc, given %s", (_, startAngle, endAngle) => {
    const outline = getCurvedOutline({ center: [0, 2], radius, startAngle, endAngle });
    expect(Math.abs(getPolygonArea(outline) - expectedArea)).toBeLessThan(0.1);
  });

  test("is straight when its curve has an unknown encoding", () => {
    expectVertices(getCurvedOutline({ radius: "large" }), RECTANGLE_OUTLINE);
  });
});
