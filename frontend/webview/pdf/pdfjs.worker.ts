import "pdfjs-dist/legacy/build/pdf.worker.mjs";

export interface ParserMessage {
  readonly isImageDropped?: boolean;
}

// A warning is the only sign that `maxImageSize` took effect. Even with `stopAtErrors`, the
// rendering resolves without the image.
console.warn = (warning: unknown): void => {
  if (String(warning).includes("Image exceeded maximum allowed size")) {
    self.postMessage({ isImageDropped: true } satisfies ParserMessage);
  }
};
