import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { act, configure, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { pressButton, renderApp } from "../../testing/renderApp";

configure({ asyncUtilTimeout: 30_000 });

async function pressBackButton() {
  await act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

beforeEach(async () => {
  await renderApp({ documents: [createTestDocument()] });
  await pressButton(/^Open Study/);
});

test("back closes a sheet and stays on its screen", async () => {
  await pressButton(/All readings/);
  await pressBackButton();
  expect(screen.getByRole("button", { name: "Recalibrate" })).toBeOnTheScreen();
});

test("back returns to the previous step of a flow", async () => {
  await pressButton("Recalibrate");
  await pressButton(/By hand/);
  await pressBackButton();
  expect(screen.getByRole("button", { name: /By hand/ })).toBeOnTheScreen();
});

test("back leaves the screen once its sheet has closed", async () => {
  await pressButton(/All readings/);
  await pressBackButton();
  await pressBackButton();
  expect(screen.getByRole("button", { name: /^Open Study/ })).toBeOnTheScreen();
});
