import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { configure, screen } from "@testing-library/react-native";
import { pressButton, pressButtons, renderApp } from "../../testing/renderApp";

configure({ asyncUtilTimeout: 30_000 });

/** Adds a bed to a space with only magnetic north, and follows its reading to set north to 21°. */
async function setNorthFromBedReading() {
  const document = createTestDocument({ north: { planNorthAngleDeg: 20, source: "magnetic" } });
  const { repository } = await renderApp({ documents: [document] });
  await pressButtons(/^Open Study/, "Furniture", "Bed", /Set north to read/, "Set north");
  await pressButtons(/By hand/, "+1°", "Use this north", "Replace");
  return () => repository.getDocument(document.space.id);
}

test("a piece is read with a north that was set while the screen was open", async () => {
  await setNorthFromBedReading();
  expect(await screen.findByText(/points for Ren$/)).toBeOnTheScreen();
});

test("saving keeps a north that was set while the screen was open", async () => {
  const getStoredDocument = await setNorthFromBedReading();
  await pressButton("Save");
  await screen.findByRole("button", { name: "Recalibrate" });

  expect(await getStoredDocument()).toMatchObject({
    compassMark: { planNorthAngleDeg: 21, source: "manual" },
    furniture: [{ kind: "bed" }],
  });
});
