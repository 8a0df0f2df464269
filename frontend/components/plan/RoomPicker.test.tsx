import { addRoom } from "@roomrose/core/plan/outline";
import { createTestDocument, createTestLayout } from "@roomrose/core/testing/planFixtures";
import { screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "../../testing/renderApp";

test("the region that the ring is centred on is the checked option", async () => {
  const layout = createTestLayout();
  await renderApp({
    documents: [createTestDocument({ layout: addRoom(layout, "Hall", layout.plan.outline) })],
  });
  await pressButton(/^Open Study/);
  await pressButton(/choose a room/);
  expect(screen.getByRole("radio", { name: /Whole plan/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: /Hall/ })).not.toBeChecked();
});
