import { createCirclePath, createLinePath, createPolygonPath } from "../../drawing/paths";
import { createPathShape, type DrawingColor, type Shape } from "../../drawing/shapes";
import { estimateTextWidth } from "../../drawing/textWidth";
import type { Point } from "../../geometry/point";
import type { LayerTone } from "../layerTypes";

export const TONE_DRAWING_COLORS: Record<LayerTone, DrawingColor> = {
  favourable: "favourable",
  neutral: "secondary",
  unfavourable: "unfavourable",
};

const LINE_HEIGHT_EM = 1.15;
/** Below this text size, in points, a label is reduced to its icon. */
const MIN_LEGIBLE_SIZE = 5.8;
const LONE_ICON_RADIUS = 5;

/** A rounded box of text, with an icon on its top edge so that tone never depends on colour. */
export interface LayerLabel {
  readonly centre: Point;
  readonly tone: LayerTone;
  readonly rows: readonly { readonly text: string; readonly size: number }[];
  /** The length that padding and icon are proportional to, in points. */
  readonly unit: number;
}

function createRoundedRectPath(
  centre: Point,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${centre.x - innerWidth / 2} ${centre.y - height / 2}` +
    `h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}Z`
  );
}

function drawToneIcon(tone: LayerTone, centre: Point, radius: number): Shape[] {
  const toPoint = (x: number, y: number): Point => ({
    x: centre.x + x * radius,
    y: centre.y + y * radius,
  });
  const glyphStyle = { stroke: "face", strokeWidth: radius * 0.28, lineCap: "round" } as const;
  switch (tone) {
    case "neutral":
      return [];
    case "favourable": {
      const tick = createLinePath([toPoint(-0.45, 0.05), toPoint(-0.1, 0.4), toPoint(0.5, -0.3)]);
      return [
        createPathShape(createCirclePath(centre, radius), { fill: tone }),
        createPathShape(tick, glyphStyle),
      ];
    }
    case "unfavourable": {
      const triangle = createPolygonPath([
        toPoint(0, -1.15),
        toPoint(1.2, 0.9),
        toPoint(-1.2, 0.9),
      ]);
      const stem = createLinePath([toPoint(0, -0.35), toPoint(0, 0.12)]);
      const dot = createLinePath([toPoint(0, 0.54), toPoint(0, 0.56)]);
      return [createPathShape(triangle, { fill: tone }), createPathShape([stem, dot], glyphStyle)];
    }
  }
}

export function drawLayerLabel({ centre, tone, rows, unit }: LayerLabel): Shape[] {
  if (unit < MIN_LEGIBLE_SIZE) return drawToneIcon(tone, centre, LONE_ICON_RADIUS);
  const textHeight = rows.reduce((sum, { size }) => sum + size * LINE_HEIGHT_EM, 0);
  const textWidth = Math.max(...rows.map(({ text, size }) => estimateTextWidth(text, size)));
  const height = textHeight + unit * 0.6;
  const width = Math.max(height, textWidth + unit * 0.85);
  const box = createPathShape(createRoundedRectPath(centre, width, height, unit * 0.65), {
    fill: "face",
    fillOpacity: 0.94,
    stroke: TONE_DRAWING_COLORS[tone],
    strokeWidth: unit / 12,
  });

  const texts: Shape[] = [];
  let rowTop = centre.y - textHeight / 2;
  for (const { text, size } of rows) {
    const position = { x: centre.x, y: rowTop + (size * LINE_HEIGHT_EM) / 2 };
    const fill = size === rows[0].size ? "wall" : "secondary";
    texts.push({ kind: "text", text, size, position, font: "sansBold", fill });
    rowTop += size * LINE_HEIGHT_EM;
  }

  const iconCentre = { x: centre.x, y: centre.y - height / 2 - unit * 0.15 };
  return [box, ...texts, ...drawToneIcon(tone, iconCentre, unit * 0.48)];
}
