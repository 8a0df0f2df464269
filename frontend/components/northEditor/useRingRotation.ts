import { formatBearing } from "@roomrose/core/compass/bearing";
import { useLayoutEffect, useRef } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";

/** Changing text costs a layout, so the figure updates less often than the ring turns. */
const READOUT_INTERVAL_MS = 80;

export interface NorthReadout {
  readonly figure: string;
  readonly caption: string;
}

export interface RingRotation {
  /** The angle on the screen, which leads the committed angle during a gesture. */
  readonly displayedAngleDeg: SharedValue<number>;
  /** Null between gestures. */
  readonly liveReadout: SharedValue<NorthReadout | null>;
  /** Turns the ring clockwise without a React render. */
  readonly turnBy: (changeDeg: number) => void;
  readonly commitTurn: () => void;
}

export function getNorthReadout(angleDeg: number): NorthReadout {
  return {
    figure: formatBearing(angleDeg),
    caption: `top of plan faces ${formatBearing(-angleDeg)}`,
  };
}

export function useRingRotation(
  angleDeg: number,
  onCommit: (angleDeg: number) => void,
): RingRotation {
  const displayedAngleDeg = useSharedValue(angleDeg);
  const liveReadout = useSharedValue<NorthReadout | null>(null);
  const gestureAngleDeg = useRef<number | null>(null);
  const readoutTimer = useRef<ReturnType<typeof setTimeout>>(null);

  useLayoutEffect(() => displayedAngleDeg.set(angleDeg), [angleDeg, displayedAngleDeg]);

  function updateReadout(): void {
    readoutTimer.current = null;
    if (gestureAngleDeg.current !== null) liveReadout.set(getNorthReadout(gestureAngleDeg.current));
  }

  return {
    displayedAngleDeg,
    liveReadout,
    turnBy(changeDeg) {
      gestureAngleDeg.current = (gestureAngleDeg.current ?? angleDeg) + changeDeg;
      displayedAngleDeg.set(gestureAngleDeg.current);
      readoutTimer.current ??= setTimeout(updateReadout, READOUT_INTERVAL_MS);
    },
    commitTurn() {
      if (gestureAngleDeg.current === null) return;
      onCommit(gestureAngleDeg.current);
      gestureAngleDeg.current = null;
      // The live readout covers the previous figure until React has rendered the committed one.
      requestAnimationFrame(() => liveReadout.set(null));
    },
  };
}
