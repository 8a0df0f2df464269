import {
  createGuidesPath,
  createSegmentsPath,
  type DragPreview,
} from "@roomrose/core/drawing/editor/dragPreview";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { useSharedValue } from "react-native-reanimated";
import { useCanvas } from "./canvasContext";
import { LivePath } from "./LivePath";
import { LiveSvg } from "./LiveSvg";
import { Magnifier, type DragDisplay } from "./Magnifier";

interface Props {
  plan: FloorPlan;
  ref: Ref<DragDisplay>;
}

/** Draws a drag in progress, with its snap guides and a magnifier, without a React render. */
export function DragLayer({ plan, ref }: Readonly<Props>): ReactNode {
  const { view, size, palette } = useCanvas();
  const magnifier = useRef<DragDisplay>(null);
  const guidesPath = useSharedValue("");
  const acceptedPath = useSharedValue("");
  const refusedPath = useSharedValue("");

  function showPreview(preview: DragPreview | null): void {
    const path = createSegmentsPath(preview?.segments ?? [], view.viewport);
    guidesPath.set(preview ? createGuidesPath(preview, view.viewport) : "");
    acceptedPath.set(preview?.isRefused ? "" : path);
    refusedPath.set(preview?.isRefused ? path : "");
    magnifier.current?.showPreview(preview);
  }
  useImperativeHandle(ref, () => ({ showPreview }));

  return (
    <>
      <LiveSvg size={size}>
        <LivePath path={guidesPath} stroke={palette.selection} strokeOpacity={0.45} />
        <LivePath path={acceptedPath} stroke={palette.selection} strokeWidth={3.5} />
        <LivePath
          path={refusedPath}
          stroke={palette.unfavourable}
          strokeWidth={3.5}
          strokeDasharray="7 5"
        />
      </LiveSvg>
      <Magnifier ref={magnifier} plan={plan} />
    </>
  );
}
