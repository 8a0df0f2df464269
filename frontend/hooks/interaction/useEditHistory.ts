import { useState } from "react";
import { temporal } from "zundo";
import { createStore, useStore } from "zustand";

const MAX_UNDO_COUNT = 200;

export interface UndoControls {
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly undo: () => void;
  readonly redo: () => void;
}

interface EditHistory<Value> extends UndoControls {
  readonly value: Value;
  readonly updateValue: (update: (value: Value) => Value) => void;
}

interface HistoryOptions<Value> {
  /** Called after every update, undo and redo. */
  readonly onChange: (value: Value, previousValue: Value) => void;
  /** An update between equivalent values is applied but is not a step to undo. */
  readonly isEquivalent?: (a: Value, b: Value) => boolean;
}

/** Component state with undo and redo. */
export function useEditHistory<Value>(
  initialValue: Value,
  { onChange, isEquivalent = Object.is }: HistoryOptions<Value>,
): EditHistory<Value> {
  const [store] = useState(() =>
    createStore<{ value: Value }>()(
      temporal(() => ({ value: initialValue }), {
        limit: MAX_UNDO_COUNT,
        equality: (a, b) => isEquivalent(a.value, b.value),
      }),
    ),
  );
  const { value } = useStore(store);
  const { pastStates, futureStates, undo, redo } = useStore(store.temporal);

  function runAndReport(changeStore: () => void): void {
    const previousValue = store.getState().value;
    changeStore();
    onChange(store.getState().value, previousValue);
  }

  return {
    value,
    updateValue: (update) =>
      runAndReport(() => store.setState({ value: update(store.getState().value) })),
    canUndo: pastStates.length > 0,
    canRedo: futureStates.length > 0,
    undo: () => runAndReport(undo),
    redo: () => runAndReport(redo),
  };
}
