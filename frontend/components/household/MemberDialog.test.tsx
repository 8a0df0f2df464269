import AsyncStorage from "@react-native-async-storage/async-storage";
import { EMPTY_HOUSEHOLD } from "@roomrose/core/layers/household/household";
import { householdSchema } from "@roomrose/core/layers/household/householdSchema";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { RuntimeContext } from "../../hooks/runtime/useRuntime";
import { loadPersistedValue } from "../../lib/storage/persistedValue";
import { MemberDialog } from "./MemberDialog";

function pressControl(role: "button" | "radio", name: string) {
  return fireEvent.press(screen.getByRole(role, { name }));
}

async function renderCompletedForm() {
  await AsyncStorage.clear();
  const household = await loadPersistedValue("household", householdSchema, EMPTY_HOUSEHOLD);
  const onClose = jest.fn();
  await render(
    <RuntimeContext value={{ household }}>
      <MemberDialog onClose={onClose} />
    </RuntimeContext>,
  );
  await fireEvent.changeText(screen.getByLabelText("Name"), "Partner");
  await pressControl("radio", "Kua number");
  await pressControl("radio", "3");
  return { store: household.store, onClose };
}

test("a person can be added by Kua number", async () => {
  const { store } = await renderCompletedForm();
  await pressControl("button", "Save");
  expect(store.getState().members).toMatchObject([{ name: "Partner", kua: 3, birth: null }]);
});

test("a failed save is shown, adds nobody and keeps the form", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const { store } = await renderCompletedForm();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));

  await pressControl("button", "Save");

  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
  expect(store.getState().members).toEqual([]);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Partner");
});

test("closing asks first, and keeping the form keeps its text", async () => {
  const { onClose } = await renderCompletedForm();

  await pressControl("button", "Close");
  await pressControl("button", "Keep editing");

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Partner");
});
