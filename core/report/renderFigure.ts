import { serializeShapes } from "../drawing/serializeSvg";
import type { DrawingTheme } from "../drawing/svgAttributes";
import { html, type Html } from "./html";
import type { Figure } from "./planFigure";

/** Defines the image once, as a unit square, because every room's figure uses it. */
export function renderImageDefinition(dataUri: string): Html {
  return html`<svg class="definitions">
    <defs>
      <image id="plan-image" width="1" height="1" preserveAspectRatio="none" href="${dataUri}" />
    </defs>
  </svg>`;
}

/** `id` must be unique within the page. */
export function renderFigure(
  { width, height, image, shapes }: Figure,
  id: string,
  theme: DrawingTheme,
): Html {
  const imageMarkup =
    image &&
    html`<clipPath id="${id}"><path d="${image.clipPath}" /></clipPath>
      <g clip-path="url(#${id})"
        ><use
          href="#plan-image"
          transform="translate(${image.x} ${image.y}) scale(${image.width} ${image.height})"
      /></g>`;
  return html`<svg class="figure" viewBox="0 0 ${width} ${height}">
    ${imageMarkup}${{ markup: serializeShapes(shapes, theme) }}
  </svg>`;
}
