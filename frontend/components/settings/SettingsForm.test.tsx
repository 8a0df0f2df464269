import AsyncStorage from "@react-native-async-storage/async-storage";
import { DEFAULT_SETTINGS } from "@roomrose/core/settings/settingsSchema";
import { screen, userEvent } from "@testing-library/react-native";
import { useToast } from "../../hooks/stores/useToast";
import { renderComponent } from "../../testing/renderComponent";
import { SettingsForm } from "./SettingsForm";

async function readStoredSettings() {
  return JSON.parse((await AsyncStorage.getItem("settings"))!);
}

async function selectFeet() {
  await userEvent.press(screen.getByRole("radio", { name: "Feet (ft)" }));
}

test("consecutive changes are all stored", async () => {
  await renderComponent(<SettingsForm />, {});
  await selectFeet();
  await userEvent.press(screen.getByRole("switch", { name: /Drift auto-repair/ }));
  expect(await readStoredSettings()).toEqual({
    ...DEFAULT_SETTINGS,
    unit: "ft",
    driftRepair: false,
  });
});

test("removing the declination override stores null", async () => {
  await renderComponent(<SettingsForm />, {}, { declinationOverrideDeg: -4.5 });
  await userEvent.press(screen.getByRole("button", { name: /Declination override/ }));
  await userEvent.press(screen.getByRole("button", { name: "Remove override" }));
  expect(await readStoredSettings()).toMatchObject({ declinationOverrideDeg: null });
});

test("a failed write is reported", async () => {
  await renderComponent(<SettingsForm />, {});
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("storage is full"));
  await selectFeet();
  expect(useToast.getState()?.message).toMatch(/Couldn't save this setting/);
});
