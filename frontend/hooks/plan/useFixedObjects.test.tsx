import { RECTANGLE_OUTLINE } from "@roomrose/core/testing/planFixtures";
import {
  createCapturedBox,
  createCapturedSurface,
  createCapturedWalls,
} from "@roomrose/core/testing/roomPlanFixtures";
import { saveTestScan } from "@roomrose/core/testing/saveTestScan";
import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { createMemoryFileStore } from "../../testing/memoryFileStore";
import { renderComponent } from "../../testing/renderComponent";
import { useFixedObjects } from "./useFixedObjects";

const SCAN_JSON = JSON.stringify({
  walls: createCapturedWalls(RECTANGLE_OUTLINE),
  doors: [createCapturedSurface(0.2, 0, 1, 0)],
  objects: [
    {
      ...createCapturedBox({ x: 3.7, y: 2 }, 270, [0.6, 1.8, 0.6]),
      category: { refrigerator: {} },
    },
  ],
});

function FixedObjectNames({ document }) {
  return useFixedObjects(document).fixedObjects?.map(({ noun }) => <Text key={noun}>{noun}</Text>);
}

test("reads the fixed objects from the file that a stored document names", async () => {
  const files = createMemoryFileStore();
  const meshPath = await files.saveFile(new TextEncoder().encode(SCAN_JSON), "json");
  const { document } = saveTestScan(SCAN_JSON);
  await renderComponent(
    <FixedObjectNames document={{ ...document, plan: { ...document.plan, meshPath } }} />,
    // No saved space names the file, so the start-up clean-up would delete it.
    { files: { ...files, listFiles: async () => [] } },
  );
  expect(await screen.findByText("the fridge", {}, { timeout: 30_000 })).toBeVisible();
});
