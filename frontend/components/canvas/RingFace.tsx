import type { RingGeometry } from "@roomrose/core/drawing/ringGeometry";
import type { Viewport } from "@roomrose/core/drawing/viewport";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PlanImage } from "./PlanImage";
import { usePlanPalette } from "./usePlanPalette";

interface Props {
  plan: FloorPlan;
  ring: RingGeometry;
  viewport: Viewport;
}

/** The disc inside the ring, with the plan's image clipped to it. */
export function RingFace({ plan, ring, viewport }: Readonly<Props>): ReactNode {
  const palette = usePlanPalette(plan);
  const radius = ring.faceRadius;
  const left = ring.centre.x - radius;
  const top = ring.centre.y - radius;
  const disc = { left, top, width: radius * 2, height: radius * 2, borderRadius: radius };
  return (
    <View style={[styles.face, disc, { backgroundColor: palette.face }]}>
      <PlanImage
        plan={plan}
        viewport={{
          ...viewport,
          originX: viewport.originX - left,
          originY: viewport.originY - top,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ face: { position: "absolute", overflow: "hidden" } });
