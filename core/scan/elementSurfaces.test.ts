import { getPlanAngle } from "../geometry/angle";
import { getDistance } from "../geometry/point";
import { getElementPosition } from "../plan/elementGeometry";
import { createTestView } from "../testing/cameraFixtures";
import { createBedroomLayout } from "../testing/planFixtures";
import { getViewRay } from "./camera";
import { findElementOnRay } from "./elementSurfaces";
import { convertPlanToFloor, toWorldPoint } from "./floor";
import { projectPoint } from "./projection";

/** The user stands at (2, 1) on the plan. */
const ANCHOR = { rotationDeg: 70, offset: { x: 2, y: 1 }, floorHeight: 0 };

function findTappedElement([x, y, height]) {
  const floorPoint = convertPlanToFloor({ x, y }, ANCHOR);
  const view = createTestView(getPlanAngle(floorPoint) + 8, -10);
  const tap = projectPoint(view, toWorldPoint(floorPoint, height))!;
  return findElementOnRay(getViewRay(view, tap), createBedroomLayout().elements, ANCHOR);
}

describe("findElementOnRay", () => {
  test.each([
    ["a wall", [0, 2, 1], "wall", { x: 0, y: 2.5 }],
    ["a door rather than its wall", [2.4, 0, 1], "door", { x: 2.5, y: 0 }],
    ["a window", [3, 5, 1.5], "window", { x: 2.7, y: 5 }],
    ["the wall below a window", [3, 5, 0.3], "wall", { x: 2.7, y: 5 }],
    ["the corner at the end of a wall", [0.1, 5, 1], "corner", { x: 0, y: 5 }],
    ["the wall that hides another", [5.4, 2.6, 1], "wall", { x: 3.4, y: 1 }],
  ])("finds %s", (_name, target, type, position) => {
    const element = findTappedElement(target)!;
    expect(element.type).toBe(type);
    expect(getDistance(getElementPosition(element), position)).toBeCloseTo(0);
  });

  test("finds nothing in the middle of the floor", () => {
    expect(findTappedElement([2, 2.5, 0])).toBeUndefined();
  });
});
