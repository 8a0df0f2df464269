import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { DialogWindow } from "./DialogWindow";

test("VoiceOver's escape gesture closes the window", async () => {
  const onClose = jest.fn();
  await render(
    <DialogWindow label="Rename" onClose={onClose}>
      <Text>Name</Text>
    </DialogWindow>,
  );
  await fireEvent(screen.getByText("Name").parent, "accessibilityEscape");
  expect(onClose).toHaveBeenCalledTimes(1);
});
