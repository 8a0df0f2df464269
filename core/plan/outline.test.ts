import { createTestLayout, RECTANGLE_OUTLINE } from "../testing/planFixtures";
import { getElementPosition, getFacingVector } from "./elementGeometry";
import { getRegionElements, setElementLabel } from "./elements";
import { addOpening } from "./openings";
import { addRoom, setRegionOutline } from "./outline";

const WIDER_OUTLINE = RECTANGLE_OUTLINE.map(({ x, y }) => ({ x: x === 4 ? 6 : x, y }));

function createLayoutWithRightDoor() {
  const door = { type: "door", roomId: null, position: { x: 4, y: 1 }, width: 1 };
  return addOpening(createTestLayout(), door);
}

function getDoor(layout) {
  return getRegionElements(layout.elements, null, "door")[0];
}

describe("setRegionOutline", () => {
  test("a moved wall keeps its id and label", () => {
    const original = createTestLayout();
    const { id } = getRegionElements(original.elements, null, "wall")[1];
    const layout = setRegionOutline(setElementLabel(original, id, "Garden"), null, WIDER_OUTLINE);
    expect(getRegionElements(layout.elements, null, "wall")[1]).toMatchObject({
      id,
      label: "Garden",
    });
  });

  test("a door follows its wall", () => {
    const layout = setRegionOutline(createLayoutWithRightDoor(), null, WIDER_OUTLINE);
    expect(getElementPosition(getDoor(layout))).toEqual({ x: 6, y: expect.closeTo(1) });
  });

  test("a door keeps its facing when the outline is reversed", () => {
    const reversed = [...RECTANGLE_OUTLINE].reverse();
    const layout = setRegionOutline(createLayoutWithRightDoor(), null, reversed);
    expect(getFacingVector(getDoor(layout)).x).toBeCloseTo(1);
  });

  test("the centre follows the outline", () => {
    const { plan } = setRegionOutline(createTestLayout(), null, WIDER_OUTLINE);
    expect(plan.centre).toEqual({ x: 3, y: 1.5 });
  });

  test("a manual centre does not move", () => {
    const original = createTestLayout();
    const plan = { ...original.plan, centre: { x: 1, y: 1 }, isCentreManual: true };
    expect(setRegionOutline({ ...original, plan }, null, WIDER_OUTLINE).plan.centre).toEqual(
      plan.centre,
    );
  });

  test("an empty outline removes the region's elements", () => {
    expect(setRegionOutline(createLayoutWithRightDoor(), null, []).elements).toEqual([]);
  });

  test("a self-intersecting outline throws", () => {
    const [a, b, c, d] = RECTANGLE_OUTLINE;
    expect(() => setRegionOutline(createTestLayout(), null, [a, c, b, d])).toThrow(
      "simple polygon",
    );
  });
});

test("addRoom gives the room its own walls", () => {
  const { plan, elements } = addRoom(createTestLayout(WIDER_OUTLINE), "Study", RECTANGLE_OUTLINE);
  expect(getRegionElements(elements, plan.rooms[0].id, "wall")).toHaveLength(4);
});
