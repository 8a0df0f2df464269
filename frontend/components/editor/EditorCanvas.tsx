import { drawEditor } from "@roomrose/core/drawing/editor/drawEditor";
import { ORIGIN, subtractPoints, type Point } from "@roomrose/core/geometry/point";
import { getSegmentMidpoint } from "@roomrose/core/geometry/segment";
import { startEditorDrag } from "@roomrose/core/plan/editor/editorDrag";
import { getSelectedElement, type EditResult } from "@roomrose/core/plan/editor/editorState";
import { handleEditorTap } from "@roomrose/core/plan/editor/editorTap";
import { getReviewedSuggestion } from "@roomrose/core/plan/editor/suggestions";
import type { TouchContext } from "@roomrose/core/plan/editor/touchContext";
import { getElementPosition } from "@roomrose/core/plan/elementGeometry";
import { getCloseUpBounds, getPlanBounds } from "@roomrose/core/plan/planBounds";
import { selectionAsync } from "expo-haptics";
import { useRef, useState, type ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import { DragLayer } from "../canvas/DragLayer";
import { DrawingLayer } from "../canvas/DrawingLayer";
import type { DragDisplay } from "../canvas/Magnifier";
import { PaperLayer } from "../canvas/PaperLayer";
import { PlanCanvas } from "../canvas/PlanCanvas";
import type { CanvasDrag } from "../canvas/useCanvasGesture";
import type { Editor } from "./usePlanEditor";

function getFocusPoint({ state, pendingSuggestions }: Editor): Point | undefined {
  const element = getSelectedElement(state);
  if (element) return getElementPosition(element);
  const suggestion = getReviewedSuggestion(state, pendingSuggestions);
  return suggestion && getSegmentMidpoint(suggestion.segment);
}

export function EditorCanvas({ editor }: Readonly<{ editor: Editor }>): ReactNode {
  const { state, pendingSuggestions, isSnapping, planTrace } = editor;
  const { plan } = state.layout;
  const { unit } = useSettings();
  const detectedWalls = planTrace.data?.wallLines ?? [];
  const dragLayer = useRef<DragDisplay>(null);
  const [initialOutline] = useState(plan.outline);
  const [touchResult, setTouchResult] = useState<EditResult | null>(null);

  function createContext(tolerance: number): TouchContext {
    return { tolerance, isSnapping, pendingSuggestions, detectedWalls };
  }

  function commitTouch(result: EditResult): void {
    setTouchResult(result);
    editor.commitEdit(result);
  }

  function handleTap(point: Point, tolerance: number): void {
    void selectionAsync();
    commitTouch(handleEditorTap(state, point, createContext(tolerance)));
  }

  function startDrag(start: Point, tolerance: number): CanvasDrag | null {
    const drag = startEditorDrag(state, start, createContext(tolerance));
    if (!drag) return null;
    editor.clearRefusal();
    let frame = drag(ORIGIN);
    const hidePreview = (): void => dragLayer.current?.showPreview(null);
    return {
      onMove(point) {
        const previousGuideCount = frame.preview.guides.length;
        frame = drag(subtractPoints(point, start));
        if (frame.preview.guides.length > previousGuideCount) void selectionAsync();
        dragLayer.current?.showPreview(frame.preview);
      },
      onEnd() {
        commitTouch(frame.finish());
        // The preview stays visible until React has rendered the edit.
        requestAnimationFrame(hidePreview);
      },
      onCancel: hidePreview,
    };
  }

  return (
    <PlanCanvas
      plan={plan}
      bounds={getPlanBounds(plan, initialOutline)}
      // What a touch selected is already in view, even if the middle of it is not.
      focusPoint={state === touchResult ? undefined : getFocusPoint(editor)}
      initialBounds={getCloseUpBounds(plan)}
      avoidsZoomButton
      accessibilityLabel="Floor plan to edit"
      onTap={handleTap}
      onDragStart={startDrag}
    >
      <PaperLayer plan={plan} />
      <DrawingLayer draw={({ viewport }) => drawEditor(editor, viewport, unit)} />
      <DragLayer ref={dragLayer} plan={plan} />
    </PlanCanvas>
  );
}
