import { ORIGIN } from "@roomrose/core/geometry/point";
import { addRoom, deleteRoom } from "@roomrose/core/plan/outline";
import { applyLayout } from "@roomrose/core/space/document";
import { createTestFrame, TEST_VIEW_SIZE } from "@roomrose/core/testing/cameraFixtures";
import {
  createTestDocument,
  createTestLayout,
  toPoints,
} from "@roomrose/core/testing/planFixtures";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { create } from "zustand";
import { pressButton } from "../../testing/renderApp";
import { renderComponent } from "../../testing/renderComponent";
import { LiveView } from "./LiveView";

const WORLD_ANCHOR = { fileName: "", rotationDeg: 0, offset: ORIGIN, floorHeight: 0 };
const SUBSCRIPTION = { active: true, productId: "yearly", expiresAt: null };

function createRectangle(width, height) {
  // prettier-ignore
  return toPoints([[0, 0], [width, 0], [width, height], [0, height]]);
}

/** A 10 by 4 m home whose western 4 m are a bedroom. */
function createHome() {
  return addRoom(createTestLayout(createRectangle(10, 4)), "Bedroom", createRectangle(4, 4));
}

/** Opens the reading of the wall due north of `position`. Returns the document's store. */
async function readNorthWall(layout, position) {
  const north = { planNorthAngleDeg: 0, source: "manual", worldAnchor: WORLD_ANCHOR };
  const useDocument = create(() => createTestDocument({ layout, north }));
  const Live = () => <LiveView document={useDocument()} poseSource="camera" worldMapUri="file:" />;
  const runtime = await renderComponent(<Live />, {
    scanner: { ArCamera: (props) => <View testID="ar-camera" {...props} /> },
    compass: { watchSensors: () => () => {} },
  });
  await act(() => runtime.entitlement.saveValue(SUBSCRIPTION));

  const camera = screen.getByTestId("ar-camera");
  await fireEvent(camera.parent, "layout", { nativeEvent: { layout: TEST_VIEW_SIZE } });
  await fireEvent(camera, "frame", createTestFrame(0, 0, position));
  await pressButton("Read this");
  return useDocument;
}

test("a wall's location is measured from the room that the ring is centred on", async () => {
  await readNorthWall(createHome(), { x: 2, y: 1 });
  expect(await screen.findByText(/^Lies in/)).toHaveTextContent(/Zi.*, 0\.0° from the centre/);
});

test("inside a room within a room, the inner room's walls are read", async () => {
  // prettier-ignore
  const outlineWithNorthWestWall = toPoints([[0, 0], [2, 0], [2, 3], [0, 1]]);
  await readNorthWall(addRoom(createHome(), "Ensuite", outlineWithNorthWestWall), { x: 1, y: 1 });
  expect(await screen.findByText(/^About /)).toHaveTextContent(/Qian/);
});

test("a reading closes when a sync removes its element", async () => {
  const documentStore = await readNorthWall(createHome(), { x: 2, y: 1 });
  await act(() =>
    documentStore.setState((saved) =>
      applyLayout(saved, deleteRoom(saved, saved.plan.rooms[0].id)),
    ),
  );
  expect(screen.getByRole("button", { name: "Read this" })).toBeOnTheScreen();
});
