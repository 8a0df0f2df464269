import type { DrawingTheme } from "../drawing/svgAttributes";
import { describeRegion } from "../plan/describeRegion";
import { READING_FOOTER } from "../reading/wording";
import { createCoverFigure } from "./coverFigure";
import { getNameFont } from "./drawTitle";
import type { ExportRequest } from "./exportRequest";
import { html, type Html } from "./html";
import { createSectionFigure } from "./planFigure";
import { renderFigure, renderImageDefinition } from "./renderFigure";
import { renderFurnitureSection } from "./renderFurniture";
import { renderMountainCards } from "./renderMountainCards";
import { renderReadingTable } from "./renderReadingTable";
import { getReportRegions, type ReportRegion } from "./reportEntries";
import { createReportCss } from "./reportStyles";

export interface ReportResources {
  readonly theme: DrawingTheme;
  /** `@font-face` rules with inlined data, since the print view cannot load app files. */
  readonly fontCss: string;
  readonly imageDataUri: string | null;
}

/** With more rows, a room's figure shrinks so that its table still fits on the page. */
const MAX_ROWS_BELOW_FULL_FIGURE = 14;

const GLOSSARY = html`<article class="card glossary">
  <div class="columns">
    <p>
      <b>Mountain.</b> The compass is cut into 24 sectors of 15°, three to each of the eight
      trigrams.
    </p>
    <p>
      <b>Fine division.</b> Each mountain has five, of 3° each, numbered 0 to 4. Tradition counts 1
      and 3 as usable.
    </p>
    <p>
      <b>Faces, lies in.</b> An element faces straight out of the room. It lies in the sector where
      it stands, seen from the centre.
    </p>
  </div>
</article>`;

function renderRoomFigure(
  request: ExportRequest,
  { roomId, entries }: ReportRegion,
  theme: DrawingTheme,
): Html {
  const figure = createSectionFigure({ ...request, roomId, overlay: undefined }, entries);
  return renderFigure(figure, `room-${roomId}`, theme);
}

function renderRegion(request: ExportRequest, region: ReportRegion, theme: DrawingTheme): Html {
  const isOnCover = region.roomId === request.roomId;
  const hasLongTable = region.entries.length > MAX_ROWS_BELOW_FULL_FIGURE;
  return html`<section class="${hasLongTable ? "long-table" : null}">
    <h2 class="${getNameFont(region.name)}">${region.name}</h2>
    <p>${describeRegion(request.document, region.roomId, request.settings.unit)}</p>
    ${isOnCover ? GLOSSARY : renderRoomFigure(request, region, theme)}
    ${renderReadingTable(region.entries)}
  </section>`;
}

/** A self-contained page for printing. */
export function renderReport(
  request: ExportRequest,
  { theme, fontCss, imageDataUri }: ReportResources,
): string {
  const regions = getReportRegions(request.document, request.roomId).filter(
    ({ entries }) => entries.length > 0,
  );
  const hasCoverTable = regions.some(({ roomId }) => roomId === request.roomId);
  const { name } = request.document.space;
  const styleSheet: Html = { markup: `<style>${fontCss}${createReportCss(theme, name)}</style>` };
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        ${styleSheet}
      </head>
      <body>
        ${imageDataUri && renderImageDefinition(imageDataUri)}
        ${renderFigure(createCoverFigure(request), "cover", theme)}
        ${regions.map((region) => renderRegion(request, region, theme))}
        <section>
          <h2>Favourable and unfavourable points</h2>
          <p>By mountain, clockwise from north. Numbers mark the elements that face each one.</p>
          ${hasCoverTable ? null : GLOSSARY}
          ${renderMountainCards(regions.flatMap(({ entries }) => entries))}
        </section>
        ${renderFurnitureSection(request, theme)} ${request.extraSections ?? null}
        <footer>${READING_FOOTER}</footer>
      </body>
    </html>`.markup;
}
