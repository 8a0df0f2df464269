import type { DrawingPalette } from "@roomrose/core/drawing/shapes";

/** The luopan's materials, and overlays on a camera picture. They ignore the colour scheme. */
const FIXED_COLORS = {
  lacquer: "#9A2B25",
  lacquerDeep: "#641915",
  onLacquer: "#FBEFCB",
  brass: "#C9A55A",
  brassLight: "#EBDAA8",
  onBrass: "#3D2C08",
  paper: "#FFFFFF",
  scrim: "rgba(20, 14, 12, 0.5)",
  overlay: "rgba(36, 28, 26, 0.88)",
  onOverlay: "#FFFFFF",
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  dialogScrim: FIXED_COLORS.scrim,
  page: "#FAF6EF",
  surface: "#FFFFFF",
  inset: "#F8F4EC",
  chip: "#EFE8DC",
  text: "#241C1A",
  secondary: "#6B605A",
  border: "#E2D8C9",
  controlBorder: "#968A7F",
  action: "#9A2B25",
  onAction: "#FFFFFF",
  actionTint: "#F6E5E1",
  selection: "#2464A8",
  onSelection: "#FFFFFF",
  selectionTint: "#E3EEFA",
  brassTint: FIXED_COLORS.brassLight,
  onBrassTint: FIXED_COLORS.onBrass,
  favourable: "#23664A",
  favourableTint: "#E1F0E7",
  unfavourable: "#8F4E08",
  unfavourableTint: "#FBEED2",
  error: "#B3261E",
  errorTint: "#FBE6E3",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  dialogScrim: "rgba(6, 4, 3, 0.7)",
  page: "#191413",
  surface: "#251E1C",
  inset: "#302724",
  chip: "#3A302C",
  text: "#F5EDE2",
  secondary: "#B9ACA2",
  border: "#463A35",
  controlBorder: "#85776E",
  action: "#EE8B7F",
  onAction: "#2A0F0C",
  actionTint: "#432724",
  selection: "#7DB4F0",
  onSelection: "#0D2238",
  selectionTint: "#1F3145",
  brassTint: "#5A4723",
  onBrassTint: FIXED_COLORS.onLacquer,
  favourable: "#7CCBA2",
  favourableTint: "#1D3429",
  unfavourable: "#EDB263",
  unfavourableTint: "#3D2E17",
  error: "#FFA69C",
  errorTint: "#45211D",
};

const RING_PALETTE = {
  ringBand: FIXED_COLORS.lacquer,
  ringText: FIXED_COLORS.onLacquer,
  brass: FIXED_COLORS.brass,
  brassLight: FIXED_COLORS.brassLight,
  brassDark: "#B48D38",
  directionBand: "#F5EACB",
  directionText: "#6A5018",
  selectedSector: LIGHT_COLORS.selection,
};

export const LIGHT_PALETTE: DrawingPalette = {
  ...RING_PALETTE,
  face: FIXED_COLORS.paper,
  northMarker: LIGHT_COLORS.action,
  wall: LIGHT_COLORS.text,
  floor: "#C2664F",
  door: "#96661C",
  window: "#35809F",
  windowGlass: "#D5ECF5",
  secondary: LIGHT_COLORS.secondary,
  selection: LIGHT_COLORS.selection,
  favourable: LIGHT_COLORS.favourable,
  unfavourable: LIGHT_COLORS.unfavourable,
  favourableFill: "#3AA566",
  caution: "#F29A1F",
};

export const DARK_PALETTE: DrawingPalette = {
  ...RING_PALETTE,
  face: DARK_COLORS.surface,
  northMarker: DARK_COLORS.action,
  wall: DARK_COLORS.text,
  floor: "#E9A18C",
  door: "#DDB869",
  window: "#8CCBE4",
  windowGlass: "#24424F",
  secondary: DARK_COLORS.secondary,
  selection: DARK_COLORS.selection,
  favourable: DARK_COLORS.favourable,
  unfavourable: DARK_COLORS.unfavourable,
  favourableFill: "#3FCB8A",
  caution: DARK_COLORS.unfavourable,
};

/** For a white picture on a dark page. The north marker's colour has to show on both. */
export const DARK_PICTURE_PALETTE: DrawingPalette = { ...LIGHT_PALETTE, northMarker: "#D0453A" };
