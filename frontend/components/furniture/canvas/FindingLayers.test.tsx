import { createFurnishedBedroom } from "@roomrose/core/testing/furnitureFixtures";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getNativeView } from "../../../testing/getNativeView";
import { renderComponent } from "../../../testing/renderComponent";
import { CanvasContext } from "../../canvas/canvasContext";
import { createDragTracker } from "../dragTracker";
import { ItemFindingsLayer } from "./FindingLayers";

const CANVAS = {
  view: { viewport: { scale: 50, originX: 60, originY: 500 } },
  size: { width: 400, height: 800 },
  palette: { caution: "orange", unfavourable: "red", face: "white" },
};

/** Renders a bed that a sharp corner points at. Returns a function that starts dragging it. */
async function renderBedFindings() {
  const document = createTestDocument({ layout: createFurnishedBedroom() });
  const [bed] = document.furniture;
  const drag = createDragTracker();
  await renderComponent(
    <CanvasContext value={CANVAS}>
      <ItemFindingsLayer editor={{ document, drag, tab: "findings" }} item={bed} places={[]} />
    </CanvasContext>,
  );
  await waitFor(() => getNativeView("RNSVGPath"));
  return () => act(() => drag.setItem(bed));
}

function getPathData(): string[] {
  return screen.container.queryAll(({ type }) => type === "RNSVGPath").map(({ props }) => props.d);
}

test("a drag draws the findings in an Svg no larger than the canvas", async () => {
  const startDrag = await renderBedFindings();
  await startDrag();
  const { bbWidth, bbHeight } = getNativeView("RNSVGSvgView").props;
  expect(bbWidth * bbHeight).toBeLessThanOrEqual(CANVAS.size.width * CANVAS.size.height);
});

test("a sharp corner's marks keep their coordinates when a drag starts", async () => {
  const startDrag = await renderBedFindings();
  const [beam, cornerDot] = getPathData();
  await startDrag();
  expect(getPathData()).toEqual([beam, cornerDot]);
});
