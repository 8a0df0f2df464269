import { alignScan } from "../scan/alignScan";
import { parseStoredScan, type StoredScan } from "../scan/roomplan/storedScan";
import type { SpaceDocument } from "../space/documentSchema";
import { createTestDocument } from "./planFixtures";

/** Saves RoomPlan's `json` as the app does. `northAngleDeg` decides how the plan is turned. */
export function saveTestScan(
  json: string,
  northAngleDeg = 0,
): { scan: StoredScan; document: SpaceDocument } {
  const scan = parseStoredScan(json);
  if (!scan) throw new Error("expected json to give a plan");
  return { scan, document: createTestDocument({ layout: alignScan(scan, northAngleDeg).layout }) };
}
