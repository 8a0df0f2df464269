import { resolveNorth, type Declination } from "@roomrose/core/north/declination";
import type { NorthEstimate } from "@roomrose/core/north/northEstimate";
import { alignScan, type FloorScan } from "@roomrose/core/scan/alignScan";
import {
  applyLayout,
  applyNorth,
  type NewSpace,
  type NorthMeasurement,
} from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { Runtime } from "../runtime";
import type { FileBytes, FileStore } from "../storage/fileStore";
import type { CameraSession } from "./cameraSession";

/** Taken with the geometry, because a later drift repair changes the session's coordinates. */
export interface SessionSnapshot {
  readonly estimate: NorthEstimate | null;
  readonly worldMap: Promise<FileBytes | null>;
}

export interface FinishedScan extends FloorScan, SessionSnapshot {
  /** RoomPlan's JSON, for a depth scan. */
  readonly meshJson?: string;
}

/** Without a magnetometer, the `magnetic` source makes every reading ask for manual north. */
const UNKNOWN_NORTH: NorthMeasurement = { planNorthAngleDeg: 0, source: "magnetic" };

export function takeSnapshot({ store, camera }: CameraSession): SessionSnapshot {
  // Live falls back to two corners where there is no world map.
  const worldMap = camera?.saveWorldMap().catch(() => null) ?? Promise.resolve(null);
  return { estimate: store.getState().estimate, worldMap };
}

async function storeScan(
  files: FileStore,
  scan: FinishedScan,
  declination: Declination | null,
): Promise<Pick<NewSpace, "layout" | "north">> {
  const north = scan.estimate ? resolveNorth(scan.estimate, declination) : UNKNOWN_NORTH;
  const { layout, planNorthAngleDeg, anchor } = alignScan(scan, north.planNorthAngleDeg);
  const meshPath = scan.meshJson
    ? await files.saveFile(new TextEncoder().encode(scan.meshJson), "json")
    : null;
  const worldMap = await scan.worldMap;
  const worldAnchor = worldMap && {
    ...anchor,
    fileName: await files.saveFile(worldMap, "worldmap"),
  };
  return {
    layout: { ...layout, plan: { ...layout.plan, meshPath } },
    north: { ...north, planNorthAngleDeg, worldAnchor },
  };
}

/** Returns the new space's id. */
export async function createScannedSpace(
  { library, services }: Runtime,
  name: string,
  scan: FinishedScan,
  declination: Declination | null,
): Promise<string> {
  const content = await storeScan(services.files, scan, declination);
  return library.createSpace({ name, source: "scan", ...content });
}

export async function replaceWithScan(
  { library, services }: Runtime,
  document: SpaceDocument,
  scan: FinishedScan,
  declination: Declination | null,
): Promise<void> {
  const { layout, north } = await storeScan(services.files, scan, declination);
  await library.saveDraft(document, applyNorth(applyLayout(document, layout), north, new Date()));
}
