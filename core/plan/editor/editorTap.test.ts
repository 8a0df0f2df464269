import {
  createTestState,
  toPairs,
  TOUCH_CONTEXT,
  unwrapResult,
} from "../../testing/editorFixtures";
import { createBedroomLayout, createTestLayout, toPoints } from "../../testing/planFixtures";
import { addRoom } from "../outline";
import { getSelectedElement, hasSameContent } from "./editorState";
import { handleEditorTap } from "./editorTap";

// prettier-ignore
const ROUGH_TAPS = toPoints([[1, 1], [3, 1.08], [2.93, 2], [1.07, 2.05]]);

function tapPoints(state, points, context = TOUCH_CONTEXT) {
  return points.reduce(
    (current, point) => handleEditorTap(unwrapResult(current), point, context),
    state,
  );
}

function startTrace(purpose = "outline") {
  return createTestState(createTestLayout(), { mode: { kind: "trace", purpose, corners: [] } });
}

describe("tracing", () => {
  test("rough taps, closed on the first corner, give an exact rectangle", () => {
    const { layout } = tapPoints(startTrace(), [...ROUGH_TAPS, { x: 1.1, y: 1 }]);
    // prettier-ignore
    expect(toPairs(layout.plan.outline)).toEqual([[1, 1], [3, 1], [3, 2], [1, 2]]);
  });

  test("with snapping off, corners stay where they were tapped", () => {
    const { mode } = tapPoints(startTrace(), ROUGH_TAPS, { ...TOUCH_CONTEXT, isSnapping: false });
    expect(mode.corners).toEqual(ROUGH_TAPS);
  });

  test("a double tap adds one corner", () => {
    expect(tapPoints(startTrace(), [...ROUGH_TAPS, ROUGH_TAPS[3]]).mode.corners).toHaveLength(4);
  });

  test("a wall that would cross an earlier one is refused", () => {
    expect(tapPoints(startTrace(), [...ROUGH_TAPS, { x: 2, y: 0 }]).refusal).toContain("cross");
  });

  test("a new room's corner snaps to the outline's corner", () => {
    expect(toPairs(tapPoints(startTrace("room"), [{ x: 3.92, y: 0.07 }]).mode.corners)).toEqual([
      [4, 0],
    ]);
  });

  test("each corner is a step to undo", () => {
    const state = startTrace();
    expect(hasSameContent(state, tapPoints(state, [ROUGH_TAPS[0]]))).toBe(false);
  });
});

describe("selecting", () => {
  const state = createTestState(addRoom(createBedroomLayout(), "Study", ROUGH_TAPS));
  const doorPoint = { x: 2.5, y: 0 };

  test("a tap on a door selects it", () => {
    expect(getSelectedElement(tapPoints(state, [doorPoint])).type).toBe("door");
  });

  test("a selection is not a step to undo", () => {
    expect(hasSameContent(state, tapPoints(state, [doorPoint]))).toBe(true);
  });

  test("a tap inside a room makes it the active region", () => {
    expect(tapPoints(state, [{ x: 2, y: 1.5 }]).roomId).toBe(state.layout.plan.rooms[0].id);
  });

  test("a tap on the outline's door selects it while a room is active", () => {
    const nextState = tapPoints(state, [{ x: 2, y: 1.5 }, doorPoint]);
    expect(getSelectedElement(nextState)).toMatchObject({ type: "door", roomId: nextState.roomId });
  });

  test("a tap on a suggestion reviews it instead of selecting its wall", () => {
    const suggestion = {
      kind: "window",
      segment: [
        { x: 0, y: 2 },
        { x: 0, y: 3 },
      ],
    };
    const context = { ...TOUCH_CONTEXT, pendingSuggestions: [suggestion] };
    expect(tapPoints(state, [{ x: 0, y: 2.5 }], context).mode.kind).toBe("review");
  });
});

describe("placing an opening", () => {
  const state = createTestState(createTestLayout(), { mode: { kind: "newOpening", type: "door" } });

  test("a tap near a wall adds a selected door in it", () => {
    const { geometry } = getSelectedElement(tapPoints(state, [{ x: 2, y: 0.2 }]));
    // prettier-ignore
    expect(toPairs(geometry)).toEqual([[1.55, 0], [2.45, 0]]);
  });

  test("a tap far from every wall is refused", () => {
    expect(tapPoints(state, [{ x: 2, y: 1.5 }]).refusal).toContain("goes in a wall");
  });
});
