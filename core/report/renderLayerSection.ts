import type { DrawingTheme } from "../drawing/svgAttributes";
import { ORIGIN } from "../geometry/point";
import { drawLayer } from "../layers/drawing/drawLayer";
import type { Layer, LayerEntry, LayerSquare } from "../layers/layerTypes";
import { getSquareLabel, getSquareRows, getSquaresCaption } from "../layers/nineSquares";
import { getNameFont } from "./drawTitle";
import type { ExportRequest } from "./exportRequest";
import { html, type Html } from "./html";
import { drawPlanInArea } from "./planFigure";
import { renderFigure } from "./renderFigure";

const FIGURE_SIZE = 440;
/** Appended to a six-digit hex colour. */
const TINT_ALPHA = "22";

export function renderLayerStyles({ palette }: DrawingTheme): Html {
  const css = `
    .layer { font-size: 8pt; line-height: 1.3; }
    .layer .chart { display: flex; align-items: center; gap: 12pt; }
    .layer .figure { flex: none; width: 52%; margin: 0; }
    .layer table { table-layout: fixed; width: 99%; text-align: center; }
    .layer td { height: 48pt; padding: 2pt; border: 0.75pt solid ${palette.brass}; }
    .layer td.favourable { background: ${palette.favourableFill}${TINT_ALPHA}; }
    .layer td.unfavourable { background: ${palette.caution}${TINT_ALPHA}; }
    .layer td b { display: block; font-size: 11pt; }
    .layer .entries { display: flex; flex-wrap: wrap; gap: 5pt 4%; break-inside: auto; }
    .layer .entries > div { width: 48%; break-inside: avoid; }
    .layer .note { display: block; margin-top: 5pt; }`;
  return { markup: `<style>${css}</style>` };
}

function renderPlan(request: ExportRequest, layer: Layer, id: string, theme: DrawingTheme): Html {
  const drawing = drawPlanInArea(
    { ...request, includeRing: true, overlay: (ring) => drawLayer(layer, ring) },
    [],
    { min: ORIGIN, max: { x: FIGURE_SIZE, y: FIGURE_SIZE } },
  );
  return renderFigure({ width: FIGURE_SIZE, height: FIGURE_SIZE, ...drawing }, id, theme);
}

function renderSquare(square: LayerSquare): Html {
  const [firstRow, ...otherRows] = square.rows;
  return html`<td class="${square.entry.tone}">
    <small>${getSquareLabel(square)}</small><b>${firstRow}</b>${otherRows}
  </td>`;
}

function renderEntry({ tone, title, text }: LayerEntry): Html {
  const needsToneLabel = tone !== "neutral" && !title.toLowerCase().startsWith(tone);
  return html`<div class="${tone}">
    <h4>${title} <small>${needsToneLabel ? tone : null}</small></h4>
    <p>${text}</p>
  </div>`;
}

function renderEntries(entries: readonly LayerEntry[]): Html {
  return html`<article class="card entries">${entries.map(renderEntry)}</article>`;
}

/** One page of the report. `id` must be unique within it. */
export function renderLayerSection(
  request: ExportRequest,
  layer: Layer,
  id: string,
  theme: DrawingTheme,
): Html {
  const rows = getSquareRows(layer).map(
    (squares) =>
      html`<tr>
        ${squares.map(renderSquare)}
      </tr>`,
  );
  return html`<section class="layer">
    <h2 class="${getNameFont(layer.title)}">${layer.title}</h2>
    <p>${layer.subtitle}</p>
    <div class="chart">
      ${renderPlan(request, layer, id, theme)}
      <div>
        <table>
          ${rows}
        </table>
        <small class="note">${getSquaresCaption(layer)}</small>
        <small class="note">${layer.conventions}</small>
      </div>
    </div>
    ${renderEntries(layer.highlights)} ${renderEntries(layer.squares.map(({ entry }) => entry))}
  </section>`;
}
