import type {
  ArCameraProps,
  Scanner,
  ScannerCapabilities,
} from "@roomrose/frontend/lib/scanner/scanner";
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from "react";
import type { SimulatedArSession } from "./phone/simulatedArSession";
import { DEPTH_TOUR, GUIDED_TOUR } from "./phone/tours";
import { createArSession } from "./phoneControls";
import { RoomPicture } from "./RoomPicture";
import { simulatorSettings } from "./simulatorSettings";

function ArCamera({ ref, mode, worldMapUri, ...handlers }: ArCameraProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [session, setSession] = useState<SimulatedArSession | null>(null);
  const getHandlers = useEffectEvent(() => handlers);
  useImperativeHandle(ref, () => session as SimulatedArSession, [session]);

  useEffect(() => {
    const newSession = createArSession({
      mode,
      worldMapUri,
      // A canvas has no size while another screen covers it.
      getSize: () => ({
        width: canvasRef.current?.clientWidth || 1,
        height: canvasRef.current?.clientHeight || 1,
      }),
      onFrame: (frame) => getHandlers().onFrame(frame),
      onRoom: (json) => getHandlers().onRoom?.(json),
      onStatus: (status) => getHandlers().onStatus(status),
    });
    setSession(newSession);
    return newSession.start();
  }, [mode, worldMapUri]);

  return <RoomPicture canvasRef={canvasRef} tour={mode === "room" ? DEPTH_TOUR : GUIDED_TOUR} />;
}

function PlainCamera(): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  return <RoomPicture canvasRef={canvasRef} tour={GUIDED_TOUR} />;
}

/** The `ar` device is like an Android phone: it tracks, but cannot save its world. */
async function getCapabilities(): Promise<ScannerCapabilities> {
  const { device } = simulatorSettings.getState();
  return {
    ar: device === "sensors" ? "unavailable" : "available",
    hasRoomCapture: device === "depth",
    hasWorldMaps: device === "depth",
  };
}

export const simulatedScanner: Scanner = {
  getCapabilities,
  requestInstall: async () => false,
  ArCamera,
  PlainCamera,
};
