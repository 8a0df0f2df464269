import type { View } from "react-native";

/** The width of an exported PNG. The view passed to `capturePng` is laid out at this width. */
export const PNG_WIDTH_PX = 2160;

export interface Exporter {
  /** Returns the URI of a temporary PNG of `view`, at the screen's pixel density. */
  capturePng(view: View): Promise<string>;
  /** Returns the URI of a temporary A4 PDF. */
  printPdf(html: string): Promise<string>;
  /** Opens the share sheet with the temporary file at `uri`, renamed to `fileName`. */
  shareFile(uri: string, fileName: string, mimeType: string): Promise<void>;
  readBase64(uri: string): Promise<string>;
}
