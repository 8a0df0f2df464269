import { createTestLayout } from "@roomrose/core/testing/planFixtures";
import { screen } from "@testing-library/react-native";
import { createFakePermissions } from "../../../testing/fakePermissions";
import { pressButton } from "../../../testing/renderApp";
import { renderComponent } from "../../../testing/renderComponent";
import { SunNorth } from "./SunNorth";

async function renderSunNorth(location, position) {
  const permissions = createFakePermissions({ camera: "undetermined", location });
  await renderComponent(
    <SunNorth layout={createTestLayout()} onMeasured={jest.fn()} onCancel={jest.fn()} />,
    {
      permissions,
      compass: { getPosition: async () => position },
    },
  );
  return permissions;
}

describe("SunNorth", () => {
  test("asks for location and not for the camera", async () => {
    const permissions = await renderSunNorth("undetermined", null);
    await pressButton("Continue");
    await screen.findByText("Couldn't find your location");
    expect(permissions.request.mock.calls).toEqual([["location"]]);
  });

  test("leads to Settings when location is blocked", async () => {
    const permissions = await renderSunNorth("blocked", null);
    await pressButton("Open Settings");
    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test("refuses a sighting at night", async () => {
    const midnightLongitude = 360 - 15 * new Date().getUTCHours();
    await renderSunNorth("granted", { latitude: 0, longitude: midnightLongitude });
    expect(await screen.findByText("The sun is down")).toBeOnTheScreen();
  });
});
