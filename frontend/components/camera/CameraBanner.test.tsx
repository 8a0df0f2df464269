import { render, screen } from "@testing-library/react-native";
import { CameraSession, type CameraState } from "../../lib/scanner/cameraSession";
import { CameraBanner } from "./CameraBanner";

async function renderBanner(state: Partial<CameraState>) {
  const session = new CameraSession("camera", true);
  session.store.setState(state);
  await render(<CameraBanner session={session} isMeasuringNorth />);
}

test("relocalization shows no banner before the timeout", async () => {
  await renderBanner({ tracking: "relocalizing", hasTimedOut: false });
  expect(screen.queryByText("Can't find your place")).toBeNull();
});

test("relocalization that has timed out says how to go on", async () => {
  await renderBanner({ tracking: "relocalizing", hasTimedOut: true });
  expect(screen.getByText("Can't find your place")).toBeOnTheScreen();
});
