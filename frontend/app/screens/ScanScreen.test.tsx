import { RECTANGLE_OUTLINE } from "@roomrose/core/testing/planFixtures";
import { createCapturedWalls } from "@roomrose/core/testing/roomPlanFixtures";
import { act, configure, screen } from "@testing-library/react-native";
import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";
import type { ArCameraProps } from "../../lib/scanner/scanner";
import { pressButton, renderApp } from "../../testing/renderApp";

const LIVE_JSON = JSON.stringify({ walls: createCapturedWalls(RECTANGLE_OUTLINE) });
const REFINED_JSON = JSON.stringify({ version: 2, walls: createCapturedWalls(RECTANGLE_OUTLINE) });
const DEPTH_DEVICE = { ar: "available", hasRoomCapture: true, hasWorldMaps: true };

configure({ asyncUtilTimeout: 30_000 });

/** Opens Scan on a device whose sensors never report. */
async function openScan(capabilities = DEPTH_DEVICE) {
  const camera = {
    finishRoom: jest.fn(async () => REFINED_JSON),
    saveWorldMap: jest.fn(async () => new Uint8Array([1, 2, 3])),
    restart: jest.fn(),
  };
  const onProps = jest.fn();
  function ArCamera({ ref, ...props }: ArCameraProps) {
    useImperativeHandle(ref, () => camera);
    useEffect(() => onProps(props));
    return <View testID="ar-camera" />;
  }
  const subscribe = () => () => {};
  const app = await renderApp({
    services: {
      scanner: {
        getCapabilities: async () => capabilities,
        ArCamera,
        PlainCamera: () => <View testID="plain-camera" />,
      },
      compass: {
        watchSensors: subscribe,
        watchDeclination: subscribe,
        getPosition: async () => null,
      },
      permissions: { getStatus: async () => "granted", watchChanges: subscribe },
    },
  });
  await pressButton("Scan room");

  async function sendEvent(send: (props: ArCameraProps) => void) {
    await screen.findByTestId("ar-camera");
    await act(() => send(onProps.mock.lastCall![0]));
  }
  async function saveScan() {
    await pressButton("Finish");
    await pressButton("Save");
    await screen.findByText("Tap anything to read it");
    const [{ id }] = await app.repository.listSummaries();
    return (await app.repository.getDocument(id))!;
  }
  return { ...app, camera, sendEvent, saveScan };
}

async function scanRectangle() {
  const scan = await openScan();
  await scan.sendEvent(({ onRoom }) => onRoom!(LIVE_JSON));
  return scan;
}

describe("the Scan screen", () => {
  test("keeps RoomPlan's JSON, unmodified, as the mesh file", async () => {
    const { files, saveScan } = await scanRectangle();
    const { plan } = await saveScan();
    expect(new TextDecoder().decode(await files.readFile(plan.meshPath!))).toBe(REFINED_JSON);
  });

  test("saves the live room after an error has ended the capture", async () => {
    const { camera, sendEvent, saveScan } = await scanRectangle();
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    camera.finishRoom.mockRejectedValue(new Error("no captured data"));
    camera.saveWorldMap.mockRejectedValue(new Error("no world map"));
    await sendEvent(({ onStatus }) => onStatus({ type: "error", code: "deviceTooHot" }));
    expect(screen.getByText("This device is too warm")).toBeOnTheScreen();
    expect((await saveScan()).plan.outline).toHaveLength(4);
  });

  test("does not claim true north when the compass gave no reading", async () => {
    const { saveScan } = await scanRectangle();
    expect((await saveScan()).compassMark.source).toBe("magnetic");
  });

  test("goes on capturing when Finish is pressed with nothing captured", async () => {
    const { camera } = await openScan();
    await pressButton("Finish");
    expect(await screen.findByText("Too little captured")).toBeOnTheScreen();
    expect(camera.finishRoom).not.toHaveBeenCalled();
  });

  test("mounts only the plain camera when the user declines to install AR", async () => {
    await openScan({ ar: "installable", hasRoomCapture: false, hasWorldMaps: false });
    await pressButton("Continue without it");
    expect(await screen.findByTestId("plain-camera")).toBeOnTheScreen();
    expect(screen.queryByTestId("ar-camera")).toBeNull();
  });
});
