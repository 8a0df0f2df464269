import { getPointingAngle, isLyingFlat } from "@roomrose/core/north/orientation";
import { createSensorStep, type SensorSample } from "@roomrose/core/north/sensorSample";
import { AttitudeFilter } from "@roomrose/core/north/tracking/attitudeFilter";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useServices } from "../../../hooks/runtime/useRuntime";

export type Posture = "unknown" | "noGyroscope" | "tilted" | "flat";

interface FlatPointing {
  readonly posture: Posture;
  /** The direction of the device's top edge, in a frame that the gyroscope alone holds. */
  readonly getPointingDeg: () => number;
}

/** `onFrameLost` is called after a gap in the samples, which invalidates earlier directions. */
export function useFlatPointing(onFrameLost: () => void): FlatPointing {
  const { compass } = useServices();
  const [posture, setPosture] = useState<Posture>("unknown");
  const pointingDeg = useRef(0);
  const handleGap = useEffectEvent(onFrameLost);

  useEffect(() => {
    const filter = new AttitudeFilter();
    let previousSample: SensorSample | null = null;
    return compass.watchSensors((sample) => {
      const step = createSensorStep(previousSample, { ...sample, magneticField: null });
      previousSample = sample;
      const orientation = filter.addStep(step);
      pointingDeg.current = getPointingAngle(orientation);
      if (step.isAfterGap) handleGap();
      if (!sample.rotationRate) setPosture("noGyroscope");
      else setPosture(isLyingFlat(orientation) ? "flat" : "tilted");
    });
  }, [compass]);

  return { posture, getPointingDeg: () => pointingDeg.current };
}
