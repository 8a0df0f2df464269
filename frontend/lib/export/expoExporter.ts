import { PAGE_MARGIN_PT, PAGE_SIZE_PT } from "@roomrose/core/report/reportStyles";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import type { Exporter } from "./exporter";

/** Deleted by the next export, because the receiving app may read a file after the sheet closes. */
function resetExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, "exports");
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export const expoExporter: Exporter = {
  async capturePng(view) {
    // The default iOS method returns a blank image for a view larger than the screen.
    const location = await captureRef(view, { format: "png", useRenderInContext: true });
    // iOS returns a path, and Android returns a URI.
    return location.startsWith("file:") ? location : `file://${location}`;
  },
  async printPdf(html) {
    // `margins` applies on iOS; Android reads the report's `@page` rule.
    const margins = {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    };
    const { uri } = await printToFileAsync({ html, ...PAGE_SIZE_PT, margins, textZoom: 100 });
    return uri;
  },
  async shareFile(uri, fileName, mimeType) {
    const file = new File(uri);
    await file.move(resetExportDirectory());
    file.rename(fileName);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  readBase64: (uri) => new File(uri).base64(),
};
