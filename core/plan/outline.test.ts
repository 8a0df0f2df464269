import { getElementNear, toPairs } from "../testing/editorFixtures";
import { createTestLayout, RECTANGLE_OUTLINE } from "../testing/planFixtures";
import { getElementPosition, getFacingVector } from "./elementGeometry";
import { getRegionElements, setElementLabel } from "./elements";
import { addOpening } from "./openings";
import { addRoom, deleteRoom, renameRoom, setRegionOutline } from "./outline";

function createOutline(width) {
  return RECTANGLE_OUTLINE.map(({ x, y }) => ({ x: x === 4 ? width : x, y }));
}

function createLayoutWithRightDoor() {
  const door = { type: "door", roomId: null, position: { x: 4, y: 1 }, width: 1 };
  return addOpening(createTestLayout(), door);
}

function getDoors(layout) {
  return getRegionElements(layout.elements, null, "door");
}

describe("setRegionOutline", () => {
  test("a retraced wall keeps its id and label", () => {
    const original = createTestLayout();
    const { id } = getElementNear(original, "wall", 4, 1);
    const layout = setRegionOutline(
      setElementLabel(original, id, "Garden"),
      null,
      createOutline(4.2),
    );
    expect(getElementNear(layout, "wall", 4.2, 1)).toMatchObject({ id, label: "Garden" });
  });

  test("a door follows its retraced wall", () => {
    const layout = setRegionOutline(createLayoutWithRightDoor(), null, createOutline(4.2));
    expect(toPairs(getDoors(layout).map(getElementPosition))).toEqual([[4.2, 1]]);
  });

  test("a door is removed when no wall retraces its own", () => {
    expect(getDoors(setRegionOutline(createLayoutWithRightDoor(), null, createOutline(2)))).toEqual(
      [],
    );
  });

  test("a door keeps its facing when the outline is reversed", () => {
    const reversed = [...RECTANGLE_OUTLINE].reverse();
    const layout = setRegionOutline(createLayoutWithRightDoor(), null, reversed);
    expect(getFacingVector(getDoors(layout)[0]).x).toBeCloseTo(1);
  });

  test("the centre follows the outline", () => {
    const { plan } = setRegionOutline(createTestLayout(), null, createOutline(6));
    expect(plan.centre).toEqual({ x: 3, y: 1.5 });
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

describe("rooms", () => {
  const home = createTestLayout(createOutline(6));
  const layout = addRoom(home, "Study", RECTANGLE_OUTLINE);
  const roomId = layout.plan.rooms[0].id;

  test("addRoom gives the room its own walls", () => {
    expect(getRegionElements(layout.elements, roomId, "wall")).toHaveLength(4);
  });

  test("renameRoom changes the name", () => {
    expect(renameRoom(layout, roomId, "臥室").plan.rooms[0].name).toBe("臥室");
  });

  test("deleteRoom removes the room with its elements", () => {
    expect(deleteRoom(layout, roomId)).toEqual(home);
  });
});
