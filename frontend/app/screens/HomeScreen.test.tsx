import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { screen, userEvent } from "@testing-library/react-native";
import { pressButton, renderApp } from "../../testing/renderApp";

function createDocuments(names) {
  return names.map((name) => createTestDocument({ name }));
}

async function requestDeletion() {
  await renderApp({ documents: createDocuments(["Study"]) });
  await pressButton("Options for Study");
  await pressButton(/Delete$/);
  await screen.findByText("Delete this space?");
}

test("confirming a deletion removes the space", async () => {
  await requestDeletion();
  await pressButton("Delete");
  expect(await screen.findByText("No spaces yet")).toBeOnTheScreen();
});

test("cancelling a deletion keeps the space", async () => {
  await requestDeletion();
  await pressButton("Cancel");
  expect(screen.getByText("Study")).toBeOnTheScreen();
});

test("search ignores case and accents", async () => {
  await renderApp({ documents: createDocuments(["Café", "1", "2", "3", "4", "5", "6"]) });
  await userEvent.paste(screen.getByLabelText("Search"), " CAFE");
  expect(screen.getByRole("button", { name: /^Open / })).toHaveTextContent(/Café/);
});

test("the search bar's Clear button lists every space again", async () => {
  await renderApp({ documents: createDocuments(["Café", "1", "2", "3", "4", "5", "6"]) });
  await userEvent.paste(screen.getByLabelText("Search"), "Café");
  await pressButton("Clear");
  expect(screen.getAllByRole("button", { name: /^Open / })).toHaveLength(7);
});

test("an unreadable space is reported and kept", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { connection } = await renderApp({ documents: createDocuments(["Study"]) });
  await connection.runAsync("UPDATE spaces SET document = ?", ["{truncated"]);
  await pressButton(/^Open Study/);

  expect(await screen.findByText("Couldn't read this space")).toBeOnTheScreen();
  expect(await connection.getAllAsync("SELECT document FROM spaces", [])).toEqual([
    { document: "{truncated" },
  ]);
});
