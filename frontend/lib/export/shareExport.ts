import type { ExportRequest } from "@roomrose/core/report/exportRequest";
import { renderReport } from "@roomrose/core/report/renderReport";
import { getMimeType, MIME_TYPES } from "@roomrose/core/space/fileName";
import type { View } from "react-native";
import sanitizeFileName from "sanitize-filename";
import type { Exporter } from "./exporter";
import { loadFontCss, REPORT_THEME } from "./exportFonts";

interface ExportSources {
  /** The full-size figure, which a PNG captures. */
  readonly figureView: View;
  /** The plan's image, which a PDF embeds. */
  readonly imageUri: string | null;
}

async function printReport(
  exporter: Exporter,
  request: ExportRequest,
  imageUri: string | null,
): Promise<string> {
  const { imagePath } = request.document.plan;
  const fontCss = await loadFontCss(exporter.readBase64);
  const imageDataUri =
    imagePath &&
    imageUri &&
    `data:${getMimeType(imagePath)};base64,${await exporter.readBase64(imageUri)}`;
  return exporter.printPdf(renderReport(request, { theme: REPORT_THEME, fontCss, imageDataUri }));
}

export async function shareExport(
  exporter: Exporter,
  request: ExportRequest,
  { figureView, imageUri }: ExportSources,
): Promise<void> {
  const { format, document } = request;
  const uri =
    format === "png"
      ? await exporter.capturePng(figureView)
      : await printReport(exporter, request, imageUri);
  const fileName = sanitizeFileName(`Roomrose - ${document.space.name}.${format}`, {
    replacement: "_",
  });
  await exporter.shareFile(uri, fileName, MIME_TYPES[format]);
}
