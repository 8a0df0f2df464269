import fc from "fast-check";
import { getVectorDirection } from "../compass/bearing";
import { MOUNTAINS } from "../compass/mountains";
import { isPointInBounds } from "../geometry/bounds";
import { subtractPoints } from "../geometry/point";
import { angleArbitrary } from "../testing/arbitraries";
import { createBedroomLayout } from "../testing/planFixtures";
import { drawScene } from "./drawScene";
import { getRingBounds, getRingPlacement } from "./ringGeometry";
import { createSquareView, toPlanPoint } from "./viewport";
import { getZoomViewport } from "./zoom";

const layout = createBedroomLayout();
const ringBounds = getRingBounds(getRingPlacement(layout.plan, null));
const fittedView = createSquareView(ringBounds, 390);
const zoomedView = {
  ...fittedView,
  viewport: getZoomViewport(
    { factor: 6, centre: layout.plan.centre },
    ringBounds,
    fittedView.visibleBounds,
  ),
};

function drawTestScene(northAngleDeg, view) {
  return drawScene(
    { layout, roomId: null, northAngleDeg, labelLanguage: "code", showFenjin: true },
    view,
  );
}

test.each([
  ["fitted", fittedView],
  ["zoomed past the ring", zoomedView],
])("each mountain's label is in view, in the direction that reads as it, when %s", (_, view) => {
  fc.assert(
    fc.property(angleArbitrary, (northAngleDeg) => {
      const shapes = drawTestScene(northAngleDeg, view);
      for (const { code, index } of MOUNTAINS) {
        const label = shapes.find(
          (shape) => shape.text === code && isPointInBounds(shape.position, view.visibleBounds),
        );
        const vector = subtractPoints(
          toPlanPoint(label.position, view.viewport),
          layout.plan.centre,
        );
        expect(getVectorDirection(vector, northAngleDeg).mountainIndex).toBe(index);
      }
    }),
  );
});

test("walls keep their stroke width when zoomed", () => {
  const getWallWidths = (view) =>
    drawTestScene(0, view)
      .filter(({ stroke }) => stroke === "wall")
      .map(({ strokeWidth }) => strokeWidth);
  expect(getWallWidths(zoomedView)).toEqual(getWallWidths(fittedView));
});
