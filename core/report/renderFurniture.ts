import type { SceneOverlay } from "../drawing/drawScene";
import type { DrawingTheme } from "../drawing/svgAttributes";
import { describeFinding, type FindingText } from "../furniture/describeFinding";
import { describeItem } from "../furniture/describeItem";
import { drawFindings } from "../furniture/drawing/drawFindings";
import { drawDoorNumbers, drawItemNumbers } from "../furniture/drawing/drawNumbers";
import { getRegionDrawbacks, getRoomFindings } from "../furniture/findings";
import type { FurnitureItem } from "../furniture/furnitureSchema";
import { getItemReading } from "../furniture/itemReading";
import { getRegionItems } from "../furniture/itemRegion";
import { getRegionName } from "../plan/describeRegion";
import { findRoomIdAt } from "../plan/roomLookup";
import { formatMountain } from "../reading/wording";
import { formatLength } from "../units/length";
import type { ExportRequest } from "./exportRequest";
import { html, type Html } from "./html";
import { createSectionFigure } from "./planFigure";
import { renderFigure } from "./renderFigure";
import { requireReadyReading } from "./reportEntries";

function renderFindings(lines: readonly FindingText[]): Html[] {
  return lines.map(({ text, remedy }) =>
    remedy === null
      ? html`<div class="remark finding">
          <div class="favourable"><h4>Favourable</h4></div>
          <p>${text}</p>
        </div>`
      : html`<div class="remark finding">
          <div class="unfavourable"><h4>To check</h4></div>
          <p><b>${text}</b> ${remedy}</p>
        </div>`,
  );
}

function renderItemCard(request: ExportRequest, item: FurnitureItem, number: number): Html {
  const {
    document,
    roomId,
    settings: { unit },
  } = request;
  const reading = requireReadyReading(getItemReading(document, item, roomId));

  const itemRoomId = findRoomIdAt(document.plan, item.centre);
  const facts = [
    itemRoomId !== roomId && getRegionName(document.plan, itemRoomId),
    `${formatLength(item.width, unit)} × ${formatLength(item.depth, unit)}`,
    reading.details.location?.text,
  ];
  return html`<article class="card piece">
    <header>
      <span class="character">${reading.mountain.character}</span>
      <div>
        <h3>
          <span class="number wall">${number}</span>
          ${`${reading.caption} ${reading.bearingText} ${formatMountain(reading.mountain)}`}
        </h3>
        <p>${facts.filter(Boolean).join(" · ")}</p>
      </div>
    </header>
    ${renderFindings(describeItem(document, item, unit))}
  </article>`;
}

/** The furniture with its findings, and the room's own. Null when there is neither. */
export function renderFurnitureSection(request: ExportRequest, theme: DrawingTheme): Html | null {
  const { document, roomId, settings } = request;
  const items = getRegionItems(document, roomId);
  const roomLines = getRoomFindings(document, roomId).map((finding) =>
    describeFinding(finding, document, settings.unit),
  );
  if (items.length === 0 && roomLines.length === 0) return null;

  const overlay: SceneOverlay = (_, { viewport }) => [
    ...drawFindings(getRegionDrawbacks(document, roomId), viewport),
    ...drawDoorNumbers(document, roomId, viewport),
    ...drawItemNumbers(items, viewport, "wall"),
  ];
  return html`<section class="furniture">
    <h2>${items.length > 0 ? "Furniture" : "Lines through the room"}</h2>
    <p>
      Shading and dotted lines mark what to check. Tradition gives no distances, so they are
      Roomrose's own.
    </p>
    ${renderFigure(createSectionFigure({ ...request, includeRing: false, overlay }, []), "furniture", theme)}
    ${items.map((item, index) => renderItemCard(request, item, index + 1))}
    ${
      roomLines.length > 0
        ? html`<article class="card piece">
            <header><h3>Doors and windows</h3></header>
            ${renderFindings(roomLines)}
          </article>`
        : null
    }
  </section>`;
}
