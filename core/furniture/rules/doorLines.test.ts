import { addOpening } from "../../plan/openings";
import { addRoom } from "../../plan/outline";
import {
  createFurnishedLayout,
  createTestItem,
  createTestOpening,
} from "../../testing/furnitureFixtures";
import { toPoints } from "../../testing/planFixtures";
import { getItemFindings, getRoomFindings } from "../findings";

// prettier-ignore
const ROOM = toPoints([[0, 0], [6, 0], [6, 7], [0, 7]]);
// prettier-ignore
const PARTITIONED_ROOM = toPoints([[0, 0], [6, 0], [6, 7], [0, 7], [0, 1.6], [4, 1.6], [4, 1.5], [0, 1.5]]);
/** Its line covers x from 2.6 to 3.4. */
const DOOR = createTestOpening("door", [3, 0], 1);

function countDoorLines(layout) {
  return getItemFindings(layout, layout.furniture[0]).filter(({ type }) => type === "doorLine")
    .length;
}

describe("a door's line", () => {
  test.each([
    ["a bed straight ahead", ROOM, createTestItem("bed", [3, 4], 180), 1],
    ["a bed 5 cm into the line", ROOM, createTestItem("bed", [1.65, 4], 90), 1],
    ["a bed 5 cm short of the line", ROOM, createTestItem("bed", [1.55, 4], 90), 0],
    ["a bed behind a partition", PARTITIONED_ROOM, createTestItem("bed", [3, 4], 180), 0],
    ["a bed just beyond reach", ROOM, createTestItem("bed", [3, 5.55], 180), 0],
    ["a desk with only its chair in line", ROOM, createTestItem("desk", [2.1, 3], 90), 1],
    ["a stove straight ahead", ROOM, createTestItem("stove", [3, 3], 180), 1],
  ])("with %s", (_, outline, item, expectedCount) => {
    expect(countDoorLines(createFurnishedLayout(outline, [DOOR], [item]))).toBe(expectedCount);
  });

  test("is ignored for a cupboard", () => {
    const bed = createTestItem("bed", [3, 4], 180);
    expect(
      countDoorLines(createFurnishedLayout(ROOM, [{ ...DOOR, isCupboardDoor: true }], [bed])),
    ).toBe(0);
  });

  test.each([
    ["the room", [1]],
    ["its neighbour", [0]],
    ["both", [0, 1]],
  ])("counts once when a shared door is marked on %s", (_, roomIndexes) => {
    const flat = createFurnishedLayout(ROOM, [], [createTestItem("bed", [3, 5], 180)]);
    // prettier-ignore
    const layout = addRoom(
      addRoom(flat, "Hall", toPoints([[0, 0], [6, 0], [6, 2], [0, 2]])),
      "Bedroom", toPoints([[0, 2.1], [6, 2.1], [6, 7], [0, 7]]),
    );
    const doors = roomIndexes.map((index) => ({
      ...createTestOpening("door", [3, 2]),
      roomId: layout.plan.rooms[index].id,
    }));
    expect(countDoorLines(doors.reduce(addOpening, layout))).toBe(1);
  });
});

describe("aligned openings", () => {
  test.each([
    ["a window opposite", ROOM, createTestOpening("window", [3, 7]), ["window"]],
    ["a door opposite", ROOM, createTestOpening("door", [3.2, 7]), ["door"]],
    [
      "a window that covers half of the line",
      ROOM,
      createTestOpening("window", [3.45, 7], 1),
      ["window"],
    ],
    ["a window that only grazes the line", ROOM, createTestOpening("window", [3.75, 7], 1), []],
    ["a window in a side wall", ROOM, createTestOpening("window", [6, 3]), []],
    ["a window behind a partition", PARTITIONED_ROOM, createTestOpening("window", [3, 7]), []],
  ])("with %s", (_, outline, opening, expectedTypes) => {
    const findings = getRoomFindings(createFurnishedLayout(outline, [DOOR, opening], []), null);
    expect(findings.map(({ opposite }) => opposite.type)).toEqual(expectedTypes);
  });
});
