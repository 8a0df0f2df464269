import type { ComponentType } from "react";
import type { WorkerPort } from "../imageWorker/workerSession";
import type { FileBytes } from "../storage/fileStore";
import type { PhotoHeader } from "./fileHeader";

export interface WorkerPageProps {
  /** Called with the port before the page can send its first message. */
  readonly onPort: (port: WorkerPort | null) => void;
  readonly onMessage: (message: string) => void;
  /** The page failed to load, or its process ended. */
  readonly onCrash: () => void;
}

export interface ImportServices {
  /** Loads the worker page while it is mounted, and provides `ReactNativeWebView` to it. */
  readonly WorkerPage: ComponentType<WorkerPageProps>;
  /** `uri` comes from a picker or an asset. */
  openFile(uri: string): Promise<Pick<Blob, "size" | "arrayBuffer">>;
  /**
   * Decodes a photo with the platform's decoder, and returns it as an upright JPEG or PNG of at
   * most `getMaxSourceSidePx(header)` a side. Rejects when the platform cannot decode it.
   */
  convertPhoto(bytes: FileBytes, header: PhotoHeader): Promise<FileBytes>;
}
