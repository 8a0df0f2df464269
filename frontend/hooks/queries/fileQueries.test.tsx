import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { createMemoryFileStore } from "../../testing/memoryFileStore";
import { renderComponent } from "../../testing/renderComponent";
import { useFileUri } from "./fileQueries";

afterEach(() => jest.useRealTimers());

async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(1);
  });
}

test("a missing file is found within a minute, however often it was looked up before", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const getFileUri = jest.fn().mockResolvedValue(null);
  const FileUri = () => <Text>{useFileUri("plan.png")}</Text>;
  await renderComponent(<FileUri />, { files: { ...createMemoryFileStore(), getFileUri } });
  for (let count = 0; count < 10; count++) await returnToForeground();

  getFileUri.mockResolvedValue("file:///plan.png");
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expect(screen.getByText("file:///plan.png")).toBeOnTheScreen();
});
