import { convertRoomPlan } from "@roomrose/core/scan/roomplan/convertRoomPlan";
import { parseLiveRoom } from "@roomrose/core/scan/roomplan/liveRoom";
import type { Surface } from "@roomrose/core/scan/surfaces";
import { useEffect, useState } from "react";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { RoomRecorder } from "../../lib/scanner/roomRecorder";
import { takeSnapshot, type FinishedScan } from "../../lib/scanner/saveScan";

type DepthScanStep =
  | { readonly name: "scanning" | "insufficient" | "partial" }
  | { readonly name: "saving"; readonly scan: FinishedScan };

interface DepthScanState {
  readonly surfaces: readonly Surface[];
  readonly step: DepthScanStep;
  readonly addRoomUpdate: (json: string) => void;
  /** Finishes, unless so little is captured that the user should be asked first. */
  readonly requestFinish: () => Promise<void>;
  readonly finishScan: () => Promise<void>;
  readonly resumeScan: () => void;
}

export function useDepthScan(session: CameraSession): DepthScanState {
  const [recorder] = useState(() => new RoomRecorder());
  const [surfaces, setSurfaces] = useState<readonly Surface[]>([]);
  const [step, setStep] = useState<DepthScanStep>({ name: "scanning" });

  useEffect(
    () =>
      session.store.subscribe(({ error }, previous) => {
        if (error && !previous.error) recorder.markCaptureEnded();
      }),
    [session, recorder],
  );

  function addRoomUpdate(json: string): void {
    const room = parseLiveRoom(recorder.addUpdate(json));
    if (room) setSurfaces(room.surfaces);
  }

  async function finishScan(): Promise<void> {
    const liveJson = recorder.json;
    const refinedJson = await recorder.finishCapture(session.camera);
    // Refining can discard walls, so the live room is the fallback.
    for (const meshJson of [refinedJson, liveJson].filter((json) => json !== null)) {
      const result = convertRoomPlan(meshJson);
      if ("layout" in result) {
        return setStep({ name: "saving", scan: { ...result, ...takeSnapshot(session), meshJson } });
      }
    }
    setStep({ name: "insufficient" });
    await session.restartCamera();
  }

  async function requestFinish(): Promise<void> {
    const status = recorder.json && convertRoomPlan(recorder.json).status;
    if (status === "complete") await finishScan();
    else setStep({ name: status === "partial" ? "partial" : "insufficient" });
  }

  function resumeScan(): void {
    if (step.name === "saving") void session.restartCamera();
    setStep({ name: "scanning" });
  }

  return { surfaces, step, addRoomUpdate, requestFinish, finishScan, resumeScan };
}
