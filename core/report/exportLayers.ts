import type { DrawingTheme } from "../drawing/svgAttributes";
import { getSolarYear } from "../layers/charts/solarYear";
import { drawLayer } from "../layers/drawing/drawLayer";
import type { HouseholdMember } from "../layers/household/householdSchema";
import type { Layer } from "../layers/layerTypes";
import { createPersonalLayer } from "../layers/personalLayer";
import { createStarsLayer } from "../layers/starsLayer";
import { createYearLayer } from "../layers/yearLayer";
import type { SpaceDocument } from "../space/documentSchema";
import type { ExportRequest } from "./exportRequest";
import { renderLayerSection, renderLayerStyles } from "./renderLayerSection";

const HIGHLIGHTS_PER_LINE = 3;

export interface ExportableLayer {
  /** Stable across changes to the document and the household. */
  readonly id: string;
  readonly layer: Layer;
}

/** The home's chart if it has one, this year, next year, and a layer for each member. */
export function getExportableLayers(
  document: SpaceDocument,
  members: readonly HouseholdMember[],
  now: Date,
): ExportableLayer[] {
  const solarYear = getSolarYear(now);
  const starsLayer = createStarsLayer(document, solarYear);
  return [
    ...(starsLayer ? [{ id: "stars", layer: starsLayer }] : []),
    ...[solarYear, solarYear + 1].map((year) => ({
      id: String(year),
      layer: createYearLayer(year),
    })),
    ...members.map((member) => ({ id: member.id, layer: createPersonalLayer(member) })),
  ];
}

function getCaptionLines({ title, subtitle, highlights, legend }: Layer): string[] {
  const titles = highlights.map((highlight) => highlight.title);
  return [
    [title, subtitle],
    titles.slice(0, HIGHLIGHTS_PER_LINE),
    titles.slice(HIGHLIGHTS_PER_LINE),
    [legend],
  ]
    .filter((parts) => parts.length > 0)
    .map((parts) => parts.join(" · "));
}

/** A PDF gains a page for each of `layers`. A PNG has one plan, so it draws only the first. */
export function addLayersToExport(
  request: ExportRequest,
  layers: readonly Layer[],
  theme: DrawingTheme,
): ExportRequest {
  if (layers.length === 0) return request;
  if (request.format === "pdf") {
    const sections = layers.map((layer, index) =>
      renderLayerSection(request, layer, `layer-${index}`, theme),
    );
    return {
      ...request,
      extraSections: [...(request.extraSections ?? []), renderLayerStyles(theme), ...sections],
    };
  }

  const [layer] = layers;
  return {
    ...request,
    overlay: (ring) => drawLayer(layer, ring),
    captionLines: getCaptionLines(layer),
  };
}
