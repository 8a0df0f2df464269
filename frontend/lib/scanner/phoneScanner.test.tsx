import { fireEvent, render, screen } from "@testing-library/react-native";
import { requireNativeView, requireOptionalNativeModule } from "expo";
import { Component, createRef } from "react";
import { View } from "react-native";
import { createPhoneScanner } from "./phoneScanner";
import type { ArCameraHandle } from "./scanner";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireNativeView: jest.fn(),
  requireOptionalNativeModule: jest.fn(),
}));
jest.mock("expo-camera", () => ({ CameraView: "CameraView" }));

/** Like Expo's view wrapper, a class whose prototype holds the native view's functions. */
class FakeNativeView extends Component {
  async raycast(x: number, y: number) {
    return [x, 0, y];
  }

  override render() {
    return <View testID="native-view" {...this.props} />;
  }
}

function createScanner(nativeModule: object | null) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  jest.mocked(requireNativeView).mockReturnValue(FakeNativeView);
  return createPhoneScanner();
}

async function renderArCamera() {
  const { ArCamera } = createScanner({});
  const ref = createRef<ArCameraHandle>();
  const listeners = { onFrame: jest.fn(), onRoom: jest.fn(), onStatus: jest.fn() };
  await render(<ArCamera ref={ref} mode="room" worldMapUri="file:///a.worldmap" {...listeners} />);
  return { ref, listeners, nativeView: screen.getByTestId("native-view") };
}

describe("without the native module", () => {
  test("reports no AR", async () => {
    await expect(createScanner(null).getCapabilities()).resolves.toEqual({
      ar: "unavailable",
      hasRoomCapture: false,
      hasWorldMaps: false,
    });
  });

  test("cannot install AR", async () => {
    await expect(createScanner(null).requestInstall()).resolves.toBe(false);
  });

  test("shows the rear camera through expo-camera", async () => {
    const { PlainCamera } = createScanner(null);
    await render(<PlainCamera onError={jest.fn()} />);
    expect(screen.toJSON()).toMatchObject({ type: "CameraView", props: { facing: "back" } });
  });

  test("reports a camera that fails to start", async () => {
    const { PlainCamera } = createScanner(null);
    const onError = jest.fn();
    await render(<PlainCamera onError={onError} />);
    await fireEvent(screen.root!, "mountError", { message: "Camera is in use" });
    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe("with the native module", () => {
  test("reports the module's capabilities", async () => {
    const capabilities = { ar: "installable", hasRoomCapture: false, hasWorldMaps: false };
    const scanner = createScanner({ getCapabilities: async () => capabilities });
    await expect(scanner.getCapabilities()).resolves.toEqual(capabilities);
  });

  test("reports no AR when the availability check never ends", async () => {
    jest.useFakeTimers();
    const scanner = createScanner({ getCapabilities: () => new Promise(() => {}) });
    const capabilities = scanner.getCapabilities();
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
    await expect(capabilities).resolves.toMatchObject({ ar: "unavailable" });
  });

  test("reports the result of the installation", async () => {
    const scanner = createScanner({ requestInstall: async () => true });
    await expect(scanner.requestInstall()).resolves.toBe(true);
  });

  test("passes the mode and the world map to the native view", async () => {
    const { nativeView } = await renderArCamera();
    expect(nativeView.props).toMatchObject({ mode: "room", worldMapUri: "file:///a.worldmap" });
  });

  test.each([
    ["onFrame", "frame", { timestampMs: 40, tracking: "normal" }],
    ["onRoom", "json", '{"walls":[]}'],
    ["onStatus", "status", { type: "error", code: "deviceTooHot" }],
  ] as const)("unwraps the payload of %s", async (eventName, key, payload) => {
    const { nativeView, listeners } = await renderArCamera();
    await fireEvent(nativeView, eventName, { nativeEvent: { [key]: payload, target: 7 } });
    expect(listeners[eventName]).toHaveBeenCalledWith(payload);
  });

  test("exposes the native view's functions through the ref", async () => {
    const { ref } = await renderArCamera();
    await expect(ref.current!.raycast(0.25, 0.75)).resolves.toEqual([0.25, 0, 0.75]);
  });
});
