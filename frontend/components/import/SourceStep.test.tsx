import { screen, userEvent } from "@testing-library/react-native";
import { phoneServices } from "../../lib/phoneServices";
import { renderApp } from "../../testing/renderApp";

test("a refused camera is explained, with a way to Settings", async () => {
  const openSettings = jest.fn();
  await renderApp({
    services: {
      importer: { ...phoneServices.importer, WorkerPage: () => null },
      permissions: { ...phoneServices.permissions, request: async () => "blocked", openSettings },
    },
  });

  await userEvent.press(screen.getByRole("button", { name: "Import plan" }));
  await userEvent.press(await screen.findByRole("button", { name: "Take a photo" }));
  expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
  await userEvent.press(screen.getByRole("button", { name: "Open Settings" }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});
