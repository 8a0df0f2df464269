import { toScreenRect } from "@roomrose/core/drawing/viewport";
import { getImageBounds } from "@roomrose/core/plan/imagePlacement";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../styles/theme";
import { useCanvas } from "./canvasContext";
import { PlanImage } from "./PlanImage";

/** The whole imported image as a sheet of paper, for a `PlanCanvas` that has no ring. */
export function PaperLayer({ plan }: Readonly<{ plan: FloorPlan }>): ReactNode {
  const styles = useStyles();
  const { viewport } = useCanvas().view;
  const bounds = getImageBounds(plan);
  if (!bounds) return null;
  return (
    <>
      <View style={[styles.paper, toScreenRect(bounds, viewport)]} />
      <PlanImage plan={plan} viewport={viewport} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    position: "absolute",
    backgroundColor: colors.paper,
    outlineColor: colors.border,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
}));
