import type { SceneOverlay } from "../drawing/drawScene";
import type { Settings } from "../settings/settingsSchema";
import type { SpaceDocument } from "../space/documentSchema";
import type { Html } from "./html";

export type ExportFormat = "pdf" | "png";

export interface ExportRequest {
  readonly document: SpaceDocument;
  /** One room, or null for the whole plan with all of its rooms. */
  readonly roomId: string | null;
  readonly settings: Settings;
  readonly format: ExportFormat;
  readonly includeRing: boolean;
  readonly includeLabels: boolean;
  /** The export's date, formatted for display. */
  readonly dateText: string;
  /** Drawn over the first figure. */
  readonly overlay?: SceneOverlay;
  /** Lines of text below the first figure that explain `overlay`. The first is a title. */
  readonly captionLines?: readonly string[];
  /** `<section>` elements that a PDF includes after its readings. */
  readonly extraSections?: readonly Html[];
}
