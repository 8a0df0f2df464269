import { createTestItem } from "@roomrose/core/testing/furnitureFixtures";
import { act, renderHook } from "@testing-library/react-native";
import { createDragTracker } from "./dragTracker";
import { useDraggedItem } from "./useDraggedItem";

const bed = createTestItem("bed", [2, 1], 0);

test("a component that mounts during a drag starts with its sample", async () => {
  const drag = createDragTracker();
  drag.setItem(bed);
  const { result } = await renderHook(() => useDraggedItem(drag.sampleStore));
  expect(result.current).toBe(bed);
});

test("a pending sample does not outlast the end of the drag", async () => {
  const drag = createDragTracker();
  const { result } = await renderHook(() => useDraggedItem(drag.sampleStore));
  await act(() => [bed, null].forEach(drag.setItem));
  expect(result.current).toBeNull();
});
