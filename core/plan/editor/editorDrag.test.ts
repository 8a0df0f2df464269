import fc from "fast-check";
import { getDistance } from "../../geometry/point";
import { isSimplePolygon } from "../../geometry/polygon";
import { getDistanceToSegment } from "../../geometry/segment";
import { spaceDocumentSchema } from "../../space/documentSchema";
import {
  createTestState,
  getElementNear,
  toPairs,
  TOUCH_CONTEXT,
} from "../../testing/editorFixtures";
import { createBedroomLayout, createTestDocument, toPoints } from "../../testing/planFixtures";
import {
  getElementPosition,
  getElementSegment,
  getFacingVector,
  isOpening,
} from "../elementGeometry";
import { getRegionElements } from "../elements";
import { getClosestWall } from "../openings";
import { startEditorDrag } from "./editorDrag";
import { createElementMode, getSelectedElement } from "./editorState";
import { createOpening, deleteElement, splitWall } from "./elementActions";

const layout = createBedroomLayout();
const state = createTestState(layout);

function dragBy(startState, [x, y], [offsetX, offsetY]) {
  return startEditorDrag(startState, { x, y }, TOUCH_CONTEXT)({ x: offsetX, y: offsetY });
}

function getDraggedGeometry(frame) {
  return toPairs(getSelectedElement(frame.finish()).geometry);
}

test("a drag that starts on nothing is left to pan the plan", () => {
  expect(startEditorDrag(state, { x: 2, y: 3 }, TOUCH_CONTEXT)).toBeNull();
});

// prettier-ignore
test.each([
  ["a corner moves by the finger's offset", [0.05, 4.95], [-1, 0.05], [[5.4, 5], [-1, 5], [0, 0]]],
  ["a wall moves only along its normal", [0, 2], [-1, 0.7], [[-1, 5], [-1, 0]]],
  ["a door slides along its wall", [2.9, 0], [-1, 0.2], [[1.05, 0], [1.95, 0]]],
])("%s", (_, start, offset, expected) => {
  expect(getDraggedGeometry(dragBy(state, start, offset))).toEqual(expected);
});

test("the end of a selected door resizes it", () => {
  const selected = { ...state, mode: createElementMode(getElementNear(layout, "door", 2.5, 0)) };
  // prettier-ignore
  expect(getDraggedGeometry(dragBy(selected, [2.05, 0], [-0.5, 0]))).toEqual([[1.55, 0], [2.95, 0]]);
});

test("a crossing is previewed as refused, and refused on release", () => {
  const frame = dragBy(state, [0, 0], [7, 3]);
  expect(frame.preview.isRefused).toBe(true);
  expect(frame.finish().refusal).toContain("cross");
});

test("a traced corner can be moved before the outline is closed", () => {
  // prettier-ignore
  const mode = { kind: "trace", purpose: "outline", corners: toPoints([[0, 0], [3, 1]]) };
  const { corners } = dragBy({ ...state, mode }, [3, 1], [0, -0.95]).finish().mode;
  expect(toPairs(corners)[1]).toEqual([3, 0]);
});

describe("after any sequence of edits", () => {
  const offsetArbitrary = fc.integer({ min: -15, max: 15 }).map((value) => value / 5);
  const stepArbitrary = fc.record({
    action: fc.constantFrom("drag", "drag", "addOrDelete", "addDoor"),
    index: fc.nat(),
    offset: fc.tuple(offsetArbitrary, offsetArbitrary),
  });

  function runStep(current, { action, index, offset }) {
    const element = current.layout.elements[index % current.layout.elements.length];
    const position = getElementPosition(element);
    if (action === "drag") return dragBy(current, [position.x, position.y], offset).finish();
    if (action === "addDoor") return createOpening(current, "door", position);
    return element.type === "wall" ? splitWall(current, element) : deleteElement(current, element);
  }

  function assertAfterEdits(check) {
    fc.assert(
      fc.property(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), (steps) => {
        const finalState = steps.reduce((current, step) => {
          const result = runStep(current, step);
          return "refusal" in result ? current : result;
        }, state);
        check(finalState.layout);
      }),
    );
  }

  test("the layout can be stored", () => {
    assertAfterEdits((edited) => {
      expect(
        spaceDocumentSchema.safeParse(createTestDocument({ layout: edited })).error,
      ).toBeUndefined();
    });
  });

  test("the outline is simple", () => {
    assertAfterEdits(({ plan }) => expect(isSimplePolygon(plan.outline)).toBe(true));
  });

  test("ids are unique", () => {
    assertAfterEdits(({ elements }) =>
      expect(new Set(elements.map(({ id }) => id)).size).toBe(elements.length),
    );
  });

  test("every opening lies in a wall and faces the way that it does", () => {
    assertAfterEdits(({ elements }) => {
      for (const opening of elements.filter(isOpening)) {
        const wall = getClosestWall(
          getRegionElements(elements, null, "wall"),
          getElementPosition(opening),
        );
        expect(getDistance(getFacingVector(opening), getFacingVector(wall))).toBeCloseTo(0, 5);
        for (const end of opening.geometry) {
          expect(getDistanceToSegment(end, getElementSegment(wall))).toBeCloseTo(0, 6);
        }
      }
    });
  });
});
