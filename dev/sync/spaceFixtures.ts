import { renameSpace } from "@roomrose/core/space/document";
import { createTestLayout } from "@roomrose/core/testing/planFixtures";
import type { StoredFileExtension } from "@roomrose/frontend/lib/storage/fileStore";
import { addDownloads } from "@roomrose/frontend/lib/sync/addDownloads";
import type { TestDevice } from "./testDevice";

/** Matches the device-only fields and values of `addSpace`, and any local path. */
export const PRIVATE_DATA_PATTERN =
  /latitude|declination|worldAnchor|worldmap|floorHeight|lastOpenedAt|-7\.654321|file:\/\//;

export function saveTextFile(
  device: TestDevice,
  text: string,
  extension: StoredFileExtension = "png",
): Promise<string> {
  return device.disk.files.saveFile(new Uint8Array(Buffer.from(text)), extension);
}

/** Creates a space that has a picture, a location and an AR anchor, and returns its id. */
export async function addSpace(
  device: TestDevice,
  name: string,
  pictureText = `Picture of ${name}`,
): Promise<string> {
  const layout = createTestLayout();
  const imagePath = await saveTextFile(device, pictureText);
  const fileName = await saveTextFile(device, `The worldmap of ${name}`, "worldmap");
  return device.app.library.createSpace({
    name,
    source: "scan",
    layout: { ...layout, plan: { ...layout.plan, imagePath } },
    north: {
      planNorthAngleDeg: 30,
      source: "true",
      latitude: 22,
      declinationDeg: -7.654321,
      worldAnchor: { fileName, rotationDeg: 0, offset: { x: 0, y: 0 }, floorHeight: -1.4 },
    },
  });
}

export function saveName(device: TestDevice, spaceId: string, name: string): Promise<void> {
  return device.app.library.updateSpace(spaceId, (document) => renameSpace(document, name));
}

/** Opens the space and reads its picture as a screen would. Null when it has none. */
export async function readPicture(
  { app, disk }: TestDevice,
  spaceId: string,
): Promise<string | null> {
  await app.library.openSpace(spaceId);
  const imagePath = app.library.store.getState().documents[spaceId]?.plan.imagePath;
  if (!imagePath) return null;
  return Buffer.from(await addDownloads(disk.files, app.sync).readFile(imagePath)).toString();
}

export async function syncInTurn(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.app.sync.runSync();
}
