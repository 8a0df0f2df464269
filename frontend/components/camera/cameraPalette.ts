import type { DrawingPalette } from "@roomrose/core/drawing/shapes";
import { DARK_COLORS, DARK_PALETTE } from "../../styles/colors";

/** Light strokes with dark edges read on any picture, so it ignores the colour scheme. */
export const CAMERA_PALETTE: DrawingPalette = { ...DARK_PALETTE, wall: DARK_COLORS.onOverlay };
