import { formatBearing } from "../compass/bearing";
import { createLinePath } from "../drawing/paths";
import { createPathShape, type Shape, type TextShape } from "../drawing/shapes";
import { fitTextSize } from "../drawing/textWidth";
import { describeNorthSource } from "../north/describeNorthSource";
import { describeRegion, getRegionName } from "../plan/describeRegion";
import { formatMountain, READING_FOOTER } from "../reading/wording";
import { drawNumberBadge } from "./drawEntryNumbers";
import { drawTitle } from "./drawTitle";
import type { ExportRequest } from "./exportRequest";
import { drawPlanInArea, type Figure } from "./planFigure";
import { getRegionEntries, type ReportEntry } from "./reportEntries";

const WIDTH = 720;
const MARGIN = 30;
const CONTENT_WIDTH = WIDTH - MARGIN * 2;
/** Allows for capitals, which are wider than the estimate. */
const MAX_TEXT_WIDTH = CONTENT_WIDTH * 0.8;
const PLAN_AREA = {
  min: { x: MARGIN, y: 132 },
  max: { x: WIDTH - MARGIN, y: 132 + CONTENT_WIDTH },
};
const CAPTION_TOP = PLAN_AREA.max.y + 72;
const KEY_COLUMN_COUNT = 3;
const KEY_ROW_HEIGHT = 22;
/** A longer key would make the PNG taller than the 4,096-pixel texture limit of older phones. */
const MAX_KEY_ENTRIES = 60;
const FOOTER_HEIGHT = 56;

type TextStyle = Pick<TextShape, "size" | "font" | "fill">;

function drawCentredLine(text: string, y: number, style: TextStyle): TextShape {
  const size = fitTextSize(text, style.size, MAX_TEXT_WIDTH);
  return { kind: "text", text, position: { x: WIDTH / 2, y }, ...style, size };
}

function drawRule(y: number): Shape {
  return createPathShape(
    createLinePath([
      { x: MARGIN, y },
      { x: WIDTH - MARGIN, y },
    ]),
    { stroke: "brass", strokeWidth: 0.8 },
  );
}

function drawCaptions({ document, roomId, settings, dateText }: ExportRequest): Shape[] {
  const { space, plan, compassMark } = document;
  const roomName = roomId === null ? "" : getRegionName(plan, roomId);
  const subtitle = [roomName, describeRegion(document, roomId, settings.unit), dateText]
    .filter(Boolean)
    .join(" · ");
  const northText = `North lies ${formatBearing(compassMark.planNorthAngleDeg)} clockwise from the top of the plan`;
  return [
    drawCentredLine("Roomrose · Twenty-four mountain reading", 34, {
      size: 12,
      font: "sansBold",
      fill: "northMarker",
    }),
    ...drawTitle(space.name, { x: WIDTH / 2, y: 74 }, MAX_TEXT_WIDTH),
    drawCentredLine(subtitle, 114, { size: 13, font: "sans", fill: "secondary" }),
    drawCentredLine(describeNorthSource(compassMark), PLAN_AREA.max.y + 18, {
      size: 14,
      font: "sansBold",
      fill: "wall",
    }),
    drawCentredLine(northText, PLAN_AREA.max.y + 39, { size: 12, font: "sans", fill: "secondary" }),
  ];
}

function drawCaptionLine(text: string, index: number): Shape {
  const style: TextStyle =
    index === 0
      ? { size: 14, font: "sansBold", fill: "wall" }
      : { size: 12, font: "sans", fill: "secondary" };
  return drawCentredLine(text, CAPTION_TOP + index * KEY_ROW_HEIGHT, style);
}

function drawKey(entries: readonly ReportEntry[], rowCount: number, top: number): Shape[] {
  const columnWidth = CONTENT_WIDTH / KEY_COLUMN_COUNT;
  return entries.flatMap((entry, index): Shape[] => {
    const x = MARGIN + Math.floor(index / rowCount) * columnWidth;
    const y = top + (index % rowCount) * KEY_ROW_HEIGHT;
    const { name, bearingText, mountain } = entry.reading;
    const text = `${name} · ${bearingText} ${formatMountain(mountain)}`;
    const size = fitTextSize(text, 11, columnWidth - 40);
    return [
      ...drawNumberBadge(entry, { x: x + 18, y }),
      {
        kind: "text",
        text,
        position: { x: x + 32, y },
        anchor: "start",
        size,
        font: "sans",
        fill: "wall",
      },
    ];
  });
}

/** The PNG, or the first page of the PDF. The PNG has a key, since no table follows it. */
export function createCoverFigure(request: ExportRequest): Figure {
  const entries = getRegionEntries(request.document, request.roomId);
  const { captionLines = [] } = request;
  const maxKeyEntries = MAX_KEY_ENTRIES - captionLines.length * KEY_COLUMN_COUNT;
  const hasKey =
    request.format === "png" && request.includeLabels && entries.length <= maxKeyEntries;
  const keyEntries = hasKey ? entries : [];
  const keyRowCount = Math.ceil(keyEntries.length / KEY_COLUMN_COUNT);
  const keyGap = captionLines.length > 0 ? KEY_ROW_HEIGHT / 2 : 0;
  const keyTop = CAPTION_TOP + captionLines.length * KEY_ROW_HEIGHT + keyGap;
  const footerTop = keyTop + keyRowCount * KEY_ROW_HEIGHT;
  const { image, shapes } = drawPlanInArea(
    request,
    request.format === "pdf" ? entries : keyEntries,
    PLAN_AREA,
  );
  return {
    width: WIDTH,
    height: footerTop + FOOTER_HEIGHT,
    image,
    shapes: [
      ...shapes,
      ...drawCaptions(request),
      ...captionLines.map(drawCaptionLine),
      ...drawKey(keyEntries, keyRowCount, keyTop),
      drawRule(footerTop),
      drawCentredLine(READING_FOOTER, footerTop + 24, {
        size: 12,
        font: "sans",
        fill: "secondary",
      }),
    ],
  };
}
