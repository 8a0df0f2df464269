// Runs once with jest-expo's iOS preset and once with its Android preset.
import { createTestLayout } from "@roomrose/core/testing/planFixtures";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { phoneServices } from "./lib/phoneServices";
import { createRuntime } from "./lib/runtime";
import { databasesByPath } from "./testing/nativeSqliteMock";
import { pressButton, waitForSpaceList } from "./testing/renderApp";

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

async function launchApp() {
  jest.requireActual("./index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  await render(<RootComponent />);
  await waitForSpaceList();
}

async function saveSpace(name) {
  const { library } = await createRuntime(phoneServices);
  const north = { planNorthAngleDeg: 0, source: "manual" };
  await library.createSpace({ name, source: "scan", layout: createTestLayout(), north });
}

beforeEach(() => databasesByPath.clear());

test("a fresh install shows the empty space list", async () => {
  await launchApp();
  expect(screen.getByText("No spaces yet")).toBeOnTheScreen();
});

test("a space saved by an earlier launch is listed", async () => {
  await saveSpace("Study");
  await launchApp();
  expect(screen.getByRole("button", { name: /^Open Study/ })).toBeOnTheScreen();
});

test("a space saved by an earlier launch opens", async () => {
  await saveSpace("Study");
  await launchApp();
  await pressButton(/^Open Study/);
  expect(await screen.findByRole("button", { name: "Recalibrate" })).toBeOnTheScreen();
});
