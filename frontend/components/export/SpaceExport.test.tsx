import { createImageLayout } from "@roomrose/core/testing/editorFixtures";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderComponent } from "../../testing/renderComponent";
import { SpaceExport } from "./SpaceExport";

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 200 } } };

async function fireLayoutEvents() {
  for (const view of screen.container.queryAll(({ props }) => props.onLayout !== undefined)) {
    await fireEvent(view, "layout", LAYOUT_EVENT);
  }
}

async function renderExport(document) {
  await renderComponent(<SpaceExport document={document} roomId={null} />, {});
  // The preview mounts once the screen is measured, and the figure once the preview is.
  await fireLayoutEvents();
  await fireLayoutEvents();
}

test("a plan that has no picture can be exported", async () => {
  await renderExport(createTestDocument());
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeEnabled();
});

test("a plan cannot be exported while its picture is not on the device", async () => {
  await renderExport(createTestDocument({ source: "import", layout: createImageLayout() }));
  await screen.findByText("Picture not downloaded yet", {}, { timeout: 30_000 });
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeDisabled();
});
