import { act, screen } from "@testing-library/react-native";
import { AppState, Text, type AppStateStatus } from "react-native";
import { renderComponent } from "../../testing/renderComponent";
import { useDeviceDeclination } from "./useDeviceDeclination";

function DeclinationText() {
  return <Text>{useDeviceDeclination(true)?.angleDeg ?? "none"}</Text>;
}

/** Reports a declination of 15°, then keeps the app in the background for `minutes`. */
async function resumeAfterBackground(minutes: number) {
  const listeners = new Set<(declinationDeg: number) => void>();
  const compass = {
    getPosition: async () => null,
    watchDeclination(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();
  const setAppState = (state: AppStateStatus) =>
    act(() => addAppStateListener.mock.calls.forEach(([, listener]) => listener(state)));
  const emitDeclination = (declinationDeg: number) =>
    act(() => listeners.forEach((listener) => listener(declinationDeg)));

  await renderComponent(<DeclinationText />, { compass });
  await screen.findByText("none");
  await emitDeclination(15);
  await setAppState("background");
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + minutes * 60_000);
  await setAppState("active");
  clock.mockRestore();
  return emitDeclination;
}

test("the declination is kept after 59 minutes in the background", async () => {
  await resumeAfterBackground(59);
  expect(screen.getByText("15")).toBeOnTheScreen();
});

describe("after 61 minutes in the background", () => {
  test("there is no declination until a new one is reported", async () => {
    await resumeAfterBackground(61);
    expect(screen.getByText("none")).toBeOnTheScreen();
  });

  test("a new declination that agrees restores the first", async () => {
    const emitDeclination = await resumeAfterBackground(61);
    await emitDeclination(15.1);
    expect(screen.getByText("15")).toBeOnTheScreen();
  });

  test("a new declination that disagrees leaves none", async () => {
    const emitDeclination = await resumeAfterBackground(61);
    await emitDeclination(-14);
    expect(screen.getByText("none")).toBeOnTheScreen();
  });
});
