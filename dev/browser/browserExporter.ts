import type { Exporter } from "@roomrose/frontend/lib/export/exporter";
import { loadFontCss } from "@roomrose/frontend/lib/export/exportFonts";
import { FONT_FAMILIES } from "@roomrose/frontend/styles/typography";
import { fromByteArray } from "base64-js";
import { createDevStore } from "../createDevStore";
import { PRINT_PORT } from "../print/printPort";

const printSettings = createDevStore("print", { url: `http://127.0.0.1:${PRINT_PORT}` });

async function readBase64(uri: string): Promise<string> {
  const response = await fetch(uri);
  return fromByteArray(new Uint8Array(await response.arrayBuffer()));
}

// Loaded at start-up, so that export works offline, as it does with a phone's bundled fonts.
const fontCss = loadFontCss(readBase64);

/** An SVG that is drawn as an image can load nothing, so its fonts and images are inlined. */
async function serializeSelfContainedSvg(source: SVGSVGElement): Promise<string> {
  const svg = source.cloneNode(true) as SVGSVGElement;
  svg.insertAdjacentHTML("afterbegin", `<style>${await fontCss}</style>`);
  for (const image of svg.querySelectorAll("image")) {
    image.setAttribute("href", `data:image/png;base64,${await readBase64(image.href.baseVal)}`);
  }
  // Unlike a phone, a desktop may have no Chinese system font to fall back on.
  for (const text of svg.querySelectorAll("text")) {
    text.style.fontFamily = `${text.getAttribute("font-family") ?? text.style.fontFamily}, ${FONT_FAMILIES.serif}`;
  }
  return new XMLSerializer().serializeToString(svg);
}

export const browserExporter: Exporter = {
  async capturePng(view) {
    const element = view as unknown as HTMLElement;
    const svg = element.querySelector("svg");
    if (!svg) throw new Error("view must contain an svg element");
    const image = new Image();
    image.src = URL.createObjectURL(
      new Blob([await serializeSelfContainedSvg(svg)], { type: "image/svg+xml" }),
    );
    await image.decode();

    const canvas = new OffscreenCanvas(
      element.offsetWidth * devicePixelRatio,
      element.offsetHeight * devicePixelRatio,
    );
    const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
    context.fillStyle = getComputedStyle(element).backgroundColor;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    URL.revokeObjectURL(image.src);
    return URL.createObjectURL(await canvas.convertToBlob());
  },
  async printPdf(html) {
    const response = await fetch(printSettings.getState().url, { method: "POST", body: html });
    if (!response.ok) throw new Error(`The print server responded with status ${response.status}`);
    return URL.createObjectURL(await response.blob());
  },
  async shareFile(uri, fileName) {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
  },
  readBase64,
};
