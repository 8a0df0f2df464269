import { useEffect, type ReactElement, type RefObject } from "react";
import { getStancePose, type Stance } from "./phone/stance";
import type { Waypoint } from "./phone/tours";
import { phone } from "./phoneControls";
import { drawRoom } from "./picture/drawRoom";
import { simulatorSettings } from "./simulatorSettings";
import { attachSteering } from "./steering";

interface RoomPictureProps {
  readonly canvasRef: RefObject<HTMLCanvasElement | null>;
  readonly tour: readonly Waypoint[];
}

function paintCanvas(canvas: HTMLCanvasElement, stance: Stance): void {
  const size = { width: canvas.clientWidth, height: canvas.clientHeight };
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  const context = canvas.getContext("2d");
  if (!context) return;
  context.scale(devicePixelRatio, devicePixelRatio);
  drawRoom(context, getStancePose(stance), size);
}

/** Repaints whenever the phone moves or the canvas resizes. Returns the function that stops it. */
function startPainting(canvas: HTMLCanvasElement): () => void {
  let paintedStance = phone.stance;
  let requestId = requestAnimationFrame(paintIfMoved);
  const resizeObserver = new ResizeObserver(() => paintCanvas(canvas, paintedStance));
  resizeObserver.observe(canvas);

  function paintIfMoved(): void {
    requestId = requestAnimationFrame(paintIfMoved);
    const { cameraFault } = simulatorSettings.getState();
    const isStalled = cameraFault === "frozen" || cameraFault === "interrupted";
    if (isStalled || phone.stance === paintedStance) return;
    paintedStance = phone.stance;
    paintCanvas(canvas, paintedStance);
  }

  return () => {
    cancelAnimationFrame(requestId);
    resizeObserver.disconnect();
  };
}

/** What the simulated phone's camera sees. */
export function RoomPicture({ canvasRef, tour }: RoomPictureProps): ReactElement {
  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return undefined;
    phone.setTour(tour);
    const stopPainting = startPainting(canvas);
    const stopSteering = attachSteering(canvas);
    return () => {
      phone.setTour([]);
      stopPainting();
      stopSteering();
    };
  }, [canvasRef, tour]);

  return <canvas ref={canvasRef} style={{ position: "absolute", width: "100%", height: "100%" }} />;
}
