import { drawPlan } from "@roomrose/core/drawing/drawPlan";
import { drawHandles } from "@roomrose/core/drawing/editor/drawHandles";
import { drawWallLengths } from "@roomrose/core/drawing/editor/drawWallLengths";
import type { Shape } from "@roomrose/core/drawing/shapes";
import { createSquareView } from "@roomrose/core/drawing/viewport";
import { drawFurniture } from "@roomrose/core/furniture/drawing/drawFurniture";
import { createExampleRoom } from "@roomrose/core/plan/exampleRoom";
import { getPlanBounds } from "@roomrose/core/plan/planBounds";
import type { LengthUnit } from "@roomrose/core/settings/settingsSchema";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSettings } from "../../hooks/stores/useSettings";
import { createThemedStyles, RADII, SHADOWS } from "../../styles/theme";
import { FIGURE_SIZE, ShapeFigure } from "../canvas/ShapeFigure";

const SHEET_SIZE_RATIO = 0.8;

function drawTracedRoom(unit: LengthUnit): Shape[] {
  const layout = createExampleRoom();
  const { viewport } = createSquareView(getPlanBounds(layout.plan), FIGURE_SIZE);
  return [
    ...drawFurniture(layout.furniture, layout.plan, viewport),
    ...drawPlan(layout, viewport),
    ...drawWallLengths(layout, null, viewport, unit),
    drawHandles(layout.plan.outline, viewport, "northMarker"),
  ];
}

/** A floor plan whose corners have been found, on top of another sheet. */
export function TracedSheetFigure({ size }: Readonly<{ size: number }>): ReactNode {
  const styles = useStyles();
  const { unit } = useSettings();
  const width = size * SHEET_SIZE_RATIO;
  return (
    <View style={[styles.figure, { width: size, height: size }]}>
      <View style={[styles.sheet, styles.lowerSheet, { width, height: width }]} />
      <View style={[styles.sheet, styles.upperSheet]}>
        <ShapeFigure shapes={drawTracedRoom(unit)} width={width} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: { alignItems: "center", justifyContent: "center" },
  sheet: { position: "absolute", borderRadius: RADII.inset },
  lowerSheet: { backgroundColor: colors.lacquer, transform: [{ rotate: "5deg" }] },
  upperSheet: {
    backgroundColor: colors.surface,
    transform: [{ rotate: "-3deg" }],
    ...SHADOWS.floating,
  },
}));
