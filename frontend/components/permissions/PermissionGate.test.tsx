import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { usePermissionsQuery } from "../../hooks/queries/compassQueries";
import { createFakePermissions } from "../../testing/fakePermissions";
import { pressButton } from "../../testing/renderApp";
import { renderComponent } from "../../testing/renderComponent";
import { PermissionGate } from "./PermissionGate";
import { useDeclination } from "./useDeclination";

const UNDETERMINED = { camera: "undetermined", location: "undetermined" };
const GRANTED = { camera: "granted", location: "granted" };

function GatedContent() {
  const declination = useDeclination();
  return (
    <>
      <Text>{declination ? `${declination.source} ${declination.angleDeg}` : "magnetic"}</Text>
      <Text>{`location ${usePermissionsQuery().data?.location}`}</Text>
    </>
  );
}

async function renderGate(statuses, { answers, overrideDeg = null, hasFix = true } = {}) {
  const permissions = createFakePermissions(statuses, answers);
  const compass = {
    getPosition: async () => null,
    watchDeclination(listener) {
      if (hasFix) listener(2);
      return () => {};
    },
  };
  await renderComponent(
    <PermissionGate>
      <GatedContent />
    </PermissionGate>,
    { permissions, compass },
    { declinationOverrideDeg: overrideDeg },
  );
  return permissions;
}

describe("PermissionGate", () => {
  test("asks for the camera and then for location", async () => {
    const permissions = await renderGate(UNDETERMINED);
    await pressButton("Continue");
    await screen.findByText("device 2");
    expect(permissions.request.mock.calls).toEqual([["camera"], ["location"]]);
  });

  test("does not ask for location once the camera is refused", async () => {
    const permissions = await renderGate(UNDETERMINED, { answers: { camera: "blocked" } });
    await pressButton("Continue");
    await screen.findByText("The camera is off");
    expect(permissions.request.mock.calls).toEqual([["camera"]]);
  });

  test("asks again where the system allows it", async () => {
    await renderGate({ ...GRANTED, camera: "denied" });
    await pressButton("Allow camera");
    expect(await screen.findByText("device 2")).toBeOnTheScreen();
  });

  test("stays open when a one-time location permission expires", async () => {
    const permissions = await renderGate(GRANTED);
    await screen.findByText("device 2");
    await act(() => permissions.changeInSettings({ location: "undetermined" }));
    await screen.findByText("location undetermined");
    expect(screen.getByText("device 2")).toBeOnTheScreen();
  });

  test("prefers the device's declination to the override", async () => {
    await renderGate(GRANTED, { overrideDeg: -4.5 });
    expect(await screen.findByText("device 2")).toBeOnTheScreen();
  });

  test("uses the override while the device has no fix", async () => {
    await renderGate(GRANTED, { overrideDeg: -4.5, hasFix: false });
    expect(await screen.findByText("override -4.5")).toBeOnTheScreen();
  });

  test("stays magnetic when location is refused and the override is declined", async () => {
    await renderGate({ ...GRANTED, location: "blocked" }, { overrideDeg: -4.5 });
    await pressButton("Stay with magnetic north");
    expect(await screen.findByText("magnetic")).toBeOnTheScreen();
  });
});
