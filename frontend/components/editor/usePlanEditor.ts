import type { EditorScene } from "@roomrose/core/drawing/editor/drawEditor";
import type { Polygon } from "@roomrose/core/geometry/polygon";
import {
  applyEdit,
  createEditorState,
  getTracedCorners,
  hasSameContent,
  type EditorMode,
  type EditResult,
} from "@roomrose/core/plan/editor/editorState";
import { getPendingSuggestions } from "@roomrose/core/plan/editor/suggestions";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { getRegion } from "@roomrose/core/plan/regions";
import type { UseQueryResult } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useState } from "react";
import { useEditHistory, type UndoControls } from "../../hooks/interaction/useEditHistory";
import {
  usePlanTrace,
  useRoomTrace,
  useSuggestedOpenings,
} from "../../hooks/queries/tracingQueries";
import type { PlanTrace } from "../../lib/imageWorker/protocol";

export interface Editor extends EditorScene {
  readonly history: UndoControls;
  readonly planTrace: UseQueryResult<PlanTrace>;
  readonly roomTrace: UseQueryResult<Polygon | null>;
  /** Why the last edit was refused. It clears when the state next changes or a drag starts. */
  readonly refusal: string | null;
  readonly clearRefusal: () => void;
  readonly isSnapping: boolean;
  readonly setIsSnapping: (isSnapping: boolean) => void;
  readonly commitEdit: (result: EditResult) => void;
  readonly commitLayout: (layout: PlanLayout) => void;
  readonly setMode: (mode: EditorMode) => void;
}

export interface EditorListeners {
  /** Called for each finished edit, undo and redo. */
  onChange: (layout: PlanLayout) => void;
  /** Reports whether there are traced corners, which reach the layout only when they are closed. */
  onOpenTraceChange?: (hasOpenTrace: boolean) => void;
}

/** Holds the editor's state and history, and joins them with the tracer's results. */
export function usePlanEditor(
  initialLayout: PlanLayout,
  { onChange, onOpenTraceChange }: EditorListeners,
): Editor {
  const [refusal, setRefusal] = useState<string | null>(null);
  const [isSnapping, setIsSnapping] = useState(true);
  const history = useEditHistory(createEditorState(initialLayout), {
    isEquivalent: hasSameContent,
    onChange(nextState, previousState) {
      setRefusal(null);
      onOpenTraceChange?.(getTracedCorners(nextState) !== null);
      if (nextState.layout !== previousState.layout) onChange(nextState.layout);
    },
  });

  const state = history.value;
  const { plan } = state.layout;
  const newRoom = state.mode.kind === "newRoom" ? state.mode : undefined;
  const planTrace = usePlanTrace(plan);
  const roomTrace = useRoomTrace(plan, newRoom?.seed);
  const suggestions = useSuggestedOpenings(plan, getRegion(plan, state.roomId).outline);

  function commitEdit(result: EditResult): void {
    if (!("refusal" in result)) return history.updateValue(() => result);
    setRefusal(result.refusal);
    void notificationAsync(NotificationFeedbackType.Warning);
  }

  return {
    state,
    pendingSuggestions: getPendingSuggestions(state, suggestions.data ?? []),
    newRoomOutline: newRoom?.outline ?? roomTrace.data ?? null,
    history,
    planTrace,
    roomTrace,
    refusal,
    clearRefusal: () => setRefusal(null),
    isSnapping,
    setIsSnapping,
    commitEdit,
    commitLayout: (layout) => commitEdit(applyEdit(state, layout)),
    setMode: (mode) => commitEdit({ ...state, mode }),
  };
}
